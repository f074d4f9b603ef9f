import { describe, expect, it } from 'vitest';
import { createChallenge } from '../factories/challenges.js';
import { buildRoad, importRoads, parsePoints } from '../factories/osmExtracts.js';
import { createCurator, createRider } from '../factories/riders.js';
import { buildCuratedTexts, createCuratedRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const ADMIN_PATH = '/v1/admin/curated-routes';
const ROADS = [buildRoad('0,0 5000,0 10000,0'), buildRoad('5000,0 5000,1500')];

/** Creates a checked overview with a published 10.5 km, and then imports `roads`. */
async function createOverview({ points = '0,0 5000,1500 10000,0', roads = ROADS } = {}) {
  const curator = await createCurator();
  const { body: route } = await curator.post(ADMIN_PATH, {
    texts: buildCuratedTexts(),
    difficulty: 2,
    isPublished: true,
    isChecked: true,
    distanceKm: 10.5,
    line: { waypoints: parsePoints(points) },
  });
  await importRoads(...roads);
  return { curator, route, path: `${ADMIN_PATH}/${route.id}` };
}

describe('the trace preview of an overview', () => {
  it('has the length of the road, without a spur to the middle waypoint', async () => {
    const { curator, path } = await createOverview();

    const { body } = await curator.post(`${path}/trace-preview`, {});

    expect(body.distanceKm).toBeCloseTo(10);
  });

  it('stores nothing', async () => {
    const { curator, route, path } = await createOverview();

    await curator.post(`${path}/trace-preview`, {});

    expect((await curator.get(path)).body).toEqual(route);
  });

  it('is compared with a published distance that is not saved yet', async () => {
    const { curator, path } = await createOverview();

    const { body } = await curator.post(`${path}/trace-preview`, { distanceKm: 20 });

    expect(body.message).toContain('50% of the published distance');
  });

  it('names the waypoint that no road leads to', async () => {
    const { curator, path } = await createOverview({ points: '0,0 5000,9000 10000,0' });

    const { body } = await curator.post(`${path}/trace-preview`, {});

    expect(body.message).toContain('leads to point 2.');
  });

  it('is refused where no roads are imported', async () => {
    const { curator, path } = await createOverview({ roads: [buildRoad('0,30000 900,30000')] });

    const { body } = await curator.post(`${path}/trace-preview`, {});

    expect(body.code).toBe('TRACE_NO_ROAD_DATA');
  });
});

describe('shouldTrace', () => {
  it('makes an unchecked exact track that credits OpenStreetMap', async () => {
    const { curator, path } = await createOverview();

    const { body } = await curator.patch(path, { shouldTrace: true });

    expect(body).toMatchObject({
      isOverview: false,
      distanceKm: expect.closeTo(10),
      hasOsmData: true,
      checkedAt: null,
    });
  });

  it('lets the route carry a challenge', async () => {
    const { curator, route, path } = await createOverview();
    await curator.patch(path, { shouldTrace: true });

    const challenge = await createChallenge({ kind: 'route', routeId: route.id });

    expect(challenge.routeId).toBe(route.id);
  });

  it('changes nothing when the trace misses the published distance', async () => {
    const { curator, route, path } = await createOverview();

    const { body } = await curator.patch(path, { shouldTrace: true, distanceKm: 20 });

    expect(body.code).toBe('TRACE_WRONG_DISTANCE');
    expect((await curator.get(path)).body).toEqual(route);
  });

  it('is refused for a route that is an exact track already', async () => {
    const route = await createCuratedRoute();
    const curator = await createCurator();

    const { body } = await curator.patch(`${ADMIN_PATH}/${route.id}`, { shouldTrace: true });

    expect(body.code).toBe('ROUTE_NOT_OVERVIEW');
  });
});

describe("a rider's drawn route", () => {
  it.each([
    ['0,0 2000,0', { hasOsmData: true, hasOneWayRoads: false }],
    ['0,0 4000,0', { hasOsmData: true, hasOneWayRoads: true }],
    ['0,0 0,9000', { hasOsmData: false, hasOneWayRoads: null }],
  ])('through %s has %o', async (points, expectedFields) => {
    await importRoads(buildRoad('0,0 2000,0'), buildRoad('2000,0 4000,0', { oneway: 'yes' }));
    const rider = await createRider();

    const { body } = await rider.post('/v1/routes', {
      name: 'Drawn',
      waypoints: parsePoints(points),
    });

    expect(body).toMatchObject(expectedFields);
  });
});
