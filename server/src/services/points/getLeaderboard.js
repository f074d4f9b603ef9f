import { omit, partition } from 'es-toolkit';
import { getMonthKey } from '../../domain/monthKey.js';
import { buildPage } from '../../domain/page.js';
import {
  listFriendRankings,
  listGlobalRankings,
} from '../../repositories/leaderboardRepository.js';
import { ALL_TIME_PERIOD } from '../../repositories/leaderboardTotalsRepository.js';
import { closeDueBattles } from '../battles/closeBattle.js';

export async function getLeaderboard(
  database,
  { user, query: { scope, period, cursor, limit }, now },
) {
  await closeDueBattles(database, { user, now });
  const month = period === 'month' ? getMonthKey(now, user.timeZone) : null;
  const listRankings = scope === 'friends' ? listFriendRankings : listGlobalRankings;
  const rows = await listRankings(database, {
    userId: user.id,
    period: month ?? ALL_TIME_PERIOD,
    cursor,
    rowCount: limit + 1,
  });
  const [[ownRow], pageRows] = partition(rows, row => row.isPinned);
  const presentRow = row => omit(row, ['isPinned']);
  const page = buildPage(pageRows, {
    limit,
    getCursor: ({ points, userId }) => ({ points, userId }),
    presentRow,
  });
  return { ...page, month, ownRow: presentRow(ownRow) };
}
