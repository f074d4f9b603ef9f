import { describe, expect, it } from 'vitest';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider } from '../factories/rides.js';
import { listNotifications } from '../support/listNotifications.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { advanceToNextRide, createWeeklyRide } from './weeklyRides.js';

setUpTestServer();

async function listOfferedRideIds(rider) {
  return (await listNotifications(rider, 'series_next_ride')).map(item => item.subjectId);
}

function listMailSubjects(rider) {
  return testServer.sentMail.filter(mail => mail.to === rider.email).map(mail => mail.subject);
}

describe('a rider who joined a weekly ride', () => {
  it('is notified of the next two rides, and not of the third', async () => {
    const [rider, otherRider] = [await createRider(), await createRider()];
    const secondRide = await advanceToNextRide(await createWeeklyRide({ participants: [rider] }));
    await otherRider.post(`/v1/rides/${secondRide.id}/join`);
    const thirdRide = await advanceToNextRide(secondRide);

    await advanceToNextRide(thirdRide);

    expect(await listOfferedRideIds(rider)).toEqual([thirdRide.id, secondRide.id]);
  });

  it('gets one notification, although they joined both earlier rides and match the next', async () => {
    const rider = await createActiveRider();
    const secondRide = await advanceToNextRide(await createWeeklyRide({ participants: [rider] }));
    await rider.post(`/v1/rides/${secondRide.id}/join`);

    const thirdRide = await advanceToNextRide(secondRide);

    const { items } = (await rider.get('/v1/notifications')).body;
    expect(items.filter(item => item.subjectId === thirdRide.id)).toMatchObject([
      { kind: 'series_next_ride' },
    ]);
  });

  it('is mailed', async () => {
    const rider = await createRider();

    await advanceToNextRide(await createWeeklyRide({ participants: [rider] }));

    expect(listMailSubjects(rider)).toEqual(['The next Saturday spin is open']);
  });

  it('is not joined to the next ride', async () => {
    const rider = await createRider();

    const nextRide = await advanceToNextRide(await createWeeklyRide({ participants: [rider] }));

    const response = await rider.get(`/v1/rides/${nextRide.id}`);
    expect(response.body).toMatchObject({ participantState: null, joinedCount: 1, canJoin: true });
  });

  it('is not notified after a block', async () => {
    const rider = await createRider();
    const ride = await createWeeklyRide({ participants: [rider] });
    await createBlock(rider, ride.organiser);

    await advanceToNextRide(ride);

    expect(listMailSubjects(rider)).toEqual([]);
  });

  it('is not notified after being removed from the latest ride', async () => {
    const rider = await createRider();
    const secondRide = await advanceToNextRide(await createWeeklyRide({ participants: [rider] }));
    await rider.post(`/v1/rides/${secondRide.id}/join`);
    await secondRide.organiser.delete(`/v1/rides/${secondRide.id}/participants/${rider.id}`);

    await advanceToNextRide(secondRide);

    expect(await listOfferedRideIds(rider)).toEqual([secondRide.id]);
  });
});

describe('a friends-only weekly ride', () => {
  it('invites again a rider who joined by invitation', async () => {
    const rider = await createRider();
    const ride = await createWeeklyRide({
      visibility: 'friends',
      inviteeIds: [rider.id],
      participants: [rider],
    });

    const nextRide = await advanceToNextRide(ride);

    expect((await rider.get(`/v1/rides/${nextRide.id}`)).body.participantState).toBe('invited');
    expect(await listOfferedRideIds(rider)).toEqual([nextRide.id]);
  });

  it('stays hidden from a former friend', async () => {
    const [organiser, rider] = [await createRider(), await createRider()];
    const friendship = await createFriendship(organiser, rider);
    const ride = await createWeeklyRide({
      organiser,
      visibility: 'friends',
      participants: [rider],
    });
    await organiser.delete(`/v1/friendships/${friendship.id}`);

    const nextRide = await advanceToNextRide(ride);

    expect((await rider.get(`/v1/rides/${nextRide.id}`)).status).toBe(404);
    expect(listMailSubjects(rider)).toEqual([]);
  });
});
