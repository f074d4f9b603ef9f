import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { insertLedgerEntry } from '../../src/repositories/ledgerRepository.js';
import { payBattleWin } from '../../src/services/ledger.js';
import { createActivity } from '../factories/activities.js';
import {
  awardPoints,
  createActiveBattle,
  createPendingBattle,
  createRiderWithPoints,
  createRivals,
  logDistances,
} from '../factories/battles.js';
import { createChallenge } from '../factories/challenges.js';
import { createRider, getPointsBalance } from '../factories/riders.js';
import { setTime } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe('the ledger', () => {
  it('pays one of 10 concurrent awards for the same challenge', async () => {
    const rider = await createRider();
    const challengeId = randomUUID();

    await Promise.all(range(10).map(() => awardPoints(rider, 50, { challengeId })));

    expect(await getPointsBalance(rider)).toBe(50);
  });

  it('refuses in the database an entry that overdraws the balance', async () => {
    const { id: userId } = await createRiderWithPoints('Aki', 50);
    const entry = {
      userId,
      delta: -51,
      reason: 'battle_hold',
      refId: randomUUID(),
      now: new Date(),
    };

    await expect(insertLedgerEntry(testServer.database, entry)).rejects.toThrow(
      'points_balance_check',
    );
  });

  it('refuses in the database a second winner of a battle', async () => {
    const battle = await createActiveBattle();
    const payRider = ({ id: userId }) =>
      payBattleWin(testServer.database, { userId, battle, month: '2027-01', now: new Date() });
    await payRider(battle.creator);

    await expect(payRider(battle.opponent)).rejects.toThrow('points_ledger_single_win_index');
  });
});

describe('GET /v1/me/points', () => {
  it('explains a win and its stake, newest first', async () => {
    const battle = await createActiveBattle({ stake: 30 });
    await logDistances(battle, 80, 60);
    setTime(battle.endAt);

    const response = await battle.creator.get('/v1/me/points');

    expect(response.body).toMatchObject({
      pointsBalance: 80,
      items: [
        { reason: 'battle_win', delta: 60, earnedPoints: 30, battle: { rivalName: 'Mika' } },
        { reason: 'battle_hold', delta: -30, refId: battle.id, battle: { outcome: 'won' } },
        { reason: 'challenge', delta: 50, battle: null },
      ],
    });
  });

  it.each([
    ['en', 'Fifty'],
    ['ja', '五十'],
  ])('names the challenge behind an award in the language %s', async (language, expectedTitle) => {
    await createChallenge({ title: 'Fifty', titleJa: '五十', target: 50 });
    const rider = await createRider({ language });
    await createActivity(rider, { distanceKm: 50 });

    const response = await rider.get('/v1/me/points');

    expect(response.body.items).toMatchObject([{ challengeTitle: expectedTitle }]);
  });

  it('counts as held only the stakes that the rider has put up', async () => {
    const rivals = await createRivals();
    await createActiveBattle({ rivals, stake: 10 });
    await createPendingBattle({ rivals, stake: 5 });

    expect((await rivals.creator.get('/v1/me/points')).body.pointsHeld).toBe(15);
    expect((await rivals.opponent.get('/v1/me/points')).body.pointsHeld).toBe(10);
  });

  it('pages entries that share one instant', async () => {
    const rider = await createRiderWithPoints('Aki', 1);
    await awardPoints(rider, 2);
    await awardPoints(rider, 3);
    const { nextCursor: cursor } = (await rider.get('/v1/me/points', { limit: 1 })).body;

    const response = await rider.get('/v1/me/points', { cursor });

    expect(response.body.items.map(entry => entry.delta)).toEqual([2, 1]);
  });
});
