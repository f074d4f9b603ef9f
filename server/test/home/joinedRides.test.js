import { describe, expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import { createMessage } from '../factories/chats.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { advanceTime, setTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** By default the ride starts on Saturday 16 January at 07:00 in Tokyo. */
async function createJoinedRide(fields) {
  const rider = await createRider();
  return { rider, ride: await createRide({ participants: [rider], ...fields }) };
}

async function getHomeAt(rider, instant = new Date()) {
  setTime(instant);
  return (await rider.get('/v1/home')).body;
}

describe('rideDay', () => {
  it("begins at 17:00 on the day before, in the ride's time zone", async () => {
    const { rider, ride } = await createJoinedRide();

    expect((await getHomeAt(rider, '2027-01-15T16:59+09:00')).rideDay).toBeNull();
    expect((await getHomeAt(rider, '2027-01-15T17:00+09:00')).rideDay.ride.id).toBe(ride.id);
  });

  it('lasts until the finish of a ride of over six hours', async () => {
    const { rider, ride } = await createJoinedRide({ distanceKm: 200 });

    expect((await getHomeAt(rider, ride.expectedEndAt - 1)).rideDay.ride.id).toBe(ride.id);
    expect((await getHomeAt(rider, ride.expectedEndAt)).rideDay).toBeNull();
  });

  it('counts the unread messages of the chat', async () => {
    const { rider, ride } = await createJoinedRide();
    await createMessage(ride.organiser, ride);

    expect((await getHomeAt(rider, ride.startAt)).rideDay.unreadMessageCount).toBe(1);
  });

  it('is null for a cancelled ride', async () => {
    const { rider, ride } = await createJoinedRide();
    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`, {});

    expect((await getHomeAt(rider, ride.startAt)).rideDay).toBeNull();
  });

  it('is null for an invitee', async () => {
    const invitee = await createRider();
    const ride = await createRide({ inviteeIds: [invitee.id] });

    expect((await getHomeAt(invitee, ride.startAt)).rideDay).toBeNull();
  });
});

describe('finishedRide', () => {
  it('is unanswered from the finish on', async () => {
    const { rider, ride } = await createJoinedRide();

    expect((await getHomeAt(rider, ride.expectedEndAt - 1)).finishedRide).toBeNull();
    expect((await getHomeAt(rider, ride.expectedEndAt)).finishedRide).toMatchObject({
      ride: { id: ride.id },
      attendance: 'unanswered',
    });
  });

  it('is null seven days after the start', async () => {
    const { rider } = await createJoinedRide();

    expect((await getHomeAt(rider, '2027-01-23T06:59+09:00')).finishedRide).not.toBeNull();
    expect((await getHomeAt(rider, '2027-01-23T07:00+09:00')).finishedRide).toBeNull();
  });

  it('is null after the answer no', async () => {
    const { rider, ride } = await createJoinedRide();
    setTime(ride.expectedEndAt);

    await rider.put(`/v1/rides/${ride.id}/attendance`, { isAbsent: true });

    expect((await getHomeAt(rider)).finishedRide).toBeNull();
  });

  it('holds a ride with an overlapping activity for one day', async () => {
    const { rider, ride } = await createJoinedRide();
    setTime(ride.expectedEndAt);
    await createActivity(rider, { startedAt: ride.startAt });

    expect((await getHomeAt(rider)).finishedRide.attendance).toBe('rode');
    advanceTime({ days: 1 });
    expect((await getHomeAt(rider)).finishedRide).toBeNull();
  });
});
