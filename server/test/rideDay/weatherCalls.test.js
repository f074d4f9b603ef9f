import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { setTime } from '../support/clock.js';
import { listNotifications } from '../support/listNotifications.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

// 11 hours before the default ride, which starts on Saturday at 07:00 in Tokyo.
const DUE_AT = new Date('2027-01-15T20:00+09:00');
const SUNDAY_START_AT = new Date('2027-01-17T07:00+09:00');
const SATURDAY_DUE_AT = new Date('2027-01-16T20:00+09:00');

setUpTestServer();

async function createRideWithCall() {
  const rider = await createRider();
  const ride = await createRide({ participants: [rider], weatherCallLeadMinutes: 660 });
  return { rider, organiser: ride.organiser, path: `/v1/rides/${ride.id}` };
}

async function countRemindersAt(organiser, instant) {
  setTime(instant);
  await runDueJobs();
  return (await listNotifications(organiser, 'weather_call_due')).length;
}

it('shows riders that the decision is pending, with its time', async () => {
  const { rider, path } = await createRideWithCall();

  expect((await rider.get(path)).body.weatherCall).toEqual({
    status: 'pending',
    dueAt: DUE_AT.toISOString(),
    confirmedAt: null,
  });
});

describe("the organiser's reminder", () => {
  it('is not sent before the time of the call', async () => {
    const { organiser } = await createRideWithCall();

    expect(await countRemindersAt(organiser, DUE_AT - 1000)).toBe(0);
  });

  it('is mailed at the time of the call', async () => {
    const { organiser } = await createRideWithCall();
    setTime(DUE_AT);

    await runDueJobs();

    expect(testServer.sentMail).toMatchObject([
      { to: organiser.email, subject: 'Time for your weather call on Saturday spin' },
    ]);
  });

  it.each([
    ['an answer', ({ organiser, path }) => organiser.post(`${path}/confirm-weather`)],
    ['a cancellation', ({ organiser, path }) => organiser.post(`${path}/cancel`, {})],
    [
      'the removal of the call',
      ({ organiser, path }) => organiser.patch(path, { weatherCallLeadMinutes: null }),
    ],
  ])('is not sent after %s', async (_label, changeRide) => {
    const { organiser, path } = await createRideWithCall();
    await changeRide({ organiser, path });

    expect(await countRemindersAt(organiser, DUE_AT)).toBe(0);
  });

  it('moves with the start', async () => {
    const { organiser, path } = await createRideWithCall();
    await organiser.patch(path, { startAt: SUNDAY_START_AT });

    expect(await countRemindersAt(organiser, DUE_AT)).toBe(0);
    expect(await countRemindersAt(organiser, SATURDAY_DUE_AT)).toBe(1);
  });
});

describe('"We ride"', () => {
  it('is shown to riders', async () => {
    const { rider, organiser, path } = await createRideWithCall();

    await organiser.post(`${path}/confirm-weather`);

    expect((await rider.get(path)).body.weatherCall.status).toBe('confirmed');
  });

  it('is mailed once, even when it is sent twice', async () => {
    const { rider, organiser, path } = await createRideWithCall();
    await organiser.post(`${path}/confirm-weather`);
    await organiser.post(`${path}/confirm-weather`);

    await runDueJobs();

    expect(testServer.sentMail).toMatchObject([
      { to: rider.email, subject: 'We ride: Saturday spin' },
    ]);
  });

  it('is refused for a rider other than the organiser', async () => {
    const { rider, path } = await createRideWithCall();

    expect((await rider.post(`${path}/confirm-weather`)).body.code).toBe('ORGANISER_ONLY');
  });

  it.each([
    ['pending', 'to the next day', SUNDAY_START_AT],
    ['confirmed', 'by half an hour', new Date('2027-01-16T07:30+09:00')],
  ])('is %s after the start moves %s', async (expectedStatus, _label, startAt) => {
    const { organiser, path } = await createRideWithCall();
    setTime('2027-01-15T22:00+09:00');
    await organiser.post(`${path}/confirm-weather`);

    const { body } = await organiser.patch(path, { startAt });

    expect(body.weatherCall.status).toBe(expectedStatus);
  });

  it('leaves the inbox when the ride is cancelled after all', async () => {
    const { rider, organiser, path } = await createRideWithCall();
    await organiser.post(`${path}/confirm-weather`);

    await organiser.post(`${path}/cancel`, {});

    expect(await listNotifications(rider, 'weather_confirmed')).toEqual([]);
  });
});
