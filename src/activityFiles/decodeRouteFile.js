import { ActivityFileError } from './ActivityFileError.js';
import { decodeTrackFile, hasTime } from './decodeTrackFile.js';

/**
 * Decodes a file's track or, when it has none, its `<rte>`. Timestamps are optional.
 * @param {Uint8Array} bytes
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} [options]
 * @returns {Promise<{coordinates: object[], isRecording: boolean}>} The fields of a RouteSource.
 *   `isRecording` is true for a timed track that is not a course: its ends may reveal a home.
 * @throws {ActivityFileError}
 */
export async function decodeRouteFile(bytes, options = {}) {
  const { segments, routePoints } = await decodeTrackFile(bytes, options);
  const trackLines = segments
    .map(({ isPlanned, points }) => (isPlanned ? removeTimes(points) : points))
    .filter(line => line.length > 0);
  const lines = trackLines.flat().length >= 2 ? trackLines : [removeTimes(routePoints)];
  const points = lines.flat();
  if (points.length < 2) {
    throw new ActivityFileError('TOO_FEW_POINTS');
  }
  return {
    coordinates: lines.flatMap(buildCoordinates),
    isRecording: points.some(hasTime),
  };
}

// A route planner's timestamps are synthetic.
function removeTimes(points) {
  return points.map(point => ({ ...point, timeMs: null }));
}

function buildCoordinates(points, segmentIndex) {
  return points.map((point, pointIndex) => ({
    lat: point.lat,
    lon: point.lon,
    ...(point.elevationM !== null && { elevationM: point.elevationM }),
    ...(hasTime(point) && { timeMs: point.timeMs }),
    ...(segmentIndex > 0 && pointIndex === 0 && { isSegmentStart: true }),
  }));
}
