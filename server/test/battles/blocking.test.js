import { describe, expect, it } from 'vitest';
import { createActiveBattle, getBalances, logDistances } from '../factories/battles.js';
import { advanceTime } from '../support/clock.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** Aki leads Mika by 80 km to 60, and has blocked her. */
async function createBlockedBattle() {
  const battle = await createActiveBattle();
  await logDistances(battle, 80, 60);
  await battle.creator.put(`/v1/blocked-riders/${battle.opponent.id}`);
  return battle;
}

async function settleBattles() {
  advanceTime({ days: 7 });
  await runDueJobs();
}

describe.each([
  { role: 'creator', ownValue: 80, rivalName: 'Mika' },
  { role: 'opponent', ownValue: 60, rivalName: 'Aki' },
])('after a block, the $role', ({ role, ownValue, rivalName }) => {
  it('sees only their own total', async () => {
    const battle = await createBlockedBattle();

    const { body } = await battle[role].get(battle.path);

    expect([body.creatorValue, body.opponentValue].filter(Boolean)).toEqual([ownValue]);
    expect(body).toMatchObject({ rivalValue: null, rivalManualValue: null, rivalDailyTotals: [] });
  });

  it.each(['/v1/battles', '/v1/me/points', '/v1/notifications'])(
    "does not find the rival's name in %s",
    async path => {
      const battle = await createBlockedBattle();
      await settleBattles();

      const response = await battle[role].get(path);

      expect(response.status).toBe(200);
      expect(response.text).not.toContain(rivalName);
    },
  );

  it("does not learn the rival's total by saving an activity", async () => {
    const battle = await createBlockedBattle();

    const { body } = await battle[role].post('/v1/activities', {
      source: 'manual',
      startedAt: new Date(),
      distanceKm: 5,
      movingTimeS: 900,
      elevationGainM: 0,
    });

    expect(body.progress.battles).toEqual([]);
  });
});

it('pays both stakes to the winner despite a block', async () => {
  const battle = await createBlockedBattle();

  await settleBattles();

  expect(await getBalances(battle)).toEqual([80, 20]);
});

it.each([
  ['creator', 'You won your battle'],
  ['opponent', 'You lost your battle'],
])('tells the %s the result despite a block', async (role, expectedTitle) => {
  const battle = await createBlockedBattle();

  await settleBattles();

  const { body } = await battle[role].get('/v1/notifications');
  expect(body.items).toMatchObject([{ title: expectedTitle, actor: null }]);
});
