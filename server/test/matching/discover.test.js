import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { listTitles } from '../rides/listTitles.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { readAllPages } from '../support/readAllPages.js';
import { runScheduledJob, setUpTestServer } from '../support/testServer.js';
import { insertRideCopies } from './insertRideCopies.js';

setUpTestServer();

describe('GET /v1/rides', () => {
  let osakaRide;

  beforeEach(async () => {
    await createRide({ title: 'Tokyo' });
    osakaRide = await createRide({
      title: 'Osaka',
      startAt: new Date('2027-01-15T07:00:00+09:00'),
      meetLat: 34.7,
      meetLon: 135.5,
      distanceKm: 100,
      paceMinKmh: 28,
      paceMaxKmh: 32,
    });
  });

  it.each([
    [{}, ['Osaka', 'Tokyo']],
    [{ sort: 'fit' }, ['Tokyo', 'Osaka']],
    [{ sort: 'nearest' }, ['Tokyo', 'Osaka']],
    [{ sort: 'nearest', lat: 35, lon: 135.8 }, ['Osaka', 'Tokyo']],
    [{ startFrom: '2027-01-16T00:00:00+09:00' }, ['Tokyo']],
    [{ startBefore: '2027-01-16T00:00:00+09:00' }, ['Osaka']],
    [{ minDistanceKm: 80 }, ['Osaka']],
    [{ maxDistanceKm: 80 }, ['Tokyo']],
    [{ minPaceKmh: 30 }, ['Osaka']],
    [{ maxPaceKmh: 24 }, ['Tokyo']],
    [{ paceStatus: 'in_band' }, ['Tokyo']],
    [{ radiusKm: 100 }, ['Tokyo']],
    [{ south: 34, west: 135, north: 36, east: 136 }, ['Osaka']],
    [{ south: 30, west: 138, north: 40, east: 200 }, ['Tokyo']],
  ])('with %o lists %j', async (query, expectedTitles) => {
    const titles = await listTitles(await createActiveRider(), '/v1/rides', query);

    expect(titles).toEqual(expectedTitles);
  });

  it('filters by the route that a ride was made from', async () => {
    const query = { routeId: osakaRide.route.sourceRouteId };

    expect(await listTitles(await createRider(), '/v1/rides', query)).toEqual(['Osaka']);
  });

  it('sorts by date when a rider without activities asks for fit', async () => {
    const titles = await listTitles(await createRider(), '/v1/rides', { sort: 'fit' });

    expect(titles).toEqual(['Osaka', 'Tokyo']);
  });

  it('drops a ride once it has started', async () => {
    advanceTime({ days: 1 });

    expect(await listTitles(await createRider(), '/v1/rides')).toEqual(['Tokyo']);
  });

  it('keeps future rides when the job unlists started ones', async () => {
    advanceTime({ days: 1 });

    await runScheduledJob('unlistStartedRides');

    expect(await listTitles(await createRider(), '/v1/rides')).toEqual(['Tokyo']);
  });

  it('measures the distance from the given position', async () => {
    const rider = await createRider();

    const response = await rider.get('/v1/rides', { lat: 34.6, lon: 135.5 });

    // A tenth of a degree of latitude.
    expect(response.body.items[0].distanceFromRiderKm).toBe(11.1);
  });

  it.each([[{ lat: 35 }], [{ south: 34, north: 36 }], [{ cursor: 'x' }], [{ radiusKm: 'far' }]])(
    'refuses %o',
    async query => {
      const rider = await createRider();

      expect((await rider.get('/v1/rides', query)).status).toBe(422);
    },
  );
});

describe('sorting by nearness', () => {
  it('pages through rides that are all thousands of kilometres away', async () => {
    const organiser = await createRider();
    for (const meetLon of [40, 100, 20, 80, 160, 60, 140, 120]) {
      await createRide({ organiser, title: `At ${meetLon}`, meetLat: 0, meetLon });
    }
    const query = { sort: 'nearest', lat: 0, lon: -170, limit: 3 };
    const { nextCursor: cursor } = (await organiser.get('/v1/rides', query)).body;

    const titles = await listTitles(organiser, '/v1/rides', { ...query, cursor });

    expect(titles).toEqual(['At 100', 'At 80', 'At 60']);
  });
});

