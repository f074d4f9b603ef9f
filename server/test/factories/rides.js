import { joinRide } from '../../src/services/rides/participation.js';
import { publishRide } from '../../src/services/rides/publishRide.js';
import { loadRideDetail } from '../../src/services/rides/rideDetail.js';
import { getTimeFromNow } from '../support/clock.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { testServer } from '../support/testServer.js';
import { createActivity } from './activities.js';
import { createRider } from './riders.js';
import { createRoute } from './routes.js';

/** A body for POST /v1/rides, less `routeId`. At START_TIME, it starts on Saturday 07:00 in Tokyo. */
export function buildRideBody(fields = {}) {
  return {
    title: 'Saturday spin',
    description: '',
    startAt: getTimeFromNow({ hours: 43 }),
    meetLat: 35.68,
    meetLon: 139.77,
    meetLabel: 'Tokyo Station',
    paceMinKmh: 23,
    paceMaxKmh: 27,
    capacity: 10,
    visibility: 'public',
    stops: [],
    tags: [],
    bring: [],
    ...fields,
  };
}

/** A stop in the body of POST /v1/rides: by default 30 minutes for food, after 20 km. */
export function buildStop(fields = {}) {
  return { kind: 'food', name: 'Bakery', distanceKm: 20, durationMinutes: 30, ...fields };
}

/**
 * Publishes a ride, by default a flat 50 km at 23 to 27 km/h, and joins `participants` to it.
 * The other options are fields of POST /v1/rides. Resolves to the ride's detail with `organiser`.
 */
export async function createRide(options = {}) {
  const { participants = [], distanceKm = 50, elevationGainM = 0, ...rest } = options;
  const { organiser = await createRider(), ...fields } = rest;
  const routeId =
    fields.routeId ?? (await createRoute(organiser, { distanceKm, elevationGainM })).id;
  const body = buildRideBody({ ...fields, routeId });
  const now = new Date();
  return testServer.database.runTransaction(async transaction => {
    const rideId = await publishRide(transaction, { user: organiser, body, now });
    for (const rider of participants) {
      await joinRide(transaction, { rideId, userId: rider.id, now });
    }
    const { publicUrl } = testServer.dependencies.configuration;
    const ride = await loadRideDetail(transaction, { rideId, user: organiser, publicUrl, now });
    return { ...ride, organiser };
  });
}

/**
 * Creates a rider with one activity, five days ago. At START_TIME that is a Saturday, so with the
 * defaults of `createActivity` the rider scores 100 on the default ride.
 * `settings` are those of `createRider`, and the other options those of `createActivity`.
 */
export async function createActiveRider({ settings, ...activity } = {}) {
  const rider = await createRider(settings);
  await createActivity(rider, { startedAt: getTimeFromNow({ days: -5 }), ...activity });
  return rider;
}

/** Creates `riderCount` riders, each with `create(index)`. */
export function createRiders(riderCount, create = () => createRider()) {
  return repeatSequentially(riderCount, create);
}
