import { bisector, range } from 'd3-array';
import { computeDistanceM } from './geometry.js';

const ELEVATION_THRESHOLD_M = 2;
// 4.4 - 2.4 exceeds 2 in floating point, but is not a delta of over 2 m.
const ROUNDING_TOLERANCE_M = 1e-6;
const PROFILE_SAMPLE_COUNT = 100;

const distanceBisector = bisector(sample => sample.distanceM);

function hasElevation(point) {
  return Number.isFinite(point.elevationM);
}

/**
 * Sums the climbs of a line. Each delta is measured from the last accepted elevation, because
 * neighbouring points of a 1 Hz recording almost never differ by the threshold.
 */
export function computeElevationGainM(points) {
  const elevationsM = points.filter(hasElevation).map(point => point.elevationM);
  let acceptedElevationM = elevationsM[0];
  let gainM = 0;
  for (const elevationM of elevationsM) {
    const deltaM = elevationM - acceptedElevationM;
    if (Math.abs(deltaM) > ELEVATION_THRESHOLD_M + ROUNDING_TOLERANCE_M) {
      gainM += Math.max(0, deltaM);
      acceptedElevationM = elevationM;
    }
  }
  return gainM;
}

/**
 * Elevations in whole metres at evenly spaced distances from the start of `lines` to their end.
 * @returns {number[] | null} null when fewer than two points have an elevation.
 */
export function computeElevationProfile(lines) {
  const samples = [];
  let distanceM = 0;
  for (const points of lines) {
    points.forEach((point, index) => {
      distanceM += index === 0 ? 0 : computeDistanceM(points[index - 1], point);
      if (hasElevation(point)) {
        samples.push({ distanceM, elevationM: point.elevationM });
      }
    });
  }
  if (samples.length < 2) {
    return null;
  }
  const spacingM = distanceM / (PROFILE_SAMPLE_COUNT - 1);
  return range(PROFILE_SAMPLE_COUNT).map(index =>
    Math.round(interpolateElevationM(samples, index * spacingM)),
  );
}

/** @param {Array<{distanceM: number, elevationM: number}>} samples In order of distance. */
export function interpolateElevationM(samples, distanceM) {
  const nextIndex = distanceBisector.left(samples, distanceM);
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  if (!previous || !next) {
    return (previous ?? next).elevationM;
  }
  const fraction = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM);
  return previous.elevationM + fraction * (next.elevationM - previous.elevationM);
}
