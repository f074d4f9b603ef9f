import { ActivityFileError } from './ActivityFileError.js';
import { decodeTrackFile, hasTime } from './decodeTrackFile.js';

/**
 * Decodes a file's track or, when it has none, its `<rte>`. Timestamps are optional.
 * @param {Uint8Array} bytes
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} [options]
 * @returns {Promise<{coordinates: {lat: number, lon: number, elevationM?: number}[], isRecording: boolean}>}
 *   `isRecording` is true when the points carry timestamps, so the ends may reveal a home.
 * @throws {ActivityFileError}
 */
export async function decodeRouteFile(bytes, options = {}) {
  const { segments, routePoints } = await decodeTrackFile(bytes, options);
  const trackPoints = segments.flatMap(segment => segment.points);
  const points = trackPoints.length >= 2 ? trackPoints : routePoints;
  if (points.length < 2) {
    throw new ActivityFileError('TOO_FEW_POINTS');
  }
  return {
    coordinates: points.map(({ lat, lon, elevationM }) =>
      elevationM === null ? { lat, lon } : { lat, lon, elevationM },
    ),
    isRecording: points.some(hasTime),
  };
}
