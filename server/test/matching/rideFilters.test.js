import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function checkListed(ride, query, settings) {
  await createRide(ride);
  const rider = await createRider(settings);
  return (await rider.get('/v1/rides', query)).body.items.length > 0;
}

describe('the filters of GET /v1/rides', () => {
  it.each([
    [24, 28, { minPaceKmh: 28 }, false],
    [24, 28.4, { minPaceKmh: 28 }, false],
    [25, 29, { minPaceKmh: 28 }, true],
    [28, 28, { minPaceKmh: 28 }, true],
    [24, 28, { minPaceKmh: 20, maxPaceKmh: 24 }, false],
    [23, 27, { minPaceKmh: 20, maxPaceKmh: 24 }, true],
    [24, 24, { minPaceKmh: 20, maxPaceKmh: 24 }, true],
  ])('list a band of %d to %d under %j: %s', async (paceMinKmh, paceMaxKmh, query, isListed) => {
    expect(await checkListed({ paceMinKmh, paceMaxKmh }, query)).toBe(isListed);
  });

  it.each([
    [{ distanceKm: 50.4 }, { maxDistanceKm: 50 }, true],
    [{ distanceKm: 50.5 }, { maxDistanceKm: 50 }, false],
    [{ distanceKm: 49.5 }, { minDistanceKm: 50 }, true],
    [{ elevationGainM: 500.4 }, { maxElevationGainM: 500 }, true],
    [{ elevationGainM: 501 }, { maxElevationGainM: 500 }, false],
    [{ elevationGainM: 499 }, { minElevationGainM: 500 }, false],
    [{ elevationGainM: null }, { maxElevationGainM: 500 }, false],
  ])('list %j under %j: %s', async (ride, query, isListed) => {
    expect(await checkListed(ride, query)).toBe(isListed);
  });

  it('list a ride that reads 30 miles under a maximum of 30 miles', async () => {
    // 49 km is 30.4 miles.
    const query = { maxDistanceKm: 48.28 };

    expect(await checkListed({ distanceKm: 49 }, query, { units: 'imperial' })).toBe(true);
  });

  it('name the nearest ride that passes them when the radius holds none', async () => {
    await createRide({ meetLat: 36.68, distanceKm: 20 });
    await createRide({ meetLat: 37.68 });
    await createRide({ meetLat: 38.68 });
    const rider = await createRider();
    const query = { lat: 35.68, lon: 139.77, radiusKm: 50, minDistanceKm: 40 };

    const response = await rider.get('/v1/rides', query);

    // Two degrees of latitude.
    expect(response.body).toMatchObject({ items: [], nearestRideDistanceKm: 222.4 });
  });
});
