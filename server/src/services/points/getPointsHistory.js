import { pick, sumBy } from 'es-toolkit';
import { getBattleOutcome } from '../../domain/battleRules.js';
import { buildPage } from '../../domain/page.js';
import { listOpenBattles } from '../../repositories/battleRepository.js';
import { listPointsEntries } from '../../repositories/pointsHistoryRepository.js';
import { closeDueBattles } from '../battles/closeBattle.js';

function presentEntry(row, userId) {
  const entry = pick(row, [
    'id',
    'delta',
    'reason',
    'refId',
    'at',
    'earnedPoints',
    'challengeTitle',
  ]);
  if (row.reason === 'challenge') {
    return { ...entry, battle: null };
  }
  const { metric, isRivalHidden } = row;
  const rivalName = isRivalHidden ? null : row.rivalName;
  const outcome = getBattleOutcome(row, userId);
  return { ...entry, battle: { metric, rivalName, isRivalHidden, outcome } };
}

async function sumHeldPoints(database, userId) {
  const openBattles = await listOpenBattles(database, { userId });
  const stakedBattles = openBattles.filter(
    battle => battle.status === 'active' || battle.creatorId === userId,
  );
  return sumBy(stakedBattles, battle => battle.stake);
}

export async function getPointsHistory(
  database,
  { user, query: { cursor, limit }, language, now },
) {
  const { pointsBalance, pointsEarnedTotal } = await closeDueBattles(database, { user, now });
  const [rows, pointsHeld] = await Promise.all([
    listPointsEntries(database, { userId: user.id, language, cursor, rowCount: limit + 1 }),
    sumHeldPoints(database, user.id),
  ]);
  const page = buildPage(rows, {
    limit,
    getCursor: ({ at, sequenceNumber }) => ({ at, sequenceNumber }),
    presentRow: row => presentEntry(row, user.id),
  });
  return { ...page, pointsBalance, pointsEarnedTotal, pointsHeld };
}
