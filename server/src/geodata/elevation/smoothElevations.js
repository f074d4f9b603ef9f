import { cumsum, mean, pairs } from 'd3-array';
import { round } from 'es-toolkit';
import { computeDistanceM } from '../../domain/geometry.js';
import { interpolateElevationM } from '../../domain/trackElevation.js';

// Longer than the bridges and tunnels that bicycles may use. A longer gap is missing data.
const MAX_GAP_M = 7000;
const MAX_END_GAP_M = 2000;

// SRTM cells are up to 90 m wide, so a road along a hillside picks up the slope beside it.
const WINDOW_RADIUS_M = 400;
const WINDOW_OFFSETS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

function isLineCovered(samples, lengthM) {
  return (
    samples.length > 0 &&
    samples[0].distanceM <= MAX_END_GAP_M &&
    lengthM - samples.at(-1).distanceM <= MAX_END_GAP_M &&
    pairs(samples).every(([previous, next]) => next.distanceM - previous.distanceM <= MAX_GAP_M)
  );
}

/**
 * Interpolates across bridges, tunnels and voids, and applies a moving average over distance.
 * @param {Array<{lat: number, lon: number, elevationM: ?number}>} points
 * @returns {?number[]} An elevation for each point, or null if part of the line has no data.
 */
export function smoothElevations(points) {
  const distancesM = [0, ...cumsum(pairs(points, computeDistanceM))];
  const lengthM = distancesM.at(-1);
  const samples = points
    .map(({ elevationM }, index) => ({ distanceM: distancesM[index], elevationM }))
    .filter(sample => sample.elevationM !== null);
  if (!isLineCovered(samples, lengthM)) {
    return null;
  }

  return distancesM.map(distanceM => {
    // The window narrows towards the ends, so that a climb keeps its full height.
    const radiusM = Math.min(WINDOW_RADIUS_M, distanceM, lengthM - distanceM);
    const elevationM = mean(WINDOW_OFFSETS, offset =>
      interpolateElevationM(samples, distanceM + offset * radiusM),
    );
    return round(elevationM, 1);
  });
}
