import { ActivityFileError } from './ActivityFileError.js';
import { assertFileSize } from './fileSize.js';
import { decodeFit } from './fit.js';
import { isFit } from './fitSlices.js';
import { decodeGpx, isGpx } from './gpx.js';
import { decompressGzip, isGzip } from './gzip.js';
import { hasPosition, interpolatePositions } from './interpolatePositions.js';
import { decodeTcx, isTcx } from './tcx.js';

const FORMATS = [
  { source: 'fit', isMatch: isFit, decode: decodeFit },
  { source: 'gpx', isMatch: isGpx, decode: decodeGpx },
  { source: 'tcx', isMatch: isTcx, decode: decodeTcx },
];

// A device without a clock fix counts from 1970 or from the FIT epoch, 1989-12-31.
const EARLIEST_TIME_MS = Date.UTC(1990, 0, 1);
const LATEST_TIME_MS = Date.UTC(2200, 0, 1);
// Devices write a value such as -32768 or 65535 for "no elevation".
const MAX_ABSOLUTE_ELEVATION_M = 9000;

/**
 * Decodes a GPX, TCX or FIT file, gzipped or not, into the points that have a position. The format
 * comes from the content, because share sheets and mail apps rename files.
 */
export async function decodeTrackFile(fileBytes, options) {
  assertFileSize(fileBytes.length);
  const bytes = isGzip(fileBytes) ? await decompressGzip(fileBytes, options) : fileBytes;
  const format = FORMATS.find(({ isMatch }) => isMatch(bytes));
  if (!format) {
    throw new ActivityFileError('MALFORMED_FILE');
  }
  const { segments, routePoints = [], creatorName } = await format.decode(bytes, options);
  return {
    source: format.source,
    creatorName,
    segments: segments.map(segment => ({
      ...segment,
      points: cleanPoints(interpolatePositions(segment.points)),
    })),
    routePoints: cleanPoints(routePoints),
  };
}

export function hasTime(point) {
  return point.timeMs >= EARLIEST_TIME_MS && point.timeMs < LATEST_TIME_MS;
}

function cleanPoints(points) {
  return points
    .filter(hasPosition)
    .map(point =>
      Math.abs(point.elevationM) > MAX_ABSOLUTE_ELEVATION_M
        ? { ...point, elevationM: null }
        : point,
    );
}
