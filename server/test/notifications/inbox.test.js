import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { defineNotificationKind } from '../../src/domain/notificationKinds.js';
import { createNotification } from '../../src/services/notifications/createNotification.js';
import { createChat, createMessage } from '../factories/chats.js';
import { createBlock } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** Resolves to the id of the new notification's subject. */
async function notifyRider(
  rider,
  { category = 'battles', actor, database = testServer.database } = {},
) {
  const subjectId = randomUUID();
  await createNotification(database, {
    userId: rider.id,
    kind: defineNotificationKind({ name: 'example', category, subjectType: 'battle' }),
    subjectId,
    actorId: actor?.id,
    now: new Date(),
  });
  return subjectId;
}

const getPage = async (rider, query) => (await rider.get('/v1/notifications', query)).body;
const listSubjectIds = page => page.items.map(item => item.subjectId);
const getUnreadCounts = async rider => (await rider.get('/v1/notifications/unread-counts')).body;

describe('the inbox', () => {
  it('pages newest first, also within one instant', async () => {
    const rider = await createRider();
    const ids = [await notifyRider(rider), await notifyRider(rider), await notifyRider(rider)];

    const firstPage = await getPage(rider, { limit: 2 });
    const secondPage = await getPage(rider, { limit: 2, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage].map(listSubjectIds)).toEqual([[ids[2], ids[1]], [ids[0]]]);
  });

  it('gains nothing when the transaction of the cause rolls back', async () => {
    const rider = await createRider();

    const write = testServer.database.runTransaction(async transaction => {
      await notifyRider(rider, { database: transaction });
      throw new Error('Cause failed');
    });

    await expect(write).rejects.toThrow('Cause failed');
    expect((await getPage(rider)).items).toEqual([]);
  });

  it("gains nothing from the rider's own action", async () => {
    const rider = await createRider();

    await notifyRider(rider, { actor: rider });

    expect((await getPage(rider)).items).toEqual([]);
  });

  it('hides what a rider caused before being blocked', async () => {
    const [rider, actor] = [await createRider(), await createRider()];
    await notifyRider(rider, { actor });

    await createBlock(rider, actor);

    expect((await getPage(rider)).items).toEqual([]);
  });

  it('gives a rider who is removed from a friends-only ride only the start that they knew', async () => {
    const [organiser, rider] = [await createRider({ displayName: 'Kenji' }), await createRider()];
    const ride = await createRide({ organiser, visibility: 'friends', inviteeIds: [rider.id] });

    await organiser.delete(`/v1/rides/${ride.id}/participants/${rider.id}`);
    await organiser.patch(`/v1/rides/${ride.id}`, { startAt: '2027-01-20T00:00:00Z' });

    expect((await getPage(rider)).items).toMatchObject([
      {
        title: "You're no longer on a private ride",
        body: expect.stringMatching(/^Kenji removed you from the ride on Sat,? 16 Jan, 0?7:00/),
      },
    ]);
  });

  it('hides the chat of a ride that the rider has left', async () => {
    const { ride, organiser, participant } = await createChat();
    await createMessage(organiser, ride);

    await participant.post(`/v1/rides/${ride.id}/leave`);

    expect((await getPage(participant)).items).toEqual([]);
  });

  it("renders the actor's current name in the reader's current language", async () => {
    const { ride, organiser, participant } = await createChat();
    await createMessage(organiser, ride, 'Hello');

    await organiser.patch('/v1/me', { displayName: '健二' });
    await participant.patch('/v1/me', { language: 'ja' });

    expect((await getPage(participant)).items[0].body).toBe('健二：Hello');
  });

  it('renders template syntax in a name or a message literally', async () => {
    const { ride, organiser, participant } = await createChat();
    await organiser.patch('/v1/me', { displayName: '{{messageText}}' });

    await createMessage(organiser, ride, '$t(errors.NOT_FOUND) {{rideTitle}} $& <b>');

    expect((await getPage(participant)).items[0].body).toBe(
      '{{messageText}}: $t(errors.NOT_FOUND) {{rideTitle}} $& <b>',
    );
  });

  it('drops notifications older than 90 days', async () => {
    const rider = await createRider();
    const recentSubjectId = await notifyRider(rider);
    advanceTime({ days: -91 });
    await notifyRider(rider);
    advanceTime({ days: 91 });

    await runScheduledJob('deleteExpiredNotifications');

    expect(listSubjectIds(await getPage(rider))).toEqual([recentSubjectId]);
  });
});

describe('unread counts', () => {
  it("count each notification on its category's tab", async () => {
    const rider = await createRider();
    for (const category of ['battles', 'challenges', 'friends', 'rideMatches']) {
      await notifyRider(rider, { category });
    }

    expect(await getUnreadCounts(rider)).toEqual({
      total: 4,
      tabs: { home: 1, discover: 0, compete: 2, you: 1 },
    });
  });

  it.each([
    ['an empty filter', () => ({}), 0],
    ['one id', item => ({ ids: [item.id] }), 1],
    ['one subject', item => ({ subjectId: item.subjectId }), 1],
    ['another subject type', () => ({ subjectType: 'ride' }), 2],
  ])('follow marking read with %s', async (_description, buildFilter, expected) => {
    const rider = await createRider();
    await notifyRider(rider);
    await notifyRider(rider);
    const [item] = (await getPage(rider)).items;

    const response = await rider.post('/v1/notifications/read', buildFilter(item));

    expect(response.body.total).toBe(expected);
  });

  it('do not change when another rider marks the same id', async () => {
    const [rider, otherRider] = [await createRider(), await createRider()];
    await notifyRider(rider);
    const [item] = (await getPage(rider)).items;

    await otherRider.post('/v1/notifications/read', { ids: [item.id] });

    expect((await getUnreadCounts(rider)).total).toBe(1);
  });
});

describe('a category toggle', () => {
  const SETTINGS_PATH = '/v1/me/notification-settings';

  it('stops the notifications of that category alone', async () => {
    const rider = await createRider();
    await rider.patch(SETTINGS_PATH, { battles: false });

    await notifyRider(rider, { category: 'battles' });
    const friendsSubjectId = await notifyRider(rider, { category: 'friends' });

    expect(listSubjectIds(await getPage(rider))).toEqual([friendsSubjectId]);
  });

  it('changes without affecting the others', async () => {
    const rider = await createRider();
    await rider.patch(SETTINGS_PATH, { battles: false, chat: false });

    await rider.patch(SETTINGS_PATH, { battles: true });

    expect((await rider.get(SETTINGS_PATH)).body).toMatchObject({
      battles: true,
      chat: false,
      friends: true,
    });
  });

  it("does not exist for curators' decisions", async () => {
    const rider = await createRider();

    expect((await rider.patch(SETTINGS_PATH, { moderation: false })).status).toBe(422);
  });
});
