import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function getDetailStatus(rider, ride) {
  return (await rider.get(`/v1/rides/${ride.id}`)).status;
}

describe('a friends-only ride', () => {
  it.each(['/v1/rides', '/v1/ride-pins', '/v1/recommendations'])(
    'is in %s for a friend, and not for a stranger',
    async path => {
      const [friend, stranger] = await createRiders(2, () => createActiveRider());
      const ride = await createRide({ visibility: 'friends' });
      await createFriendship(friend, ride.organiser);

      expect((await friend.get(path)).body.items).toMatchObject([{ id: ride.id }]);
      expect((await stranger.get(path)).body.items).toEqual([]);
    },
  );

  it.each([
    ['get', '/v1/rides/{id}'],
    ['patch', '/v1/rides/{id}'],
    ['post', '/v1/rides/{id}/join'],
    ['post', '/v1/rides/{id}/leave'],
    ['post', '/v1/rides/{id}/cancel'],
    ['post', '/v1/rides/{id}/invite'],
    ['post', '/v1/rides/{id}/decline'],
    ['get', '/v1/rides/{id}/participants'],
    ['delete', '/v1/rides/{id}/participants/{organiserId}'],
    ['get', '/v1/rides/{id}/gpx'],
    ['get', '/v1/rides/{id}/calendar'],
    ['get', '/v1/routes/{routeId}'],
  ])('answers a stranger with 404 on %s %s', async (method, pathTemplate) => {
    const ride = await createRide({ visibility: 'friends' });
    const stranger = await createRider();
    const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, field) => ride[field]);
    const body = path.endsWith('/invite') ? { inviteeIds: [stranger.id] } : undefined;

    const response = await stranger.sendRequest(method, path, { body });

    expect(response.status).toBe(404);
  });

  it('is hidden while a friend request is pending', async () => {
    const rider = await createRider();
    const ride = await createRide({ visibility: 'friends' });
    await createFriendship(rider, ride.organiser);

    await testServer.database.executeStatement(sql`UPDATE friendships SET status = 'pending'`);

    expect(await getDetailStatus(rider, ride)).toBe(404);
  });

  it('stays visible to an invitee who joins and leaves', async () => {
    const rider = await createRider();
    const inviteeIds = [rider.id];
    const ride = await createRide({ visibility: 'friends', inviteeIds, participants: [rider] });

    await rider.post(`/v1/rides/${ride.id}/leave`);

    expect(await getDetailStatus(rider, ride)).toBe(200);
  });

  it('stays visible to a joined rider after an unfriending', async () => {
    const [organiser, rider] = await createRiders(2);
    await createFriendship(organiser, rider);
    const ride = await createRide({ organiser, visibility: 'friends', participants: [rider] });

    await testServer.database.executeStatement(sql`DELETE FROM friendships`);

    expect(await getDetailStatus(rider, ride)).toBe(200);
  });

  it('is visible to a stranger who joined while it was public, until they leave', async () => {
    const rider = await createRider();
    const ride = await createRide({ participants: [rider] });
    await ride.organiser.patch(`/v1/rides/${ride.id}`, { visibility: 'friends' });

    const statuses = [
      await getDetailStatus(rider, ride),
      (await rider.post(`/v1/rides/${ride.id}/leave`)).status,
      await getDetailStatus(rider, ride),
    ];

    expect(statuses).toEqual([200, 200, 404]);
  });
});

describe('a block', () => {
  it("hides each rider's public rides from the other", async () => {
    const [firstRide, secondRide] = [await createRide(), await createRide()];

    await createBlock(firstRide.organiser, secondRide.organiser);

    expect(await getDetailStatus(firstRide.organiser, secondRide)).toBe(404);
    expect(await getDetailStatus(secondRide.organiser, firstRide)).toBe(404);
  });

  it('hides the name of a participant, who still counts', async () => {
    const [rider, blockedRider] = await createRiders(2);
    const ride = await createRide({ participants: [blockedRider] });
    await createBlock(rider, blockedRider);

    const detail = await rider.get(`/v1/rides/${ride.id}`);
    const list = await rider.get(`/v1/rides/${ride.id}/participants`);

    const participants = [{ userId: ride.organiserId }];
    expect(detail.body).toMatchObject({ joinedCount: 2, participants });
    expect(list.body.items).toMatchObject(participants);
  });
});
