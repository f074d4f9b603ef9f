import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { summarizeAudience } from '../../src/domain/rideAudience.js';
import { createActivity } from '../factories/activities.js';
import { createBlock } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createActiveRider, createRiders } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

// Every speed on this route is 0.75 of the flat speed, so the public range 24 to 27 is 18 to 20.25.
const HILLY_ROUTE = { distanceKm: 60, elevationGainM: 1000 };
const BAND = { paceMinKmh: 18, paceMaxKmh: 21 };

async function buildPlan(organiser, fields) {
  const route = await createRoute(organiser, HILLY_ROUTE);
  return buildRideBody({ ...BAND, routeId: route.id, ...fields });
}

async function getAudience(organiser, fields) {
  return (await organiser.get('/v1/ride-plans/audience', await buildPlan(organiser, fields))).body;
}

async function publishAndGetNotifiedCount(organiser, fields) {
  const { id } = (await organiser.post('/v1/rides', await buildPlan(organiser, fields))).body;
  await runDueJobs();
  return (await organiser.get(`/v1/rides/${id}`)).body.notifiedCount;
}

/** All that an organiser is told of the audience of each of `variants`. */
async function readEstimates(organiser, variants) {
  const estimates = [];
  for (const fields of variants) {
    const notifiedCount = await publishAndGetNotifiedCount(organiser, fields);
    estimates.push({ ...(await getAudience(organiser, fields)), notifiedCount });
  }
  return estimates;
}

function createRidersAt(riderCount, speedKmh, settings) {
  return createRiders(riderCount, () => createActiveRider({ speedKmh, settings }));
}

describe('GET /v1/ride-plans/audience', () => {
  it('spreads nearby riders over their public range on the route', async () => {
    await createRidersAt(10, 25);
    await createRidersAt(5, 25, { area: 'Fukuoka' });

    const { bins } = await getAudience(await createRider());

    expect(bins).toEqual([
      { minKmh: 18, maxKmh: 19, riderCount: 4 },
      { minKmh: 19, maxKmh: 20, riderCount: 4 },
      { minKmh: 20, maxKmh: 21, riderCount: 1 },
    ]);
  });

  it('shows nothing of fewer than five riders', async () => {
    await createRidersAt(4, 25);

    expect(await getAudience(await createRider())).toEqual({ bins: [], matchCount: null });
  });

  it.each([
    [2, null],
    [7, 5],
    [8, 10],
  ])('reports %i matching riders as %s', async (riderCount, expectedCount) => {
    await createRidersAt(5, 35);
    await createRidersAt(riderCount, 25);

    expect((await getAudience(await createRider())).matchCount).toBe(expectedCount);
  });

  it('does not count a rider who has blocked the organiser', async () => {
    const organiser = await createRider();
    const [blocker] = await createRidersAt(8, 25);
    await createBlock(blocker, organiser);

    expect((await getAudience(organiser)).matchCount).toBe(5);
  });

  it('scales a sample by its weight, to two significant digits', () => {
    const sample = { paceRanges: Array(7).fill({ minKmh: 24, maxKmh: 27 }), weight: 64 };

    expect(summarizeAudience(sample, { ...HILLY_ROUTE, ...BAND }).matchCount).toBe(450);
  });
});

describe('notifiedCount', () => {
  it('equals the preview, and not the number of notifications', async () => {
    const organiser = await createRider();
    await createRidersAt(8, 25);

    const [estimate] = await readEstimates(organiser, [{}]);

    expect(estimate).toMatchObject({ matchCount: 10, notifiedCount: 10 });
  });

  it('follows an edit of the band', async () => {
    const organiser = await createRider();
    await createRidersAt(8, 25);
    const plan = await buildPlan(organiser, { paceMinKmh: 30, paceMaxKmh: 33 });
    const { id } = (await organiser.post('/v1/rides', plan)).body;
    await runDueJobs();

    const { body } = await organiser.patch(`/v1/rides/${id}`, BAND);

    expect(body.notifiedCount).toBe(10);
  });
});

// With seven other matching riders, an eighth changes every count from 5 to 10.
describe('an organiser who varies a ride', () => {
  it('gets the same counts wherever in a grid cell a rider lives', async () => {
    const organiser = await createRider();
    await createRidersAt(7, 25, { travelRadiusKm: null });
    const rider = await createActiveRider({ settings: { isDiscoverable: false } });
    const variants = range(8).map(index => ({ meetLat: 36.2 + index / 10 }));
    const readEstimatesWithHomeAt = async lat => {
      await rider.patch('/v1/me', { homeTown: { name: 'Home', lat, lon: 139.7 } });
      return readEstimates(organiser, variants);
    };

    const southEstimates = await readEstimatesWithHomeAt(35.51);
    const northEstimates = await readEstimatesWithHomeAt(35.99);

    expect(new Set(southEstimates.map(estimate => estimate.matchCount))).toEqual(new Set([10, 5]));
    expect(northEstimates).toEqual(southEstimates);
  });

  it('gets the same counts for any speed inside a public range', async () => {
    const [organiser, rider] = await createRiders(2);
    await createRidersAt(7, 25);
    const variants = range(6).map(index => ({ paceMinKmh: 18 + index * 0.4 }));
    const readEstimatesWithSpeed = async speedKmh => {
      const { id } = await createActivity(rider, { speedKmh });
      const estimates = await readEstimates(organiser, variants);
      await rider.delete(`/v1/activities/${id}`);
      return estimates;
    };

    expect(await readEstimatesWithSpeed(24.1)).toEqual(await readEstimatesWithSpeed(26.9));
  });
});
