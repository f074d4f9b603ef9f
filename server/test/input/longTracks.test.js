import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildRecordingBody, createRecordedActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

const STEP_COUNT = 40_000;
const KM_PER_DEGREE = 111.195;

setUpTestServer();

function buildNorthboundPoints(lengthDeg) {
  return range(STEP_COUNT + 1).map(index => ({
    lat: 35 + (lengthDeg * index) / STEP_COUNT,
    lon: 139,
  }));
}

describe('a track that is long enough for the track pool', () => {
  it('gives an activity its totals', async () => {
    const rider = await createRider();
    const body = buildRecordingBody({ points: buildNorthboundPoints(1), intervalS: 1 });

    const response = await rider.post('/v1/activities', body);

    expect(response.body).toMatchObject({ distanceKm: KM_PER_DEGREE, movingTimeS: STEP_COUNT });
  });

  it('gives a route its distance', async () => {
    const rider = await createRider();
    const body = { name: 'Due north', coordinates: buildNorthboundPoints(1) };

    const response = await rider.post('/v1/routes', body);

    expect(response.body.distanceKm).toBe(KM_PER_DEGREE);
  });

  it('is refused with the cause when it does not move', async () => {
    const rider = await createRider();
    const body = buildRecordingBody({ points: buildNorthboundPoints(0), intervalS: 1 });

    const response = await rider.post('/v1/activities', body);

    expect(response.body.code).toBe('NO_MOVEMENT');
  });

  it('is refused with the path of an invalid value', async () => {
    const rider = await createRider();
    const coordinates = buildNorthboundPoints(1).with(30_000, { lat: 91, lon: 139 });

    const response = await rider.post('/v1/routes', { name: 'Due north', coordinates });

    expect(response.body.details.map(detail => detail.path)).toEqual(['coordinates.30000.lat']);
  });

  it('is saved once when it is sent twice with one key', async () => {
    const rider = await createRider();
    const body = { name: 'Due north', coordinates: buildNorthboundPoints(1) };
    await rider.post('/v1/routes', body, { idempotencyKey: 'first' });

    const response = await rider.post('/v1/routes', body, { idempotencyKey: 'first' });

    const { items } = (await rider.get('/v1/routes')).body;
    expect(items.map(route => route.id)).toEqual([response.body.id]);
  });

  it('becomes a route of the same distance, from its activity', async () => {
    const rider = await createRider();
    // Every point is a corner, so simplification keeps them all. The steps add up to 3 degrees.
    const points = range(20_001).map(index => ({
      lat: 0.001 + 1.5e-4 * (Math.floor(index / 2) % 2),
      lon: 100 + 1.5e-4 * Math.ceil(index / 2),
    }));
    const activity = await createRecordedActivity(rider, { points, intervalS: 2 });

    const response = await rider.post('/v1/routes/preview', {
      activityId: activity.id,
      trimEnds: false,
    });

    expect(response.body.distanceKm).toBeCloseTo(3 * KM_PER_DEGREE, 1);
  });
});

describe('a compressed track', () => {
  it.each([
    ['gzip', gzipSync],
    ['deflate', deflateSync],
    ['br', brotliCompressSync],
  ])('gives the same line in %s', async (encoding, compressText) => {
    const rider = await createRider();
    const body = { coordinates: buildNorthboundCoordinates() };

    const response = await rider.post('/v1/routes/preview', compressText(JSON.stringify(body)), {
      headers: { 'Content-Encoding': encoding },
    });

    expect(response.body).toEqual((await rider.post('/v1/routes/preview', body)).body);
  });
});

describe('a body under the size limit', () => {
  it.each([
    ['holds more objects than any route', JSON.stringify(Array(400_000).fill({}))],
    ['nests five million arrays', '['.repeat(5e6) + ']'.repeat(5e6)],
  ])('is refused when it %s', async (_title, coordinates) => {
    const rider = await createRider();

    const response = await rider.post('/v1/routes', `{"name":"A","coordinates":${coordinates}}`);

    expect(response.body.code).toBe('BODY_TOO_LARGE');
  });
});
