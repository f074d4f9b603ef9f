import { computeBattleProgress, listRiderIds } from '../../domain/battleRules.js';
import { upsertBattleProgress } from '../../repositories/battleProgressRepository.js';
import { findBattle, listOpenBattles } from '../../repositories/battleRepository.js';
import { lockProfiles } from './battleLocks.js';
import { withdrawFromPendingBattle } from './closeBattle.js';

/**
 * Cancels or declines the rider's pending battles; with `rivalId`, only those against that rider.
 * It locks several profiles, so it must precede the transaction's other locks.
 */
export async function withdrawFromPendingBattles(transaction, { userId, rivalId, now }) {
  const openBattles = await listOpenBattles(transaction, { userId, rivalId });
  const pendingBattles = openBattles.filter(battle => battle.status === 'pending');
  await lockProfiles(transaction, pendingBattles.flatMap(listRiderIds));
  for (const { id: battleId } of pendingBattles) {
    const battle = await findBattle(transaction, battleId);
    if (battle.status === 'pending') {
      await withdrawFromPendingBattle(transaction, { battle, userId, now });
    }
  }
}

/** For account deletion. Active battles run to their end, with the rider's side at 0. */
export async function withdrawFromBattles(transaction, { userId, now }) {
  await withdrawFromPendingBattles(transaction, { userId, now });
  await lockProfiles(transaction, [userId]);
  const openBattles = await listOpenBattles(transaction, { userId });
  for (const battle of openBattles.filter(({ endAt }) => now < endAt)) {
    const progress = computeBattleProgress(battle, []);
    await upsertBattleProgress(transaction, { battleId: battle.id, userId, progress });
  }
}
