const MAX_BUFFERED_BYTES = 1024 * 1024;

/** After 4401 and 4403, which mirror the HTTP statuses, a client does not reconnect. */
export const CLOSE_CODES = { reconnect: 1012, unauthenticated: 4401, forbidden: 4403 };

/**
 * @typedef {object} Connection
 * @property {import('ws').WebSocket} socket
 * @property {string} topic Names what it receives: one ride's chat, or one rider's notifications.
 * @property {string} userId
 * @property {string} sessionId
 * @property {string} language
 * @property {boolean} [isClosedByServer]
 */

/** Terminates a connection whose send buffer is full. The client reconnects and refetches. */
export function sendFrame({ socket }, frame) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
    return;
  }
  socket.send(JSON.stringify(frame));
}

export function broadcastFrame(connections, frame) {
  connections.forEach(connection => sendFrame(connection, frame));
}

export function closeConnections(connections, closeCode) {
  for (const connection of connections) {
    connection.isClosedByServer = true;
    connection.socket.close(closeCode);
  }
}

/** The open connections of this process. */
export function createConnectionRegistry() {
  const connections = new Set();
  const connectionsByTopic = new Map();

  function removeConnection(connection) {
    const subscribers = connectionsByTopic.get(connection.topic);
    connections.delete(connection);
    subscribers.delete(connection);
    if (subscribers.size === 0) {
      connectionsByTopic.delete(connection.topic);
    }
  }

  /** @param {Connection} connection */
  function addConnection(connection) {
    const subscribers = connectionsByTopic.get(connection.topic) ?? new Set();
    connections.add(connection);
    connectionsByTopic.set(connection.topic, subscribers.add(connection));
    connection.socket.once('close', () => removeConnection(connection));
  }

  return {
    addConnection,
    listAll: () => [...connections],
    listByTopic: topic => [...(connectionsByTopic.get(topic) ?? [])],
    listByUser: userId => [...connections].filter(connection => connection.userId === userId),
    listBySession: sessionId =>
      [...connections].filter(connection => connection.sessionId === sessionId),
  };
}
