import { api, useGetBattleQuery } from '../../data/api';
import { useAllPages } from '../../data/usePagedQuery';

const FRIEND_PAGE_SIZE = 100;

/** Loads every friend, and the battle that a rematch repeats, as one result for QueryContent. */
export function useBattleSetup(rematchBattleId) {
  const friendsQuery = useAllPages(api.endpoints.listFriends, { limit: FRIEND_PAGE_SIZE });
  const battleQuery = useGetBattleQuery({ id: rematchBattleId }, { skip: !rematchBattleId });

  const { items: friends, firstPage } = friendsQuery;
  const previousBattle = battleQuery.currentData;
  if (rematchBattleId && !previousBattle) {
    return battleQuery;
  }
  return { ...friendsQuery, currentData: firstPage && { friends, previousBattle } };
}
