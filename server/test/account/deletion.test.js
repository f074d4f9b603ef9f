import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { anonymousClient } from '../support/apiClient.js';
import { advanceTime } from '../support/clock.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { openChatSocket } from '../support/sockets.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { createFullAccount } from './createFullAccount.js';

const JPEG_BYTEA_PREFIX = '\\xffd8ff';

setUpTestServer();

async function createDeletedAccount() {
  const account = await createFullAccount();
  const response = await account.rider.delete('/v1/me');
  expect(response.status).toBe(204);
  return account;
}

describe('the deleted rider', () => {
  it.each([
    ['email', ({ rider }) => rider.email],
    ['name', () => 'Zephyrine'],
    ['introduction', () => 'Two spare tubes'],
    ['photo', () => JPEG_BYTEA_PREFIX],
    ["shared ride's line", ({ pastRide }) => pastRide.route.polyline],
    ['home town', () => 'Kunitachi'],
    ['home position', () => '139.441391'],
    ['push token', () => 'push-token-1'],
    ['track', ({ activity }) => activity.trackPolyline],
    ['private route', ({ recordedRoute }) => recordedRoute.polyline],
    ['message', () => 'tangerine'],
  ])('leaves their %s in no table', async (_label, getText) => {
    const account = await createFullAccount();
    expect(await listTablesContaining(getText(account))).not.toEqual([]);

    await account.rider.delete('/v1/me');

    expect(await listTablesContaining(getText(account))).toEqual([]);
  });

  it("keeps their id only in other riders' history, the ledger and the job queue", async () => {
    const { rider } = await createDeletedAccount();

    expect(await listTablesContaining(rider.id)).toEqual([
      '_private_jobs',
      'battle_progress',
      'battles',
      'notifications',
      'points_ledger',
      'profiles',
      'ride_participants',
      'rides',
    ]);
  });

  it('leaves no notification in their inbox', async () => {
    const { rider } = await createFullAccount();
    const listInboxRows = () =>
      testServer.database.queryRows(sql`SELECT id FROM notifications WHERE user_id = ${rider.id}`);
    expect(await listInboxRows()).not.toEqual([]);

    await rider.delete('/v1/me');

    expect(await listInboxRows()).toEqual([]);
  });

  it('gets a 401 with their token', async () => {
    const { rider } = await createDeletedAccount();

    expect((await rider.get('/v1/me')).status).toBe(401);
  });

  it('has their sockets closed', async () => {
    const { rider, pastRide } = await createFullAccount();
    const chat = await openChatSocket(rider, pastRide);

    await rider.delete('/v1/me');

    expect(await chat.waitForClose()).toBe(4401);
  });

  it('gets a new, empty account on signing in again', async () => {
    const { email } = (await createDeletedAccount()).rider;
    await anonymousClient.post('/v1/auth/email-codes', { email });
    const [code] = testServer.sentMail.at(-1).text.match(/\d{6}/);

    const response = await anonymousClient.post('/v1/auth/sessions', {
      provider: 'email',
      email,
      code,
    });

    expect(response.body.profile).toMatchObject({ isOnboarded: false, pointsBalance: 0 });
  });

  it('is on no leaderboard', async () => {
    const { friend } = await createDeletedAccount();

    const response = await friend.get('/v1/leaderboard', { scope: 'all', period: 'all' });

    expect(response.body.items.map(row => row.displayName)).toEqual(['Mika']);
  });
});

