import { useEffect, useEffectEvent, useMemo, useReducer, useRef } from 'react';
import { useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { api } from '../api';
import { usePlatformAdapters } from '../PlatformAdaptersContext';
import { useIsOffline } from '../useIsOffline';
import { useProfile, useSession } from '../useSession';
import { connectChat } from './connectChat';
import { INITIAL_CHAT_STATE, listMessages, reduceChat } from './reduceChat';

const EPOCH = new Date(0).toISOString();

function fetchEndpoint(store, endpoint, args) {
  return store.dispatch(endpoint.initiate(args, { subscribe: false, forceRefetch: true }));
}

function fetchMessagesSince(store, rideId, since) {
  return fetchEndpoint(store, api.endpoints.listChatMessages, { id: rideId, since });
}

/** Keeps the messages of `historyQuery`, a paged query, up to date through the ride's socket. */
export function useChatMessages(rideId, historyQuery) {
  const { items: history, updatedAt: historyUpdatedAt } = historyQuery;
  const store = useStore();
  const { apiUrl } = usePlatformAdapters().configuration;
  const { token } = useSession();
  const senderId = useProfile().id;
  const isOffline = useIsOffline();
  const [state, dispatch] = useReducer(reduceChat, INITIAL_CHAT_STATE);
  const chatRef = useRef(null);
  const wasOfflineRef = useRef(isOffline);
  const getLatestSentAt = useEffectEvent(() => history[0]?.sentAt ?? EPOCH);

  useEffect(() => {
    chatRef.current = connectChat({
      apiUrl,
      token,
      rideId,
      since: getLatestSentAt(),
      fetchMessagesSince: since => fetchMessagesSince(store, rideId, since).unwrap(),
      onStatusChange: () => fetchEndpoint(store, api.endpoints.getChat, { id: rideId }),
      dispatch,
    });
    return chatRef.current.close;
  }, [store, apiUrl, token, rideId]);

  useEffect(() => {
    if (wasOfflineRef.current && !isOffline) {
      chatRef.current.reconnectNow();
    }
    wasOfflineRef.current = isOffline;
  }, [isOffline]);

  // A block, or a removal while disconnected, reaches the history but not the messages that the
  // socket delivered. Of those, keep only the ones that the server still lists after the history.
  const revalidateReceivedMessages = useEffectEvent(async () => {
    const receivedIds = state.receivedMessages.map(message => message.id);
    if (receivedIds.length === 0) {
      return;
    }
    const { data: page, error } = await fetchMessagesSince(store, rideId, getLatestSentAt());
    if (page && !error && !page.nextCursor) {
      const ids = receivedIds.filter(id => !page.items.some(message => message.id === id));
      dispatch({ type: 'messagesSuperseded', ids });
    }
  });

  useEffect(() => {
    revalidateReceivedMessages();
  }, [historyUpdatedAt]);

  const messages = useMemo(
    () => listMessages(state, { history, senderId }),
    [state, history, senderId],
  );

  return {
    messages,
    isReconnecting: state.isInterrupted && !isOffline,
    sendText: text => chatRef.current.sendMessage({ id: generateUuid(), text }),
    retryMessage: message => chatRef.current.sendMessage(message),
    discardMessage: ({ id }) => dispatch({ type: 'sendDiscarded', id }),
  };
}
