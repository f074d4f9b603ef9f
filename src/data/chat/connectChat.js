import { openReconnectingSocket } from '../openReconnectingSocket';
import { selectToken } from '../sessionSlice';
import { connectionChanged, selectIsInterrupted } from './chatConnectionsSlice';
import { messageRemoved, messagesReceived, selectStoredChat } from './chatMessagesSlice';
import { markEntryRefused, selectNextEntry } from './chatOutbox';
import { fetchMessagePage, refreshMessages } from './fetchMessages';

const EPOCH = new Date(0).toISOString();
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RESEND_DELAY_MS = 2000;
// These do not depend on the message, so a later attempt can succeed.
const TEMPORARY_ERROR_CODES = ['RATE_LIMITED', 'SERVICE_UNAVAILABLE'];

/**
 * Connects a stored chat to the ride's socket, and returns a function that disconnects it. It sends
 * the outbox one message at a time, each until the server confirms or refuses it.
 *
 * @param {() => void} options.onStatusChange The chat may have become read-only or unavailable.
 */
export function connectChat({ dispatch, getState, subscribe }, { apiUrl, rideId, onStatusChange }) {
  let lastSentAt = selectStoredChat(getState(), rideId)?.messages[0]?.sentAt ?? EPOCH;
  let nextEntry = selectNextEntry(getState(), rideId);
  let currentConnection = null;
  let sendTimer;

  function sendNextEntry() {
    clearTimeout(sendTimer);
    if (nextEntry && currentConnection) {
      socket.sendFrame({ type: 'send', id: nextEntry.id, rideId, text: nextEntry.text });
      sendTimer = setTimeout(socket.reconnectWithBackoff, ACKNOWLEDGEMENT_TIMEOUT_MS);
    }
  }

  function handleStateChange() {
    const entry = selectNextEntry(getState(), rideId);
    if (entry !== nextEntry) {
      nextEntry = entry;
      sendNextEntry();
    }
  }

  /** Resolves to whether every page has arrived. */
  async function fetchMissedMessages() {
    const { data: page, error } = await dispatch(fetchMessagePage(rideId, { since: lastSentAt }));
    if (error) {
      return false;
    }
    dispatch(messagesReceived({ rideId, messages: page.items }));
    lastSentAt = page.items.at(-1)?.sentAt ?? lastSentAt;
    return page.nextCursor ? fetchMissedMessages() : true;
  }

  async function handleOpen() {
    const connection = { isCaughtUp: false };
    const wasInterrupted = selectIsInterrupted(getState(), rideId);
    currentConnection = connection;
    dispatch(connectionChanged({ rideId, isInterrupted: false }));
    onStatusChange();
    sendNextEntry();
    connection.isCaughtUp = await fetchMissedMessages();
    if (connection !== currentConnection) {
      return;
    }
    if (!connection.isCaughtUp) {
      socket.reconnectWithBackoff();
    } else if (wasInterrupted) {
      // A `removed` frame may have been missed too.
      dispatch(refreshMessages(rideId));
    }
  }

  function handleClose() {
    currentConnection = null;
    clearTimeout(sendTimer);
    dispatch(connectionChanged({ rideId, isInterrupted: true }));
    onStatusChange();
  }

  const frameHandlers = {
    message(message) {
      dispatch(messagesReceived({ rideId, messages: [message] }));
      // Before the catch-up has finished, earlier messages may still be missing.
      if (currentConnection.isCaughtUp) {
        lastSentAt = message.sentAt;
      }
    },
    duplicate: message => dispatch(messagesReceived({ rideId, messages: [message] })),
    error({ id, code, message }) {
      if (TEMPORARY_ERROR_CODES.includes(code)) {
        clearTimeout(sendTimer);
        sendTimer = setTimeout(sendNextEntry, RESEND_DELAY_MS);
      } else {
        dispatch(markEntryRefused({ id, refusalMessage: message }));
        onStatusChange();
      }
    },
    removed: ({ id }) => dispatch(messageRemoved({ rideId, id })),
    readOnly: () => onStatusChange(),
  };

  const socket = openReconnectingSocket({
    url: `${apiUrl}/v1/rides/${rideId}/chat`,
    protocols: [`bearer.${selectToken(getState())}`],
    onOpen: handleOpen,
    onClose: handleClose,
    onFrame: ({ type, ...fields }) => frameHandlers[type]?.(fields),
  });
  const unsubscribe = subscribe(handleStateChange);

  return () => {
    currentConnection = null;
    clearTimeout(sendTimer);
    unsubscribe();
    socket.close();
    dispatch(connectionChanged({ rideId, isInterrupted: false }));
  };
}
