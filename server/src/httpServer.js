import { once } from 'node:events';
import { createServer } from 'node:http';
import { startSocketServer } from './realtime/socketServer.js';
import { StartupError } from './StartupError.js';

// Longer than the usual 60 s of a reverse proxy, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Returns a set that always holds the responses in progress. */
function trackOpenResponses(server) {
  const openResponses = new Set();
  server.on('request', (_request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
  });
  return openResponses;
}

function disableKeepAlive(response) {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

/** Resolves to `{port, stop}`. `stop` lets running requests finish. */
export async function startHttpServer(app, dependencies) {
  const { host, port } = dependencies.configuration;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const openResponses = trackOpenResponses(server);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${port} (${error.code}): free it, or set PORT.`);
  }
  const socketServer = await startSocketServer(server, dependencies);

  async function stopHttpServer() {
    // `close` ends idle connections only. A busy one would accept further requests until the
    // timeout.
    openResponses.forEach(disableKeepAlive);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(server.close(), 'close'), socketServer.stop()]);
    clearTimeout(timeout);
  }

  return { port: server.address().port, stop: stopHttpServer };
}
