import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createActiveBattle,
  createPendingBattle,
  getBalances,
  logDistances,
} from '../factories/battles.js';
import { advanceTime, setTime } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { startTestProcess, waitUntil } from './serverProcesses.js';

const BATTLE_COUNT = 6;

setUpTestServer();

// The server processes use the real clock, by which these battles are all due.
beforeEach(() => {
  setTime(vi.getRealSystemTime());
  advanceTime({ days: -8 });
});

async function isEveryBattleClosed() {
  const { count } = await testServer.database.queryRow(
    sql`SELECT count(*) FROM battles WHERE status IN ('pending', 'active')`,
  );
  return count === 0;
}

async function closeBattlesWithTwoProcesses() {
  await Promise.all([startTestProcess(), startTestProcess()]);
  await waitUntil(isEveryBattleClosed);
}

describe('battles that fell due while no server ran', () => {
  it('pay each winner once when two processes start', async () => {
    const battles = await Promise.all(range(BATTLE_COUNT).map(() => createActiveBattle()));
    await Promise.all(battles.map(battle => logDistances(battle, 80, 60)));

    await closeBattlesWithTwoProcesses();

    expect(await Promise.all(battles.map(getBalances))).toEqual(battles.map(() => [80, 20]));
  });

  it('return each unanswered stake once when two processes start', async () => {
    const battles = await Promise.all(range(BATTLE_COUNT).map(() => createPendingBattle()));

    await closeBattlesWithTwoProcesses();

    expect(await Promise.all(battles.map(getBalances))).toEqual(battles.map(() => [50, 50]));
  });
});
