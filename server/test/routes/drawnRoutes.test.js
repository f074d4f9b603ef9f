import { beforeEach, describe, expect, it } from 'vitest';
import { computeLineLengthM, decodePolyline } from '../../src/domain/geometry.js';
import { buildRoad, importMap, parsePoints, writeTerrain } from '../factories/osmExtracts.js';
import { createCurator, createRider } from '../factories/riders.js';
import { createCuratedRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

// One road of 2 km with a right-angle bend, on ground that rises by 100 m along its first half.
beforeEach(async () => {
  await importMap({
    ways: [buildRoad('0,0 500,0 1000,0 1000,1000')],
    elevationDirectory: await writeTerrain(x => Math.max(0, x / 10)),
  });
});

async function saveDrawnRoute(points) {
  const rider = await createRider();
  return (await rider.post('/v1/routes', { name: 'Drawn', waypoints: parsePoints(points) })).body;
}

async function snapOverview(points) {
  const route = await createCuratedRoute({ isOverview: true, distanceKm: 40 });
  const curator = await createCurator();
  const line = { waypoints: parsePoints(points) };
  return (await curator.patch(`/v1/admin/curated-routes/${route.id}`, { line })).body;
}

describe('a drawn route', () => {
  it('has the length of the road', async () => {
    expect((await saveDrawnRoute('0,0 500,0 1000,1000')).distanceKm).toBeCloseTo(2, 2);
  });

  it('has the climbing of the terrain', async () => {
    const { elevationGainM } = await saveDrawnRoute('0,0 500,0 1000,1000');

    expect(elevationGainM).toBeGreaterThan(85);
    expect(elevationGainM).toBeLessThan(102);
  });

  it('marks only the leg that leaves the road as straight', async () => {
    const { polyline, straightRanges } = await saveDrawnRoute('0,0 1000,1000 1000,9000');

    const straightLengthsM = straightRanges.map(({ startIndex, endIndex }) =>
      computeLineLengthM(decodePolyline(polyline).slice(startIndex, endIndex + 1)),
    );
    expect(straightLengthsM).toEqual([expect.closeTo(8000, -1)]);
  });
});

describe('a snapped overview', () => {
  it('becomes an exact track when every leg follows roads', async () => {
    expect(await snapOverview('0,0 1000,1000')).toMatchObject({
      isOverview: false,
      distanceKm: expect.closeTo(2, 2),
    });
  });

  it('stays an overview, with its published distance, when one leg does not', async () => {
    expect(await snapOverview('0,0 1000,1000 1000,9000')).toMatchObject({
      isOverview: true,
      distanceKm: 40,
    });
  });
});
