import { describe, expect, it } from 'vitest';
import { createCurator, createRider } from '../factories/riders.js';
import {
  buildCuratedTexts,
  buildNorthboundCoordinates,
  createCuratedRoute,
  createRoute,
} from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const ADMIN_PATH = '/v1/admin/curated-routes';

async function patchRoute(route, changes) {
  const curator = await createCurator();
  return (await curator.patch(`${ADMIN_PATH}/${route.id}`, changes)).body;
}

describe('route curation', () => {
  it.each([
    ['get', ''],
    ['post', ''],
    ['get', '/{id}'],
    ['patch', '/{id}'],
    ['delete', '/{id}'],
  ])('is refused to a rider: %s %s', async (method, suffix) => {
    const route = await createCuratedRoute();
    const rider = await createRider();

    const response = await rider.sendRequest(method, ADMIN_PATH + suffix.replace('{id}', route.id));

    expect(response.status).toBe(403);
  });

  it("cannot reach a rider's saved route", async () => {
    const route = await createRoute(await createRider());
    const curator = await createCurator();

    expect((await curator.get(`${ADMIN_PATH}/${route.id}`)).status).toBe(404);
  });

  it('creates a route as a draft', async () => {
    const curator = await createCurator();

    await curator.post(ADMIN_PATH, {
      texts: { en: { name: 'Noto coast' }, ja: { name: '能登の海岸' } },
      difficulty: 3,
      line: { coordinates: buildNorthboundCoordinates() },
    });

    const { body } = await curator.get(ADMIN_PATH);
    expect(body.items).toMatchObject([{ name: 'Noto coast', isPublished: false }]);
  });

  it('shows a route to riders once it is published', async () => {
    const route = await createCuratedRoute({ isPublished: false });
    const rider = await createRider();

    await patchRoute(route, { isPublished: true });

    expect((await rider.get(`/v1/curated-routes/${route.id}`)).status).toBe(200);
  });

  it('changes only the fields that are sent', async () => {
    const route = await createCuratedRoute({ isOverview: true, tags: ['lake'], bestMonths: [5] });
    const texts = buildCuratedTexts('New name');

    expect(await patchRoute(route, { texts })).toEqual({ ...route, texts, name: 'New name' });
  });

  it('takes the published totals of an overview', async () => {
    const route = await createCuratedRoute({ isOverview: true });
    const totals = { distanceKm: 55, elevationGainM: null };

    expect(await patchRoute(route, totals)).toMatchObject(totals);
  });

  it('keeps the measured totals of an exact track', async () => {
    const totals = { distanceKm: 40, elevationGainM: 200 };
    const route = await createCuratedRoute(totals);

    expect(await patchRoute(route, { distanceKm: 55, elevationGainM: 9 })).toMatchObject(totals);
  });

  it('turns an overview into an exact track with uploaded coordinates', async () => {
    const route = await createCuratedRoute({ isOverview: true, distanceKm: 40 });
    const coordinates = buildNorthboundCoordinates({ distanceKm: 43, elevationGainM: 600 });

    expect(await patchRoute(route, { line: { coordinates } })).toMatchObject({
      isOverview: false,
      distanceKm: expect.closeTo(43, 2),
      elevationGainM: 600,
    });
  });

  it('leaves an overview unchanged when its waypoints cannot be snapped to roads', async () => {
    const route = await createCuratedRoute({ isOverview: true });

    expect(await patchRoute(route, { line: { waypoints: route.waypoints } })).toEqual(route);
  });

  it('removes a deleted route from every list', async () => {
    const route = await createCuratedRoute();
    const curator = await createCurator();

    await curator.delete(`${ADMIN_PATH}/${route.id}`);

    expect((await curator.get(ADMIN_PATH)).body.items).toEqual([]);
    expect((await curator.get('/v1/curated-routes')).body.items).toEqual([]);
  });
});
