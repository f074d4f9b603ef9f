import { pick } from 'es-toolkit';
import {
  getBattleOutcome,
  getDayIndex,
  getPrize,
  getRivalId,
  MAX_RANKED_WIN_COUNT,
  PRIZE_MULTIPLIER,
} from '../../domain/battleRules.js';
import { buildPage } from '../../domain/page.js';
import { HttpError } from '../../HttpError.js';
import { isEligibleRival } from '../../repositories/battleRepository.js';
import { findBattleView, listBattleViews } from '../../repositories/battleViewRepository.js';
import { closeDueBattles } from './closeBattle.js';
import { getWinRanking } from './winRanking.js';

const SUMMARY_FIELDS = [
  'id',
  'creatorId',
  'opponentId',
  'metric',
  'isRecordedOnly',
  'startAt',
  'endAt',
  'timeZone',
  'stake',
  'status',
  'winnerId',
  'expiresAt',
  'closedAt',
  'isRivalHidden',
  'ownValue',
];

function isRivalProgressVisible({ status, isRivalHidden }) {
  return (status === 'active' || status === 'finished') && !isRivalHidden;
}

function presentBattle(view, userId) {
  const isCreator = view.creatorId === userId;
  const rivalValue = isRivalProgressVisible(view) ? view.rivalValue : null;
  return {
    ...pick(view, SUMMARY_FIELDS),
    prize: getPrize(view),
    creatorValue: isCreator ? view.ownValue : rivalValue,
    opponentValue: isCreator ? rivalValue : view.ownValue,
    rivalId: getRivalId(view, userId),
    rivalName: view.isRivalHidden ? null : view.rivalName,
    rivalPhotoId: view.isRivalHidden ? null : view.rivalPhotoId,
    rivalValue,
    outcome: getBattleOutcome(view, userId),
    canDecline: view.status === 'pending' && !isCreator,
    canCancel: view.status === 'pending' && isCreator,
  };
}

function presentBreakdown(view, now) {
  const elapsedDayCount = Math.max(0, getDayIndex(view, view.closedAt ?? now) + 1);
  return {
    dayCount: view.ownDailyTotals.length,
    ownManualValue: view.ownManualValue,
    ownDailyTotals: view.ownDailyTotals.slice(0, elapsedDayCount),
    rivalManualValue: isRivalProgressVisible(view) ? view.rivalManualValue : null,
    rivalDailyTotals: isRivalProgressVisible(view)
      ? view.rivalDailyTotals.slice(0, elapsedDayCount)
      : [],
  };
}

export async function loadBattleDetail(database, { battleId, user, now }) {
  const view = await findBattleView(database, { battleId, userId: user.id });
  if (!view) {
    throw new HttpError(404, 'NOT_FOUND');
  }
  const battle = presentBattle(view, user.id);
  const riderIds = { userId: user.id, rivalId: battle.rivalId };
  const isEligible = await isEligibleRival(database, riderIds);
  const isOpenOrWon = battle.outcome === null || battle.outcome === 'won';
  const shortfall = battle.canDecline ? Math.max(0, battle.stake - user.pointsBalance) : 0;
  return {
    ...battle,
    ...presentBreakdown(view, now),
    shortfall,
    winRanking: isOpenOrWon ? await getWinRanking(database, { battle, ...riderIds }) : null,
    maxRankedWinCount: MAX_RANKED_WIN_COUNT,
    canAccept: battle.canDecline && isEligible && shortfall === 0,
    canRematch: battle.outcome !== null && isEligible,
  };
}

export async function getBattle(database, { battleId, user, now }) {
  const settledUser = await closeDueBattles(database, { user, now });
  return loadBattleDetail(database, { battleId, user: settledUser, now });
}

export async function listBattles(database, { user, query: { section, cursor, limit }, now }) {
  await closeDueBattles(database, { user, now });
  const userId = user.id;
  const views = await listBattleViews(database, { userId, section, cursor, rowCount: limit + 1 });
  const page = buildPage(views, {
    limit,
    getCursor: ({ sortAt, id }) => ({ sortAt, id }),
    presentRow: view => presentBattle(view, userId),
  });
  return { ...page, prizeMultiplier: PRIZE_MULTIPLIER };
}
