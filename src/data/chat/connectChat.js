import { openReconnectingSocket } from '../openReconnectingSocket';

const SEND_TIMEOUT_MS = 15_000;

/**
 * Speaks a ride's chat protocol, and reports what happens as actions of `reduceChat`.
 *
 * @param {object} options
 * @param {string} options.since The `sentAt` up to which the caller already has every message.
 * @param {(since: string) => Promise<{items, nextCursor}>} options.fetchMessagesSince
 * @param {() => void} options.onStatusChange The chat may have become read-only or unavailable.
 */
export function connectChat({
  apiUrl,
  token,
  rideId,
  since,
  fetchMessagesSince,
  dispatch,
  onStatusChange,
}) {
  const unconfirmedSends = new Map();
  let lastSentAt = since;
  let currentConnection = null;

  function stopSending(id) {
    clearTimeout(unconfirmedSends.get(id)?.timer);
    unconfirmedSends.delete(id);
  }

  function failSend(id, errorMessage) {
    stopSending(id);
    dispatch({ type: 'sendFailed', id, errorMessage });
  }

  function receiveMessages(messages) {
    messages.forEach(message => stopSending(message.id));
    dispatch({ type: 'messagesReceived', messages });
  }

  async function fetchMissedMessages() {
    const { items, nextCursor } = await fetchMessagesSince(lastSentAt);
    receiveMessages(items);
    lastSentAt = items.at(-1)?.sentAt ?? lastSentAt;
    if (nextCursor) {
      await fetchMissedMessages();
    }
  }

  async function handleOpen() {
    const connection = { isCaughtUp: false };
    currentConnection = connection;
    dispatch({ type: 'connectionChanged', isInterrupted: false });
    onStatusChange();
    unconfirmedSends.forEach(({ frame }) => socket.sendFrame(frame));
    try {
      await fetchMissedMessages();
      connection.isCaughtUp = true;
    } catch {
      if (connection === currentConnection) {
        socket.reconnectWithBackoff();
      }
    }
  }

  function handleClose() {
    currentConnection = null;
    dispatch({ type: 'connectionChanged', isInterrupted: true });
    onStatusChange();
  }

  const frameHandlers = {
    message(message) {
      receiveMessages([message]);
      // Before the catch-up has finished, earlier messages may still be missing.
      if (currentConnection.isCaughtUp) {
        lastSentAt = message.sentAt;
      }
    },
    duplicate: message => receiveMessages([message]),
    error: ({ id, message }) => {
      failSend(id, message);
      onStatusChange();
    },
    removed: ({ id }) => dispatch({ type: 'messageRemoved', id }),
    readOnly: () => onStatusChange(),
  };

  const socket = openReconnectingSocket({
    url: `${apiUrl}/v1/rides/${rideId}/chat`,
    protocols: [`bearer.${token}`],
    onOpen: handleOpen,
    onClose: handleClose,
    onFrame: ({ type, ...fields }) => frameHandlers[type]?.(fields),
  });

  return {
    /** Sends again after each reconnection until the server confirms, refuses or times out. */
    sendMessage({ id, text }) {
      const frame = { type: 'send', id, rideId, text };
      stopSending(id);
      unconfirmedSends.set(id, { frame, timer: setTimeout(() => failSend(id), SEND_TIMEOUT_MS) });
      dispatch({ type: 'sendStarted', id, text });
      socket.sendFrame(frame);
    },
    reconnectNow: socket.reconnectNow,
    close() {
      currentConnection = null;
      [...unconfirmedSends.keys()].forEach(stopSending);
      socket.close();
    },
  };
}
