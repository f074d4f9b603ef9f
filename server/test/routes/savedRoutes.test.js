import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRoute } from '../factories/routes.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('saved routes', () => {
  it('are listed newest first, across pages', async () => {
    const rider = await createRider();
    for (const name of ['First', 'Second', 'Third']) {
      await createRoute(rider, { name });
      advanceTime({ minutes: 1 });
    }

    const { body: firstPage } = await rider.get('/v1/routes', { limit: 2 });
    const { body: lastPage } = await rider.get('/v1/routes', { cursor: firstPage.nextCursor });

    const names = [...firstPage.items, ...lastPage.items].map(route => route.name);
    expect(names).toEqual(['Third', 'Second', 'First']);
  });

  it("are missing from another rider's list", async () => {
    await createRoute(await createRider());
    const otherRider = await createRider();

    expect((await otherRider.get('/v1/routes')).body.items).toEqual([]);
  });

  it.each([
    ['get', ''],
    ['get', '/gpx'],
    ['patch', ''],
    ['delete', ''],
  ])('answer 404 to another rider: %s %s', async (method, suffix) => {
    const route = await createRoute(await createRider());
    const otherRider = await createRider();

    const response = await otherRider.sendRequest(method, `/v1/routes/${route.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('can be renamed', async () => {
    const rider = await createRider();
    const route = await createRoute(rider);

    await rider.patch(`/v1/routes/${route.id}`, { name: ' 朝練コース ' });

    expect((await rider.get(`/v1/routes/${route.id}`)).body.name).toBe('朝練コース');
  });

  it('are rated again when unknown climbing is entered', async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { distanceKm: 60, elevationGainM: null });

    const { body } = await rider.patch(`/v1/routes/${route.id}`, { elevationGainM: 1500 });

    expect(body).toMatchObject({ elevationGainM: 1500, difficulty: 3 });
  });

  it('refuse a change to the climbing measured between waypoints', async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { elevationGainM: 400, isOverview: true });

    const { body } = await rider.patch(`/v1/routes/${route.id}`, { elevationGainM: 10 });

    expect(body.code).toBe('ROUTE_CLIMBING_IS_MEASURED');
  });

  it('can be deleted', async () => {
    const rider = await createRider();
    const route = await createRoute(rider);

    await rider.delete(`/v1/routes/${route.id}`);

    expect((await rider.get(`/v1/routes/${route.id}`)).status).toBe(404);
  });
});
