import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { createCurator, createRider } from '../factories/riders.js';
import { createCuratedRoute, createRoute } from '../factories/routes.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const getBookmarkPath = route => `/v1/curated-routes/${route.id}/bookmark`;

async function bookmarkNewRoute(rider, name) {
  const route = await createCuratedRoute({ name });
  await rider.put(getBookmarkPath(route));
  return route;
}

async function listNames(rider) {
  return (await rider.get('/v1/route-bookmarks')).body.items.map(route => route.name);
}

it('lists the newest bookmark first', async () => {
  const rider = await createRider();
  await bookmarkNewRoute(rider, 'Lake');
  advanceTime({ minutes: 1 });
  await bookmarkNewRoute(rider, 'Coast');

  expect(await listNames(rider)).toEqual(['Coast', 'Lake']);
});

it('stores a repeated bookmark once', async () => {
  const rider = await createRider();
  const route = await bookmarkNewRoute(rider, 'Lake');

  await rider.put(getBookmarkPath(route));

  expect(await listNames(rider)).toEqual(['Lake']);
});

it("removes only the caller's bookmark", async () => {
  const [rider, otherRider] = [await createRider(), await createRider()];
  const route = await bookmarkNewRoute(rider, 'Lake');
  await otherRider.put(getBookmarkPath(route));

  await rider.delete(getBookmarkPath(route));

  expect([await listNames(rider), await listNames(otherRider)]).toEqual([[], ['Lake']]);
});

it('hides a route while it is unpublished', async () => {
  const curator = await createCurator();
  const route = await bookmarkNewRoute(curator, 'Lake');

  await curator.patch(`/v1/admin/curated-routes/${route.id}`, { isPublished: false });

  expect(await listNames(curator)).toEqual([]);
});

it('refuses the list once the profile leaves JP', async () => {
  const rider = await createRider({ countryCode: 'US' });

  expect((await rider.get('/v1/route-bookmarks')).status).toBe(403);
});

it.each([
  ['a draft', () => createCuratedRoute({ isPublished: false })],
  ["another rider's route", async () => createRoute(await createRider())],
])('answers 404 to bookmarking %s', async (_title, createHiddenRoute) => {
  const rider = await createRider();

  expect((await rider.put(getBookmarkPath(await createHiddenRoute()))).status).toBe(404);
});

it('refuses the 21st bookmark', async () => {
  const rider = await createRider();
  for (const index of range(20)) {
    await bookmarkNewRoute(rider, `Route ${index}`);
  }

  const { body } = await rider.put(getBookmarkPath(await createCuratedRoute()));

  expect([body.code, (await listNames(rider)).length]).toEqual(['TOO_MANY_BOOKMARKS', 20]);
});
