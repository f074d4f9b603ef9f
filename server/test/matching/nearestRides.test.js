import { sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { computeExpectedDistanceKm } from './bruteForce.js';
import { insertRideCopies } from './insertRideCopies.js';

setUpTestServer();

/** 600 rides on a spiral from 0.2 to 700 km around Tokyo. */
async function insertSpiralRides() {
  await createRide();
  await insertRideCopies(599);
  return testServer.database.queryRows(sql`
    UPDATE rides
    SET meet_lat = 35.68 + 0.002 * exp(index / 75.0) * sin(index),
        meet_lon = 139.76 + 0.002 * exp(index / 75.0) * cos(index)
    FROM (SELECT id, row_number() OVER () AS index FROM rides) AS numbered_rides
    WHERE rides.id = numbered_rides.id
    RETURNING rides.id, meet_lat, meet_lon
  `);
}

it.each([
  ['the densest area', { lat: 35.68, lon: 139.76 }],
  ['a sparse area', { lat: 38.3, lon: 140.9 }],
  ['another continent', { lat: 45.5, lon: -122.6 }],
])('Discover by nearness sorts 600 rides by their distance from %s', async (_area, position) => {
  const rides = await insertSpiralRides();
  const query = { sort: 'nearest', ...position };

  const listedRides = await readAllPages(await createRider(), '/v1/rides', query);

  const home = { homeLat: position.lat, homeLon: position.lon };
  const expectedRides = sortBy(rides, [ride => computeExpectedDistanceKm(home, ride)]);
  expect(listedRides.map(ride => ride.id)).toEqual(expectedRides.map(ride => ride.id));
});
