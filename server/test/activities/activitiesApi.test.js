import { range } from 'd3-array';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  buildRecordingBody,
  createActivity,
  createRecordedActivity,
} from '../factories/activities.js';
import { createCurator, createRider } from '../factories/riders.js';
import { getTimeFromNow } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const MANUAL_ENTRY = {
  source: 'manual',
  startedAt: '2027-01-09T07:00:00+09:00',
  distanceKm: 40,
  movingTimeS: 5760,
  elevationGainM: 300,
};

describe('manual entries', () => {
  it('stores the average speed', async () => {
    const rider = await createRider();

    const response = await rider.post('/v1/activities', MANUAL_ENTRY);

    expect(response.status).toBe(201);
    expect(response.body.avgSpeedKmh).toBe(25);
  });

  it('counts Saturday 07:00 in Tokyo as a Saturday, although it is Friday in UTC', async () => {
    const rider = await createRider();

    const { body } = await rider.post('/v1/activities', MANUAL_ENTRY);

    expect(body).toMatchObject({
      startedAt: '2027-01-08T22:00:00.000Z',
      dayOfWeek: 6,
      startHour: 7,
    });
  });

  it('never treats an identical entry as a duplicate', async () => {
    const rider = await createRider();
    await rider.post('/v1/activities', MANUAL_ENTRY);

    const response = await rider.post('/v1/activities', MANUAL_ENTRY);

    expect(response.status).toBe(201);
  });

  it('stores an entry once when it is sent again with the same key', async () => {
    const rider = await createRider();
    await rider.post('/v1/activities', MANUAL_ENTRY, { idempotencyKey: 'queued-entry' });

    await rider.post('/v1/activities', MANUAL_ENTRY, { idempotencyKey: 'queued-entry' });

    expect((await rider.get('/v1/activities')).body.items).toHaveLength(1);
  });

  it.each([
    { distanceKm: 0.1, movingTimeS: 60, elevationGainM: 0 },
    { distanceKm: 500, movingTimeS: 86_400, elevationGainM: 10_000 },
    { distanceKm: 100, movingTimeS: 3600 },
  ])('accepts the limits %o', async fields => {
    const rider = await createRider();

    const response = await rider.post('/v1/activities', { ...MANUAL_ENTRY, ...fields });

    expect(response.status).toBe(201);
  });

  it.each([
    [{ distanceKm: 0.09 }, 'VALIDATION_FAILED'],
    [{ distanceKm: 500.1 }, 'VALIDATION_FAILED'],
    [{ movingTimeS: 59 }, 'VALIDATION_FAILED'],
    [{ movingTimeS: 86_401 }, 'VALIDATION_FAILED'],
    [{ elevationGainM: -1 }, 'VALIDATION_FAILED'],
    [{ elevationGainM: 10_001 }, 'VALIDATION_FAILED'],
    [{ distanceKm: 101, movingTimeS: 3600 }, 'IMPLAUSIBLE_SPEED'],
    [{ startedAt: '2027-01-14T12:10:00+09:00' }, 'ACTIVITY_IN_FUTURE'],
  ])('refuses %o with %s', async (fields, code) => {
    const rider = await createRider();

    const response = await rider.post('/v1/activities', { ...MANUAL_ENTRY, ...fields });

    expect([response.status, response.body.code]).toEqual([422, code]);
  });
});

