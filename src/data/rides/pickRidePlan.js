/** The fields of a ride, published or not, by which the server matches riders to it. */
export function pickRidePlan({ routeId, startAt, meetLat, meetLon, paceMinKmh, paceMaxKmh }) {
  return { routeId, startAt, meetLat, meetLon, paceMinKmh, paceMaxKmh };
}
