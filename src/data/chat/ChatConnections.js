import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { useGetChatQuery } from '../api';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { useIsOffline } from '../useIsOffline';
import { selectOpenRideIds } from './chatConnectionsSlice';
import { selectOutbox } from './chatOutbox';
import { connectChat } from './connectChat';
import { useChatHistory } from './useChatHistory';

function selectConnectedRideIds(state) {
  const pendingEntries = selectOutbox(state).filter(entry => !entry.refusalMessage);
  return [...new Set([...selectOpenRideIds(state), ...pendingEntries.map(entry => entry.rideId)])];
}

function ChatConnection({ rideId }) {
  const store = useStore();
  const { apiUrl } = usePlatformAdapters().configuration;
  const isOffline = useIsOffline();
  const chatQuery = useGetChatQuery({ id: rideId });
  const history = useChatHistory(rideId);

  const canConnect = history.items !== undefined && !isOffline;
  const refetchChat = useEffectEvent(() => chatQuery.refetch());

  useEffect(() => {
    if (!canConnect) {
      return undefined;
    }
    return connectChat(store, { apiUrl, rideId, onStatusChange: () => refetchChat() });
  }, [canConnect, store, apiUrl, rideId]);

  return null;
}

/** Keeps a socket for each chat that is open or has messages to send. */
export function ChatConnections() {
  const rideIds = useSelector(selectConnectedRideIds, shallowEqual);

  return rideIds.map(rideId => <ChatConnection key={rideId} rideId={rideId} />);
}