describe('"On my pace"', () => {
  it('finds matches that follow many rides just off the pace', async () => {
    const organiser = await createRider();
    for (const hours of range(1, 16)) {
      const startAt = getTimeFromNow({ hours });
      await createRide({ organiser, startAt, paceMinKmh: 20, paceMaxKmh: 24 });
    }
    await createRide({ organiser, title: 'On pace' });
    const query = { paceStatus: 'in_band', limit: 1 };

    expect(await listTitles(await createActiveRider(), '/v1/rides', query)).toEqual(['On pace']);
  });

  it('finds a match that follows 5,000 rides far off the pace', async () => {
    await createRide({ startAt: getTimeFromNow({ hours: 1 }), paceMinKmh: 30, paceMaxKmh: 34 });
    await insertRideCopies(5000);
    await createRide({ title: 'On pace' });
    const rider = await createActiveRider();

    expect(await listTitles(rider, '/v1/rides', { paceStatus: 'in_band' })).toEqual(['On pace']);
  });

  describe('when many rides of unknown climbing are too slow', () => {
    const query = { paceStatus: 'in_band' };

    beforeEach(async () => {
      const startAt = getTimeFromNow({ hours: 1 });
      await createRide({ startAt, elevationGainM: null, paceMinKmh: 15, paceMaxKmh: 18 });
      await insertRideCopies(2000);
      await createRide({ title: 'On pace' });
    });

    it('reaches a later match through nextCursor', async () => {
      const rides = await readAllPages(await createActiveRider(), '/v1/rides', query);

      expect(rides.map(ride => ride.title)).toEqual(['On pace']);
    });

    it('marks the pins as truncated', async () => {
      const rider = await createActiveRider();
      const bounds = { south: 35, west: 139, north: 36, east: 140 };

      const response = await rider.get('/v1/ride-pins', { ...query, ...bounds });

      expect(response.body).toMatchObject({ items: [], isTruncated: true });
    });
  });

  // The rider's one activity is 50 km at 25 km/h. 1,250 m of climbing costs as much as 25 flat km.
  it.each([
    ['a steep ride', {}, { elevationGainM: 1250, paceMinKmh: 16.7, paceMaxKmh: 16.7 }],
    [
      'a flat ride after a hilly history',
      { elevationGainM: 1250 },
      { paceMinKmh: 37.5, paceMaxKmh: 40 },
    ],
    ['unknown climbing after a hilly history', { elevationGainM: 1250 }, { elevationGainM: null }],
    ['a rider back after 100 days', { ageDays: 100 }, { paceMinKmh: 20, paceMaxKmh: 23 }],
  ])('follows the forecast for %s', async (_description, { ageDays = 1, ...activity }, ride) => {
    await createRide({ title: 'On pace', ...ride });
    const startedAt = getTimeFromNow({ days: -ageDays });
    const rider = await createActiveRider({ startedAt, ...activity });

    expect(await listTitles(rider, '/v1/rides', { paceStatus: 'in_band' })).toEqual(['On pace']);
  });
});

describe('a ride card', () => {
  it('names the organiser and three more of the joined riders', async () => {
    const { organiser } = await createRide({ participants: await createRiders(5) });

    const [card] = (await organiser.get('/v1/rides')).body.items;

    expect(card).toMatchObject({
      joinedCount: 6,
      participants: [{ userId: organiser.id }, {}, {}, {}],
    });
  });
});

describe('GET /v1/ride-pins', () => {
  it('gives the position and score of each ride inside the bounds', async () => {
    await createRide({ meetLat: 34.7, meetLon: 135.5 });
    const { id } = await createRide({ distanceKm: 125 });
    const rider = await createActiveRider();

    const response = await rider.get('/v1/ride-pins', {
      south: 35,
      west: 139,
      north: 36,
      east: 140,
    });

    expect(response.body).toEqual({
      items: [{ id, meetLat: 35.68, meetLon: 139.77, fitScore: 85 }],
      isTruncated: false,
      nearestRideDistanceKm: null,
    });
  });

  it('has a position whose bounds list every ride that shares it', async () => {
    await createRide({ title: 'First' });
    await createRide({ title: 'Second', startAt: getTimeFromNow({ days: 3 }) });
    await createRide({ title: 'Elsewhere', startAt: getTimeFromNow({ days: 4 }), meetLat: 35.69 });
    const rider = await createRider();
    const [{ meetLat, meetLon }] = (await rider.get('/v1/ride-pins')).body.items;
    const bounds = { south: meetLat, north: meetLat, west: meetLon, east: meetLon };

    expect(await listTitles(rider, '/v1/rides', bounds)).toEqual(['First', 'Second']);
  });
});