describe('recordings', () => {
  it('computes the totals from the trackpoints', async () => {
    const rider = await createRider();

    const { body } = await rider.post('/v1/activities', buildRecordingBody());

    expect(body).toMatchObject({ distanceKm: 11.12, movingTimeS: 2000, elevationGainM: 0 });
  });

  it("takes the time zone from the first point, not from the rider's profile", async () => {
    const rider = await createRider();
    const points = [
      { lat: 37.77, lon: -122.42 },
      { lat: 37.771, lon: -122.42 },
    ];

    const activity = await createRecordedActivity(rider, {
      points,
      startedAt: '2027-01-09T16:00:00Z',
    });

    expect(activity).toMatchObject({ timeZone: 'America/Los_Angeles', dayOfWeek: 6, startHour: 8 });
  });

  it.each([
    [400, 409],
    [401, 201],
  ])(
    'answers a 2,000 s recording that starts %i s after another with %i',
    async (offsetS, status) => {
      const rider = await createRider();
      await createRecordedActivity(rider);
      const startedAt = getTimeFromNow({ days: -1, seconds: offsetS });

      const response = await rider.post('/v1/activities', buildRecordingBody({ startedAt }));

      expect(response.status).toBe(status);
    },
  );

  it('stores one of several concurrent uploads of the same ride', async () => {
    const rider = await createRider();

    const responses = await Promise.all(
      range(8).map(() => rider.post('/v1/activities', buildRecordingBody())),
    );

    expect(responses.filter(response => response.status === 201)).toHaveLength(1);
  });

  it("does not compare a recording with another rider's", async () => {
    await createRecordedActivity(await createRider());
    const rider = await createRider();

    const response = await rider.post('/v1/activities', buildRecordingBody());

    expect(response.status).toBe(201);
  });

  it.each(['virtual', 'ebike'])('leaves a %s ride out of matching', async rideType => {
    const activity = await createRecordedActivity(await createRider(), { rideType });

    expect(activity).toMatchObject({ isExcludedFromMatching: true, exclusionReason: rideType });
  });

  it.each([
    [8, 'too_short'],
    [9, null],
  ])('gives a recording of %i steps of 111 m the exclusionReason %s', async (stepCount, reason) => {
    const points = range(stepCount + 1).map(index => ({ lat: 35 + index / 1000, lon: 139 }));

    const activity = await createRecordedActivity(await createRider(), { points });

    expect(activity.exclusionReason).toBe(reason);
  });

  it("gives a ride in virtual London the time zone of the rider's profile", async () => {
    const points = range(2).map(index => ({ lat: 51.5 + index / 1000, lon: -0.12 }));

    const activity = await createRecordedActivity(await createRider(), {
      points,
      rideType: 'virtual',
      startedAt: '2026-12-31T21:00:00Z',
    });

    expect(activity).toMatchObject({ timeZone: 'Asia/Tokyo', dayOfWeek: 5, startHour: 6 });
  });

  it.each([
    [1, 'TOO_FEW_TIMED_POINTS'],
    [5, 'NO_MOVEMENT'],
  ])('saves nothing from %i points at one position', async (pointCount, code) => {
    const rider = await createRider();
    const points = range(pointCount).map(() => ({ lat: 35, lon: 139 }));

    const response = await rider.post('/v1/activities', buildRecordingBody({ points }));

    expect(response.body.code).toBe(code);
    expect((await rider.get('/v1/activities')).body.items).toEqual([]);
  });

  it('stores no track for an account that was deleted during the upload', async () => {
    const rider = await createRider();
    await testServer.database.executeStatement(sql`UPDATE profiles SET deleted_at = ${new Date()}`);

    await expect(createRecordedActivity(rider)).rejects.toMatchObject({ status: 401 });
  });

  it('refuses columns of unequal length', async () => {
    const rider = await createRider();
    const body = buildRecordingBody();
    body.segments[0].elevationsM.pop();

    const response = await rider.post('/v1/activities', body);

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });

  it('refuses a delta that is not a whole number', async () => {
    const rider = await createRider();
    const body = buildRecordingBody();
    body.segments[0].latDeltas[1] = '10';

    const response = await rider.post('/v1/activities', body);

    expect(response.body.details).toMatchObject([{ path: 'segments.0.latDeltas' }]);
  });

  it('gives the track and the elevation profile in the detail', async () => {
    const rider = await createRider();
    const points = [
      { lat: 38.5, lon: -120.2, elevationM: 0 },
      { lat: 40.7, lon: -120.95, elevationM: 99 },
    ];
    const { id } = await createRecordedActivity(rider, { points, intervalS: 36_000 });

    const { body } = await rider.get(`/v1/activities/${id}`);

    // The first two points of the example in Google's description of the polyline format.
    expect(body.trackPolyline).toBe('_p~iF~ps|U_ulLnnqC');
    expect(body.elevationProfile).toEqual(range(100));
  });
});

describe('the activity list', () => {
  it('is ordered newest first', async () => {
    const rider = await createRider();
    for (const dayCount of [2, 1, 3]) {
      await createActivity(rider, {
        startedAt: getTimeFromNow({ days: -dayCount }),
        distanceKm: dayCount,
      });
    }

    const { body } = await rider.get('/v1/activities');

    expect(body.items.map(activity => activity.distanceKm)).toEqual([1, 2, 3]);
  });

  it('pages through equal start times without a loss or a repeat', async () => {
    const rider = await createRider();
    await Promise.all([10, 20, 30].map(distanceKm => createActivity(rider, { distanceKm })));

    const { body: firstPage } = await rider.get('/v1/activities', { limit: 2 });
    const { body: lastPage } = await rider.get('/v1/activities', { cursor: firstPage.nextCursor });

    const activities = [...firstPage.items, ...lastPage.items];
    expect(activities.map(activity => activity.distanceKm).sort()).toEqual([10, 20, 30]);
  });

  it('no longer holds a deleted activity', async () => {
    const rider = await createRider();
    const { id } = await createActivity(rider);

    await rider.delete(`/v1/activities/${id}`);

    expect((await rider.get('/v1/activities')).body.items).toEqual([]);
  });

  it.each(['get', 'patch', 'delete'])(
    "answers 404 to a curator's %s of a rider's activity",
    async method => {
      const { id } = await createActivity(await createRider());
      const curator = await createCurator();
      const body = method === 'patch' ? { isExcludedFromMatching: true } : undefined;

      const response = await curator.sendRequest(method, `/v1/activities/${id}`, { body });

      expect(response.status).toBe(404);
    },
  );
});

describe('a file that holds rides two years apart', () => {
  const [firstRide, middleRide, lastRide] = ['2024-05-11', '2025-05-11', '2026-05-11'].map(
    startedAt => buildRecordingBody({ startedAt }),
  );
  const mergedFile = { ...firstRide, segments: [...firstRide.segments, ...lastRide.segments] };

  it.each([
    ['does not make a ride in between a duplicate', mergedFile, middleRide, 201],
    ['is not a duplicate of a ride in between', middleRide, mergedFile, 201],
    ['is a duplicate of itself', mergedFile, mergedFile, 409],
  ])('%s', async (_description, storedBody, newBody, expectedStatus) => {
    const rider = await createRider();
    await rider.post('/v1/activities', storedBody);

    const response = await rider.post('/v1/activities', newBody);

    expect(response.status).toBe(expectedStatus);
  });
});
