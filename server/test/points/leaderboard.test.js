import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { refreshLeaderboardTotals } from '../../src/repositories/leaderboardTotalsRepository.js';
import {
  awardPoints,
  createActiveBattle,
  createRiderWithPoints,
  createRivals,
  logDistances,
} from '../factories/battles.js';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { setTime } from '../support/clock.js';
import { runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function getLeaderboard(rider, query) {
  return (await rider.get('/v1/leaderboard', { scope: 'all', period: 'all', ...query })).body;
}

/** Resolves to pairs of rank and points. */
async function listRankings(rider, query) {
  return (await getLeaderboard(rider, query)).items.map(row => [row.rank, row.points]);
}

function createRankedRiders(pointTotals) {
  return Promise.all(pointTotals.map(points => createRiderWithPoints(`Rider ${points}`, points)));
}

describe.each(['all', 'friends'])('GET /v1/leaderboard?scope=%s', scope => {
  /** Resolves to the last rider, who is a friend of all the others. */
  async function createViewer(pointTotals) {
    const riders = await createRankedRiders(pointTotals);
    const viewer = riders.pop();
    await Promise.all(riders.map(rider => createFriendship(viewer, rider)));
    return viewer;
  }

  it('gives equal points one rank and skips the next', async () => {
    const viewer = await createViewer([70, 90, 70, 10]);

    const { items } = await getLeaderboard(viewer, { scope });

    expect(items.map(row => row.rank)).toEqual([1, 2, 2, 4]);
  });

  it('keeps a shared rank across a page boundary', async () => {
    const viewer = await createViewer([90, 70, 70, 10]);
    const { nextCursor: cursor } = await getLeaderboard(viewer, { scope, limit: 2 });

    expect(await listRankings(viewer, { scope, cursor })).toEqual([
      [2, 70],
      [4, 10],
    ]);
  });

  it('gives the own row its true rank when it lies beyond the page', async () => {
    const viewer = await createViewer([90, 80, 70, 60, 10]);

    const { ownRow } = await getLeaderboard(viewer, { scope, limit: 1 });

    expect(ownRow).toEqual({
      rank: 5,
      userId: viewer.id,
      displayName: 'Rider 10',
      photoId: null,
      points: 10,
    });
  });

  it.each([
    ['month', 10],
    ['all', 110],
  ])(
    "for period %s, counts %d of this month's 10 and last month's 100",
    async (period, expectedPoints) => {
      const viewer = await createViewer([10]);
      await awardPoints(viewer, 100, { month: '2026-12' });

      expect(await listRankings(viewer, { scope, period })).toEqual([[1, expectedPoints]]);
    },
  );
});

describe('GET /v1/leaderboard', () => {
  it('ranks friends among themselves, including those without points', async () => {
    const [viewer] = await createRankedRiders([20, 500]);
    await createFriendship(await createRider(), viewer);

    expect(await listRankings(viewer, { scope: 'friends' })).toEqual([
      [1, 20],
      [2, 0],
    ]);
  });

  it('ranks a rider without points after all who have some', async () => {
    await createRankedRiders([20, 20]);

    expect((await getLeaderboard(await createRider())).ownRow).toMatchObject({
      rank: 3,
      points: 0,
    });
  });

  it('combines merged counts with later awards', async () => {
    const [viewer] = await createRankedRiders([10, 20, 30]);
    await runScheduledJob('mergeLeaderboardCounts');

    await awardPoints(viewer, 20);

    expect(await listRankings(viewer)).toEqual([
      [1, 30],
      [1, 30],
      [3, 20],
    ]);
  });

  it('does not lower a rank for a stake', async () => {
    const rivals = await createRivals({ creatorPoints: 50, opponentPoints: 45 });
    await createRankedRiders([40]);

    await createActiveBattle({ rivals, stake: 30 });

    expect((await getLeaderboard(rivals.creator)).ownRow).toMatchObject({ rank: 1, points: 50 });
  });

  it("adds the loser's stake to the winner, and takes nothing from the loser", async () => {
    const rivals = await createRivals({ creatorPoints: 50, opponentPoints: 70 });
    const battle = await createActiveBattle({ rivals, stake: 30 });
    await logDistances(battle, 80, 60);
    setTime(battle.endAt);

    expect((await getLeaderboard(rivals.creator, { period: 'month' })).items).toMatchObject([
      { displayName: 'Aki', points: 80 },
      { displayName: 'Mika', points: 70 },
    ]);
  });

  it('counts a battle that ends at midnight on the 1st in the month before', async () => {
    const battle = await createActiveBattle({ endAt: '2027-02-01T00:00:00+09:00' });
    await logDistances(battle, 80, 60);
    setTime(battle.endAt);

    expect(await getLeaderboard(battle.creator, { period: 'month' })).toMatchObject({
      month: '2027-02',
      items: [],
    });
  });

  it.each([
    ['Asia/Tokyo', '2027-02'],
    ['America/Los_Angeles', '2027-01'],
  ])(
    'at 20:00 UTC on 31 January, shows a rider in %s the month %s',
    async (timeZone, expectedMonth) => {
      const viewer = await createRider({ timeZone });
      setTime('2027-01-31T20:00:00Z');

      expect((await getLeaderboard(viewer, { period: 'month' })).month).toBe(expectedMonth);
    },
  );

  it('omits a blocked rider without changing any rank', async () => {
    const [blocked, viewer] = await createRankedRiders([90, 10]);
    await createBlock(viewer, blocked);

    expect(await listRankings(viewer)).toEqual([[2, 10]]);
  });

  it('neither lists nor counts a deleted account', async () => {
    const [{ id: userId }, viewer] = await createRankedRiders([90, 10]);

    await testServer.database.runTransaction(async transaction => {
      await transaction.executeStatement(
        sql`UPDATE profiles SET deleted_at = ${new Date()} WHERE id = ${userId}`,
      );
      await refreshLeaderboardTotals(transaction, { userId });
    });

    expect(await listRankings(viewer)).toEqual([[1, 10]]);
  });
});
