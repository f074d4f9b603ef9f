import { round } from 'es-toolkit';
import { createPaceEstimator, getPaceStatus } from './expectedPace.js';
import { compareWithRecentRides, summarizeRecentRides } from './recentRides.js';

export const VERDICTS = ['good_match', 'easy', 'stretch', 'too_hard'];
export const VERDICT_REASON_KINDS = [
  'pace_within',
  'expected_speed',
  'faster_than_rider',
  'slowed_by_climbing',
  'over_longest_distance',
  'over_typical_distance',
  'over_most_climbing',
  'over_typical_climbing',
];

const STEEP_CLIMB_M_PER_KM = 12;
// A wide band holds a larger difference from its middle, which would contradict `good_match`.
const MAX_REASON_DIFFERENCE_PERCENT = 10;

/**
 * Prepares a rider's history once, for any number of rides.
 * @returns A function from a ride to `{expectedPace, paceStatus, recentRides, isSlowedByClimbing,
 *   verdict}`, or to null without activities.
 */
export function createRideAssessor({ activities, now }) {
  if (activities.length === 0) {
    return () => null;
  }
  const estimatePace = createPaceEstimator({ activities, now });
  const recent = summarizeRecentRides({ activities, now });

  return function assessRide(ride) {
    const expectedPace = estimatePace(ride);
    const paceStatus = getPaceStatus(expectedPace.speedKmh, ride);
    const recentRides = compareWithRecentRides(ride, recent);
    const isSlowedByClimbing =
      expectedPace.speedKmh < ride.paceMinKmh &&
      ride.elevationGainM >= ride.distanceKm * STEEP_CLIMB_M_PER_KM &&
      estimatePace({ distanceKm: ride.distanceKm, elevationGainM: 0 }).speedKmh >= ride.paceMinKmh;
    const verdict = getVerdict(paceStatus, recentRides);
    return { expectedPace, paceStatus, recentRides, isSlowedByClimbing, verdict };
  };
}

function getVerdict(paceStatus, { isDistanceWellBeyond, isClimbingWellBeyond }) {
  if (paceStatus === 'far_below_band') {
    return 'too_hard';
  }
  if (paceStatus === 'below_band' || isDistanceWellBeyond || isClimbingWellBeyond) {
    return 'stretch';
  }
  return paceStatus === 'in_band' ? 'good_match' : 'easy';
}

/** The one `{kind, value}` that explains the verdict of `assessment`. */
export function getVerdictReason(ride, assessment) {
  const { expectedPace, recentRides, isSlowedByClimbing, verdict } = assessment;
  const { speedKmh } = expectedPace;
  if (isSlowedByClimbing) {
    return { kind: 'slowed_by_climbing', value: speedKmh };
  }
  if (speedKmh < ride.paceMinKmh) {
    return {
      kind: 'faster_than_rider',
      value: Math.max(0.1, round(ride.paceMinKmh - speedKmh, 1)),
    };
  }
  if (recentRides.isDistanceWellBeyond) {
    const kind = recentRides.isTypical ? 'over_typical_distance' : 'over_longest_distance';
    return { kind, value: round(ride.distanceKm - recentRides.maxDistanceKm, 1) };
  }
  if (recentRides.isClimbingWellBeyond) {
    const kind = recentRides.isTypical ? 'over_typical_climbing' : 'over_most_climbing';
    return { kind, value: Math.round(ride.elevationGainM - recentRides.maxElevationGainM) };
  }
  const differencePercent = computePaceDifferencePercent(speedKmh, ride);
  return verdict === 'good_match' && differencePercent <= MAX_REASON_DIFFERENCE_PERCENT
    ? { kind: 'pace_within', value: differencePercent }
    : { kind: 'expected_speed', value: speedKmh };
}

/** Between `speedKmh` and the middle of the band. Rounded up, so that "within 8%" is true. */
export function computePaceDifferencePercent(speedKmh, { paceMidKmh }) {
  return Math.max(1, Math.ceil(round((100 * Math.abs(speedKmh - paceMidKmh)) / paceMidKmh, 6)));
}
