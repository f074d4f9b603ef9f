import { expect, it } from 'vitest';
import { createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNames } from './listNames.js';

setUpTestServer();

async function createRiderWithFriends(displayNames) {
  const rider = await createRider();
  for (const displayName of displayNames) {
    await createFriendship(rider, await createRider({ displayName }));
  }
  return rider;
}

it('orders friends by name, ignoring case', async () => {
  const rider = await createRiderWithFriends(['Sora', 'aki', 'Mika']);

  expect(await listNames(rider, '/v1/friends')).toEqual(['aki', 'Mika', 'Sora']);
});

it('continues a page between two friends of one name', async () => {
  const rider = await createRiderWithFriends(['Aki', 'Mika', 'Mika', 'Sora']);

  const { nextCursor } = (await rider.get('/v1/friends?limit=2')).body;

  expect(await listNames(rider, `/v1/friends?cursor=${nextCursor}`)).toEqual(['Mika', 'Sora']);
});

it('counts the friends beyond the page', async () => {
  const rider = await createRiderWithFriends(['Aki', 'Mika', 'Sora']);

  expect((await rider.get('/v1/friends?limit=1')).body.totalCount).toBe(3);
});

it('narrows the list by part of a name', async () => {
  const rider = await createRiderWithFriends(['Mika Sato', 'Kenji Mori']);

  expect(await listNames(rider, '/v1/friends?query=SAT')).toEqual(['Mika Sato']);
});
