import { beforeEach, describe, expect, it } from 'vitest';
import { insertLocations } from '../../src/repositories/locationRepository.js';
import { buildRoad, importMap, parsePoints } from '../factories/osmExtracts.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const [ORIGIN] = parsePoints('0,0');
const ROAD = buildRoad('0,-500 1000,-500');
const STATION_TAGS = { railway: 'station', name: '若葉', 'name:en': 'Wakaba' };
const ADDRESS_TAGS = {
  'addr:neighbourhood': '若葉十二丁目',
  'addr:block_number': '3',
  'addr:housenumber': '4',
};

beforeEach(async () => {
  const town = {
    id: 'municipality:13209',
    kind: 'town',
    nameEn: 'Machida',
    nameJa: '町田市',
    searchNames: ['町田市'],
    areaEn: 'Tokyo',
    areaJa: '東京都',
    areaSearchNames: ['東京都'],
    countryCode: 'JP',
    importance: 0.8,
  };
  await insertLocations(testServer.database, { records: [{ ...town, ...ORIGIN }] });
});

function importPoints(tagsByPoint) {
  return importMap({ ways: [ROAD], tagsByPoint });
}

async function searchLocations(query, { language = 'en', ...parameters } = {}) {
  const rider = await createRider({ language });
  const response = await rider.get('/v1/locations', { query, ...parameters });
  return response.body.items;
}

describe('GET /v1/locations after import:osm', () => {
  it.each([
    ['station', { railway: 'station' }],
    ['roadside_station', { highway: 'services', name: '道の駅 若葉' }],
    ['park', { leisure: 'park' }],
    ['pass', { mountain_pass: 'yes' }],
    ['cafe', { amenity: 'cafe' }],
    ['convenience_store', { shop: 'convenience' }],
    ['neighbourhood', { place: 'quarter' }],
    ['address', { 'addr:street': '若葉通り', 'addr:housenumber': '5' }],
  ])('finds a location of the kind %s', async (kind, tags) => {
    await importPoints({ '0,0': { name: '若葉', ...tags } });

    expect(await searchLocations('若葉')).toMatchObject([{ kind }]);
  });

  it.each([
    ['en', 'Wakaba Station', 'Near Machida, Tokyo'],
    ['ja', '若葉駅', '東京都町田市付近'],
  ])('names a station in the language %s', async (language, name, description) => {
    await importPoints({ '0,0': STATION_TAGS });

    expect(await searchLocations('wakaba', { language })).toMatchObject([{ name, description }]);
  });

  it('lists a station that is mapped for two lines once', async () => {
    await importPoints({ '0,0': STATION_TAGS, '120,0': STATION_TAGS });

    expect(await searchLocations('wakaba')).toHaveLength(1);
  });

  it('lists the branches of a chain from the nearest', async () => {
    const tags = { shop: 'convenience', name: 'ワカバマート' };
    await importPoints({ '3000,0': tags, '1000,0': tags, '2000,0': tags });

    const locations = await searchLocations('わかばまーと', ORIGIN);

    expect(locations.map(location => location.distanceKm)).toEqual([1, 2, 3]);
  });

  it('positions a park relation between its outline ways', async () => {
    await importMap({
      ways: [{ points: '900,-100 900,100' }, { points: '1100,-100 1100,100' }, ROAD],
      relations: [{ wayIds: [1, 2], tags: { leisure: 'park', name: '若葉公園' } }],
    });

    expect(await searchLocations('若葉公園', ORIGIN)).toMatchObject([{ distanceKm: 1 }]);
  });

  it.each([
    ['東京都町田市若葉十二丁目3番4号', 'address'],
    ['町田市若葉１２ー３ー４ 若葉ハイツ201', 'address'],
    ['東京都町田市若葉12-3-45', 'neighbourhood'],
    ['東京都町田市若葉1-23-4', 'town'],
  ])('resolves %s to its most specific known part, the %s', async (query, kind) => {
    await importPoints({
      '0,0': ADDRESS_TAGS,
      '50,0': { place: 'neighbourhood', name: '若葉十二丁目' },
    });

    expect(await searchLocations(query)).toMatchObject([{ kind }]);
  });

  it.each([{ query: ' ' }, { query: 'a'.repeat(101) }, { query: 'a\0' }, { query: 'a', lat: 35 }])(
    'refuses the parameters %j',
    async parameters => {
      const rider = await createRider();

      expect((await rider.get('/v1/locations', parameters)).status).toBe(422);
    },
  );
});

describe('GET /v1/locations/label', () => {
  it('prefers a station in range to a nearer address', async () => {
    await importPoints({ '200,0': STATION_TAGS, '10,0': ADDRESS_TAGS });
    const rider = await createRider({ language: 'ja' });

    const response = await rider.get('/v1/locations/label', ORIGIN);

    expect(response.body).toEqual({ label: '若葉駅付近', timeZone: 'Asia/Tokyo' });
  });
});
