import { describe, expect, it } from 'vitest';
import { createCurator, createRider } from '../factories/riders.js';
import {
  buildNorthboundCoordinates,
  createCuratedRoute,
  createRoute,
} from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function postFile(file, fields) {
  const rider = await createRider();
  const coordinates = buildNorthboundCoordinates(file);
  return rider.post('/v1/routes', { name: 'Hill road', coordinates, ...fields });
}

describe("a file's climbing", () => {
  it('can be corrected when the route is created', async () => {
    const correction = { elevationGainM: 620, isClimbingCorrected: true };

    const response = await postFile({ elevationGainM: 2000 }, correction);

    expect(response.body.elevationGainM).toBe(620);
  });

  it('can be corrected on the saved route', async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { elevationGainM: 2000 });

    await rider.patch(`/v1/routes/${route.id}`, { elevationGainM: 620 });

    expect((await rider.get(`/v1/routes/${route.id}`)).body.elevationGainM).toBe(620);
  });

  it('is unknown when no road could climb it', async () => {
    const response = await postFile({ distanceKm: 10, elevationGainM: 4000 });

    expect(response.body).toMatchObject({ elevationGainM: null, elevationProfile: null });
  });
});

describe('entered climbing', () => {
  it.each([
    { distanceKm: 1, elevationGainM: 290, status: 201 },
    { distanceKm: 1, elevationGainM: 310, status: 422 },
    { distanceKm: 1, elevationGainM: 29_000, status: 422 },
    { distanceKm: 50, elevationGainM: 5900, status: 201 },
    { distanceKm: 50, elevationGainM: 6100, status: 422 },
  ])(
    'of $elevationGainM m on $distanceKm km answers $status',
    async ({ distanceKm, elevationGainM, status }) => {
      const response = await postFile({ distanceKm }, { elevationGainM });

      expect(response.status).toBe(status);
    },
  );

  it("has its limit in the saved route's detail", async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { distanceKm: 40 });

    const response = await rider.get(`/v1/routes/${route.id}`);

    expect(response.body).toMatchObject({ canEditClimbing: true, maxElevationGainM: 5000 });
  });

  it('is limited when a saved route is changed', async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { distanceKm: 40 });

    const response = await rider.patch(`/v1/routes/${route.id}`, { elevationGainM: 5001 });

    expect(response.body.code).toBe('ROUTE_CLIMBING_IMPOSSIBLE');
  });

  it('is limited for a curator', async () => {
    const curator = await createCurator();
    const route = await createCuratedRoute({ distanceKm: 40, isOverview: true });

    const response = await curator.patch(`/v1/admin/curated-routes/${route.id}`, {
      elevationGainM: 5001,
    });

    expect(response.body.code).toBe('ROUTE_CLIMBING_IMPOSSIBLE');
  });
});
