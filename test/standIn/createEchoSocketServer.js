import { WebSocketServer } from 'ws';

/**
 * An in-process socket server on `httpServer`. It holds no business rules: it repeats each `send`
 * frame as a `message` from `sender` to every socket on the same path.
 */
export function createEchoSocketServer(httpServer, sender) {
  const server = new WebSocketServer({ server: httpServer });
  const upgradeRequests = [];
  const receivedFrames = [];
  let isEchoing = true;

  function broadcastFrame(frame, path) {
    for (const socket of server.clients) {
      if (!path || socket.path === path) {
        socket.send(JSON.stringify(frame));
      }
    }
  }

  server.on('connection', (socket, { url, headers }) => {
    upgradeRequests.push({ url, protocols: headers['sec-websocket-protocol'].split(',') });
    socket.path = url;
    socket.on('message', data => {
      const frame = JSON.parse(data);
      receivedFrames.push(frame);
      if (isEchoing) {
        broadcastFrame({ ...frame, ...sender, type: 'message', sentAt: new Date() }, url);
      }
    });
  });

  function disconnectClients(closeCode = 1012) {
    server.clients.forEach(socket => socket.close(closeCode));
  }

  return {
    upgradeRequests,
    receivedFrames,
    broadcastFrame,
    disconnectClients,
    countClients: () => server.clients.size,
    setEchoing(nextIsEchoing) {
      isEchoing = nextIsEchoing;
    },
    stop() {
      server.clients.forEach(socket => socket.terminate());
      server.close();
    },
  };
}
