import { max, sum } from 'd3-array';
import { round } from 'es-toolkit';
import { MIN_RIDE_DISTANCE_KM } from './activityExclusion.js';
import { computeLineLengthM, sumSteps } from './geometry.js';
import {
  hasValidCoordinates,
  isMovingStep,
  measureStep,
  selectTimedPoints,
  splitAtDiscontinuities,
} from './trackCleaning.js';
import { computeElevationGainM, computeElevationProfile } from './trackElevation.js';
import { cleanElevations } from './trackElevationCleaning.js';
import { interpolateRepeatedPositions, splitAtStops } from './trackStops.js';
import { separateVehicleTrips } from './trackVehicles.js';
import { METRES_PER_KM } from './units.js';

/**
 * @typedef {object} Trackpoint
 * @property {number} lat
 * @property {number} lon
 * @property {?number} [elevationM]
 * @property {?number} [timeMs] Milliseconds since the Unix epoch.
 */

/**
 * Totals of a recording, from its timed points only.
 * @param {Trackpoint[][]} segments In file order.
 * @returns `{errorCode}` when the recording is not a ride. Otherwise the totals; `lines`, the
 *   continuous parts that were ridden; and `recordedSpan`, the start and end before cleaning.
 */
export function computeActivityTotals(segments) {
  const timedSegments = selectTimedPoints(segments);
  if (sum(timedSegments, points => points.length) < 2) {
    return { errorCode: 'TOO_FEW_TIMED_POINTS' };
  }
  const recordedLines = splitAtDiscontinuities(
    timedSegments.map(interpolateRepeatedPositions),
  ).filter(points => points.length >= 2);
  const { riddenLines, vehicleLines } = separateVehicleTrips(recordedLines);
  const lines = cleanElevations(riddenLines.flatMap(splitAtStops));

  const movingTimeS = Math.round(sum(lines, computeMovingTimeS));
  const totals = computeLineTotals(lines);
  if (vehicleLines.length > 0 && totals.distanceKm < MIN_RIDE_DISTANCE_KM) {
    return { errorCode: 'VEHICLE_TRIP' };
  }
  if (movingTimeS === 0 || totals.distanceKm === 0) {
    return { errorCode: 'NO_MOVEMENT' };
  }
  const recordedSpan = { startMs: timedSegments[0][0].timeMs, endMs: getEndTimeMs(recordedLines) };
  return {
    ...totals,
    movingTimeS,
    vehicleDistanceKm: computeDistanceKm(vehicleLines),
    startedAt: new Date(vehicleLines.length > 0 ? riddenLines[0][0].timeMs : recordedSpan.startMs),
    endedAt: new Date(getEndTimeMs(riddenLines)),
    recordedSpan,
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

function getEndTimeMs(lines) {
  return max(lines, points => points.at(-1).timeMs);
}

function computeDistanceKm(lines) {
  return round(sum(lines, computeLineLengthM) / METRES_PER_KM, 3);
}

function computeLineTotals(lines) {
  return {
    distanceKm: computeDistanceKm(lines),
    elevationGainM: round(sum(lines, computeElevationGainM), 1),
    elevationProfile: computeElevationProfile(lines),
  };
}

function computeMovingTimeS(points) {
  return sumSteps(points, (from, to) => {
    const step = measureStep(from, to);
    return isMovingStep(step) ? step.durationS : 0;
  });
}
