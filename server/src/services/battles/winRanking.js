import { getBattleMonth, MAX_RANKED_WIN_COUNT } from '../../domain/battleRules.js';
import { listOpenBattles } from '../../repositories/battleRepository.js';
import { listRankedWinIds } from '../../repositories/ledgerRepository.js';

/**
 * Whether a win of `userId` in `battle` earns leaderboard points: "ranked", "unranked", or
 * "uncertain" when it depends on open battles that end no later. A planned `battle` has no `id`.
 */
export async function getWinRanking(database, { battle, userId, rivalId }) {
  const month = getBattleMonth(battle);
  const rankedWinIds = await listRankedWinIds(database, { userId, rivalId, month });
  if (rankedWinIds.includes(battle.id)) {
    return 'ranked';
  }
  if (rankedWinIds.length >= MAX_RANKED_WIN_COUNT) {
    return 'unranked';
  }
  const openBattles = await listOpenBattles(database, { userId, rivalId });
  const earlierBattles = openBattles.filter(
    other =>
      other.id !== battle.id && other.endAt <= battle.endAt && getBattleMonth(other) === month,
  );
  return rankedWinIds.length + earlierBattles.length < MAX_RANKED_WIN_COUNT
    ? 'ranked'
    : 'uncertain';
}

export async function previewBattle(database, { user, query: { opponentId, endAt } }) {
  const winRanking = await getWinRanking(database, {
    battle: { endAt, timeZone: user.timeZone },
    userId: user.id,
    rivalId: opponentId,
  });
  return { winRanking, maxRankedWinCount: MAX_RANKED_WIN_COUNT };
}
