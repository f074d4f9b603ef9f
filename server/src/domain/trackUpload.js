import { cumsum } from 'd3-array';

export const COORDINATE_UNITS_PER_DEGREE = 1e7;

/** Turns the delta-encoded columns of an uploaded segment back into trackpoints. */
export function decodeUploadedSegment({ latDeltas, lonDeltas, timeDeltasMs, elevationsM }) {
  const lats = cumsum(latDeltas);
  const lons = cumsum(lonDeltas);
  const timesMs = cumsum(timeDeltasMs);
  return elevationsM.map((elevationM, index) => ({
    lat: lats[index] / COORDINATE_UNITS_PER_DEGREE,
    lon: lons[index] / COORDINATE_UNITS_PER_DEGREE,
    timeMs: timesMs[index],
    elevationM,
  }));
}
