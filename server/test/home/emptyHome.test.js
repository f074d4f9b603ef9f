import { describe, expect, it } from 'vitest';
import { buildRecordingBody } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { createCuratedRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function getHome(rider) {
  return (await rider.get('/v1/home')).body;
}

describe('with no ride in reach, GET /v1/home', () => {
  it('lists the two nearest published routes', async () => {
    await createCuratedRoute({ name: 'Far', start: { lat: 43, lon: 143 } });
    await createCuratedRoute({ name: 'Second', start: { lat: 36.5, lon: 139.7 } });
    await createCuratedRoute({ name: 'Nearest' });
    await createCuratedRoute({ name: 'Draft', isPublished: false });

    const { nearbyRoutes } = await getHome(await createActiveRider());

    expect(nearbyRoutes.map(route => route.name)).toEqual(['Nearest', 'Second']);
  });

  it("gives the rider's time on a route", async () => {
    await createCuratedRoute({ distanceKm: 50, elevationGainM: 0 });

    const { nearbyRoutes } = await getHome(await createActiveRider({ speedKmh: 25 }));

    expect(nearbyRoutes[0].expectedPace.movingTimeS / 3600).toBeCloseTo(2, 1);
  });

  it('lists no route outside Japan', async () => {
    await createCuratedRoute();

    const home = await getHome(await createActiveRider({ settings: { countryCode: 'US' } }));

    expect(home.nearbyRoutes).toEqual([]);
  });

  it.each([false, true])('reports that rideMatchMail is %s', async rideMatchMail => {
    const rider = await createActiveRider();

    await rider.patch('/v1/me/notification-settings', { rideMatchMail });

    expect(await getHome(rider)).toMatchObject({ rideMatchMail });
  });

  it('says why no activity counts for matching', async () => {
    const rider = await createRider();

    await rider.post('/v1/activities', buildRecordingBody({ rideType: 'virtual' }));

    expect(await getHome(rider)).toMatchObject({ exclusionReasons: ['virtual'] });
  });
});

it('GET /v1/home offers neither routes nor mail beside a hero', async () => {
  await createCuratedRoute();
  await createRide();

  const home = await getHome(await createActiveRider());

  expect(home).toMatchObject({ nearbyRoutes: [], rideMatchMail: null });
});
