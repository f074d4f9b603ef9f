import { useIsFocused } from '@react-navigation/native';
import { api, useGetBattleQuery } from '../../data/api';

const POLLING_INTERVAL_MS = 30_000;

/** Polls an open battle while it is on screen, because a rival's ride sends no notification. */
export function useBattleDetail(battleId) {
  const isFocused = useIsFocused();
  const { currentData } = api.endpoints.getBattle.useQueryState({ id: battleId });

  const shouldPoll = isFocused && currentData?.outcome === null;

  return useGetBattleQuery(
    { id: battleId },
    { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );
}
