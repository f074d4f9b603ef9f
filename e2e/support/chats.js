const DAY_MS = 24 * 60 * 60 * 1000;
const ZUSHI_STATION = { lat: 35.2975, lon: 139.5794 };

/** Publishes a ride that only its riders can see. Resolves to the parameters of RideChat. */
export async function createJoinedRide(organiser, participants) {
  const route = await organiser.post('/v1/routes', {
    name: 'Coast road',
    coordinates: [ZUSHI_STATION, { lat: 35.14, lon: 139.62 }],
  });
  const { id: rideId } = await organiser.post('/v1/rides', {
    title: 'Coast road to Misaki',
    startAt: new Date(Date.now() + 2 * DAY_MS),
    meetLat: ZUSHI_STATION.lat,
    meetLon: ZUSHI_STATION.lon,
    meetLabel: 'Zushi Station',
    routeId: route.id,
    paceMinKmh: 22,
    paceMaxKmh: 26,
    capacity: 8,
    visibility: 'friends',
    inviteeIds: participants.map(rider => rider.id),
  });
  for (const rider of participants) {
    await rider.post(`/v1/rides/${rideId}/join`);
    await rider.post('/v1/notifications/read', {});
  }
  return { rideId };
}
