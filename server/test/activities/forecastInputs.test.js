import { describe, expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { createRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function getExpectedFlatPace(rider) {
  const route = await createRoute(rider, { distanceKm: 50, elevationGainM: 0 });
  return (await rider.get(`/v1/routes/${route.id}`)).body.expectedPace;
}

describe('the expected pace', () => {
  it('stops counting an activity that is left out of matching', async () => {
    const rider = await createRider();
    await createActivity(rider, { speedKmh: 20 });
    const fastActivity = await createActivity(rider, { speedKmh: 30 });

    await rider.patch(`/v1/activities/${fastActivity.id}`, { isExcludedFromMatching: true });

    expect(await getExpectedFlatPace(rider)).toMatchObject({ speedKmh: 20 });
  });

  it('is null once the only activity is deleted', async () => {
    const rider = await createRider();
    const activity = await createActivity(rider);

    await rider.delete(`/v1/activities/${activity.id}`);

    expect(await getExpectedFlatPace(rider)).toBeNull();
  });
});
