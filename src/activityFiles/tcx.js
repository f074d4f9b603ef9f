import { createTrackBuilder } from './trackBuilder.js';
import { findChildren, findText, parseNumber, parseTimeMs } from './xmlNodes.js';
import { hasRootElement, parseXmlSlices } from './xmlSlices.js';

const TCX_LAYOUT = {
  rootName: 'TrainingCenterDatabase',
  containerNames: [
    'TrainingCenterDatabase',
    'Activities',
    'MultiSportSession',
    'FirstSport',
    'NextSport',
    'Activity',
    'Courses',
    'Course',
    'Lap',
    'Track',
  ],
  pointNames: ['Trackpoint'],
};

export function isTcx(bytes) {
  return hasRootElement(bytes, TCX_LAYOUT.rootName);
}

export async function decodeTcx(bytes, options) {
  const track = createTrackBuilder();
  let isStartOfLap = false;
  await parseXmlSlices(bytes, { ...TCX_LAYOUT, ...options }, (name, children, attributes) => {
    if (name === 'Activity') {
      track.startTrack();
      track.setSportName(attributes?.Sport);
    } else if (name === 'Lap') {
      isStartOfLap = true;
    } else if (name === 'Track') {
      // A lap's first <Track> continues the ride; each further one follows a pause of the timer.
      if (!isStartOfLap) {
        track.startSegment();
      }
      isStartOfLap = false;
    } else if (name === 'Trackpoint') {
      track.addPoint(readPoint(children));
    }
  });
  return { segments: track.getSegments() };
}

function readPoint(children) {
  const position = findChildren(children, 'Position');
  return {
    lat: parseNumber(findText(position, 'LatitudeDegrees')),
    lon: parseNumber(findText(position, 'LongitudeDegrees')),
    elevationM: parseNumber(findText(children, 'AltitudeMeters')),
    timeMs: parseTimeMs(findText(children, 'Time')),
  };
}
