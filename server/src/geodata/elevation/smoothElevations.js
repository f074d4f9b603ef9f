import { cumsum, mean, pairs } from 'd3-array';
import { round } from 'es-toolkit';
import { computeDistanceM } from '../../domain/geometry.js';
import { interpolateElevationM, listElevationSamples } from '../../domain/trackElevation.js';

// Longer than the bridges and tunnels that bicycles may use. A longer gap is missing data.
const MAX_GAP_M = 7000;
const MAX_END_GAP_M = 2000;

// SRTM cells are up to 90 m wide, so a road's samples include the adjacent slope. A wider window
// would also remove short real climbs.
const WINDOW_RADIUS_M = 100;
const WINDOW_OFFSETS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

function isLineCovered({ distancesM, lengthM }) {
  return (
    distancesM.length > 0 &&
    distancesM[0] <= MAX_END_GAP_M &&
    lengthM - distancesM.at(-1) <= MAX_END_GAP_M &&
    pairs(distancesM).every(([previousM, nextM]) => nextM - previousM <= MAX_GAP_M)
  );
}

/**
 * Interpolates across bridges, tunnels and voids, and applies a moving average over distance.
 * @param {Array<{lat: number, lon: number, elevationM: ?number}>} points
 * @returns {?number[]} An elevation for each point, or null if part of the line has no data.
 */
export function smoothElevations(points) {
  const samples = listElevationSamples([points]);
  if (!isLineCovered(samples)) {
    return null;
  }

  const distancesM = [0, ...cumsum(pairs(points, computeDistanceM))];
  return distancesM.map(distanceM => {
    // The window narrows towards the ends, so that a climb keeps its full height.
    const radiusM = Math.min(WINDOW_RADIUS_M, distanceM, samples.lengthM - distanceM);
    const elevationM = mean(WINDOW_OFFSETS, offset =>
      interpolateElevationM(samples, distanceM + offset * radiusM),
    );
    return round(elevationM, 1);
  });
}
