import { randomUUID } from 'node:crypto';

export const MS_PER_DAY = 86_400_000;
const START = { lat: 35.68, lon: 139.77 };

/** Publishes a 50 km ride from Tokyo Station at 23 to 27 km/h, with a unique title. */
export async function publishRide(organiser, { elevationGainM, ...fields } = {}) {
  const { meetLat: lat = START.lat, meetLon: lon = START.lon } = fields;
  const route = await organiser.post('/v1/routes', {
    name: 'North and back',
    coordinates: [0, 0.225, 0].map(offsetDeg => ({ lat: lat + offsetDeg, lon })),
    elevationGainM,
  });
  return organiser.post('/v1/rides', {
    title: `Ride ${randomUUID().slice(0, 8)}`,
    startAt: new Date(Date.now() + 6 * MS_PER_DAY).toISOString(),
    meetLat: lat,
    meetLon: lon,
    meetLabel: 'Tokyo Station',
    routeId: route.id,
    paceMinKmh: 23,
    paceMaxKmh: 27,
    capacity: 8,
    visibility: 'public',
    ...fields,
  });
}

/** Adds yesterday's 50 km at 25 km/h, which scores 100 on the default ride of `publishRide`. */
export function addMatchingActivity(rider, fields) {
  return rider.post('/v1/activities', {
    source: 'manual',
    startedAt: new Date(Date.now() - MS_PER_DAY).toISOString(),
    distanceKm: 50,
    movingTimeS: 7200,
    elevationGainM: 0,
    ...fields,
  });
}

/** The `{rideId}` screen parameters of a demo ride that `rider` can see. */
export async function findRideParams(rider, title) {
  const pages = await Promise.all([
    rider.get('/v1/rides', { limit: 50 }),
    rider.get('/v1/me/rides', { section: 'past' }),
  ]);
  return { rideId: pages.flatMap(page => page.items).find(ride => ride.title === title).id };
}
