import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { upsertFitnessProfiles } from '../../src/repositories/fitnessProfileRepository.js';
import { insertRide } from '../../src/repositories/rideRepository.js';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createActiveRider } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { getTimeFromNow } from '../support/clock.js';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import {
  computeExpectedDistanceKm,
  computeExpectedScore,
  isWithinTravelRadius,
} from './bruteForce.js';

setUpTestServer();

const PROPERTY_OPTIONS = { seed: 20270114, numRuns: 30, endOnFailure: true };
// Tokyo, then homes by the antimeridian, the prime meridian and the Arctic.
const HOMES = [
  { lat: 35.68, lon: 139.77 },
  { lat: -16.8, lon: 179.9 },
  { lat: 51.5, lon: -0.1 },
  { lat: 78.2, lon: 15.6 },
];

const drawInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const drawTenths = (min, max) => drawInteger(min * 10, max * 10).map(tenths => tenths / 10);
// Cubed, so that most offsets are small and every widening step has rides on both of its sides.
const drawOffset = scale => drawInteger(-1000, 1000).map(value => scale * (value / 1000) ** 3);

const scenarioArbitrary = fc.record({
  home: fc.constantFrom(...HOMES),
  travelRadiusKm: fc.constantFrom(20, 100, 300, 1000, null),
  limit: drawInteger(2, 12),
  fitness: fc.record({
    ftpProxySpeedKmh: drawTenths(15, 35),
    typicalDistanceKm: drawTenths(15, 150),
    preferredDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  rideDraws: fc.array(
    fc.record({
      startHours: fc.constantFrom(-1, 5, 6, 30, 31, 200),
      dayOfWeek: drawInteger(0, 6),
      latOffset: drawOffset(2),
      lonOffset: drawOffset(6),
      logPaceRatio: drawOffset(1.2),
      logDistanceRatio: drawOffset(2),
      visibility: fc.constantFrom('public', 'public', 'public', 'public', 'friends'),
    }),
    { minLength: 50, maxLength: 50 },
  ),
});

function buildDrawnRide({ home, fitness }, draw) {
  const paceMidKmh = fitness.ftpProxySpeedKmh * Math.exp(draw.logPaceRatio);
  return buildRideBody({
    startAt: getTimeFromNow({ hours: draw.startHours }),
    timeZone: 'UTC',
    dayOfWeek: draw.dayOfWeek,
    meetLat: home.lat + draw.latOffset,
    meetLon: ((home.lon + draw.lonOffset + 540) % 360) - 180,
    distanceKm: fitness.typicalDistanceKm * Math.exp(draw.logDistanceRatio),
    elevationGainM: 0,
    paceMinKmh: paceMidKmh - 2,
    paceMaxKmh: paceMidKmh + 2,
    visibility: draw.visibility,
    createdAt: new Date(),
  });
}

/** Replaces the rider's home and fitness and every ride. Resolves to the visible upcoming rides. */
async function storeScenario(scenario, { rider, route }) {
  const { database } = testServer;
  const { home, travelRadiusKm, fitness } = scenario;
  await rider.patch('/v1/me', { homeTown: { name: 'Home', ...home }, travelRadiusKm });
  const storedFitness = (await rider.get('/v1/me/fitness-profile')).body;
  await upsertFitnessProfiles(database, [{ ...storedFitness, ...fitness, isClimbingKnown: true }]);
  await database.executeStatement(sql`DELETE FROM rides`);

  const rides = scenario.rideDraws.map(draw => buildDrawnRide(scenario, draw));
  await database.runTransaction(async transaction => {
    for (const ride of rides) {
      const references = { organiserId: route.ownerId, routeId: route.id };
      ride.id = await insertRide(transaction, { ...ride, ...references });
      ride.fitScore = computeExpectedScore(fitness, ride);
    }
  });
  return rides.filter(ride => ride.visibility === 'public' && ride.startAt > new Date());
}

async function assertPagesEqual({ path, query, selectExpectedRides }) {
  const rider = await createActiveRider();
  const route = await createRoute(await createRider());
  const summarise = rides => rides.map(({ id, fitScore }) => ({ id, fitScore }));

  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { home, travelRadiusKm, limit } = scenario;
    const rides = await storeScenario(scenario, { rider, route });
    const user = { homeLat: home.lat, homeLon: home.lon, travelRadiusKm };

    const actualRides = await readAllPages(rider, path, { ...query, limit });

    expect(summarise(actualRides)).toEqual(summarise(selectExpectedRides(rides, user)));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}

const sortByFit = rides => sortBy(rides, [ride => -ride.fitScore, ride => +ride.startAt, 'id']);

describe('on random riders and rides, every page together', { timeout: 120_000 }, () => {
  it('of recommendations equals the formula applied to every ride', async () => {
    await assertPagesEqual({
      path: '/v1/recommendations',
      selectExpectedRides: (rides, user) =>
        sortByFit(rides.filter(ride => ride.fitScore >= 60 && isWithinTravelRadius(user, ride))),
    });
  });

  it('of Discover by fit equals every ride sorted by score', async () => {
    await assertPagesEqual({
      path: '/v1/rides',
      query: { sort: 'fit' },
      selectExpectedRides: sortByFit,
    });
  });

  it('of Discover by nearness equals every ride sorted by distance', async () => {
    await assertPagesEqual({
      path: '/v1/rides',
      query: { sort: 'nearest' },
      selectExpectedRides: (rides, user) =>
        sortBy(rides, [ride => computeExpectedDistanceKm(user, ride)]),
    });
  });
});
