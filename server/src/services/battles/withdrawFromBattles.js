import { computeBattleProgress, listRiderIds } from '../../domain/battleRules.js';
import { upsertBattleProgress } from '../../repositories/battleProgressRepository.js';
import { listOpenBattles } from '../../repositories/battleRepository.js';
import { lockProfiles } from '../../repositories/profileRepository.js';
import { withdrawFromPendingBattle } from './closeBattle.js';

/**
 * Cancels or declines the rider's pending battles; with `rivalId`, only those against that rider.
 * It locks several profiles, so it must precede the transaction's other locks.
 */
export async function withdrawFromPendingBattles(transaction, { userId, rivalId, now }) {
  const unlockedBattles = await listPendingBattles(transaction, { userId, rivalId });
  await lockProfiles(transaction, [userId, ...unlockedBattles.flatMap(listRiderIds)]);
  // A battle may have been created or answered while this transaction waited for the locks.
  for (const battle of await listPendingBattles(transaction, { userId, rivalId })) {
    await withdrawFromPendingBattle(transaction, { battle, userId, now });
  }
}

async function listPendingBattles(transaction, riderIds) {
  const openBattles = await listOpenBattles(transaction, riderIds);
  return openBattles.filter(battle => battle.status === 'pending');
}

/** For account deletion. Active battles run to their end, with the rider's side at 0. */
export async function withdrawFromBattles(transaction, { userId, now }) {
  await withdrawFromPendingBattles(transaction, { userId, now });
  const openBattles = await listOpenBattles(transaction, { userId });
  for (const battle of openBattles.filter(({ endAt }) => now < endAt)) {
    const progress = computeBattleProgress(battle, []);
    const progressByBattleId = new Map([[battle.id, progress]]);
    await upsertBattleProgress(transaction, { userId, progressByBattleId });
  }
}
