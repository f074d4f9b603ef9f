import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Forwards a free loopback port to `target`, a `{host, port}`, with faults that last until
 * `restoreTraffic`. A connection that has lost data stays open, and silent in that direction.
 */
export async function startLoopbackProxy(target) {
  const clientSockets = new Set();
  let droppedDirections = [];
  let isRefusing = false;

  function forwardData(source, destination, direction) {
    let hasLostData = false;
    source.on('data', data => {
      hasLostData ||= droppedDirections.includes(direction);
      if (!hasLostData) {
        destination.write(data);
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.end());
  }

  const server = createServer({ noDelay: true }, clientSocket => {
    if (isRefusing) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect({ ...target, noDelay: true });
    clientSockets.add(clientSocket);
    forwardData(clientSocket, targetSocket, 'upstream');
    forwardData(targetSocket, clientSocket, 'downstream');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    isRefusing = true;
    clientSockets.forEach(socket => socket.destroy());
    clientSockets.clear();
  }

  return {
    host: `127.0.0.1:${server.address().port}`,
    cutConnections,
    dropTraffic(directions = ['upstream', 'downstream']) {
      droppedDirections = directions;
    },
    restoreTraffic() {
      droppedDirections = [];
      isRefusing = false;
    },
    stop() {
      cutConnections();
      server.close();
    },
  };
}
