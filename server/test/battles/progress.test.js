import { describe, expect, it } from 'vitest';
import { createActivity, createRecordedActivity } from '../factories/activities.js';
import {
  createActiveBattle,
  createPendingBattle,
  createRivals,
  logDistances,
} from '../factories/battles.js';
import { advanceTime, getTimeFromNow, setTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('battle progress', () => {
  it.each([
    ['distance', 70],
    ['elevation', 900],
    ['time', 9000],
  ])('sums %s over the activities', async (metric, expectedValue) => {
    const { creator, path } = await createActiveBattle({ metric });
    const startedAt = new Date();
    await createActivity(creator, {
      startedAt,
      distanceKm: 30,
      elevationGainM: 400,
      movingTimeS: 4000,
    });
    await createActivity(creator, {
      startedAt,
      distanceKm: 40,
      elevationGainM: 500,
      movingTimeS: 5000,
    });

    expect((await creator.get(path)).body.creatorValue).toBe(expectedValue);
  });

  it.each([
    { startTime: '23:58', expectedTimeS: 3 * 3600 + 60 },
    { startTime: '00:00', expectedTimeS: 24 * 3600 - 60 },
  ])('counts 3 hours and a 24-hour ride from $startTime as $expectedTimeS s', async entry => {
    const { creator, path } = await createActiveBattle({
      metric: 'time',
      startAt: '2027-01-14T00:00:00+09:00',
      endAt: '2027-01-14T23:59:00+09:00',
    });
    await createActivity(creator, { startedAt: '2027-01-14T07:00:00+09:00', movingTimeS: 10_800 });
    setTime('2027-01-14T23:58:00+09:00');

    await createActivity(creator, {
      startedAt: `2027-01-14T${entry.startTime}:00+09:00`,
      movingTimeS: 86_400,
    });

    expect((await creator.get(path)).body.ownValue).toBe(entry.expectedTimeS);
  });

  it('ignores an activity that starts before the period', async () => {
    const { creator, path } = await createActiveBattle();
    await createActivity(creator, { startedAt: getTimeFromNow({ seconds: -1 }) });
    await createActivity(creator, { startedAt: new Date(), distanceKm: 20 });

    expect((await creator.get(path)).body.creatorValue).toBe(20);
  });

  it("counts this morning's activity in a battle created later today", async () => {
    const rivals = await createRivals();
    await createActivity(rivals.opponent, {
      startedAt: '2027-01-14T07:00:00+09:00',
      distanceKm: 42,
    });

    const { path } = await createActiveBattle({ rivals, startAt: '2027-01-14T00:00:00+09:00' });

    expect((await rivals.creator.get(path)).body.opponentValue).toBe(42);
  });

  it('drops when an activity is deleted', async () => {
    const { creator, path } = await createActiveBattle();
    const activity = await createActivity(creator, { startedAt: new Date() });

    await creator.delete(`/v1/activities/${activity.id}`);

    expect((await creator.get(path)).body.creatorValue).toBe(0);
  });

  it("hides the rival's figures until Accept", async () => {
    const battle = await createPendingBattle();
    await logDistances(battle, 80, 60);

    expect((await battle.opponent.get(battle.path)).body).toMatchObject({
      opponentValue: 60,
      creatorValue: null,
      rivalValue: null,
      rivalManualValue: null,
      rivalDailyTotals: [],
    });
  });

  it('shows the manually entered share to the rival', async () => {
    const { creator, opponent, path } = await createActiveBattle({ metric: 'time' });
    const startedAt = new Date();
    advanceTime({ hours: 3 });
    await createRecordedActivity(creator, { startedAt });
    await createActivity(creator, { startedAt, movingTimeS: 7200 });

    expect((await opponent.get(path)).body).toMatchObject({
      rivalValue: 9200,
      rivalManualValue: 7200,
    });
  });

  it('ignores manual entries when only recorded rides count', async () => {
    const { creator, path } = await createActiveBattle({ metric: 'time', isRecordedOnly: true });
    const startedAt = new Date();
    advanceTime({ hours: 3 });
    await createActivity(creator, { startedAt });
    await createRecordedActivity(creator, { startedAt });

    expect((await creator.get(path)).body).toMatchObject({ ownValue: 2000, ownManualValue: 0 });
  });

  it("gives running totals by day in the creator's zone, up to today", async () => {
    const { creator, path } = await createActiveBattle({ endAt: '2027-01-21T00:00:00+09:00' });
    setTime('2027-01-17T12:00:00+09:00');
    await createActivity(creator, { startedAt: '2027-01-14T23:30:00+09:00', distanceKm: 10 });
    await createActivity(creator, { startedAt: '2027-01-16T07:00:00+09:00', distanceKm: 25 });

    expect((await creator.get(path)).body).toMatchObject({
      dayCount: 7,
      ownDailyTotals: [10, 10, 35, 35],
    });
  });

  it('reports the battle that a saved activity moved', async () => {
    const battle = await createActiveBattle();
    await logDistances(battle, 30, 60);

    const { progress } = await createActivity(battle.creator, {
      startedAt: new Date(),
      distanceKm: 50,
    });

    expect(progress.battles).toEqual([
      {
        battleId: battle.id,
        metric: 'distance',
        rivalId: battle.opponent.id,
        rivalName: 'Mika',
        previousValue: 30,
        value: 80,
        rivalValue: 60,
      },
    ]);
  });
});

describe('GET /v1/battles', () => {
  it.each([
    ['pending', [1]],
    ['active', [2]],
    ['finished', [3, 4]],
  ])('lists the %s section', async (section, expectedStakes) => {
    const rivals = await createRivals();
    await createPendingBattle({ rivals, stake: 1 });
    await createActiveBattle({ rivals, stake: 2 });
    await createActiveBattle({ rivals, stake: 3, endAt: getTimeFromNow({ hours: 1 }) });
    const declinedBattle = await createPendingBattle({ rivals, stake: 4 });
    await rivals.opponent.post(`${declinedBattle.path}/decline`);
    advanceTime({ hours: 2 });

    const response = await rivals.opponent.get('/v1/battles', { section });

    expect(response.body.items.map(battle => battle.stake)).toEqual(expectedStakes);
  });

  it("gives the multiplier of a new battle's prize", async () => {
    const { creator } = await createRivals();

    expect((await creator.get('/v1/battles')).body.prizeMultiplier).toBe(2);
  });

  it('pages active battles by their end', async () => {
    const rivals = await createRivals();
    for (const days of [3, 1, 2]) {
      await createActiveBattle({ rivals, stake: days, endAt: getTimeFromNow({ days }) });
    }
    const query = { section: 'active', limit: 2 };
    const { nextCursor } = (await rivals.creator.get('/v1/battles', query)).body;

    const response = await rivals.creator.get('/v1/battles', { ...query, cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ stake: 3 }], nextCursor: null });
  });
});
