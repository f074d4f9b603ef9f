import { EventEmitter, on, once } from 'node:events';
import { onTestFinished } from 'vitest';
import { openSocket } from '../../dev/openSocket.js';
import { testServer } from './testServer.js';

/** `readFrame()` resolves to the next unread frame, and `waitForClose()` to the close code. */
async function openTestSocket(path, options) {
  const emitter = new EventEmitter();
  const frames = on(emitter, 'frame');
  const socket = await openSocket(`${testServer.url}${path}`, {
    ...options,
    onFrame: frame => frame.type !== 'heartbeat' && emitter.emit('frame', frame),
  });
  const closing = once(socket, 'close');
  onTestFinished(() => socket.terminate());

  return {
    socket,
    readFrame: async () => (await frames.next()).value[0],
    waitForClose: async () => (await closing)[0],
  };
}

export async function openChatSocket(rider, ride, socketOptions) {
  const client = await openTestSocket(`/v1/rides/${ride.id}/chat`, {
    token: rider.token,
    ...socketOptions,
  });

  /** Sends a message, and resolves to the next unread frame. */
  function sendText(text, fields) {
    client.socket.send(JSON.stringify({ type: 'send', rideId: ride.id, text, ...fields }));
    return client.readFrame();
  }

  return { ...client, sendText };
}

export function openPushSocket(rider, pushToken) {
  return openTestSocket('/v1/push', { token: rider.token, pushToken });
}
