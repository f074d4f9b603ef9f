// Fitted with the constants of paceForecast.js. The columns rides.flat_pace_min_kmh and
// rides.flat_pace_max_kmh repeat it, and test/matching/sqlConstants.test.js compares them.
const FLAT_KM_PER_CLIMBED_M = 0.02;

/** The flat distance that takes as long as the route. Unknown climbing counts as none. */
export function computeFlatDistanceKm({ distanceKm, elevationGainM }) {
  return distanceKm + FLAT_KM_PER_CLIMBED_M * (elevationGainM ?? 0);
}

/** A speed on the flat divided by the speed on the route. */
export function computeClimbingSlowdown(route) {
  return computeFlatDistanceKm(route) / route.distanceKm;
}
