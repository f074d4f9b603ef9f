import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';
import { createFullAccount } from './createFullAccount.js';

setUpTestServer();

async function downloadParts(rider, cursor) {
  const { content, nextCursor } = (await rider.get('/v1/me/export', { cursor })).body;
  return nextCursor ? [content, ...(await downloadParts(rider, nextCursor))] : [content];
}

async function downloadDocument(rider) {
  return JSON.parse((await downloadParts(rider)).join(''));
}

it("holds the rider's data from every feature", async () => {
  const { rider, activity, friendRide } = await createFullAccount();

  expect(await downloadDocument(rider)).toMatchObject({
    profile: {
      email: rider.email,
      displayName: 'Zephyrine',
      introduction: 'Two spare tubes',
      homeTown: { name: 'Kunitachi' },
    },
    photo: { dataUri: expect.stringContaining('data:image/jpeg;base64,/9j/') },
    fitnessProfile: { ridesLast28d: 1 },
    organiserTotals: { ledRideCount: 1, paceRatingCounts: null },
    notificationSettings: { challenges: false, rideMatchMail: true },
    activities: [{ trackPolylines: [activity.trackPolyline] }],
    routes: expect.arrayContaining([expect.objectContaining({ name: 'Commute' })]),
    bookmarkedRoutes: [{ name: 'Lake loop' }],
    organisedRides: { length: 3 },
    weeklyRides: [{ plan: { description: 'Ask for Zephyrine' } }],
    seatAlerts: { length: 1 },
    rideInvitations: [{ state: 'invited', isReinvited: false }],
    joinedRides: [{ id: friendRide.id }],
    announcements: [{ text: 'Zephyrine brings a pump' }],
    chatMessages: [{ text: 'My gate code is tangerine' }],
    friends: [{ displayName: 'Mika' }],
    blockedRiders: [{ ownNameWhenBlocking: 'Zephyrine' }],
    reports: [{ comment: 'From Zephyrine' }],
    battles: { length: 2 },
    badges: [{ points: 50 }],
    points: expect.arrayContaining([expect.objectContaining({ delta: -10, earnedPoints: 0 })]),
  });
});

it('holds the pending friend requests, sent and received', async () => {
  const rider = await createRider();
  const addressee = await createRider({ displayName: 'Mika' });
  const requester = await createRider({ displayName: 'Kenji' });
  await rider.post('/v1/friendships', { addresseeId: addressee.id });
  advanceTime({ minutes: 1 });
  await requester.post('/v1/friendships', { addresseeId: rider.id });

  expect((await downloadDocument(rider)).friendRequests).toMatchObject([
    { displayName: 'Mika', direction: 'sent' },
    { displayName: 'Kenji', direction: 'received' },
  ]);
});

it("holds none of another rider's private data", async () => {
  const { rider, friend, activity } = await createFullAccount();

  const text = (await downloadParts(friend)).join('');

  const privateTexts = [rider.email, 'Kunitachi', 'tangerine', activity.id];
  expect(privateTexts.filter(privateText => text.includes(privateText))).toEqual([]);
});

it.each([
  [0, 1],
  [50, 2],
  [101, 3],
])('lists each of %i simultaneous activities once, in %i parts', async (count, partCount) => {
  const rider = await createRider();
  const distancesKm = range(1, count + 1);
  await Promise.all(distancesKm.map(distanceKm => createActivity(rider, { distanceKm })));

  const parts = await downloadParts(rider);

  const exportedKm = JSON.parse(parts.join('')).activities.map(({ distanceKm }) => distanceKm);
  expect(exportedKm.sort((first, second) => first - second)).toEqual(distancesKm);
  expect(parts).toHaveLength(partCount);
});

it('refuses a cursor that it did not issue', async () => {
  const rider = await createRider();

  expect((await rider.get('/v1/me/export', { cursor: 'abc' })).status).toBe(422);
});
