import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { listTitles } from '../rides/listTitles.js';
import { getTimeFromNow } from '../support/clock.js';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertRideCopies } from './insertRideCopies.js';

setUpTestServer();

const PATH = '/v1/recommendations';
const OSAKA = { meetLat: 34.7, meetLon: 135.5 };

describe('GET /v1/recommendations', () => {
  it('sorts by score, and a tie by the earlier start', async () => {
    await createRide({
      title: 'Too long',
      distanceKm: 125,
      startAt: getTimeFromNow({ hours: 42 }),
    });
    await createRide({ title: 'Perfect, later', startAt: getTimeFromNow({ hours: 44 }) });
    await createRide({ title: 'Perfect' });

    const titles = await listTitles(await createActiveRider(), PATH);

    expect(titles).toEqual(['Perfect', 'Perfect, later', 'Too long']);
  });

  it.each([
    [59.5, 71, 1],
    [59.25, 71.5, 0],
  ])('rounds a score of %f before the threshold', async (_score, distanceKm, expectedCount) => {
    // Pace and day cost 15 each, and every km over 50 costs 0.5.
    await createRide({ paceMinKmh: 18, paceMaxKmh: 22, startAt: getTimeFromNow({ days: 1 }) });
    const rider = await createActiveRider({ distanceKm });

    const response = await rider.get(PATH);

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('leaves out rides that the rider cannot join', async () => {
    const rider = await createActiveRider();
    await createRide({ title: 'Open' });
    await createRide({ title: 'Own', organiser: rider });
    await createRide({ title: 'Joined', participants: [rider] });
    await createRide({ title: 'Full', capacity: 2, participants: [await createRider()] });
    const cancelledRide = await createRide({ title: 'Cancelled' });
    await cancelledRide.organiser.post(`/v1/rides/${cancelledRide.id}/cancel`);
    const removalRide = await createRide({ title: 'Removed', participants: [rider] });
    await removalRide.organiser.delete(`/v1/rides/${removalRide.id}/participants/${rider.id}`);

    expect(await listTitles(rider, PATH)).toEqual(['Open']);
  });

  it('carries the full line of the first ride', async () => {
    await createRide({ distanceKm: 90 });
    const bestRide = await createRide();
    const rider = await createActiveRider();

    const response = await rider.get(PATH);

    expect(response.body.heroPolyline).toBe(bestRide.route.polyline);
  });

  it('is empty for a rider without activities', async () => {
    await createRide();
    const rider = await createRider();

    const response = await rider.get(PATH);

    expect(response.body).toMatchObject({ items: [], emptyReason: 'no_activities' });
  });

  it('says when the travel radius hides every match', async () => {
    await createRide(OSAKA);
    const rider = await createActiveRider();

    const response = await rider.get(PATH);

    expect(response.body).toMatchObject({ items: [], emptyReason: 'outside_radius' });
  });

  it.each([
    ['outside_radius', {}],
    ['no_matches', { paceMinKmh: 10, paceMaxKmh: 14 }],
  ])("names the nearest ride's distance with %s", async (emptyReason, band) => {
    await createRide({ meetLat: 38.68, ...band });
    await createRide({ meetLat: 39.68, ...band });
    const rider = await createActiveRider();

    const response = await rider.get(PATH, { lat: 35.68, lon: 139.77 });

    // Three degrees of latitude.
    expect(response.body).toMatchObject({ emptyReason, nearestRideDistanceKm: 333.6 });
  });

  it.each([
    ["the phone's position", { lat: 34.7, lon: 135.4 }, ['Osaka']],
    ["the country's center", {}, ['Suwa']],
  ])(
    'measures the radius of a profile with only a country from %s',
    async (_origin, query, expectedTitles) => {
      await createRide({ title: 'Osaka', ...OSAKA });
      await createRide({ title: 'Suwa', meetLat: 36.04, meetLon: 138.11 });
      const rider = await createActiveRider({ settings: { area: null, travelRadiusKm: 50 } });

      expect(await listTitles(rider, PATH, query)).toEqual(expectedTitles);
    },
  );

  it('does not blame the radius when no ride anywhere scores 60', async () => {
    await createRide({ ...OSAKA, paceMinKmh: 10, paceMaxKmh: 14 });
    const rider = await createActiveRider();

    const response = await rider.get(PATH);

    expect(response.body.emptyReason).toBe('no_matches');
  });

  it.each([
    [27, false],
    [29, true],
  ])('%i days after the last activity has isPaceEased %s', async (dayCount, isPaceEased) => {
    const rider = await createActiveRider({ startedAt: getTimeFromNow({ days: -dayCount }) });

    const response = await rider.get(PATH);

    expect(response.body.isPaceEased).toBe(isPaceEased);
  });
});

describe('GET /v1/recommendations?sort=verdict', () => {
  it('pages through the three groups, each by score', async () => {
    await createRide({ elevationGainM: 625 });
    await createRide({ paceMinKmh: 24, paceMaxKmh: 24 });
    await createRide({ paceMinKmh: 26, paceMaxKmh: 30 });
    await createRide({ paceMinKmh: 18, paceMaxKmh: 22 });
    await createRide({ distanceKm: 250 });
    await createRide({ distanceKm: 125 });

    const rides = await readAllPages(await createActiveRider(), PATH, {
      sort: 'verdict',
      limit: 2,
    });

    expect(rides.map(ride => `${ride.verdict} ${ride.fitScore}`)).toEqual([
      'good_match 85',
      'good_match 80',
      'easy 98',
      'stretch 94',
      'easy 85',
      'too_hard 100',
    ]);
  });

  it('lists each of 130 equally good matches once', async () => {
    await createRide();
    await insertRideCopies(129);
    const query = { sort: 'verdict', limit: 25 };

    const rides = await readAllPages(await createActiveRider(), PATH, query);

    expect(rides).toHaveLength(130);
    expect(new Set(rides.map(ride => ride.id)).size).toBe(130);
  });

  it('regroups only the 200 highest scores', async () => {
    await createRide({ elevationGainM: 625 });
    await insertRideCopies(199);
    await createRide({ distanceKm: 125 });
    const query = { sort: 'verdict', limit: 100 };

    const rides = await readAllPages(await createActiveRider(), PATH, query);

    expect(rides.map(ride => ride.verdict)).toEqual(Array(200).fill('too_hard'));
  });
});
