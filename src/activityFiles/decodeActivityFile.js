import { ActivityFileError } from './ActivityFileError.js';
import { decodeTrackFile, hasTime } from './decodeTrackFile.js';
import { getRideType, isUnsupportedSport } from './sports.js';

const COORDINATE_UNITS_PER_DEGREE = 1e7;

/**
 * Decodes a recording into the body of `POST /v1/activities`.
 * @param {Uint8Array} bytes
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} [options]
 * @throws {ActivityFileError}
 */
export async function decodeActivityFile(bytes, options = {}) {
  const { source, segments } = await decodeTrackFile(bytes, options);
  const timedSegments = segments
    .map(segment => ({ ...segment, points: segment.points.filter(hasTime) }))
    .filter(segment => segment.points.length > 0);
  if (countPoints(timedSegments) < 2) {
    throw new ActivityFileError('TOO_FEW_TIMED_POINTS');
  }
  const rideSegments = timedSegments.filter(segment => !isUnsupportedSport(segment.sportName));
  if (countPoints(rideSegments) < 2) {
    throw new ActivityFileError('UNSUPPORTED_SPORT');
  }
  return {
    source,
    rideType: getRideType(rideSegments[0].sportName),
    segments: rideSegments.map(segment => encodeSegment(segment.points)),
  };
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
