import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { withdrawFromBattles } from '../../src/services/battles/withdrawFromBattles.js';
import { createActivity } from '../factories/activities.js';
import {
  createActiveBattle,
  createPendingBattle,
  getBalances,
  logDistances,
} from '../factories/battles.js';
import { getPointsBalance } from '../factories/riders.js';
import { advanceTime, getTimeFromNow, setTime } from '../support/clock.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** An active battle that has just reached its end, before any job has run. */
async function createEndedBattle(creatorKm, opponentKm) {
  const battle = await createActiveBattle({ stake: 30 });
  await logDistances(battle, creatorKm, opponentKm);
  setTime(battle.endAt);
  return battle;
}

describe('settlement', () => {
  it.each([
    [80, 60, [80, 20]],
    [60, 80, [20, 80]],
    [70, 70, [50, 50]],
  ])(
    'settles %d km against %d km with balances of %j',
    async (creatorKm, opponentKm, expectedBalances) => {
      const battle = await createEndedBattle(creatorKm, opponentKm);

      await runDueJobs();

      expect(await getBalances(battle)).toEqual(expectedBalances);
    },
  );

  it('calls 10.1 + 20.2 km against 30.3 km a tie', async () => {
    const battle = await createActiveBattle();
    await logDistances(battle, 10.1, 30.3);
    await createActivity(battle.creator, { startedAt: new Date(), distanceKm: 20.2 });
    setTime(battle.endAt);

    expect((await battle.creator.get(battle.path)).body).toMatchObject({
      outcome: 'tied',
      winnerId: null,
    });
  });

  it('settles a battle that is read before its job has run', async () => {
    const { creator, opponent, path } = await createEndedBattle(80, 60);

    const response = await opponent.get(path);

    expect(response.body).toMatchObject({
      status: 'finished',
      winnerId: creator.id,
      outcome: 'lost',
      canRematch: true,
    });
  });

  it('pays once when the job and 20 reads settle concurrently', async () => {
    const battle = await createEndedBattle(80, 60);
    const readers = range(10).flatMap(() => [battle.creator, battle.opponent]);

    await Promise.all([runDueJobs(), ...readers.map(reader => reader.get(battle.path))]);

    expect(await getBalances(battle)).toEqual([80, 20]);
  });

  it('ignores an activity that arrives after the end', async () => {
    const { opponent, startAt, path } = await createEndedBattle(80, 60);

    await createActivity(opponent, { startedAt: startAt, distanceKm: 100 });

    expect((await opponent.get(path)).body).toMatchObject({ opponentValue: 60, outcome: 'lost' });
  });

  it('ignores a deletion after the end', async () => {
    const { creator, path } = await createEndedBattle(80, 60);
    const [activity] = (await creator.get('/v1/activities')).body.items;

    await creator.delete(`/v1/activities/${activity.id}`);

    expect((await creator.get(path)).body).toMatchObject({ creatorValue: 80, outcome: 'won' });
  });
});

describe('expiry', () => {
  it.each([
    [{ hours: 71, minutes: 59 }, 20],
    [{ hours: 72 }, 50],
  ])('after %o without an answer, leaves a balance of %d', async (duration, expectedBalance) => {
    const { creator } = await createPendingBattle({ stake: 30 });
    advanceTime(duration);

    await runDueJobs();

    expect(await getPointsBalance(creator)).toBe(expectedBalance);
  });

  it('expires at the end of a period shorter than 72 hours', async () => {
    const { creator, path } = await createPendingBattle({ endAt: getTimeFromNow({ hours: 5 }) });
    advanceTime({ hours: 5 });

    expect((await creator.get(path)).body).toMatchObject({
      status: 'cancelled',
      outcome: 'expired',
    });
  });

  it('refuses a late Accept before the job has run', async () => {
    const { opponent, path } = await createPendingBattle();
    advanceTime({ hours: 72 });

    expect((await opponent.post(`${path}/accept`)).body.code).toBe('BATTLE_EXPIRED');
  });

  it('does not expire an accepted battle', async () => {
    const { creator, path } = await createActiveBattle();
    advanceTime({ hours: 72 });

    await runDueJobs();

    expect((await creator.get(path)).body.status).toBe('active');
  });
});

describe('withdrawFromBattles', () => {
  function withdrawRider(rider) {
    return testServer.database.runTransaction(transaction =>
      withdrawFromBattles(transaction, { userId: rider.id, now: new Date() }),
    );
  }

  it.each(['creator', 'opponent'])('releases a pending hold when the %s withdraws', async role => {
    const battle = await createPendingBattle();

    await withdrawRider(battle[role]);

    expect(await getBalances(battle)).toEqual([50, 50]);
  });

  it("settles an active battle at its end with the rider's side at 0", async () => {
    const battle = await createActiveBattle();
    await logDistances(battle, 80, 60);

    await withdrawRider(battle.creator);
    setTime(battle.endAt);

    expect((await battle.opponent.get(battle.path)).body).toMatchObject({
      creatorValue: 0,
      outcome: 'won',
    });
  });
});
