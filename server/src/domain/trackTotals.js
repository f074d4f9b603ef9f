import { max, sum } from 'd3-array';
import { round } from 'es-toolkit';
import { computeLineLengthM, sumSteps } from './geometry.js';
import {
  hasValidCoordinates,
  measureStep,
  selectTimedPoints,
  splitAtDiscontinuities,
} from './trackCleaning.js';
import { computeElevationGainM, computeElevationProfile } from './trackElevation.js';
import { METRES_PER_KM } from './units.js';

/**
 * @typedef {object} Trackpoint
 * @property {number} lat
 * @property {number} lon
 * @property {?number} [elevationM]
 * @property {?number} [timeMs] Milliseconds since the Unix epoch.
 */

const MOVING_SPEED_THRESHOLD_KMH = 3;

/**
 * Totals of a recording, from its timed points only.
 * @param {Trackpoint[][]} segments In file order.
 * @returns `{errorCode}` when the recording is not a ride. Otherwise the totals, and `lines`:
 *   the continuous parts of the track, without gaps and jumps.
 */
export function computeActivityTotals(segments) {
  const timedSegments = selectTimedPoints(segments);
  if (sum(timedSegments, points => points.length) < 2) {
    return { errorCode: 'TOO_FEW_TIMED_POINTS' };
  }
  const lines = splitAtDiscontinuities(timedSegments).filter(points => points.length >= 2);
  const movingTimeS = Math.round(sum(lines, computeMovingTimeS));
  const totals = computeLineTotals(lines);
  if (movingTimeS === 0 || totals.distanceKm === 0) {
    return { errorCode: 'NO_MOVEMENT' };
  }
  return {
    ...totals,
    movingTimeS,
    startedAt: new Date(timedSegments[0][0].timeMs),
    endedAt: new Date(max(lines, points => points.at(-1).timeMs)),
    lines,
  };
}

/**
 * Totals of a route, which needs no timestamps.
 * @param {Trackpoint[][]} lines Nothing is counted between two of them.
 * @returns `elevationGainM` and `elevationProfile` are null when fewer than two points have an
 *   elevation.
 */
export function computeRouteTotalsOfLines(lines) {
  const totals = computeLineTotals(lines.map(points => points.filter(hasValidCoordinates)));
  return { ...totals, elevationGainM: totals.elevationProfile ? totals.elevationGainM : null };
}

export function computeRouteTotals(points) {
  return computeRouteTotalsOfLines([points]);
}

function computeLineTotals(lines) {
  const distanceM = sum(lines, computeLineLengthM);
  return {
    distanceKm: round(distanceM / METRES_PER_KM, 3),
    elevationGainM: round(sum(lines, computeElevationGainM), 1),
    elevationProfile: computeElevationProfile(lines),
  };
}

function computeMovingTimeS(points) {
  return sumSteps(points, (from, to) => {
    const { speedKmh, durationS } = measureStep(from, to);
    return speedKmh > MOVING_SPEED_THRESHOLD_KMH ? durationS : 0;
  });
}
