import { createTrackBuilder } from './trackBuilder.js';
import { createTextFinder, getText, parseNumber, parseTimeMs } from './xmlNodes.js';
import { hasRootElement, parseXmlSlices } from './xmlSlices.js';

const GPX_LAYOUT = {
  rootName: 'gpx',
  containerNames: ['gpx', 'trk', 'trkseg', 'rte'],
  pointNames: ['trkpt', 'rtept', 'wpt'],
};

const findElevation = createTextFinder('ele');
const findTime = createTextFinder('time');

export function isGpx(bytes) {
  return hasRootElement(bytes, GPX_LAYOUT.rootName);
}

/** Gives the `segments` of every `<trk>`, and the `routePoints` of every `<rte>`. */
export async function decodeGpx(bytes, options) {
  const track = createTrackBuilder();
  const routePoints = [];
  let creatorName;
  await parseXmlSlices(bytes, { ...GPX_LAYOUT, ...options }, (name, children, attributes) => {
    if (name === 'gpx') {
      creatorName = attributes?.creator;
    } else if (name === 'trk') {
      track.startTrack();
    } else if (name === 'trkseg') {
      track.startSegment();
    } else if (name === 'type') {
      track.setSportName(getText(children));
    } else if (name === 'trkpt') {
      track.addPoint(readPoint(children, attributes));
    } else if (name === 'rtept') {
      routePoints.push(readPoint(children, attributes));
    }
  });
  return { segments: track.getSegments(), routePoints, creatorName };
}

function readPoint(children, attributes = {}) {
  const markup = getText(children);
  return {
    lat: parseNumber(attributes.lat),
    lon: parseNumber(attributes.lon),
    elevationM: parseNumber(findElevation(markup)),
    timeMs: parseTimeMs(findTime(markup)),
  };
}
