import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createChat, createMessage } from '../factories/chats.js';
import { createCurator, createRider } from '../factories/riders.js';
import { buildRideBody, buildStop, createRide } from '../factories/rides.js';
import {
  buildNorthboundCoordinates,
  createCuratedRoute,
  createRoute,
} from '../factories/routes.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { advanceToNextRide, createWeeklyRide } from '../weeklyRides/weeklyRides.js';

const TEXT = 'Fucking hills';

setUpTestServer();

async function editProfile(body) {
  return (await createRider()).patch('/v1/me', body);
}

async function publishRide(body) {
  const rider = await createRider();
  const route = await createRoute(rider);
  return rider.post('/v1/rides', buildRideBody({ routeId: route.id, ...body }));
}

async function editRide(body) {
  const ride = await createRide();
  return ride.organiser.patch(`/v1/rides/${ride.id}`, body);
}

async function cancelRide(body) {
  const ride = await createRide();
  return ride.organiser.post(`/v1/rides/${ride.id}/cancel`, body);
}

async function postAnnouncement(body) {
  const { ride, organiser } = await createChat();
  return organiser.post(`/v1/rides/${ride.id}/announcements`, body);
}

async function saveRoute(body) {
  return (await createRider()).post('/v1/routes', {
    coordinates: buildNorthboundCoordinates(),
    ...body,
  });
}

async function editRoute(body) {
  const rider = await createRider();
  return rider.patch(`/v1/routes/${(await createRoute(rider)).id}`, body);
}

async function editCuratedRoute(body) {
  return (await createCurator()).patch(
    `/v1/admin/curated-routes/${(await createCuratedRoute()).id}`,
    body,
  );
}

it.each([
  [editProfile, 'displayName', { displayName: TEXT }],
  [editProfile, 'introduction', { introduction: TEXT }],
  [publishRide, 'title', { title: TEXT }],
  [publishRide, 'description', { description: TEXT }],
  [publishRide, 'meetLabel', { meetLabel: TEXT }],
  [publishRide, 'stops.0.name', { stops: [buildStop({ name: TEXT })] }],
  [editRide, 'title', { title: TEXT }],
  [cancelRide, 'reason', { reason: TEXT }],
  [postAnnouncement, 'text', { text: TEXT }],
  [saveRoute, 'name', { name: TEXT }],
  [editRoute, 'name', { name: TEXT }],
  [editCuratedRoute, 'texts.en.safetyNotes', { texts: { en: { safetyNotes: TEXT } } }],
])('%o refuses an objectionable %s', async (sendRequest, path, body) => {
  expect(await sendRequest(body)).toMatchObject({
    status: 422,
    body: { code: 'OBJECTIONABLE_TEXT', details: [{ path }] },
  });
});

it('does not store a refused chat message', async () => {
  const { ride, participant } = await createChat();

  await expect(createMessage(participant, ride, TEXT)).rejects.toThrow('OBJECTIONABLE_TEXT');

  expect(await listTablesContaining(TEXT)).toEqual([]);
});

it("names a ride's route after the ride when the draft's name is objectionable", async () => {
  const organiser = await createRider();
  const { body: route } = await organiser.post('/v1/routes', {
    name: TEXT,
    coordinates: buildNorthboundCoordinates(),
    isDraft: true,
  });

  const ride = await createRide({ organiser, routeId: route.id, title: 'Coast loop' });

  expect(ride.route.name).toBe('Coast loop');
});

describe('stored objectionable text', () => {
  it('does not block a profile edit that resends it', async () => {
    const rider = await createRider();
    await testServer.database.executeStatement(sql`UPDATE profiles SET display_name = ${TEXT}`);

    const response = await rider.patch('/v1/me', { displayName: TEXT, units: 'imperial' });

    expect(response.body.units).toBe('imperial');
  });

  it('does not block a ride edit that resends it', async () => {
    const ride = await createRide();
    await testServer.database.executeStatement(sql`UPDATE rides SET title = ${TEXT}`);

    const response = await ride.organiser.patch(`/v1/rides/${ride.id}`, {
      title: TEXT,
      capacity: 5,
    });

    expect(response.body.capacity).toBe(5);
  });

  it('does not block a weekly repeat', async () => {
    const ride = await createWeeklyRide();
    await testServer.database.executeStatement(
      sql`UPDATE ride_series SET plan = plan || ${{ title: TEXT }}`,
    );

    expect((await advanceToNextRide(ride)).title).toBe(TEXT);
  });
});
