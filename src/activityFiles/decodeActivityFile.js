import { ActivityFileError } from './ActivityFileError.js';
import { decodeTrackFile, hasTime } from './decodeTrackFile.js';
import { classifySport, isIndoorApp, isRideType } from './sports.js';

const COORDINATE_UNITS_PER_DEGREE = 1e7;

/**
 * Decodes a recording into the body of `POST /v1/activities`.
 * @param {Uint8Array} bytes
 * @param {object} [options]
 * @param {string} [options.sportName] From an archive's index. It adds to what the file declares.
 * @param {AbortSignal} [options.signal]
 * @param {(fraction: number) => void} [options.onProgress]
 * @throws {ActivityFileError}
 */
export async function decodeActivityFile(bytes, { sportName, ...options } = {}) {
  const indexedSport = classifySport(sportName);
  if (indexedSport === 'unsupported') {
    throw new ActivityFileError('UNSUPPORTED_SPORT');
  }
  const { source, creatorName, segments } = await decodeTrackFile(bytes, options);
  const timedSegments = segments
    .map(segment => ({ ...segment, points: segment.points.filter(hasTime) }))
    .filter(segment => segment.points.length > 0);
  const isRidden = createRidePredicate(timedSegments);
  const rideSegments = timedSegments.filter(isRidden);
  if (countPoints(rideSegments) < 2) {
    throw new ActivityFileError(getRefusalCode(segments));
  }
  const omittedTimesMs = timedSegments
    .filter(segment => !isRidden(segment))
    .flatMap(({ points }) => [points[0].timeMs, points[points.length - 1].timeMs]);
  return {
    source,
    rideType: getRideType([indexedSport, rideSegments[0].sport], creatorName),
    segments: rideSegments.map(segment => encodeSegment(segment.points)),
    ...(omittedTimesMs.length > 0 && { omittedTimesMs }),
  };
}

// Beside a declared ride, a generic session is a triathlon's transition or swim.
function createRidePredicate(segments) {
  const hasDeclaredRide = segments.some(segment => isRideType(segment.sport));
  const omittedSports = hasDeclaredRide ? ['unsupported', 'generic'] : ['unsupported'];
  return segment => !segment.isPlanned && !omittedSports.includes(segment.sport);
}

function getRefusalCode(segments) {
  if (segments.some(segment => segment.isPlanned)) {
    return 'PLANNED_ROUTE';
  }
  // A treadmill run has no points, whereas a running route has points without times.
  const hasOtherSport = segments.some(segment => segment.sport === 'unsupported');
  const points = segments.flatMap(segment => segment.points);
  const isRecording = points.length === 0 || points.some(hasTime);
  return hasOtherSport && isRecording ? 'UNSUPPORTED_SPORT' : 'TOO_FEW_TIMED_POINTS';
}

function getRideType(sports, creatorName) {
  if (sports.includes('virtual') || isIndoorApp(creatorName)) {
    return 'virtual';
  }
  return sports.includes('ebike') ? 'ebike' : 'standard';
}

function countPoints(segments) {
  return segments.reduce((pointCount, segment) => pointCount + segment.points.length, 0);
}

// Columns of deltas take about a quarter of the JSON that point objects would.
function encodeSegment(points) {
  return {
    latDeltas: encodeDeltas(points.map(point => scaleCoordinate(point.lat))),
    lonDeltas: encodeDeltas(points.map(point => scaleCoordinate(point.lon))),
    timeDeltasMs: encodeDeltas(points.map(point => point.timeMs)),
    elevationsM: points.map(point => roundToMillimetres(point.elevationM)),
  };
}

function scaleCoordinate(degrees) {
  return Math.round(degrees * COORDINATE_UNITS_PER_DEGREE);
}

function roundToMillimetres(elevationM) {
  return elevationM === null ? null : Math.round(elevationM * 1000) / 1000;
}

function encodeDeltas(values) {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}
