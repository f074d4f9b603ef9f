import { orderBy } from 'es-toolkit';
import { enqueueJob } from '../../database/jobQueue.js';
import { getDeadline, getRivalId, isBattleDue, listRiderIds } from '../../domain/battleRules.js';
import { listOpenBattles, updateBattleStatus } from '../../repositories/battleRepository.js';
import { findBattleView } from '../../repositories/battleViewRepository.js';
import { deleteNotifications } from '../../repositories/notificationRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { payBattleWin, releaseStake } from '../ledger.js';
import { lockBattle } from './battleLocks.js';
import { getNotificationKind, notifyBattleRider } from './battleNotifications.js';
import { getWinRanking } from './winRanking.js';

export function scheduleClosing(transaction, battle) {
  return enqueueJob(transaction, {
    name: 'closeBattleIfDue',
    payload: { battleId: battle.id },
    runAt: getDeadline(battle),
  });
}

/**
 * Expires or settles every due battle between the riders of `battleId`, so that the order of jobs
 * does not decide which wins are ranked. Of concurrent calls, only the first changes a battle.
 */
export async function closeBattleIfDue(transaction, { battleId, now }) {
  const [userId, rivalId] = listRiderIds(await lockBattle(transaction, battleId));
  const openBattles = await listOpenBattles(transaction, { userId, rivalId });
  const dueBattles = openBattles.filter(battle => isBattleDue(battle, now));
  for (const battle of orderBy(dueBattles, ['endAt', 'stake'], ['asc', 'desc'])) {
    const closeBattle = battle.status === 'pending' ? expireBattle : settleBattle;
    await closeBattle(transaction, { battle, now });
  }
}

/**
 * Precedes each read of battles and points, so that a delayed job causes no stale result. Resolves
 * to the rider's profile with the resulting balance.
 */
export async function closeDueBattles(database, { user, now }) {
  const openBattles = await listOpenBattles(database, { userId: user.id });
  const dueBattles = openBattles.filter(battle => isBattleDue(battle, now));
  for (const { id: battleId } of dueBattles) {
    await database.runTransaction(transaction => closeBattleIfDue(transaction, { battleId, now }));
  }
  return dueBattles.length > 0 ? findProfile(database, user.id) : user;
}

/** The creator's withdrawal cancels a locked battle, and the invitee's declines it. */
export async function withdrawFromPendingBattle(transaction, { battle, userId, now }) {
  const status = userId === battle.creatorId ? 'cancelled' : 'declined';
  await closePendingBattle(transaction, { battle, status, closedAt: now, now });
  await notifyBattleRider(transaction, {
    battle,
    userId: getRivalId(battle, userId),
    event: status,
    now,
  });
}

async function expireBattle(transaction, { battle, now }) {
  await closePendingBattle(transaction, {
    battle,
    status: 'cancelled',
    closedAt: battle.expiresAt,
    now,
  });
  await notifyBattleRider(transaction, { battle, userId: battle.creatorId, event: 'expired', now });
}

async function closePendingBattle(transaction, { battle, status, closedAt, now }) {
  await updateBattleStatus(transaction, { battleId: battle.id, status, closedAt });
  await releaseStake(transaction, { userId: battle.creatorId, battle, now });
  await deleteNotifications(transaction, {
    subjectId: battle.id,
    kind: getNotificationKind('invitation'),
  });
}

async function settleBattle(transaction, { battle, now }) {
  const winnerId = await findWinnerId(transaction, battle);
  await updateBattleStatus(transaction, {
    battleId: battle.id,
    status: 'finished',
    winnerId,
    closedAt: battle.endAt,
  });
  if (winnerId) {
    await payWinner(transaction, { battle, winnerId, now });
    return;
  }
  for (const userId of listRiderIds(battle)) {
    await releaseStake(transaction, { userId, battle, now });
    await notifyBattleRider(transaction, { battle, userId, event: 'tied', now });
  }
}

async function findWinnerId(transaction, { id: battleId, creatorId, opponentId }) {
  const { ownValue, rivalValue } = await findBattleView(transaction, {
    battleId,
    userId: creatorId,
  });
  if (ownValue === rivalValue) {
    return null;
  }
  return ownValue > rivalValue ? creatorId : opponentId;
}

async function payWinner(transaction, { battle, winnerId, now }) {
  const loserId = getRivalId(battle, winnerId);
  const ranking = await getWinRanking(transaction, { battle, userId: winnerId, rivalId: loserId });
  const isRanked = ranking !== 'unranked';
  await payBattleWin(transaction, { userId: winnerId, battle, isRanked, now });
  await notifyBattleRider(transaction, { battle, userId: winnerId, event: 'won', now });
  await notifyBattleRider(transaction, { battle, userId: loserId, event: 'lost', now });
}
