import { describe, expect, it } from 'vitest';
import { createActiveRider, createRide } from '../factories/rides.js';
import { getTimeFromNow } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertRideCopies } from './insertRideCopies.js';

setUpTestServer();

// The default ride scores 100. So does the steep one, on which the rider averages 20 km/h.
const STEEP_RIDE = { title: 'Steep', elevationGainM: 625 };
const SUNDAY_RIDE = { title: 'Sunday', startAt: new Date('2027-01-17T07:00:00+09:00') };
const OSAKA = { meetLat: 34.7, meetLon: 135.5 };
const ANY_DISTANCE = { settings: { travelRadiusKm: null } };

async function getHero(rider, query) {
  return (await rider.get('/v1/recommendations', query)).body.hero;
}

describe('the hero of GET /v1/recommendations', () => {
  it.each(['score', 'verdict'])('by %s is a good match, whatever scores higher', async sort => {
    await createRide(STEEP_RIDE);
    await createRide({ title: 'Easy', paceMinKmh: 22, paceMaxKmh: 24 });
    await createRide(SUNDAY_RIDE);

    const hero = await getHero(await createActiveRider(), { sort, limit: 1 });

    expect(hero).toMatchObject({ title: 'Sunday', verdict: 'good_match', fitScore: 85 });
  });

  it('carries its full line', async () => {
    await createRide(STEEP_RIDE);
    const ride = await createRide({ distanceKm: 60 });

    const hero = await getHero(await createActiveRider());

    expect(hero.polyline).toBe(ride.route.polyline);
  });

  it('is null when every recommended ride is too hard', async () => {
    await createRide(STEEP_RIDE);
    const rider = await createActiveRider();

    const response = await rider.get('/v1/recommendations');

    expect(response.body).toMatchObject({ hero: null, items: [{ verdict: 'too_hard' }] });
  });

  it('is not a clash', async () => {
    const rider = await createActiveRider();
    await createRide({ title: 'Joined', participants: [rider] });
    await createRide({ title: 'An hour later', startAt: getTimeFromNow({ hours: 44 }) });
    await createRide(SUNDAY_RIDE);

    expect((await getHero(rider)).title).toBe('Sunday');
  });

  it('has a lower score when clashing good matches fill the first page', async () => {
    const rider = await createActiveRider();
    await createRide({ title: 'Joined', participants: [rider] });
    await createRide({ title: 'First clash' });
    await createRide({ title: 'Second clash' });
    await createRide(SUNDAY_RIDE);

    expect((await getHero(rider, { limit: 1 })).title).toBe('Sunday');
  });

  it('has a lower score when distant good matches fill the first page', async () => {
    await createRide(OSAKA);
    await createRide(OSAKA);
    await createRide(SUNDAY_RIDE);

    expect((await getHero(await createActiveRider(ANY_DISTANCE), { limit: 1 })).title).toBe(
      'Sunday',
    );
  });

  it('is not a declined invitation', async () => {
    const rider = await createActiveRider();
    const { id } = await createRide({ inviteeIds: [rider.id] });
    await createRide(SUNDAY_RIDE);

    await rider.post(`/v1/rides/${id}/decline`);

    expect((await getHero(rider)).title).toBe('Sunday');
  });

  it.each([1, 201])('is a nearby ride when %i distant ones score higher', async distantCount => {
    await createRide(OSAKA);
    await insertRideCopies(distantCount - 1);
    await createRide(SUNDAY_RIDE);

    expect((await getHero(await createActiveRider(ANY_DISTANCE))).title).toBe('Sunday');
  });

  it('is a distant ride when the nearby one is too hard', async () => {
    await createRide(STEEP_RIDE);
    await createRide({ title: 'Osaka', ...OSAKA });

    expect((await getHero(await createActiveRider(ANY_DISTANCE))).title).toBe('Osaka');
  });
});
