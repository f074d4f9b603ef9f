import { api } from '../api';
import { usePagedQuery } from '../usePagedQuery';

/** @param {'pending'|'active'|'finished'} section */
export function useBattles(section) {
  return usePagedQuery(api.endpoints.listBattles, { section });
}

/** The pending battles that wait for this rider's answer. */
export function useBattleInvitations() {
  return useBattles('pending').items.filter(battle => battle.canDecline);
}
