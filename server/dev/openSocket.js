import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens a socket as the app does. Rejects with "Unexpected server response: <status>" if refused. */
export async function openSocket(url, { token, pushToken, onFrame, ...socketOptions }) {
  const protocols = ['ashinami.v1', `bearer.${token}`, ...(pushToken ? [`push.${pushToken}`] : [])];
  const socket = new WebSocket(url, protocols, socketOptions);
  socket.on('message', data => onFrame(JSON.parse(data)));
  await once(socket, 'open');
  return socket;
}
