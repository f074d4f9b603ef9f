import { expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createRide, createRiders } from '../factories/rides.js';
import { createCuratedRoute } from '../factories/routes.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** A public ride with one `participant`, whose organiser deletes their account after `days`. */
async function createRideOfDeletedOrganiser({ days = 7, ...rideFields } = {}) {
  const participant = await createRider();
  const ride = await createRide({ participants: [participant], ...rideFields });
  advanceTime({ days });
  await ride.organiser.delete('/v1/me');
  return { ...ride, participant, path: `/v1/rides/${ride.id}` };
}

it.each([
  ['future', 0],
  ['past', 7],
])('hides a %s ride from a rider who did not join it', async (_description, days) => {
  const { path } = await createRideOfDeletedOrganiser({ days });
  const stranger = await createRider();

  expect((await stranger.get(path)).status).toBe(404);
});

it('hides a past ride from an invitee who did not answer', async () => {
  const invitee = await createRider();

  const { path } = await createRideOfDeletedOrganiser({ inviteeIds: [invitee.id] });

  expect((await invitee.get(path)).status).toBe(404);
});

it('hides a future ride from an invitee who has left it', async () => {
  const [invitee, participant] = await createRiders(2);
  const ride = await createRide({ inviteeIds: [invitee.id], participants: [invitee, participant] });
  await invitee.post(`/v1/rides/${ride.id}/leave`);

  await ride.organiser.delete('/v1/me');

  expect((await invitee.get(`/v1/rides/${ride.id}`)).status).toBe(404);
});

it('keeps the line of a curated route', async () => {
  const { id: routeId } = await createCuratedRoute();

  const { participant, path, route } = await createRideOfDeletedOrganiser({ routeId });

  expect((await participant.get(path)).body.route.polyline).toBe(route.polyline);
});

it('exports no GPX file of an erased line', async () => {
  const { participant, path } = await createRideOfDeletedOrganiser();

  expect((await participant.get(`${path}/gpx`)).body.code).toBe('ROUTE_NOT_FOUND');
});

it('refuses a new ride on an erased line', async () => {
  const { participant, routeId } = await createRideOfDeletedOrganiser();

  const response = await participant.post('/v1/rides', buildRideBody({ routeId }));

  expect(response.body.code).toBe('ROUTE_NOT_FOUND');
});
