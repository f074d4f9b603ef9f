// The matching rules written out directly, sharing no code with the server.

export function computeExpectedScore(fitness, ride) {
  const paceMidKmh = (ride.paceMinKmh + ride.paceMaxKmh) / 2;
  const pacePenalty = (60 * Math.abs(fitness.ftpProxySpeedKmh - paceMidKmh)) / paceMidKmh;
  const distancePenalty =
    (25 * Math.abs(fitness.typicalDistanceKm - ride.distanceKm)) / ride.distanceKm;
  const dayPenalty = fitness.preferredDays.includes(ride.dayOfWeek) ? 0 : 15;
  const score = 100 - Math.min(60, pacePenalty) - Math.min(25, distancePenalty) - dayPenalty;
  return Math.round(Math.max(0, Math.min(100, score)));
}

/** By the spherical law of cosines. */
export function computeExpectedDistanceKm({ homeLat, homeLon }, { meetLat, meetLon }) {
  const [fromLat, toLat, lonDelta] = [homeLat, meetLat, meetLon - homeLon].map(
    degrees => (degrees * Math.PI) / 180,
  );
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return 6371.0088 * Math.acos(Math.min(1, cosine));
}

export function isWithinTravelRadius(user, ride) {
  return (
    user.travelRadiusKm === null || computeExpectedDistanceKm(user, ride) <= user.travelRadiusKm
  );
}
