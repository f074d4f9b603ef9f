import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildRecordingBody } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';

const STEP_COUNT = 25_000;
const KM_PER_DEGREE = 111.195;

setUpTestServer();

function buildNorthboundPoints(lengthDeg) {
  return range(STEP_COUNT + 1).map(index => ({
    lat: 35 + (lengthDeg * index) / STEP_COUNT,
    lon: 139,
  }));
}

describe('a track that is long enough for the worker thread', () => {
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
});

describe('a body under the size limit', () => {
  it('is refused when it holds more objects than any route', async () => {
    const rider = await createRider();
    const coordinates = Array(200_000).fill({});

    const response = await rider.post('/v1/routes', { name: 'Empty', coordinates });

    expect(response.body.code).toBe('BODY_TOO_LARGE');
  });
});
