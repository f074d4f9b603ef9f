import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createRide } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function postRide(organiser, fields) {
  const route = await createRoute(organiser, { distanceKm: 40, elevationGainM: 200 });
  return organiser.post('/v1/rides', buildRideBody({ routeId: route.id, ...fields }));
}

describe('POST /v1/rides', () => {
  it('publishes an open ride that the organiser has joined', async () => {
    const organiser = await createRider({ displayName: 'Kenji' });

    const response = await postRide(organiser);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'open',
      distanceKm: 40,
      elevationGainM: 200,
      joinedCount: 1,
      participants: [{ userId: organiser.id, displayName: 'Kenji' }],
      canManage: true,
      canLeave: false,
    });
  });

  it("takes the time zone from the meeting point, not from the organiser's profile", async () => {
    const organiser = await createRider({ countryCode: 'US', timeZone: 'America/Los_Angeles' });

    const response = await postRide(organiser, { startAt: '2027-01-16T07:00:00+09:00' });

    expect(response.body).toMatchObject({
      timeZone: 'Asia/Tokyo',
      startAt: '2027-01-15T22:00:00.000Z',
    });
  });

  it.each([
    [90, 180],
    [-90, -180],
    [0, 0],
  ])('matches riders for a meeting point at %i, %i', async (meetLat, meetLon) => {
    const organiser = await createRider();
    const { id } = (await postRide(organiser, { meetLat, meetLon })).body;

    await runDueJobs();

    expect((await organiser.get(`/v1/rides/${id}`)).body.notifiedCount).toBe(0);
  });

  it('refuses a start in the past', async () => {
    const startAt = getTimeFromNow({ minutes: -1 });

    const response = await postRide(await createRider(), { startAt });

    expect(response.status).toBe(422);
    expect(response.body.details).toEqual([
      { path: 'startAt', message: 'Choose a start time in the future.' },
    ]);
  });

  it.each([
    ['title', { title: ' ab ' }],
    ['title', { title: 'a'.repeat(61) }],
    ['description', { description: 'a'.repeat(2001) }],
    ['capacity', { capacity: 1 }],
    ['capacity', { capacity: 51 }],
    ['meetLat', { meetLat: 91 }],
    ['paceMinKmh', { paceMinKmh: 0 }],
    ['paceMaxKmh', { paceMinKmh: 28, paceMaxKmh: 24 }],
  ])('names an invalid %s (case %#)', async (path, fields) => {
    const response = await postRide(await createRider(), fields);

    expect(response.status).toBe(422);
    expect(response.body.details).toMatchObject([{ path }]);
  });

  it("refuses another rider's route", async () => {
    const route = await createRoute(await createRider());

    const response = await postRide(await createRider(), { routeId: route.id });

    expect(response.status).toBe(404);
  });

  it('publishes once when a request is sent twice', async () => {
    const organiser = await createRider();
    const body = buildRideBody({ routeId: (await createRoute(organiser)).id });
    const options = { idempotencyKey: randomUUID() };

    await Promise.all([1, 2].map(() => organiser.post('/v1/rides', body, options)));

    expect((await organiser.get('/v1/me/rides')).body.items).toHaveLength(1);
  });

  it('keeps the line when its source route is deleted', async () => {
    const ride = await createRide();

    await ride.organiser.delete(`/v1/routes/${ride.route.sourceRouteId}`);

    const response = await ride.organiser.get(`/v1/rides/${ride.id}`);
    expect(response.body.route).toMatchObject({
      polyline: ride.route.polyline,
      sourceRouteId: null,
    });
  });

  it("lets a participant publish a past ride's route again", async () => {
    const rider = await createRider();
    const pastRide = await createRide({ participants: [rider], distanceKm: 72 });
    advanceTime({ days: 7 });

    const response = await rider.post('/v1/rides', buildRideBody({ routeId: pastRide.routeId }));

    expect(response.body.distanceKm).toBe(72);
  });
});

describe('a client-generated ride id', () => {
  it('becomes the id of the ride', async () => {
    const id = randomUUID();

    const response = await postRide(await createRider(), { id });

    expect(response.body.id).toBe(id);
  });

  it('publishes one ride for two concurrent requests with different titles', async () => {
    const organiser = await createRider();
    const id = randomUUID();

    const responses = await Promise.all(
      ['First title', 'Second title'].map(title => postRide(organiser, { id, title })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("is refused when it is the id of another rider's ride", async () => {
    const { body: ride } = await postRide(await createRider());

    const response = await postRide(await createRider(), { id: ride.id });

    expect(response.body.code).toBe('RIDE_ALREADY_PUBLISHED');
  });

  it('names the ride that app 1.1.0 published with it as the Idempotency-Key', async () => {
    const organiser = await createRider();
    const id = randomUUID();
    const body = buildRideBody({ routeId: (await createRoute(organiser)).id });
    const { body: ride } = await organiser.post('/v1/rides', body, { idempotencyKey: id });

    const response = await organiser.post('/v1/rides', { ...body, id });

    expect(response.body).toMatchObject({ code: 'RIDE_ALREADY_PUBLISHED', conflictingId: ride.id });
  });
});
