// The steepest streets rise about 300 m in a kilometre. The steepest passes stay under 1,000 m plus
// 100 m for each kilometre.
const STREET_GAIN_M_PER_KM = 300;
const PASS_BASE_GAIN_M = 1000;
const PASS_GAIN_M_PER_KM = 100;

/** The most that a road of `distanceKm` can climb. */
export function computeMaxGainM({ distanceKm }) {
  return Math.round(
    Math.min(STREET_GAIN_M_PER_KM * distanceKm, PASS_BASE_GAIN_M + PASS_GAIN_M_PER_KM * distanceKm),
  );
}

export function hasImpossibleClimbing(route) {
  return route.elevationGainM > computeMaxGainM(route);
}

/** True for a drawn route whose climbing was measured on the server's own elevation data. */
export function isClimbingFromRoads({ waypoints, elevationProfile }) {
  return waypoints.length > 0 && elevationProfile !== null;
}
