import { sendFrame } from './connections.js';

// Under the usual 60 s idle timeout of a reverse proxy.
const HEARTBEAT_INTERVAL_MS = 25_000;

/** Drops each connection that leaves a ping unanswered for one interval. Returns a stop function. */
export function startHeartbeat(registry) {
  const socketsAwaitingPong = new WeakSet();

  function checkConnection(connection) {
    const { socket } = connection;
    if (socketsAwaitingPong.has(socket)) {
      socket.terminate();
      return;
    }
    socketsAwaitingPong.add(socket);
    socket.once('pong', () => socketsAwaitingPong.delete(socket));
    socket.ping();
    // The WebSocket API hides pings from JavaScript, so a client detects silence by this frame.
    sendFrame(connection, { type: 'heartbeat' });
  }

  const timer = setInterval(
    () => registry.listAll().forEach(checkConnection),
    HEARTBEAT_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
