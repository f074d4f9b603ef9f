import { ChatConnections } from '../data/chat/ChatConnections';
import { useChatPrefetch } from '../data/chat/useChatPrefetch';
import { useJoinedRidePrefetch } from '../data/rides/useJoinedRidePrefetch';
import { useBookmarkPrefetch } from '../data/routes/useBookmarkPrefetch';
import { useActivitySync } from '../data/useActivitySync';
import { useTimeZoneSync } from '../data/useTimeZoneSync';
import { useOpenPendingLink } from './useDeepLinks';
import { useFirstRideSearch } from './useFirstRideSearch';
import { useNotificationEffects } from './useNotificationEffects';

/** Runs for as long as an onboarded rider is signed in, whichever screen is open. */
export function SignedInEffects() {
  useFirstRideSearch();
  useOpenPendingLink();
  useActivitySync();
  useTimeZoneSync();
  useJoinedRidePrefetch();
  useChatPrefetch();
  useBookmarkPrefetch();
  useNotificationEffects();

  return <ChatConnections />;
}
