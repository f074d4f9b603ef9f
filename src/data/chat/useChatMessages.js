import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useProfile } from '../useSession';
import { chatClosed, chatOpened, selectIsInterrupted } from './chatConnectionsSlice';
import { appendToDraft } from './chatDrafts';
import { enqueueMessage, MAX_OUTBOX_ENTRY_COUNT, removeEntries, selectOutbox } from './chatOutbox';

/**
 * Keeps the chat connected while mounted. `messages` is newest first: the outbox's entries, which
 * have no `sentAt`, and then `sentMessages`.
 */
export function useChatMessages(rideId, sentMessages) {
  const dispatch = useDispatch();
  const senderId = useProfile().id;
  const outbox = useSelector(selectOutbox);
  const isReconnecting = useSelector(state => selectIsInterrupted(state, rideId));

  useEffect(() => {
    dispatch(chatOpened(rideId));
    return () => {
      dispatch(chatClosed(rideId));
    };
  }, [dispatch, rideId]);

  const messages = useMemo(() => {
    const entries = outbox.filter(entry => entry.rideId === rideId).reverse();
    return [...entries.map(entry => ({ ...entry, senderId })), ...sentMessages];
  }, [outbox, rideId, senderId, sentMessages]);

  function discardMessage({ id }) {
    dispatch(removeEntries(entry => entry.id === id));
  }

  function moveMessageToDraft(message) {
    dispatch(appendToDraft(message));
    discardMessage(message);
  }

  return {
    messages,
    isReconnecting,
    isOutboxFull: messages.length - sentMessages.length >= MAX_OUTBOX_ENTRY_COUNT,
    sendText: text => dispatch(enqueueMessage({ rideId, text })),
    discardMessage,
    moveMessageToDraft,
  };
}
