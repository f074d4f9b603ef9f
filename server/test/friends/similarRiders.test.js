import { describe, expect, it } from 'vitest';
import { createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider } from '../factories/rides.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNames } from './listNames.js';

const PATH = '/v1/similar-riders';
// The default activity is a flat 50 km at 25 km/h, on Saturday at noon.
const HABIT_DIFFERENCES = {
  distance: { distanceKm: 80 },
  // 400 m of climbing costs 8 flat km, so this is 25 km/h on the flat too.
  climbing: { elevationGainM: 400, speedKmh: (25 * 50) / 58 },
  days: { startedAt: new Date('2027-01-12T12:00+09:00') },
  'start hour': { startedAt: new Date('2027-01-09T06:00+09:00') },
};

setUpTestServer();

function createNamedRider(displayName, { settings, ...activity } = {}) {
  return createActiveRider({ settings: { displayName, ...settings }, ...activity });
}

describe('ranking', () => {
  it.each(Object.entries({ ...HABIT_DIFFERENCES, pace: { speedKmh: 28 } }))(
    'puts a rider who differs in %s after an identical one who lives further away',
    async (_trait, activity) => {
      await createNamedRider('Different', activity);
      await createNamedRider('Identical', { settings: { area: 'Kanagawa' } });

      expect(await listNames(await createActiveRider(), PATH)).toEqual(['Identical', 'Different']);
    },
  );

  it('weighs pace above distance', async () => {
    await createNamedRider('Faster', { speedKmh: 28 });
    await createNamedRider('Longer', { distanceKm: 80 });

    expect(await listNames(await createActiveRider(), PATH)).toEqual(['Longer', 'Faster']);
  });

  it('puts the nearer area first among identical riders', async () => {
    await createNamedRider('Further', { settings: { area: 'Chiba' } });
    await createNamedRider('Local');

    expect(await listNames(await createActiveRider(), PATH)).toEqual(['Local', 'Further']);
  });
});

describe('candidates', () => {
  it.each([
    ['is two pace ranges away', { speedKmh: 31 }],
    ['lives beyond the travel radius', { settings: { area: 'Osaka' } }],
  ])('exclude a rider who %s', async (_description, options) => {
    await createActiveRider(options);

    expect(await listNames(await createActiveRider(), PATH)).toEqual([]);
  });

  it('exclude a rider from the moment they opt out', async () => {
    const other = await createActiveRider();

    await other.patch('/v1/me', { isDiscoverable: false });

    expect(await listNames(await createActiveRider(), PATH)).toEqual([]);
  });

  it('include a rider from the moment they move nearby', async () => {
    const other = await createNamedRider('Mika', { settings: { area: 'Osaka' } });

    await other.patch('/v1/me', { area: 'Tokyo' });

    expect(await listNames(await createActiveRider(), PATH)).toEqual(['Mika']);
  });

  it('exclude friends', async () => {
    const rider = await createActiveRider();
    await createFriendship(await createActiveRider(), rider);

    expect((await rider.get(PATH)).body).toMatchObject({ items: [], emptyReason: 'no_matches' });
  });

  it('need an activity of the viewer', async () => {
    await createActiveRider();
    const rider = await createRider();

    expect((await rider.get(PATH)).body).toMatchObject({ items: [], emptyReason: 'no_activities' });
  });
});

describe('reasons', () => {
  async function getReasons(otherOptions) {
    await createActiveRider(otherOptions);
    const rider = await createActiveRider();
    return (await rider.get(PATH)).body.items[0].reasons;
  }

  it.each(Object.entries({ ...HABIT_DIFFERENCES, nothing: {} }))(
    'do not reveal that a rider differs in %s',
    async (_trait, activity) => {
      expect(await getReasons(activity)).toEqual(['same_pace', 'similar_habits', 'same_area']);
    },
  );

  it('omit the habits when two of them differ', async () => {
    const reasons = await getReasons({ ...HABIT_DIFFERENCES.distance, ...HABIT_DIFFERENCES.days });

    expect(reasons).toEqual(['same_pace', 'same_area']);
  });

  it.each([
    [28, 'slightly_faster'],
    [22, 'slightly_slower'],
  ])('describe %d km/h against 25 as %s', async (speedKmh, expectedReason) => {
    expect(await getReasons({ speedKmh })).toContain(expectedReason);
  });
});
