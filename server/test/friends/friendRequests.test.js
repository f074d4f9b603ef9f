import { describe, expect, it } from 'vitest';
import { createPendingBattle, getBalances } from '../factories/battles.js';
import { createRider } from '../factories/riders.js';
import { createRiders } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNames } from './listNames.js';

setUpTestServer();

function sendRequest(requester, addressee) {
  return requester.post('/v1/friendships', { addresseeId: addressee.id });
}

/** Aki asks Mika. */
async function createRequest() {
  const aki = await createRider({ displayName: 'Aki' });
  const mika = await createRider({ displayName: 'Mika' });
  const { body } = await sendRequest(aki, mika);
  return { aki, mika, path: `/v1/friendships/${body.id}` };
}

async function createDeclinedRequest() {
  const request = await createRequest();
  await request.mika.post(`${request.path}/decline`);
  return request;
}

async function listNotifications(rider) {
  return (await rider.get('/v1/notifications')).body.items;
}

describe('sending', () => {
  it('lists the request as sent for one rider and received for the other', async () => {
    const { aki, mika } = await createRequest();

    expect(await listNames(aki, '/v1/friend-requests?direction=sent')).toEqual(['Mika']);
    expect(await listNames(mika, '/v1/friend-requests')).toEqual(['Aki']);
  });

  it('notifies the addressee', async () => {
    const { mika } = await createRequest();

    expect(await listNotifications(mika)).toMatchObject([
      { body: 'Aki would like to be friends.' },
    ]);
  });

  it('refuses a second request', async () => {
    const { aki, mika } = await createRequest();

    expect((await sendRequest(aki, mika)).body.code).toBe('FRIEND_REQUEST_PENDING');
  });

  it('refuses a request to oneself', async () => {
    const rider = await createRider();

    expect((await sendRequest(rider, rider)).status).toBe(422);
  });

  it('answers 404 for an unknown addressee', async () => {
    expect((await sendRequest(await createRider(), { id: crypto.randomUUID() })).status).toBe(404);
  });

  it('turns crossed requests into a friendship', async () => {
    const { aki, mika } = await createRequest();

    expect((await sendRequest(mika, aki)).body.status).toBe('accepted');
  });

  it('turns concurrent crossed requests into one friendship for each pair', async () => {
    const riders = await createRiders(6);

    await Promise.all(riders.flatMap(rider => riders.map(other => sendRequest(rider, other))));

    const responses = await Promise.all(riders.map(rider => rider.get('/v1/friends')));
    expect(responses.map(response => response.body.totalCount)).toEqual([5, 5, 5, 5, 5, 5]);
  });

  it('admits 100 of 101 concurrent unanswered requests', async () => {
    const [rider, ...others] = await createRiders(102);

    const responses = await Promise.all(others.map(other => sendRequest(rider, other)));

    const refusals = responses.filter(response => response.status !== 201);
    expect(refusals.map(response => response.body.code)).toEqual(['TOO_MANY_FRIEND_REQUESTS']);
  });
});

describe('accepting', () => {
  it("puts each rider in the other's list", async () => {
    const { aki, mika, path } = await createRequest();

    await mika.post(`${path}/accept`);

    expect(await listNames(aki, '/v1/friends')).toEqual(['Mika']);
    expect(await listNames(mika, '/v1/friends')).toEqual(['Aki']);
  });

  it('notifies the requester', async () => {
    const { aki, mika, path } = await createRequest();

    await mika.post(`${path}/accept`);

    expect(await listNotifications(aki)).toMatchObject([{ title: 'Mika accepted your request' }]);
  });

  it('is refused for the requester', async () => {
    const { aki, path } = await createRequest();

    expect((await aki.post(`${path}/accept`)).status).toBe(403);
  });

  it('answers 404 for a third rider', async () => {
    const { path } = await createRequest();
    const stranger = await createRider();

    expect((await stranger.post(`${path}/accept`)).status).toBe(404);
  });

  it('excludes a concurrent cancellation', async () => {
    const { aki, mika, path } = await createRequest();

    const responses = await Promise.all([mika.post(`${path}/accept`), aki.post(`${path}/cancel`)]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });
});

describe('declining', () => {
  it('does not notify the requester', async () => {
    const { aki } = await createDeclinedRequest();

    expect(await listNotifications(aki)).toEqual([]);
  });

  it('prevents another request for 90 days', async () => {
    const { aki, mika } = await createDeclinedRequest();

    advanceTime({ days: 89 });
    expect((await sendRequest(aki, mika)).body.code).toBe('FRIEND_REQUEST_DECLINED');
    advanceTime({ days: 1 });
    expect((await sendRequest(aki, mika)).body.status).toBe('pending');
  });

  it('lets the rider who declined send their own request', async () => {
    const { aki, mika } = await createDeclinedRequest();

    expect((await sendRequest(mika, aki)).body.status).toBe('pending');
  });

  it('cannot be reset by the requester', async () => {
    const { aki, mika, path } = await createDeclinedRequest();

    await aki.post(`${path}/cancel`);
    await aki.delete(path);
    await aki.put(`/v1/blocked-riders/${mika.id}`);
    await aki.delete(`/v1/blocked-riders/${mika.id}`);

    expect((await sendRequest(aki, mika)).body.code).toBe('FRIEND_REQUEST_DECLINED');
  });
});

it('withdraws a cancelled request and its notification', async () => {
  const { aki, mika, path } = await createRequest();

  await aki.post(`${path}/cancel`);

  expect(await listNames(mika, '/v1/friend-requests')).toEqual([]);
  expect(await listNotifications(mika)).toEqual([]);
});

describe('removing a friend', () => {
  it('ends the friendship for the other rider too', async () => {
    const { aki, mika, path } = await createRequest();
    await mika.post(`${path}/accept`);

    await mika.delete(path);

    expect(await listNames(aki, '/v1/friends')).toEqual([]);
  });

  it('releases the stake of a pending battle', async () => {
    const battle = await createPendingBattle();
    const [{ friendshipId }] = (await battle.opponent.get('/v1/friends')).body.items;

    await battle.opponent.delete(`/v1/friendships/${friendshipId}`);

    expect(await getBalances(battle)).toEqual([50, 50]);
  });
});
