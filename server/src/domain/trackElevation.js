import { range } from 'd3-array';
import { computeDistanceM } from './geometry.js';
import { interpolateKnots } from './interpolation.js';

const ELEVATION_THRESHOLD_M = 2;
// 4.4 - 2.4 exceeds 2 in floating point, but is not a delta of over 2 m.
const ROUNDING_TOLERANCE_M = 1e-6;
const PROFILE_SAMPLE_COUNT = 100;

function hasElevation(point) {
  return Number.isFinite(point.elevationM);
}

/**
 * Sums the climbs of a line. Each delta is measured from the last accepted elevation, because
 * neighbouring points of a 1 Hz recording almost never differ by the threshold.
 */
export function computeElevationGainM(points) {
  const pointsWithElevation = points.filter(hasElevation);
  let acceptedElevationM = pointsWithElevation[0]?.elevationM;
  let gainM = 0;
  for (const { elevationM } of pointsWithElevation) {
    const deltaM = elevationM - acceptedElevationM;
    if (Math.abs(deltaM) > ELEVATION_THRESHOLD_M + ROUNDING_TOLERANCE_M) {
      gainM += Math.max(0, deltaM);
      acceptedElevationM = elevationM;
    }
  }
  return gainM;
}

/**
 * Columns for the points of `lines` that have an elevation: the index in its line, the distance
 * from the start and the elevation. Like `lengthM`, a distance counts nothing between two lines.
 */
export function listElevationSamples(lines) {
  const samples = { pointIndexes: [], distancesM: [], elevationsM: [], lengthM: 0 };
  for (const points of lines) {
    points.forEach((point, index) => {
      samples.lengthM += index === 0 ? 0 : computeDistanceM(points[index - 1], point);
      if (hasElevation(point)) {
        samples.pointIndexes.push(index);
        samples.distancesM.push(samples.lengthM);
        samples.elevationsM.push(point.elevationM);
      }
    });
  }
  return samples;
}

/**
 * Elevations in whole metres at evenly spaced distances from the start of `lines` to their end.
 * @returns {number[] | null} null when fewer than two points have an elevation.
 */
export function computeElevationProfile(lines) {
  const samples = listElevationSamples(lines);
  if (samples.distancesM.length < 2) {
    return null;
  }
  const spacingM = samples.lengthM / (PROFILE_SAMPLE_COUNT - 1);
  return range(PROFILE_SAMPLE_COUNT).map(index =>
    Math.round(interpolateElevationM(samples, index * spacingM)),
  );
}

/** `elevationsM` are known at the ascending `distancesM`. Beyond them, the nearest one applies. */
export function interpolateElevationM({ distancesM, elevationsM }, distanceM) {
  return interpolateKnots({ inputs: distancesM, outputs: elevationsM }, distanceM);
}
