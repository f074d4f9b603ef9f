import { describe, expect, it } from 'vitest';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createRide, createRiders } from '../factories/rides.js';
import { setTime } from '../support/clock.js';
import { listNotifications } from '../support/listNotifications.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { runDueJobs, runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** A ride that `participant` fills, and on which `waitingRider` has a seat alert. */
async function createFullRide() {
  const [participant, waitingRider] = await createRiders(2);
  const ride = await createRide({ capacity: 2, participants: [participant] });
  const path = `/v1/rides/${ride.id}`;
  await waitingRider.put(`${path}/seat-alert`);
  return { ride, path, organiser: ride.organiser, participant, waitingRider };
}

async function countAlerts(rider) {
  return (await listNotifications(rider, 'seat_opened')).length;
}

describe('a seat alert', () => {
  it.each(
    Object.entries({
      'a rider leaves': ({ path, participant }) => participant.post(`${path}/leave`),
      'a rider is removed': ({ path, organiser, participant }) =>
        organiser.delete(`${path}/participants/${participant.id}`),
      'a rider is blocked': ({ organiser, participant }) =>
        organiser.put(`/v1/blocked-riders/${participant.id}`),
      'a rider deletes their account': ({ participant }) => participant.delete('/v1/me'),
      'the capacity is raised': ({ path, organiser }) => organiser.patch(path, { capacity: 3 }),
    }),
  )('is sent when %s', async (_description, openSeat) => {
    const fixture = await createFullRide();

    await openSeat(fixture);

    expect(await countAlerts(fixture.waitingRider)).toBe(1);
  });

  it('is mailed, even with ride updates switched off', async () => {
    const { path, participant, waitingRider } = await createFullRide();
    await waitingRider.patch('/v1/me/notification-settings', { rideUpdates: false });

    await participant.post(`${path}/leave`);
    await runDueJobs();

    expect(testServer.sentMail).toMatchObject([
      { to: waitingRider.email, subject: 'A seat opened on Saturday spin' },
    ]);
  });

  it('is not sent by an edit that leaves the ride full', async () => {
    const { path, organiser, waitingRider } = await createFullRide();

    await organiser.patch(path, { title: 'Still full' });

    expect((await waitingRider.get(path)).body.hasSeatAlert).toBe(true);
  });

  it('is sent once for a request', async () => {
    const { path, participant, waitingRider } = await createFullRide();

    for (const action of ['leave', 'join', 'leave']) {
      await participant.post(`${path}/${action}`);
    }

    expect(await countAlerts(waitingRider)).toBe(1);
  });

  it('is sent again for a new request', async () => {
    const { path, participant, waitingRider } = await createFullRide();
    await participant.post(`${path}/leave`);
    await participant.post(`${path}/join`);
    await waitingRider.put(`${path}/seat-alert`);

    await participant.post(`${path}/leave`);

    expect(await countAlerts(waitingRider)).toBe(2);
  });

  it('reserves no seat', async () => {
    const { path, participant, waitingRider } = await createFullRide();
    await participant.post(`${path}/leave`);

    await (await createRider()).post(`${path}/join`);

    expect((await waitingRider.post(`${path}/join`)).body.code).toBe('RIDE_FULL');
  });

  it('is not sent after it is withdrawn', async () => {
    const { path, participant, waitingRider } = await createFullRide();
    await waitingRider.delete(`${path}/seat-alert`);

    await participant.post(`${path}/leave`);

    expect(await countAlerts(waitingRider)).toBe(0);
  });

  it('is not sent to a removed invitee', async () => {
    const { path, organiser, participant, waitingRider } = await createFullRide();
    await organiser.post(`${path}/invite`, { inviteeIds: [waitingRider.id] });
    await organiser.delete(`${path}/participants/${waitingRider.id}`);

    await participant.post(`${path}/leave`);

    expect(await countAlerts(waitingRider)).toBe(0);
  });

  it('is not mailed to a rider who may no longer see the ride', async () => {
    const { path, organiser, participant } = await createFullRide();
    await createFriendship(organiser, participant);
    await organiser.patch(path, { visibility: 'friends' });

    await participant.post(`${path}/leave`);
    await runDueJobs();

    expect(testServer.sentMail).toEqual([]);
  });

  it('is refused while a seat is open', async () => {
    const ride = await createRide();

    const response = await (await createRider()).put(`/v1/rides/${ride.id}/seat-alert`);

    expect(response.body.code).toBe('RIDE_NOT_FULL');
  });

  it('is refused to a joined rider', async () => {
    const { path, participant } = await createFullRide();

    expect((await participant.put(`${path}/seat-alert`)).body.code).toBe('ALREADY_JOINED');
  });

  it('is deleted after the start', async () => {
    const { ride, waitingRider } = await createFullRide();
    setTime(ride.startAt);

    await runScheduledJob('deleteExpiredSeatAlerts');

    expect(await listTablesContaining(waitingRider.id)).not.toContain('seat_alerts');
  });

  it("is in its rider's export", async () => {
    const { ride, waitingRider } = await createFullRide();

    const { content } = (await waitingRider.get('/v1/me/export')).body;

    expect(JSON.parse(content).seatAlerts).toMatchObject([{ id: ride.id }]);
  });
});

describe('waitingCount', () => {
  it('counts a repeated request once', async () => {
    const { path, organiser, waitingRider } = await createFullRide();

    await waitingRider.put(`${path}/seat-alert`);

    expect((await organiser.get(path)).body.waitingCount).toBe(1);
  });

  it('is null for other riders', async () => {
    const { path, participant } = await createFullRide();

    expect((await participant.get(path)).body.waitingCount).toBeNull();
  });

  it('leaves out a blocked rider', async () => {
    const { path, organiser, waitingRider } = await createFullRide();

    await createBlock(waitingRider, organiser);

    expect((await organiser.get(path)).body.waitingCount).toBe(0);
  });

  it('leaves out a deleted account', async () => {
    const { path, organiser, waitingRider } = await createFullRide();

    await waitingRider.delete('/v1/me');

    expect((await organiser.get(path)).body.waitingCount).toBe(0);
  });
});

it('counts as many cancellation recipients as are mailed: joined, invited and waiting riders', async () => {
  const { path, organiser } = await createFullRide();
  const { body: ride } = await organiser.post(`${path}/invite`, {
    inviteeIds: [(await createRider()).id],
  });

  await organiser.post(`${path}/cancel`);
  await runDueJobs();

  expect(ride.cancellationRecipientCounts.ride).toBe(3);
  expect(testServer.sentMail).toHaveLength(3);
});

it("mails a waiting rider nothing about a deleted organiser's ride, which they cannot see", async () => {
  const { organiser, participant } = await createFullRide();

  await organiser.delete('/v1/me');
  await runDueJobs();

  expect(testServer.sentMail).toMatchObject([{ to: participant.email }]);
});
