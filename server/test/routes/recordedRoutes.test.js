import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { computeDistanceM, decodePolyline } from '../../src/domain/geometry.js';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const coordinates = buildNorthboundCoordinates({ distanceKm: 10 });
const [home] = coordinates;

function postRoute(rider, source) {
  return rider.post('/v1/routes', { name: 'Morning ride', ...source });
}

describe('a route from a recorded file', () => {
  it('loses about 500 m at each end', async () => {
    const { body } = await postRoute(await createRider(), { coordinates, isRecording: true });

    expect(body.distanceKm).toBeGreaterThan(8.89);
    expect(body.distanceKm).toBeLessThan(9.01);
  });

  it('keeps its ends when trimEnds is false', async () => {
    const source = { coordinates, isRecording: true, trimEnds: false };

    const { body } = await postRoute(await createRider(), source);

    expect(body.distanceKm).toBeCloseTo(10, 2);
  });

  it('starts away from home after a kilometre of GPS drift', async () => {
    const drift = range(100).map(index => ({ ...home, lat: home.lat + (index % 2) / 10_000 }));
    const source = { coordinates: [...drift, ...coordinates], isRecording: true };

    const { body } = await postRoute(await createRider(), source);

    expect(computeDistanceM(home, decodePolyline(body.polyline)[0])).toBeGreaterThan(499);
  });

  it('is cut inside the only step of a two-point file', async () => {
    const source = { coordinates: [home, coordinates.at(-1)], isRecording: true };

    const { body } = await postRoute(await createRider(), source);

    expect(body.distanceKm).toBeCloseTo(9, 0);
  });

  it('is refused when it never leaves the trimmed area', async () => {
    const source = { coordinates: coordinates.slice(0, 9), isRecording: true };

    const { body } = await postRoute(await createRider(), source);

    expect(body.code).toBe('ROUTE_TOO_SHORT_TO_TRIM');
  });
});

describe('a route from an activity', () => {
  it('is trimmed, with the climbing of the remaining part', async () => {
    const rider = await createRider();
    const points = buildNorthboundCoordinates({ distanceKm: 10, elevationGainM: 500 });
    const activity = await createRecordedActivity(rider, { points });

    const { body } = await postRoute(rider, { activityId: activity.id });

    expect(body.distanceKm).toBeCloseTo(9, 0);
    expect(body.elevationGainM / body.distanceKm).toBeCloseTo(50, 0);
  });

  it('is refused for a manual entry', async () => {
    const rider = await createRider();
    const activity = await createActivity(rider);

    const { body } = await postRoute(rider, { activityId: activity.id });

    expect(body.code).toBe('ACTIVITY_HAS_NO_TRACK');
  });

  it("is refused for another rider's activity", async () => {
    const activity = await createRecordedActivity(await createRider());

    const response = await postRoute(await createRider(), { activityId: activity.id });

    expect(response.status).toBe(404);
  });
});

describe('POST /v1/routes/preview', () => {
  it('gives the line that saving stores', async () => {
    const rider = await createRider();
    const source = { coordinates, isRecording: true };
    const { body: savedRoute } = await postRoute(rider, source);

    const { body } = await rider.post('/v1/routes/preview', source);

    expect(body).toMatchObject({ polyline: savedRoute.polyline, isTrimmed: true });
  });

  it('stores nothing', async () => {
    const rider = await createRider();

    await rider.post('/v1/routes/preview', { coordinates });

    expect((await rider.get('/v1/routes')).body.items).toEqual([]);
  });
});

describe('the activities offered for a route', () => {
  it('leave out manual entries', async () => {
    const rider = await createRider();
    await createActivity(rider);
    const recording = await createRecordedActivity(rider, { points: coordinates });

    const { body: page } = await rider.get('/v1/activities', { kind: 'recorded' });

    expect(page.items.map(({ id }) => id)).toEqual([recording.id]);
  });
});
