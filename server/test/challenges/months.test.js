import { describe, expect, it } from 'vitest';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import { createChallenge, getProgress } from '../factories/challenges.js';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { setTime } from '../support/clock.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

const TOKYO = 'Asia/Tokyo';
const LOS_ANGELES = 'America/Los_Angeles';

setUpTestServer();

describe('challenge months', () => {
  it.each([
    [TOKYO, '2026-12-31T23:59:59+09:00', 0],
    [TOKYO, '2027-01-01T00:00:00+09:00', 50],
    [TOKYO, '2027-01-31T23:59:59+09:00', 50],
    [TOKYO, '2027-02-01T00:00:00+09:00', 0],
    [LOS_ANGELES, '2026-12-31T23:59:59-08:00', 0],
    [LOS_ANGELES, '2027-01-01T00:00:00-08:00', 50],
    [LOS_ANGELES, '2027-01-31T23:59:59-08:00', 50],
    [LOS_ANGELES, '2027-02-01T00:00:00-08:00', 0],
  ])(
    'in %s, a 50 km ride at %s adds %d km to January',
    async (timeZone, startedAt, expectedValue) => {
      const challenge = await createChallenge();
      const rider = await createRider({ timeZone });
      setTime('2027-02-02T00:00:00Z');

      await createActivity(rider, { startedAt });

      expect((await getProgress(rider, challenge)).value).toBe(expectedValue);
    },
  );

  it('dates a recording in the time zone where it was ridden', async () => {
    const challenge = await createChallenge({ metric: 'rides', target: 5 });
    const rider = await createRider({ timeZone: LOS_ANGELES });

    await createRecordedActivity(rider, { startedAt: '2027-01-01T07:00:00+09:00' });

    expect((await getProgress(rider, challenge)).value).toBe(1);
  });

  it.each([
    [TOKYO, { month: '2027-02', daysLeft: 27 }],
    [LOS_ANGELES, { month: '2027-01', daysLeft: 0 }],
  ])('lists the month that is current in %s', async (timeZone, expected) => {
    await createChallenge({ month: '2027-01' });
    await createChallenge({ month: '2027-02' });
    const rider = await createRider({ timeZone });
    setTime('2027-01-31T20:00:00Z');

    const { body } = await rider.get('/v1/challenges');

    expect(body).toMatchObject({ ...expected, items: [{ month: expected.month }] });
  });

  it('answers 404 for a challenge of a future month', async () => {
    const challenge = await createChallenge({ month: '2027-02' });
    const rider = await createRider();

    expect((await rider.get(`/v1/challenges/${challenge.id}`)).status).toBe(404);
  });
});

describe('late activities', () => {
  const JANUARY_RIDE = { startedAt: '2027-01-20T00:00:00Z', distanceKm: 200 };

  it.each([
    [TOKYO, '2027-02-07T23:59:59+09:00', 50],
    [TOKYO, '2027-02-08T00:00:00+09:00', 0],
    [LOS_ANGELES, '2027-02-07T23:59:59-08:00', 50],
    [LOS_ANGELES, '2027-02-08T00:00:00-08:00', 0],
  ])(
    'in %s, a January ride saved at %s earns %d points',
    async (timeZone, savedAt, expectedBalance) => {
      await createChallenge();
      const rider = await createRider({ timeZone });
      setTime(savedAt);

      await createActivity(rider, JANUARY_RIDE);
      await runDueJobs();

      expect(await getPointsBalance(rider)).toBe(expectedBalance);
    },
  );

  it("keeps late points off the current month's leaderboard", async () => {
    await createChallenge({ month: '2027-01', basePoints: 50 });
    await createChallenge({ month: '2027-02', basePoints: 7 });
    const rider = await createRider();
    setTime('2027-02-05T00:00:00Z');

    await createActivity(rider, JANUARY_RIDE);
    await createActivity(rider, { distanceKm: 200 });

    const { body } = await rider.get('/v1/leaderboard?scope=all&period=month');
    expect(body.items).toMatchObject([{ userId: rider.id, points: 7 }]);
  });

  it.each([
    ['2027-02-07T12:00:00+09:00', { month: '2027-01', closesAt: '2027-02-07T15:00:00.000Z' }],
    ['2027-02-08T00:00:00+09:00', null],
  ])('at %s, gives lateEntry as %j', async (now, expectedLateEntry) => {
    const rider = await createRider();
    setTime(now);

    expect((await rider.get('/v1/challenges')).body.lateEntry).toEqual(expectedLateEntry);
  });

  it.each([
    ['2027-01', { month: '2027-01', closesAt: '2027-02-07T15:00:00.000Z' }],
    ['2026-12', null],
    ['2027-02', null],
  ])('on 1 February, gives a challenge of %s the lateEntry %j', async (month, expected) => {
    const { id } = await createChallenge({ month });
    const rider = await createRider();
    setTime('2027-02-01T09:00:00+09:00');

    expect((await rider.get(`/v1/challenges/${id}`)).body.lateEntry).toEqual(expected);
  });

  it("lists the previous month's challenges with their progress", async () => {
    await createChallenge();
    const rider = await createRider();
    await createActivity(rider, { distanceKm: 80 });
    setTime('2027-02-01T09:00:00+09:00');

    const { body } = await rider.get('/v1/challenges', { period: 'previous' });

    expect(body.items).toMatchObject([{ month: '2027-01', progress: { value: 80 } }]);
  });
});
