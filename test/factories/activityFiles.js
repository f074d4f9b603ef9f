import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

export const FILE_START_TIME_MS = Date.UTC(2026, 4, 2, 22);
export const FIT_SPORTS = {
  generic: 0,
  running: 1,
  cycling: 2,
  transition: 3,
  training: 10,
  golf: 25,
};
export const FIT_FILE_TYPES = { activity: 4, course: 6, monitoring: 32 };

const FIT_FILE_ID_MESSAGE = 0;
const FIT_SESSION_MESSAGE = 18;
const FIT_RECORD_MESSAGE = 20;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** A ride due north: each point is 0.001° (111.195 m), 20 s and 1 m above the one before. */
export function buildTrackpoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: (35_000 + index) / 1000,
    lon: 139,
    elevationM: 100 + index,
    timeMs: FILE_START_TIME_MS + index * 20_000,
  }));
}

export function formatGpxPoint({ lat, lon, elevationM, timeMs }) {
  const time = new Date(timeMs).toISOString();
  return `<trkpt lat="${lat}" lon="${lon}"><ele>${elevationM}</ele><time>${time}</time></trkpt>\n`;
}

export function formatGpxSegment(points) {
  return `<trkseg>\n${points.map(formatGpxPoint).join('')}</trkseg>`;
}

export function formatGpx(content) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
}

export function formatGpxRide(points = buildTrackpoints(3)) {
  return formatGpx(`<trk>${formatGpxSegment(points)}</trk>`);
}

function formatTcxPoint({ lat, lon, elevationM, timeMs, odometerM }) {
  const position = `<Position>
        <LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees>
      </Position>`;
  return `<Trackpoint>
      <Time>${new Date(timeMs).toISOString()}</Time>
      ${lat === null ? '' : position}
      <AltitudeMeters>${elevationM}</AltitudeMeters>
      ${odometerM === undefined ? '' : `<DistanceMeters>${odometerM}</DistanceMeters>`}
    </Trackpoint>`;
}

export function formatTcxTrack(points) {
  return `<Track>${points.map(formatTcxPoint).join('')}</Track>`;
}

/** @param {string[]} laps The content of each lap. */
export function formatTcx(laps, sport = 'Biking') {
  return `<?xml version="1.0"?>
<TrainingCenterDatabase><Activities><Activity Sport="${sport}">
${laps.map(content => `<Lap>${content}</Lap>`).join('')}
</Activity></Activities></TrainingCenterDatabase>`;
}

/** @param {{sport: number, subSport?: number, points: object[]}[]} sessions */
export function encodeFit(sessions, { fileType = FIT_FILE_TYPES.activity, manufacturer = 1 } = {}) {
  const { Enum, Sint32, Uint16, Uint32 } = FitBaseType;
  const convertTime = point => FitEncoder.toFitTimestamp(new Date(point.timeMs));
  const convertAngle = degrees => Math.round(degrees * SEMICIRCLES_PER_DEGREE);
  const encoder = new FitEncoder();
  encoder.writeMessage(FIT_FILE_ID_MESSAGE, [
    { number: 0, size: 1, baseType: Enum, value: fileType },
    { number: 1, size: 2, baseType: Uint16, value: manufacturer },
  ]);
  for (const { sport, subSport = 0, points } of sessions) {
    for (const point of points) {
      encoder.writeMessage(FIT_RECORD_MESSAGE, [
        { number: 253, size: 4, baseType: Uint32, value: convertTime(point) },
        { number: 0, size: 4, baseType: Sint32, value: convertAngle(point.lat) },
        { number: 1, size: 4, baseType: Sint32, value: convertAngle(point.lon) },
        { number: 2, size: 2, baseType: Uint16, value: (point.elevationM + 500) * 5 },
        ...('odometerM' in point
          ? [{ number: 5, size: 4, baseType: Uint32, value: point.odometerM * 100 }]
          : []),
      ]);
    }
    encoder.writeMessage(FIT_SESSION_MESSAGE, [
      { number: 2, size: 4, baseType: Uint32, value: convertTime(points[0]) },
      { number: 5, size: 1, baseType: Enum, value: sport },
      { number: 6, size: 1, baseType: Enum, value: subSport },
    ]);
  }
  return encoder.close();
}

export function formatTcxCourse(points) {
  return `<?xml version="1.0"?>
<TrainingCenterDatabase><Courses><Course>${formatTcxTrack(points)}</Course></Courses></TrainingCenterDatabase>`;
}
