import { listRiderIds } from '../../domain/battleRules.js';
import { findBattle } from '../../repositories/battleRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';

/** Locks in id order, which rules out a deadlock. The caller must hold no profile lock yet. */
export async function lockProfiles(transaction, userIds) {
  for (const userId of [...new Set(userIds)].sort()) {
    await lockProfile(transaction, userId);
  }
}

/** Locks both riders, then resolves to the battle as it stands, or to null when there is none. */
export async function lockBattle(transaction, battleId) {
  const battle = await findBattle(transaction, battleId);
  if (!battle) {
    return null;
  }
  await lockProfiles(transaction, listRiderIds(battle));
  return findBattle(transaction, battleId);
}
