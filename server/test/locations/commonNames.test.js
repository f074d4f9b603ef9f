import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertLocations } from '../../src/repositories/locationRepository.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const TOKYO = { lat: 35.68, lon: 139.76 };
// The fewest branches that make a chain.
const STORE_COUNT = 500;
const MATCH_SCORES_BY_NAME = { mart: 100, martin: 75, minimart: 55 };
const POSITIONS = [
  ...range(12).map(index => ({ lat: 30 + index, lon: 134 + index })),
  { lat: 45.5, lon: -122.6 },
  { lat: 90, lon: 0 },
  null,
];

/** `selectName(index)` gives a key of MATCH_SCORES_BY_NAME. */
async function insertStores(selectName) {
  const random = randomLcg(0.5);
  const records = range(STORE_COUNT).map(index => ({
    id: `store:${index}`,
    kind: 'convenience_store',
    nameEn: `Store ${index}`,
    nameJa: `Store ${index}`,
    searchNames: [selectName(index)],
    lat: TOKYO.lat + 10 * (random() - 0.5),
    lon: TOKYO.lon + 10 * (random() - 0.5),
    importance: Math.floor(random() * 17) / 16,
  }));
  await insertLocations(testServer.database, { records });
  return records;
}

function computeExpectedScore({ searchNames: [name], lat, lon, importance }, position) {
  const lonScale = position && Math.cos((position.lat * Math.PI) / 180);
  const distanceKm = position
    ? 111.195 * Math.hypot(lat - position.lat, (lon - position.lon) * lonScale)
    : 0;
  return MATCH_SCORES_BY_NAME[name] + 50 * importance - 6 * Math.log(1 + distanceKm / 5);
}

/** The ids of the best 10 of `stores` from each of POSITIONS. */
function rankFromEachPosition(stores) {
  return POSITIONS.map(position =>
    sortBy(stores, [store => -computeExpectedScore(store, position), 'id'])
      .slice(0, 10)
      .map(({ id }) => id),
  );
}

async function searchFromEachPosition() {
  const rider = await createRider();
  const responses = await Promise.all(
    POSITIONS.map(position => rider.get('/v1/locations', { query: 'mart', ...position })),
  );
  return responses.map(({ body }) => body.items.map(({ id }) => id));
}

describe('GET /v1/locations with hundreds of matches', () => {
  it.each([
    ['every name is the query', () => 'mart'],
    ['a few names are the query', index => (index % 100 === 0 ? 'mart' : 'martin')],
    ['a few names start with the query', index => (index % 100 === 0 ? 'martin' : 'minimart')],
    ['no name starts with the query', () => 'minimart'],
  ])('gives the best 10 of all matches when %s', async (_description, selectName) => {
    const stores = await insertStores(selectName);

    expect(await searchFromEachPosition()).toEqual(rankFromEachPosition(stores));
  });
});

describe("GET /v1/locations with a chain's name and another word", () => {
  // Each is alone in its area, outside the box that holds the other stores.
  const SAPPORO = { lat: 43.06, lon: 141.35 };
  const NAHA = { lat: 26.21, lon: 127.68 };

  function buildRecord(id, kind, searchNames, position) {
    return { id, kind, nameEn: id, nameJa: id, searchNames, importance: 1, ...position };
  }

  async function findFirstId(query) {
    const rider = await createRider();
    return (await rider.get('/v1/locations', { query, ...NAHA })).body.items[0].id;
  }

  beforeEach(async () => {
    await insertStores(() => 'mart');
    const records = [
      buildRecord('sapporo', 'town', ['sapporo'], SAPPORO),
      buildRecord('sapporoBranch', 'convenience_store', ['mart'], SAPPORO),
      buildRecord('nahaBranch', 'convenience_store', ['mart'], NAHA),
      buildRecord('ginzaBranch', 'convenience_store', ['martginza', 'mart'], TOKYO),
    ];
    await insertLocations(testServer.database, { records });
  });

  it.each(['mart sapporo', 'Sapporo Mart'])('gives the branch in the town for %s', async query => {
    expect(await findFirstId(query)).toBe('sapporoBranch');
  });

  it('gives the branch that has the whole query as its name', async () => {
    expect(await findFirstId('mart ginza')).toBe('ginzaBranch');
  });

  it("gives the rider's nearest branch when the other word is unknown", async () => {
    expect(await findFirstId('mart nowhere')).toBe('nahaBranch');
  });
});
