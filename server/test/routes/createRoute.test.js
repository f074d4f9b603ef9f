import { describe, expect, it } from 'vitest';
import { decodePolyline } from '../../src/domain/geometry.js';
import { createRider } from '../factories/riders.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

// A tenth of a degree of latitude is 11.12 km.
const SOUTH = { lat: 35.6, lon: 139.7 };
const NORTH = { lat: 35.7, lon: 139.7 };

async function postRoute(body) {
  const rider = await createRider();
  return rider.post('/v1/routes', { name: 'River road', ...body });
}

describe('POST /v1/routes', () => {
  it('measures the distance of the coordinates', async () => {
    const response = await postRoute({ coordinates: [SOUTH, NORTH] });

    expect(response.status).toBe(201);
    expect(response.body.distanceKm).toBeCloseTo(11.12, 2);
  });

  it('counts every lap of a straight road', async () => {
    const { body } = await postRoute({ coordinates: [SOUTH, NORTH, SOUTH, NORTH] });

    expect(body.distanceKm).toBeCloseTo(33.36, 2);
  });

  it('drops a point at (0, 0)', async () => {
    const { body } = await postRoute({ coordinates: [SOUTH, { lat: 0, lon: 0 }, NORTH] });

    expect(body.distanceKm).toBeCloseTo(11.12, 2);
  });

  it('measures climbing, ignoring an entered value', async () => {
    const coordinates = buildNorthboundCoordinates({ elevationGainM: 500 });

    const { body } = await postRoute({ coordinates, elevationGainM: 10 });

    expect(body.elevationGainM).toBe(500);
  });

  it('leaves climbing null without elevations', async () => {
    const { body } = await postRoute({ coordinates: [SOUTH, NORTH] });

    expect(body).toMatchObject({ elevationGainM: null, elevationProfile: null });
  });

  it('takes the entered climbing of a line without elevations', async () => {
    const { body } = await postRoute({ coordinates: [SOUTH, NORTH], elevationGainM: 320 });

    expect(body.elevationGainM).toBe(320);
  });

  it.each([
    { distanceKm: 30, elevationGainM: 0, difficulty: 1 },
    { distanceKm: 30, elevationGainM: 1000, difficulty: 2 },
    { distanceKm: 12, elevationGainM: 660, difficulty: 3 },
    { distanceKm: 130, elevationGainM: 2000, difficulty: 5 },
  ])('rates $distanceKm km with $elevationGainM m as $difficulty', async expected => {
    const { body } = await postRoute({ coordinates: buildNorthboundCoordinates(expected) });

    expect(body.difficulty).toBe(expected.difficulty);
  });

  it('marks a leg drawn without road data as straight', async () => {
    const { body } = await postRoute({ waypoints: [SOUTH, NORTH] });

    expect(decodePolyline(body.polyline)).toEqual([SOUTH, NORTH]);
    expect(body).toMatchObject({
      hasStraightLines: true,
      straightRanges: [{ startIndex: 0, endIndex: 1 }],
    });
  });

  it.each([
    ['no source', {}, 'VALIDATION_FAILED'],
    [
      'two sources',
      { coordinates: [SOUTH, NORTH], waypoints: [SOUTH, NORTH] },
      'VALIDATION_FAILED',
    ],
    ['a line without length', { coordinates: [SOUTH, SOUTH] }, 'ROUTE_TOO_SHORT'],
    [
      'a line to another continent',
      { coordinates: [SOUTH, { lat: 48, lon: 2 }] },
      'ROUTE_TOO_LONG',
    ],
  ])('refuses %s', async (_title, body, expectedCode) => {
    const response = await postRoute(body);

    expect([response.status, response.body.code]).toEqual([422, expectedCode]);
  });
});
