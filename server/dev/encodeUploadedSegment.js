import { pairs } from 'd3-array';
import { COORDINATE_UNITS_PER_DEGREE } from '../src/domain/trackUpload.js';

/** Encodes timed points as the app uploads them, for demo data and tests. */
export function encodeUploadedSegment(points) {
  const encodeColumn = (field, scale) =>
    pairs([0, ...points.map(point => Math.round(point[field] * scale))], (from, to) => to - from);
  return {
    latDeltas: encodeColumn('lat', COORDINATE_UNITS_PER_DEGREE),
    lonDeltas: encodeColumn('lon', COORDINATE_UNITS_PER_DEGREE),
    timeDeltasMs: encodeColumn('timeMs', 1),
    elevationsM: points.map(point => point.elevationM ?? null),
  };
}
