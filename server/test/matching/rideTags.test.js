import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { getTimeFromNow } from '../support/clock.js';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function listTitles(query) {
  const rides = await readAllPages(await createRider(), '/v1/rides', query);
  return rides.map(ride => ride.title);
}

/** Publishes a ride for each title, a day later than the previous one. */
async function createTaggedRides(tagsByTitle) {
  for (const [index, [title, tags]] of Object.entries(tagsByTitle).entries()) {
    await createRide({ title, tags, startAt: getTimeFromNow({ days: index + 1 }) });
  }
}

describe('GET /v1/rides', () => {
  it.each([
    ['no_drop', ['No-drop', 'Both']],
    [['no_drop', 'women'], ['Both']],
  ])('with tags=%j lists %j', async (tags, expectedTitles) => {
    await createTaggedRides({ Plain: [], 'No-drop': ['no_drop'], Both: ['no_drop', 'women'] });

    expect(await listTitles({ tags })).toEqual(expectedTitles);
  });

  it.each([1, 2, 3])("lists beginners' rides first, in pages of %i", async limit => {
    await createTaggedRides({
      'Day 1': [],
      'Day 2': ['beginners'],
      'Day 3': ['no_drop'],
      'Day 4': ['beginners'],
    });

    expect(await listTitles({ sort: 'beginners', limit })).toEqual([
      'Day 2',
      'Day 4',
      'Day 1',
      'Day 3',
    ]);
  });
});

describe('the effort of 50 km at 18 to 22 km/h', () => {
  // 1,000 m of climbing counts as 20 km, which makes 20 km/h as hard as 28 on the flat.
  it.each([
    [0, 'relaxed', 'flat'],
    [1000, 'brisk', 'mountainous'],
    [null, 'relaxed', null],
  ])('with %s m of climbing is %s and %s', async (elevationGainM, pace, terrain) => {
    const { effort } = await createRide({ elevationGainM, paceMinKmh: 18, paceMaxKmh: 22 });

    expect(effort).toEqual({ pace, terrain, movingTimeS: 9000 });
  });
});
