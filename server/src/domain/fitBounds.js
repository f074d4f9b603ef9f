// The fit score is the SQL function compute_fit. These functions give the ranges of pace and
// distance outside which it cannot reach a minimum, so that a search reads only an index range.

export const MIN_MATCH_SCORE = 60;
export const MAX_SCORE = 100;
export const MAX_PACE_PENALTY = 60;
export const MAX_DISTANCE_PENALTY = 25;

// Half a point rounds up to the minimum score. The rest absorbs floating-point error.
const ROUNDING_ALLOWANCE = 0.501;

/** The ranges of a ride's mid pace and distance in which this rider can score `minScore`. */
export function computeRideRanges({ ftpProxySpeedKmh, typicalDistanceKm }, minScore) {
  const pace = computeRatioRange(minScore, MAX_PACE_PENALTY);
  const distance = computeRatioRange(minScore, MAX_DISTANCE_PENALTY);
  return {
    minSpeedKmh: ftpProxySpeedKmh / pace.max,
    maxSpeedKmh: ftpProxySpeedKmh / pace.min,
    minDistanceKm: typicalDistanceKm / distance.max,
    maxDistanceKm: typicalDistanceKm / distance.min,
  };
}

/** The ranges of a rider's speed and typical distance in which they can score `minScore`. */
export function computeRiderRanges({ paceMidKmh, distanceKm }, minScore) {
  const pace = computeRatioRange(minScore, MAX_PACE_PENALTY);
  const distance = computeRatioRange(minScore, MAX_DISTANCE_PENALTY);
  return {
    minSpeedKmh: paceMidKmh * pace.min,
    maxSpeedKmh: paceMidKmh * pace.max,
    minDistanceKm: distanceKm * distance.min,
    maxDistanceKm: distanceKm * distance.max,
  };
}

/** The range of the rider's value divided by the ride's. */
function computeRatioRange(minScore, maxPenalty) {
  const tolerance = (MAX_SCORE - minScore + ROUNDING_ALLOWANCE) / maxPenalty;
  // The penalty is capped, so a minimum that allows all of it excludes nothing.
  return tolerance >= 1 ? { min: 0, max: Infinity } : { min: 1 - tolerance, max: 1 + tolerance };
}
