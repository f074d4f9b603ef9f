import { listRiderIds } from '../../domain/battleRules.js';
import { findBattle } from '../../repositories/battleRepository.js';
import { lockProfiles } from '../../repositories/profileRepository.js';

/** Locks both riders, then resolves to the battle as it stands, or to null when there is none. */
export async function lockBattle(transaction, battleId) {
  const battle = await findBattle(transaction, battleId);
  if (!battle) {
    return null;
  }
  await lockProfiles(transaction, listRiderIds(battle));
  return findBattle(transaction, battleId);
}
