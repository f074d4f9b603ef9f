import { useIsFocused } from '@react-navigation/native';
import { useIsOffline } from '../useIsOffline';

const POLLING_INTERVAL_MS = 10_000;

/** Refetches a read of an upcoming `ride` on screen, for a rider who gets no `changed` frames of it. */
export function useRidePolling(endpoint, ride) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  const getsFrames = ['joined', 'invited'].includes(ride?.participantState);
  const isUpcoming = ride?.status !== 'cancelled' && Date.parse(ride?.startAt) > Date.now();

  endpoint.useQuerySubscription(
    { id: ride?.id },
    {
      pollingInterval: POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: false,
      skip: getsFrames || !isUpcoming || !isFocused || isOffline,
    },
  );
}
