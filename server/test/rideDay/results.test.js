import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { compareWithForecast } from '../../src/domain/forecastComparison.js';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { getTimeFromNow, setTime } from '../support/clock.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

// The default ride starts on this day at 07:00, and takes under three hours.
const SATURDAY_EVENING = '2027-01-16T18:00+09:00';

setUpTestServer();

async function createFinishedRide({ companions = [], ...fields } = {}) {
  const rider = await createActiveRider();
  const ride = await createRide({ participants: [rider, ...companions], ...fields });
  setTime(SATURDAY_EVENING);
  return { rider, ride };
}

async function getResult(rider, ride) {
  return (await rider.get(`/v1/rides/${ride.id}/result`)).body;
}

function putAbsence(rider, ride, isAbsent) {
  return rider.put(`/v1/rides/${ride.id}/attendance`, { isAbsent });
}

describe('a result', () => {
  it('is refused before the finish', async () => {
    const ride = await createRide();
    setTime(ride.expectedEndAt - 1);

    expect((await getResult(ride.organiser, ride)).code).toBe('RIDE_NOT_FINISHED');
  });

  it('is refused for a rider who had not joined', async () => {
    const { ride } = await createFinishedRide();

    expect((await getResult(await createRider(), ride)).code).toBe('NOT_JOINED');
  });

  it('is refused for a cancelled ride', async () => {
    const ride = await createRide();
    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`, {});
    setTime(SATURDAY_EVENING);

    expect((await getResult(ride.organiser, ride)).code).toBe('RIDE_CANCELLED');
  });
});

describe('attendance', () => {
  it.each([
    ['unanswered', '05:00'],
    ['rode', '05:01'],
    ['rode', '07:30'],
    ['unanswered', '13:00'],
  ])('is %s with a two-hour activity from %s', async (expectedAttendance, time) => {
    const { rider, ride } = await createFinishedRide();

    await createActivity(rider, { startedAt: `2027-01-16T${time}+09:00` });

    expect((await getResult(rider, ride)).attendance).toBe(expectedAttendance);
  });

  it('ignores a virtual ride', async () => {
    const { rider, ride } = await createFinishedRide();

    await createRecordedActivity(rider, { startedAt: ride.startAt, rideType: 'virtual' });

    expect((await getResult(rider, ride)).attendance).toBe('unanswered');
  });

  it('is absent after the answer no', async () => {
    const { rider, ride } = await createFinishedRide();

    await putAbsence(rider, ride, true);

    expect((await getResult(rider, ride)).attendance).toBe('absent');
  });

  it('is part of the data export', async () => {
    const { rider, ride } = await createFinishedRide();
    await putAbsence(rider, ride, true);

    const { content } = (await rider.get('/v1/me/export')).body;

    expect(JSON.parse(content).rideAnswers).toMatchObject([{ id: ride.id, isAbsent: true }]);
  });

  it('is erased with the account', async () => {
    const { rider, ride } = await createFinishedRide();
    await putAbsence(rider, ride, true);

    await rider.delete('/v1/me');

    const query = sql`SELECT user_id FROM ride_participants WHERE is_absent`;
    expect(await testServer.database.queryRows(query)).toEqual([]);
  });

  it('is rode when an activity follows the answer no', async () => {
    const { rider, ride } = await createFinishedRide();
    await putAbsence(rider, ride, true);

    await createActivity(rider, { startedAt: ride.startAt });

    expect((await getResult(rider, ride)).attendance).toBe('rode');
  });

  it('takes the activity with the longest overlap', async () => {
    const { rider, ride } = await createFinishedRide();
    await createActivity(rider, { startedAt: '2027-01-16T04:00+09:00', distanceKm: 80 });
    const activity = await createActivity(rider, { startedAt: '2027-01-16T07:15+09:00' });

    expect((await getResult(rider, ride)).activity.id).toBe(activity.id);
  });
});

describe('the expected pace', () => {
  it.each([
    ["the ride's own activity", '2027-01-16T07:00+09:00'],
    ['an earlier activity that is saved afterwards', '2027-01-15T07:00+09:00'],
  ])('stays the forecast shown at the start after %s', async (_label, startedAt) => {
    const { rider, ride } = await createFinishedRide();
    setTime(ride.startAt);
    const { expectedPace } = (await rider.get(`/v1/rides/${ride.id}`)).body;
    setTime(SATURDAY_EVENING);

    await createActivity(rider, { startedAt, speedKmh: 32 });

    expect((await getResult(rider, ride)).expectedPace).toEqual({
      ...expectedPace,
      speedKmh: 24.9,
    });
  });

  it("is null for a rider's first activity", async () => {
    const { ride } = await createFinishedRide();

    await createActivity(ride.organiser, { startedAt: ride.startAt });

    expect(await getResult(ride.organiser, ride)).toMatchObject({
      expectedPace: null,
      comparison: null,
    });
  });

  it.each([
    [20.5, 'on_forecast'],
    [21, 'in_range'],
    [18, 'in_range'],
    [22.1, 'faster'],
    [17.9, 'slower'],
  ])('of 20 km/h, from 18 to 22, compares with %d km/h as %s', (speedKmh, expectedComparison) => {
    const expectedPace = { speedKmh: 20, lowerSpeedKmh: 18, upperSpeedKmh: 22 };

    expect(compareWithForecast(speedKmh, expectedPace)).toBe(expectedComparison);
  });
});

describe('the expected pace stored at the start', () => {
  it.each([
    ['edited', (rider, path) => rider.patch(path, { movingTimeS: 9000 })],
    ['deleted', (rider, path) => rider.delete(path)],
  ])('is unchanged after an earlier activity is %s', async (_label, changeActivity) => {
    const { rider, ride } = await createFinishedRide();
    await runDueJobs();
    const [activity] = (await rider.get('/v1/activities')).body.items;

    const response = await changeActivity(rider, `/v1/activities/${activity.id}`);

    expect(response.status).toBeLessThan(300);
    expect((await getResult(rider, ride)).expectedPace.speedKmh).toBe(24.9);
  });

  it('is that of the new start after the ride is postponed', async () => {
    const rider = await createActiveRider();
    const ride = await createRide({ participants: [rider], startAt: getTimeFromNow({ days: 1 }) });
    const path = `/v1/rides/${ride.id}`;
    await ride.organiser.patch(path, { startAt: '2027-01-16T07:00:00+09:00' });
    setTime(ride.startAt);
    await runDueJobs();
    await createActivity(rider, { startedAt: getTimeFromNow({ days: -1 }), speedKmh: 32 });
    setTime(SATURDAY_EVENING);

    await runDueJobs();

    expect((await getResult(rider, ride)).expectedPace.speedKmh).toBeGreaterThan(27);
  });

  it('is part of the data export', async () => {
    const { rider } = await createFinishedRide();
    await runDueJobs();

    const { content } = (await rider.get('/v1/me/export')).body;

    expect(JSON.parse(content).rideAnswers).toMatchObject([{ expectedPace: { speedKmh: 24.9 } }]);
  });

  it('is erased with the account', async () => {
    const { rider } = await createFinishedRide();
    await runDueJobs();

    await rider.delete('/v1/me');

    const query = sql`SELECT user_id FROM ride_participants WHERE expected_pace IS NOT NULL`;
    expect(await testServer.database.queryRows(query)).toEqual([]);
  });
});

describe('companions', () => {
  it('are the other joined riders, the organiser first, with their relationships', async () => {
    const friend = await createRider({ displayName: 'Aki' });
    const { rider, ride } = await createFinishedRide({
      companions: [friend],
      inviteeIds: [(await createRider()).id],
    });
    await createFriendship(rider, friend);

    expect((await getResult(rider, ride)).companions).toMatchObject([
      { userId: ride.organiser.id, isOrganiser: true, relationship: 'none' },
      { userId: friend.id, isOrganiser: false, relationship: 'friends' },
    ]);
  });

  it('omit a rider who has blocked the viewer', async () => {
    const blocker = await createRider();
    const { rider, ride } = await createFinishedRide({ companions: [blocker] });
    await createBlock(blocker, rider);

    expect((await getResult(rider, ride)).companions).toMatchObject([{ isOrganiser: true }]);
  });

  it('count the common rides up to this one', async () => {
    const [organiser, rider] = [await createRider(), await createRider()];
    const createCommonRide = days =>
      createRide({ organiser, participants: [rider], startAt: getTimeFromNow({ days }) });
    await createCommonRide(1);
    const ride = await createCommonRide(2);
    await createCommonRide(3);
    setTime(ride.expectedEndAt);

    expect((await getResult(rider, ride)).companions).toMatchObject([{ commonRideCount: 2 }]);
  });
});

it("offers the organiser's soonest ride that the rider may see", async () => {
  const { rider, ride } = await createFinishedRide();
  const createLaterRide = (days, visibility) =>
    createRide({ organiser: ride.organiser, startAt: getTimeFromNow({ days }), visibility });
  await createLaterRide(1, 'friends');
  await createLaterRide(9, 'public');
  const nextRide = await createLaterRide(2, 'public');

  expect((await getResult(rider, ride)).nextRide).toMatchObject({ id: nextRide.id, canJoin: true });
});
