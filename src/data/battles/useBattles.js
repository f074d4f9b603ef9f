import { api } from '../api';
import { usePagedQuery } from '../usePagedQuery';

/** @param {'pending'|'active'|'finished'} section */
export function useBattles(section) {
  return usePagedQuery(api.endpoints.listBattles, { section });
}

/** Whether a pending battle needs this rider's response. */
export function isBattleInvitation(battle) {
  return battle.canDecline;
}

export function useBattleInvitations() {
  return useBattles('pending').items.filter(isBattleInvitation);
}
