export const COORDINATE_UNITS_PER_DEGREE = 1e7;

/** Turns the delta-encoded columns of an uploaded segment back into trackpoints. */
export function decodeUploadedSegment({ latDeltas, lonDeltas, timeDeltasMs, elevationsM }) {
  let latUnits = 0;
  let lonUnits = 0;
  let timeMs = 0;
  return elevationsM.map((elevationM, index) => {
    latUnits += latDeltas[index];
    lonUnits += lonDeltas[index];
    timeMs += timeDeltasMs[index];
    return {
      lat: latUnits / COORDINATE_UNITS_PER_DEGREE,
      lon: lonUnits / COORDINATE_UNITS_PER_DEGREE,
      timeMs,
      elevationM,
    };
  });
}
