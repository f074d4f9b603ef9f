import { pairs, range } from 'd3-array';

// The fit score is the SQL function compute_fit. These functions give the ranges of pace and
// distance outside which it cannot reach a minimum, so that a search reads only an index range.

export const MIN_MATCH_SCORE = 60;
export const MAX_SCORE = 100;
// compute_fit repeats the next three, and test/matching/sqlConstants.test.js compares them.
export const MAX_PACE_PENALTY = 60;
export const MAX_DISTANCE_PENALTY = 25;
export const MAX_DAY_PENALTY = 15;

// Half a point rounds up to the minimum score. The rest absorbs floating-point error.
const ROUNDING_ALLOWANCE = 0.501;
const DISTANCE_PENALTY_STEP = 9;
const ALL_DAYS = range(7);
// 86 is the lowest score that needs a preferred day, which narrows the index range.
const SCORE_STEPS = [98, 93, 86, 75, 60, 0];

/** Divides `minScore` to `maxScore` at `SCORE_STEPS`, into inclusive ranges, highest first. */
export function listScoreRanges({ minScore = 0, maxScore = MAX_SCORE }) {
  return pairs([Infinity, ...SCORE_STEPS], (upperStep, lowerStep) => ({
    minScore: Math.max(minScore, lowerStep),
    maxScore: Math.min(maxScore, upperStep - 1),
  })).filter(scoreRange => scoreRange.minScore <= scoreRange.maxScore);
}

/**
 * Ranges of a ride's mid pace and distance, one of which holds every ride on which this rider can
 * score `minScore`. The more a range allows the distance to cost, the less it allows the pace.
 */
export function listRideRanges({ ftpProxySpeedKmh, typicalDistanceKm }, minScore) {
  const penalty = computeAllowedPenalty(minScore);
  const maxDistancePenalty = Math.min(penalty, MAX_DISTANCE_PENALTY);
  return range(0, maxDistancePenalty, DISTANCE_PENALTY_STEP).map(minDistancePenalty => {
    const distancePenalty = Math.min(penalty, minDistancePenalty + DISTANCE_PENALTY_STEP);
    const pace = computeRatioRange(penalty - minDistancePenalty, MAX_PACE_PENALTY);
    const distance = computeRatioRange(distancePenalty, MAX_DISTANCE_PENALTY);
    return {
      minSpeedKmh: ftpProxySpeedKmh / pace.max,
      maxSpeedKmh: ftpProxySpeedKmh / pace.min,
      minDistanceKm: typicalDistanceKm / distance.max,
      maxDistanceKm: typicalDistanceKm / distance.min,
    };
  });
}

/** The ranges of a rider's speed and typical distance in which they can score `minScore`. */
export function computeRiderRanges({ paceMidKmh, distanceKm }, minScore) {
  const penalty = computeAllowedPenalty(minScore);
  const pace = computeRatioRange(penalty, MAX_PACE_PENALTY);
  const distance = computeRatioRange(penalty, MAX_DISTANCE_PENALTY);
  return {
    minSpeedKmh: paceMidKmh * pace.min,
    maxSpeedKmh: paceMidKmh * pace.max,
    minDistanceKm: distanceKm * distance.min,
    maxDistanceKm: distanceKm * distance.max,
  };
}

/** The days of the week on which this rider can score `minScore`. */
export function listRideDays({ preferredDays }, minScore) {
  return computeAllowedPenalty(minScore) < MAX_DAY_PENALTY ? preferredDays : ALL_DAYS;
}

function computeAllowedPenalty(minScore) {
  return MAX_SCORE - minScore + ROUNDING_ALLOWANCE;
}

/** The range of the rider's value divided by the ride's that costs at most `penalty`. */
function computeRatioRange(penalty, maxPenalty) {
  const tolerance = penalty / maxPenalty;
  // The penalty is capped, so a minimum that allows all of it excludes nothing.
  return tolerance >= 1 ? { min: 0, max: Infinity } : { min: 1 - tolerance, max: 1 + tolerance };
}