describe('an organised ride that no other rider has joined', () => {
  it.each([
    ['a future ride', 0],
    ['a past ride', 7],
  ])('leaves its line in no table, as %s', async (_description, days) => {
    const { organiser, route } = await createRide();
    advanceTime({ days });

    await organiser.delete('/v1/me');

    expect(await listTablesContaining(route.polyline)).toEqual([]);
  });

  it('is cancelled with notice to an invitee', async () => {
    const invitee = await createRider();
    const { organiser } = await createRide({ inviteeIds: [invitee.id] });

    await organiser.delete('/v1/me');

    const { body } = await invitee.get('/v1/notifications');
    expect(body.items.map(({ kind }) => kind)).toContain('ride_cancelled');
  });

  it('leaves no invitation, notification or failed job once it is past', async () => {
    const { id, organiser } = await createRide({ inviteeIds: [(await createRider()).id] });
    advanceTime({ days: 7 });

    await organiser.delete('/v1/me');
    await runDueJobs();

    expect(await listTablesContaining(id)).toEqual([]);
  });
});

describe('another rider', () => {
  it('gets back the stake of a pending battle', async () => {
    const { friend } = await createDeletedAccount();

    expect(await getPointsBalance(friend)).toBe(50 - 10);
  });

  it("wins an active battle at its end, against the deleted rider's 0", async () => {
    const { friend, activeBattle } = await createDeletedAccount();

    advanceTime({ days: 7 });
    await runDueJobs();

    const response = await friend.get(`/v1/battles/${activeBattle.id}`);
    expect(response.body).toMatchObject({ winnerId: friend.id, rivalValue: 0, rivalName: null });
    expect(await getPointsBalance(friend)).toBe(50 + 10);
  });

  it("is told that the deleted rider's future ride is cancelled", async () => {
    const { friend, futureRide } = await createDeletedAccount();

    const response = await friend.get('/v1/notifications');

    expect(response.body.items).toContainEqual(
      expect.objectContaining({ kind: 'ride_cancelled', subjectId: futureRide.id }),
    );
  });

  it('still opens a ride that has started, with an anonymous organiser', async () => {
    const { friend, pastRide } = await createDeletedAccount();

    const response = await friend.get(`/v1/rides/${pastRide.id}`);

    expect(response.body).toMatchObject({
      organiserName: 'Former rider',
      route: { isLineErased: true },
    });
  });

  it.each([
    ['organiser', '', ride => ride.organiserName],
    ['first rider', '', ride => ride.participants[0].displayName],
    ['participant list', '/participants', page => page.items[0].displayName],
  ])("reads a ride's anonymous %s in their own language", async (_label, path, selectName) => {
    const { friend, pastRide } = await createDeletedAccount();
    await friend.patch('/v1/me', { language: 'ja' });

    const response = await friend.get(`/v1/rides/${pastRide.id}${path}`);

    expect(selectName(response.body)).toBe('退会したライダー');
  });

  it("takes the deleted rider's seat on a full ride", async () => {
    const { friendRide } = await createDeletedAccount();
    const newcomer = await createRider();

    const response = await newcomer.post(`/v1/rides/${friendRide.id}/join`);

    expect(response.status).toBe(200);
  });

  it("goes on chatting, without the deleted rider's messages", async () => {
    const { friend, friendRide } = await createDeletedAccount();
    const chat = await openChatSocket(friend, friendRide);

    await chat.sendText('Still on');

    const { body } = await friend.get(`/v1/rides/${friendRide.id}/messages`);
    expect(body.items.map(({ text }) => text).sort()).toEqual(['See you there', 'Still on']);
  });

  it('does not repeat a write whose stored response was erased', async () => {
    const [deletedRider, rider] = [await createRider(), await createRider()];
    const ride = await createRide({ participants: [deletedRider] });
    await rider.post(`/v1/rides/${ride.id}/join`, undefined, { idempotencyKey: 'join-1' });
    await rider.post(`/v1/rides/${ride.id}/leave`);
    await deletedRider.delete('/v1/me');

    const replay = await rider.post(`/v1/rides/${ride.id}/join`, undefined, {
      idempotencyKey: 'join-1',
    });

    expect(replay.body.code).toBe('ALREADY_APPLIED');
    expect((await rider.get(`/v1/rides/${ride.id}`)).body.participantState).toBe('left');
  });
});
