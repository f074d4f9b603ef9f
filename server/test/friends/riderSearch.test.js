import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createRiders } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { searchNames } from './listNames.js';

setUpTestServer();

it.each([
  ['MIKA', 'Mika Sato'],
  ['ｓａｔｏ', 'Mika Sato'],
  ['chloe', 'Chloé Martin'],
  ['やまだ', 'ヤマダ ユウキ'],
  ['ﾕｳｷ', 'ヤマダ ユウキ'],
  ['高橋健太', '高橋 健太'],
  ['林', '小林 さくら'],
])('finds by %s the name %s', async (query, displayName) => {
  await createRider({ displayName });

  expect(await searchNames(await createRider(), query)).toEqual([displayName]);
});

it.each(['%', '_', ' ', '\\'])('finds nobody by "%s"', async query => {
  const [rider, friend] = await createRiders(2);
  await createFriendship(rider, friend);

  expect(await searchNames(rider, query)).toEqual([]);
});

it('orders friends, exact matches, prefix matches and then substring matches', async () => {
  const rider = await createRider();
  for (const displayName of ['Sam Kent', 'Kenji', 'Ken']) {
    await createRider({ displayName });
  }
  await createFriendship(rider, await createRider({ displayName: 'Mori Kenta' }));

  expect(await searchNames(rider, 'ken')).toEqual(['Mori Kenta', 'Ken', 'Kenji', 'Sam Kent']);
});

it("puts the rider in one's own area first among more namesakes than fit", async () => {
  await createRiders(31, () => createRider({ displayName: 'Yuki', area: 'Aichi' }));
  const neighbour = await createRider({ displayName: 'Yuki', area: 'Tokyo' });
  const rider = await createRider({ area: 'Tokyo' });

  const { body } = await rider.get('/v1/riders', { query: 'yuki' });

  expect(body.isTruncated).toBe(true);
  expect(body.items[0].userId).toBe(neighbour.id);
});

it('finds a rider who opted out only for their friends', async () => {
  const [friend, stranger] = await createRiders(2);
  await createFriendship(friend, await createRider({ displayName: 'Mika', isDiscoverable: false }));

  expect(await searchNames(friend, 'mika')).toEqual(['Mika']);
  expect(await searchNames(stranger, 'mika')).toEqual([]);
});

it('leaves out the rider who searches', async () => {
  expect(await searchNames(await createRider({ displayName: 'Mika' }), 'mika')).toEqual([]);
});

it('finds a family name among 4,000 other profiles', async () => {
  await testServer.database.executeStatement(sql`
    INSERT INTO profiles (display_name, country_code, units, language, time_zone, created_at)
    SELECT 'Rider', 'JP', 'metric', 'en', 'Asia/Tokyo', ${new Date()}
    FROM generate_series(1, 4000)
  `);
  await createRider({ displayName: 'Mika Sato' });

  expect(await searchNames(await createRider(), 'sato')).toEqual(['Mika Sato']);
});
