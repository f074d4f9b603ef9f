import { pick } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { awardPoints, buildBattleBody, createPendingBattle } from '../factories/battles.js';
import { createMessage } from '../factories/chats.js';
import { createFriendship } from '../factories/relationships.js';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { openChatSocket } from '../support/sockets.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNames, searchNames } from './listNames.js';

setUpTestServer();

function blockRider(blocker, blocked) {
  return blocker.put(`/v1/blocked-riders/${blocked.id}`);
}

describe.each(['blocker', 'blocked rider'])('for the %s', role => {
  async function createPair() {
    const rider = await createActiveRider();
    const other = await createActiveRider({ settings: { displayName: 'Mika' } });
    const applyBlock = () =>
      role === 'blocker' ? blockRider(rider, other) : blockRider(other, rider);
    return { rider, other, applyBlock };
  }

  async function createFriendPair() {
    const pair = await createPair();
    await createFriendship(pair.rider, pair.other);
    await awardPoints(pair.rider, 50);
    return pair;
  }

  it.each(['/v1/riders?query=mika', '/v1/similar-riders', '/v1/friend-requests'])(
    'removes the other rider from %s',
    async path => {
      const { rider, other, applyBlock } = await createPair();
      await other.post('/v1/friendships', { addresseeId: rider.id });
      expect(await listNames(rider, path)).toEqual(['Mika']);

      await applyBlock();

      expect(await listNames(rider, path)).toEqual([]);
    },
  );

  it("hides the other rider's page", async () => {
    const { rider, other, applyBlock } = await createPair();

    await applyBlock();

    expect((await rider.get(`/v1/riders/${other.id}`)).status).toBe(404);
  });

  it('refuses a friend request', async () => {
    const { rider, other, applyBlock } = await createPair();

    await applyBlock();

    expect((await rider.post('/v1/friendships', { addresseeId: other.id })).status).toBe(404);
  });

  it('removes the other rider from the invitee search', async () => {
    const { rider, applyBlock } = await createPair();
    const ride = await createRide({ organiser: rider });
    const plan = pick(ride, [
      'routeId',
      'startAt',
      'meetLat',
      'meetLon',
      'paceMinKmh',
      'paceMaxKmh',
    ]);

    await applyBlock();

    const { body } = await rider.get('/v1/ride-plans/invitees', { ...plan, query: 'mika' });
    expect(body.items).toEqual([]);
  });

  it('refuses an invitation', async () => {
    const { rider, other, applyBlock } = await createPair();
    const ride = await createRide({ organiser: rider });

    await applyBlock();

    const response = await rider.post(`/v1/rides/${ride.id}/invite`, { inviteeIds: [other.id] });
    expect(response.body.code).toBe('INVITEE_UNAVAILABLE');
  });

  it("hides the other rider's ride, despite an earlier invitation", async () => {
    const { rider, other, applyBlock } = await createPair();
    const ride = await createRide({ organiser: other, inviteeIds: [rider.id] });

    await applyBlock();

    expect((await rider.get('/v1/rides')).body.items).toEqual([]);
    expect((await rider.post(`/v1/rides/${ride.id}/join`)).status).toBe(404);
  });

  it("frees the seat on the other rider's ride", async () => {
    const { rider, other, applyBlock } = await createPair();
    const ride = await createRide({ organiser: other, participants: [rider], capacity: 2 });

    await applyBlock();

    expect((await other.get(`/v1/rides/${ride.id}`)).body.status).toBe('open');
  });

  it("closes the chat socket of the other rider's ride", async () => {
    const { rider, other, applyBlock } = await createPair();
    const ride = await createRide({ organiser: other, participants: [rider] });
    const { waitForClose } = await openChatSocket(rider, ride);

    await applyBlock();

    expect(await waitForClose()).toBe(4403);
  });

  it("hides only the other rider's later messages on a third rider's ride", async () => {
    const { rider, other, applyBlock } = await createPair();
    const ride = await createRide({ participants: [rider, other] });
    await applyBlock();

    await createMessage(other, ride, 'From Mika');
    await createMessage(ride.organiser, ride, 'From the organiser');

    const { body } = await rider.get(`/v1/rides/${ride.id}/messages`);
    expect(body.items).toMatchObject([{ text: 'From the organiser' }]);
  });

  it("counts the other rider as hidden on a third rider's ride", async () => {
    const { rider, other, applyBlock } = await createPair();
    const ride = await createRide({ participants: [rider, other] });

    await applyBlock();

    const { body } = await rider.get(`/v1/rides/${ride.id}/participants`);
    expect(body).toMatchObject({ items: { length: 2 }, hiddenCount: 1 });
  });

  it('releases the stake of a pending battle', async () => {
    const { rider, other, applyBlock } = await createFriendPair();
    await createPendingBattle({ rivals: { creator: rider, opponent: other } });

    await applyBlock();

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it('refuses a new battle', async () => {
    const { rider, other, applyBlock } = await createFriendPair();

    await applyBlock();

    expect((await rider.post('/v1/battles', buildBattleBody(other))).status).toBe(403);
  });

  it('holds no stake for a battle created at the same moment', async () => {
    const { rider, other, applyBlock } = await createFriendPair();

    await Promise.all([applyBlock(), rider.post('/v1/battles', buildBattleBody(other))]);

    expect(await getPointsBalance(rider)).toBe(50);
  });
});

it('leaves no seat to riders who join while being blocked', async () => {
  const { id, organiser } = await createRide();
  const riders = await createRiders(8);

  await Promise.all(
    riders.flatMap(rider => [blockRider(organiser, rider), rider.post(`/v1/rides/${id}/join`)]),
  );

  expect((await organiser.get(`/v1/rides/${id}`)).body.joinedCount).toBe(1);
});

it('lists a block for the blocker alone', async () => {
  const [aki, mika] = [await createRider(), await createRider({ displayName: 'Mika' })];

  await blockRider(aki, mika);

  expect(await listNames(aki, '/v1/blocked-riders')).toEqual(['Mika']);
  expect(await listNames(mika, '/v1/blocked-riders')).toEqual([]);
});

it('makes former friends strangers after unblocking', async () => {
  const [aki, mika] = await createRiders(2);
  await createFriendship(aki, mika);
  await blockRider(aki, mika);

  await aki.delete(`/v1/blocked-riders/${mika.id}`);

  expect((await aki.get(`/v1/riders/${mika.id}`)).body.relationship).toBe('none');
});

it('does not let the blocked rider lift the block', async () => {
  const [aki, mika] = [await createRider({ displayName: 'Aki' }), await createRider()];
  await blockRider(aki, mika);

  await mika.delete(`/v1/blocked-riders/${aki.id}`);

  expect(await searchNames(mika, 'aki')).toEqual([]);
});
