import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActiveBattle,
  createRiderWithPoints,
  createRivals,
  logDistances,
} from '../factories/battles.js';
import { createFriendship } from '../factories/relationships.js';
import { advanceTime, getTimeFromNow, setTime } from '../support/clock.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

let rivals;

setUpTestServer();

beforeEach(async () => {
  rivals = await createRivals();
});

function startBattle(terms) {
  return createActiveBattle({ rivals, stake: 5, endAt: getTimeFromNow({ days: 1 }), ...terms });
}

/** The creator wins a one-day battle for 5 points. */
async function winBattle(terms) {
  const battle = await startBattle(terms);
  await logDistances(battle, 80, 60);
  advanceTime({ days: 1 });
  await runDueJobs();
  return battle;
}

async function getEarnedTotal(rider) {
  return (await rider.get('/v1/leaderboard')).body.ownRow.points;
}

async function previewWinRanking(rider, endAt) {
  const { body } = await rider.get('/v1/battle-preview', { opponentId: rivals.opponent.id, endAt });
  return body.winRanking;
}

describe('after three wins over one rival in a month', () => {
  let thirdBattle;

  beforeEach(async () => {
    await repeatSequentially(2, () => winBattle());
    thirdBattle = await winBattle();
  });

  it('a fourth win pays the balance and earns nothing', async () => {
    await winBattle();

    expect((await rivals.creator.get('/v1/me')).body).toMatchObject({
      pointsBalance: 70,
      pointsEarnedTotal: 65,
    });
  });

  it("the rival's win is ranked", async () => {
    await winBattle({ rivals: { creator: rivals.opponent, opponent: rivals.creator } });

    expect(await getEarnedTotal(rivals.opponent)).toBe(55);
  });

  it('a win over another rival is ranked', async () => {
    const opponent = await createRiderWithPoints('Kenji', 50);
    await createFriendship(rivals.creator, opponent);

    await winBattle({ rivals: { ...rivals, opponent } });

    expect(await getEarnedTotal(rivals.creator)).toBe(70);
  });

  it('a win in the next month is ranked', async () => {
    setTime('2027-02-01T00:00:00+09:00');

    await winBattle();

    expect(await getEarnedTotal(rivals.creator)).toBe(70);
  });

  it('the third win still reads as ranked', async () => {
    expect((await rivals.creator.get(thirdBattle.path)).body.winRanking).toBe('ranked');
  });

  it.each([
    ['creator', 'unranked'],
    ['opponent', 'ranked'],
  ])('an open battle tells its %s that a win is %s', async (role, expectedRanking) => {
    const { path } = await startBattle();

    expect((await rivals[role].get(path)).body.winRanking).toBe(expectedRanking);
  });

  it.each([
    ['2027-01-31T15:00:00Z', 'unranked'],
    ['2027-01-31T15:00:01Z', 'ranked'],
  ])('the preview of a battle that ends at %s is %s', async (endAt, expectedRanking) => {
    expect(await previewWinRanking(rivals.creator, endAt)).toBe(expectedRanking);
  });

  it("a stranger's preview reveals none of the wins", async () => {
    const stranger = await createRiderWithPoints('Kenji', 50);

    expect(await previewWinRanking(stranger, '2027-01-30T00:00:00Z')).toBe('ranked');
  });
});

describe('with four open battles against one rival', () => {
  let lastBattle;

  beforeEach(async () => {
    lastBattle = await startBattle({ stake: 20, endAt: getTimeFromNow({ days: 2 }) });
    await repeatSequentially(3, () => startBattle());
  });

  it('the last to end is uncertain', async () => {
    expect((await rivals.creator.get(lastBattle.path)).body.winRanking).toBe('uncertain');
  });

  it('the first three to end are ranked, although all are settled late', async () => {
    await logDistances(rivals, 80, 60);

    advanceTime({ days: 3 });

    expect(await getEarnedTotal(rivals.creator)).toBe(65);
  });
});
