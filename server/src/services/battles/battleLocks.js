import { listRiderIds } from '../../domain/battleRules.js';
import { findBattle } from '../../repositories/battleRepository.js';
import { lockProfiles } from '../../repositories/profileRepository.js';

/** Locks both profiles, then resolves to the current battle row, or to null when there is none. */
export async function lockBattle(transaction, battleId) {
  const battle = await findBattle(transaction, battleId);
  if (!battle) {
    return null;
  }
  await lockProfiles(transaction, listRiderIds(battle));
  return findBattle(transaction, battleId);
}
