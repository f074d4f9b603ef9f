import { createTrackBuilder } from './trackBuilder.js';
import { createTextFinder, getText, parseNumber, parseTimeMs } from './xmlNodes.js';
import { hasRootElement, parseXmlSlices } from './xmlSlices.js';

const TCX_LAYOUT = {
  rootName: 'TrainingCenterDatabase',
  containerNames: [
    'TrainingCenterDatabase',
    'Activities',
    'MultiSportSession',
    'FirstSport',
    'NextSport',
    'Transition',
    'Activity',
    'Courses',
    'Course',
    'Lap',
    'Track',
  ],
  pointNames: ['Trackpoint'],
};

const findLatitude = createTextFinder('LatitudeDegrees');
const findLongitude = createTextFinder('LongitudeDegrees');
const findElevation = createTextFinder('AltitudeMeters');
const findOdometer = createTextFinder('DistanceMeters');
const findTime = createTextFinder('Time');

export function isTcx(bytes) {
  return hasRootElement(bytes, TCX_LAYOUT.rootName);
}

export async function decodeTcx(bytes, options) {
  const track = createTrackBuilder();
  const creatorNames = [];
  let isStartOfLap = false;
  await parseXmlSlices(bytes, { ...TCX_LAYOUT, ...options }, (name, children, attributes) => {
    if (name === 'Activity') {
      track.startTrack();
      track.setSportName(attributes?.Sport);
    } else if (name === 'Transition') {
      track.startTrack();
      track.setSportName(name);
    } else if (name === 'Course') {
      track.startTrack({ isPlanned: true });
    } else if (name === 'Creator' || name === 'Author') {
      creatorNames.push(getText(children.find(child => child.Name)?.Name ?? []));
    } else if (name === 'Lap') {
      isStartOfLap = true;
    } else if (name === 'Track') {
      // A lap's first <Track> continues the ride; each further one follows a pause of the timer.
      if (!isStartOfLap) {
        track.startSegment();
      }
      isStartOfLap = false;
    } else if (name === 'Trackpoint') {
      track.addPoint(readPoint(getText(children)));
    }
  });
  return { segments: track.getSegments(), creatorName: creatorNames.join(' ') };
}

function readPoint(markup) {
  return {
    lat: parseNumber(findLatitude(markup)),
    lon: parseNumber(findLongitude(markup)),
    elevationM: parseNumber(findElevation(markup)),
    timeMs: parseTimeMs(findTime(markup)),
    odometerM: parseNumber(findOdometer(markup)) ?? undefined,
  };
}
