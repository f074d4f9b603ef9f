import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { HttpError } from '../HttpError.js';
import { authorizeUpgrade } from './authorizeUpgrade.js';
import { receiveChatFrames } from './chatChannel.js';
import { CLOSE_CODES, closeConnections, createConnectionRegistry } from './connections.js';
import { createEventDispatcher } from './createEventDispatcher.js';
import { describeRefusal } from './describeRefusal.js';
import { startEventListener } from './eventListener.js';
import { startHeartbeat } from './heartbeat.js';

const SUBPROTOCOL = 'ashinami.v1';
// 1,000 code points take up to 12,000 bytes as JSON escapes.
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_CONNECTIONS_PER_RIDER = 20;
const CLOSE_TIMEOUT_MS = 2000;

function refuseUpgrade(stream, { status, code, message }) {
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}

/** Serves the chat and push WebSockets on `httpServer`. Resolves to `{stop}`. */
export async function startSocketServer(httpServer, dependencies) {
  const { configuration, logger } = dependencies;
  const registry = createConnectionRegistry();
  const requestReconnection = () => closeConnections(registry.listAll(), CLOSE_CODES.reconnect);
  const logClientError = error => logger.debug({ err: error }, 'Socket closed by a client error');

  const eventListener = await startEventListener({
    databaseUrl: configuration.databaseUrl,
    logger,
    onEvent: createEventDispatcher(dependencies, registry),
    onInterruption: requestReconnection,
  });
  const stopHeartbeat = startHeartbeat(registry);
  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: protocols => protocols.has(SUBPROTOCOL) && SUBPROTOCOL,
  });

  function acceptConnection(connection) {
    registry.addConnection(connection);
    connection.socket.on('error', logClientError);
    if (connection.rideId) {
      receiveChatFrames(dependencies, connection).catch(logClientError);
    }
  }

  async function upgradeConnection(request, stream, head) {
    const access = await authorizeUpgrade(dependencies, request);
    if (!eventListener.isListening()) {
      throw new HttpError(503, 'SERVICE_UNAVAILABLE');
    }
    if (registry.listByUser(access.userId).length >= MAX_CONNECTIONS_PER_RIDER) {
      throw new HttpError(429, 'TOO_MANY_CONNECTIONS');
    }
    webSocketServer.handleUpgrade(request, stream, head, socket =>
      acceptConnection({ ...access, socket }),
    );
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', logClientError);
    upgradeConnection(request, stream, head).catch(error =>
      refuseUpgrade(stream, describeRefusal(error, { logger, language: 'en' })),
    );
  });

  async function stopSocketServer() {
    stopHeartbeat();
    requestReconnection();
    await eventListener.stop();
  }

  return { stop: stopSocketServer };
}
