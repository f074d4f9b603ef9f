import { useIsFocused } from '@react-navigation/native';
import { useIsOffline } from '../useIsOffline';

const POLLING_INTERVAL_MS = 10_000;

/** Refetches a read of `ride` while its screen is visible and riders can still join or leave. */
export function useRidePolling(endpoint, ride) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  const isUpcoming = ride?.status !== 'cancelled' && Date.parse(ride?.startAt) > Date.now();

  endpoint.useQuerySubscription(
    { id: ride?.id },
    {
      pollingInterval: POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: false,
      skip: !isUpcoming || !isFocused || isOffline,
    },
  );
}
