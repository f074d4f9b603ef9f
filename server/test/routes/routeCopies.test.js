import { describe, expect, it } from 'vitest';
import { createCurator, createRider } from '../factories/riders.js';
import { buildRideBody } from '../factories/rides.js';
import {
  buildNorthboundCoordinates,
  createCuratedRoute,
  createRoute,
} from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** Publishes a ride on `route`, and resolves to the path of the ride's copy. */
async function publishRideOn(route, organiser, rideFields) {
  const { body } = await organiser.post(
    '/v1/rides',
    buildRideBody({ ...rideFields, routeId: route.id }),
  );
  return `/v1/routes/${body.routeId}`;
}

describe("a ride's copy of a route", () => {
  it('outlives the saved route', async () => {
    const organiser = await createRider();
    const route = await createRoute(organiser);
    const copyPath = await publishRideOn(route, organiser);

    await organiser.delete(`/v1/routes/${route.id}`);

    expect((await organiser.get(copyPath)).body.polyline).toBe(route.polyline);
  });

  it('is not altered by later curation', async () => {
    const curator = await createCurator();
    const route = await createCuratedRoute({ distanceKm: 40 });
    const copyPath = await publishRideOn(route, curator);
    const line = { coordinates: buildNorthboundCoordinates({ distanceKm: 90 }) };

    await curator.patch(`/v1/admin/curated-routes/${route.id}`, { line });

    expect((await curator.get(copyPath)).body.distanceKm).toBe(40);
  });

  it('is visible outside JP although its source is curated', async () => {
    const copyPath = await publishRideOn(await createCuratedRoute(), await createRider());
    const visitor = await createRider({ countryCode: 'US' });

    expect((await visitor.get(copyPath)).status).toBe(200);
  });

  it('answers 404 to a rider who may not see the ride', async () => {
    const route = await createCuratedRoute();
    const copyPath = await publishRideOn(route, await createRider(), { visibility: 'friends' });
    const stranger = await createRider();

    expect((await stranger.get(copyPath)).status).toBe(404);
  });

  it("is missing from the organiser's saved routes", async () => {
    const organiser = await createRider();

    await publishRideOn(await createRoute(organiser), organiser);

    expect((await organiser.get('/v1/routes')).body.items).toHaveLength(1);
  });

  it('cannot be deleted by the organiser', async () => {
    const organiser = await createRider();
    const copyPath = await publishRideOn(await createRoute(organiser), organiser);

    expect((await organiser.delete(copyPath)).status).toBe(404);
  });
});
