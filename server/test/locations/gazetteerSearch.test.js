import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/database/createDatabase.js';
import { createLogger } from '../../src/logger.js';
import { describePosition } from '../../src/services/locations/describePosition.js';
import { importLocations } from '../../src/services/locations/importLocations.js';
import { searchLocations } from '../../src/services/locations/searchLocations.js';
import { createTestDatabase } from '../support/testDatabase.js';

// The import takes seconds, so these tests share one database, and leave its data unchanged.
let testDatabase;
let database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase({ ...testDatabase, logger: createLogger('error') });
  await database.runTransaction(importLocations);
});

afterAll(async () => {
  await database.close();
  await testDatabase.drop();
});

async function findFirstResult(query, options) {
  const [location] = await searchLocations(database, { query, language: 'en', ...options });
  return location;
}

describe('location search', () => {
  it.each(['渋谷', '渋谷区', 'しぶや', 'シブヤ', 'ｼﾌﾞﾔ', 'shibuya', 'Shibuya-ku', 'shibuy'])(
    'finds Shibuya from %s',
    async query => {
      expect(await findFirstResult(query)).toMatchObject({
        label: 'Shibuya, Tokyo',
        lat: expect.closeTo(35.66, 1),
        lon: expect.closeTo(139.7, 1),
      });
    },
  );

  it.each([
    ['Shibuya Station', 'Shibuya Station'],
    ['渋谷駅前', 'Shibuya Station'],
    ['tokyo', 'Tokyo'],
    ['Tōkyō', 'Tokyo'],
    ['津', 'Tsu, Mie'],
    ['吉岡町', 'Yoshioka, Gunma'],
    ['北海道', 'Sapporo, Hokkaido'],
    ['道の駅どうし', 'Michi-no-Eki Doshi'],
    ['Portland, Maine', 'Portland, Maine'],
    ['sao paulo', 'São Paulo'],
  ])('finds %s as "%s"', async (query, expectedLabel) => {
    expect((await findFirstResult(query)).label).toBe(expectedLabel);
  });

  it.each([
    ['東京都渋谷区神南1-2-3', 'Shibuya'],
    ['1-2-3 Jinnan, Shibuya-ku, Tokyo', 'Shibuya'],
    ['神奈川県足柄下郡箱根町湯本256', 'Hakone'],
    ['大阪府大阪市北区梅田三丁目1番1号', 'Kita-ku, Osaka'],
  ])('falls back from the address %s to %s', async (query, expectedName) => {
    expect((await findFirstResult(query)).name).toBe(expectedName);
  });

  it.each(['722-0036', '7220036', '〒７２２－００３６', '722-0036 東御所町1-1'])(
    'finds the municipality of the postal code in %s',
    async query => {
      expect((await findFirstResult(query)).name).toBe('Onomichi');
    },
  );

  it.each(['000-0000', '%', 'zzzzqq'])('finds nothing for %s', async query => {
    expect(await findFirstResult(query)).toBeUndefined();
  });

  it('ranks the larger of two namesakes first', async () => {
    expect((await findFirstResult('Paris')).countryCode).toBe('FR');
  });

  it('ranks a nearby namesake above a larger one', async () => {
    const position = { lat: 43.7, lon: -70.3 };

    expect((await findFirstResult('Portland', { position })).label).toBe('Portland, Maine');
  });

  it('filters by country', async () => {
    expect((await findFirstResult('London', { countryCode: 'CA' })).label).toBe('London, Ontario');
  });

  it('filters to towns', async () => {
    expect((await findFirstResult('尾道駅', { kind: 'town' })).name).toBe('Onomichi');
  });

  it('says when a position is approximate', async () => {
    expect((await findFirstResult('横浜市中区')).description).toBe(
      'Kanagawa · approximate position',
    );
  });
});

describe('pin labels', () => {
  it.each([
    ['Near Shibuya Station', { lat: 35.6585, lon: 139.701 }],
    ['Near Boulder', { lat: 40.02, lon: -105.28 }],
    ['30.00000, 160.00000', { lat: 30, lon: 160 }],
  ])('gives "%s" for %o', async (expectedLabel, position) => {
    const { label } = await describePosition(database, { position, language: 'en' });

    expect(label).toBe(expectedLabel);
  });
});

describe('importLocations', () => {
  it('puts every meeting point within 0.3 degrees of its municipality', async () => {
    const distantRows = await database.queryRows(sql`
      SELECT location.id
      FROM locations AS location
      JOIN locations AS town ON town.id = location.town_id
      WHERE point(location.lon, location.lat) <-> point(town.lon, town.lat) > 0.3
    `);

    expect(distantRows).toEqual([]);
  });

  it('adds no rows when repeated', async () => {
    const countRows = () => database.queryRow(sql`SELECT count(*) FROM locations`);
    const expectedCount = await countRows();

    await database.runTransaction(importLocations);

    expect(await countRows()).toEqual(expectedCount);
  });
});
