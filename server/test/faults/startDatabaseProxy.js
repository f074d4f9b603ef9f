import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Forwards a loopback port to PostgreSQL until the test ends. `stop` drops every connection and
 * closes the port, as a database that went down does; `start` opens the same port again.
 */
export async function startDatabaseProxy(targetDatabaseUrl) {
  const target = new URL(targetDatabaseUrl);
  const clientSockets = new Set();
  const server = createServer({ noDelay: true }, clientSocket => {
    const port = target.port || DEFAULT_POSTGRES_PORT;
    const databaseSocket = connect({ host: target.hostname, port, noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  function stopProxy() {
    server.close();
    clientSockets.forEach(socket => socket.destroy());
    clientSockets.clear();
  }

  onTestFinished(stopProxy);
  return {
    databaseUrl: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop: stopProxy,
  };
}
