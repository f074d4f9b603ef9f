import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildRideBody } from '../factories/rides.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { advanceTime } from '../support/clock.js';
import { runScheduledJob, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function createDraftRoute(rider, name) {
  const coordinates = buildNorthboundCoordinates({
    distanceKm: 10,
    start: { lat: 35.68, lon: 139.77 },
  });
  const response = await rider.post('/v1/routes', { name, coordinates, isDraft: true });
  return response.body;
}

describe('draft routes', () => {
  it('join the saved routes only when a ride uses them', async () => {
    const rider = await createRider();
    await createDraftRoute(rider, 'Abandoned');
    const route = await createDraftRoute(rider, 'Published');

    await rider.post('/v1/rides', buildRideBody({ routeId: route.id }));

    const { body: page } = await rider.get('/v1/routes');
    expect(page.items.map(({ name }) => name)).toEqual(['Published']);
  });

  it('are deleted once they are over 90 days old', async () => {
    const rider = await createRider();
    const oldRoute = await createDraftRoute(rider, 'Old');
    advanceTime({ days: 45 });
    const recentRoute = await createDraftRoute(rider, 'Recent');
    advanceTime({ days: 46 });

    await runScheduledJob('deleteExpiredDraftRoutes');

    expect((await rider.get(`/v1/routes/${oldRoute.id}`)).status).toBe(404);
    expect((await rider.get(`/v1/routes/${recentRoute.id}`)).status).toBe(200);
  });
});
