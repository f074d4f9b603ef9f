import { sort } from 'd3-array';
import { clamp, round } from 'es-toolkit';
import { computeClimbingSlowdown } from './climbingConversion.js';
import { getPaceStatus } from './expectedPace.js';

export const MIN_PACE_KMH = 5;
export const MAX_PACE_KMH = 60;

const BAND_HALF_WIDTH_KMH = 2;
const BEGINNER_FLAT_SPEED_KMH = 22;
const POSITION_STEP_DEGREES = 0.25;
const MIN_ANONYMOUS_RIDER_COUNT = 3;

/** A band around the organiser's forecast or, without one, around an easy pace for the route. */
export function suggestPaceBand(expectedPace, route) {
  const speedKmh =
    expectedPace?.speedKmh ?? BEGINNER_FLAT_SPEED_KMH / computeClimbingSlowdown(route);
  const midKmh = clamp(
    Math.round(speedKmh),
    MIN_PACE_KMH + BAND_HALF_WIDTH_KMH,
    MAX_PACE_KMH - BAND_HALF_WIDTH_KMH,
  );
  return { paceMinKmh: midKmh - BAND_HALF_WIDTH_KMH, paceMaxKmh: midKmh + BAND_HALF_WIDTH_KMH };
}

/**
 * Rounds what selects riders for an organiser to see. An organiser who could vary it finely would
 * learn a rider's home and fitness from where that rider enters and leaves the results.
 */
export function coarsenRide(ride) {
  const roundPosition = degrees =>
    Math.round(degrees / POSITION_STEP_DEGREES) * POSITION_STEP_DEGREES;
  return {
    ...ride,
    meetLat: roundPosition(ride.meetLat),
    meetLon: roundPosition(ride.meetLon),
    paceMinKmh: Math.round(ride.paceMinKmh),
    paceMaxKmh: Math.round(ride.paceMaxKmh),
  };
}

/** How the ride suits a rider, judged by their public pace range alone. */
export function getPublicPaceStatus(paceRange, ride) {
  return paceRange ? getPaceStatus(computePublicSpeedKmh(paceRange, ride), ride) : null;
}

/** Riders' speeds on the ride, sorted so that no order names them; empty with fewer than three. */
export function listAnonymousSpeedsKmh(paceRanges, ride) {
  if (paceRanges.length < MIN_ANONYMOUS_RIDER_COUNT) {
    return [];
  }
  return sort(paceRanges.map(paceRange => round(computePublicSpeedKmh(paceRange, ride), 1)));
}

/** The middle of a public pace range, slowed by the ride's climbing. */
function computePublicSpeedKmh({ minKmh, maxKmh }, ride) {
  return (minKmh + maxKmh) / 2 / computeClimbingSlowdown(ride);
}
