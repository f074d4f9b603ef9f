import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { openSocket } from '../../dev/openSocket.js';

const RECONNECT_DELAY_MS = 100;

/**
 * A minimal client of the chat protocol that moves to the next of `serverUrls` when it loses its
 * socket. It appends messages as they arrive and never sorts them, so a gap, a repeat or a
 * reordering by the server shows in `messages`.
 */
export function createReconnectingClient({ serverUrls, token, rideId }) {
  const client = { messages: [], connectionCount: 0, sendText };
  const unconfirmedFrames = new Map();
  let socket = null;
  let isStopped = false;

  function appendMessage(message) {
    client.messages.push(message);
    unconfirmedFrames.delete(message.id);
  }

  function getLastSentAt() {
    return client.messages.at(-1)?.sentAt ?? '2000-01-01T00:00:00.000Z';
  }

  async function fetchMissedMessages(serverUrl) {
    const { body } = await supertest(serverUrl)
      .get(`/v1/rides/${rideId}/messages`)
      .query({ since: getLastSentAt() })
      .auth(token, { type: 'bearer' });
    body.items.forEach(appendMessage);
    if (body.nextCursor) {
      await fetchMissedMessages(serverUrl);
    }
  }

  async function runConnection(serverUrl) {
    const bufferedFrames = [];
    let caughtUpSentAt = null;
    function handleFrame(frame) {
      if (caughtUpSentAt === null) {
        bufferedFrames.push(frame);
      } else if (frame.type === 'message' && frame.sentAt > caughtUpSentAt) {
        appendMessage(frame);
      }
    }

    const newSocket = await openSocket(`${serverUrl}/v1/rides/${rideId}/chat`, {
      token,
      onFrame: handleFrame,
    });
    const closing = once(newSocket, 'close');
    await fetchMissedMessages(serverUrl);
    caughtUpSentAt = getLastSentAt();
    bufferedFrames.forEach(handleFrame);

    socket = newSocket;
    client.connectionCount += 1;
    unconfirmedFrames.forEach(frame => socket.send(frame));
    await closing;
  }

  async function maintainConnection() {
    for (let attemptIndex = 0; !isStopped; attemptIndex += 1) {
      // A refused or broken connection is the condition under test.
      await Promise.allSettled([runConnection(serverUrls[attemptIndex % serverUrls.length])]);
      socket = null;
      await setTimeout(RECONNECT_DELAY_MS);
    }
  }

  function sendText(text) {
    const id = randomUUID();
    const frame = JSON.stringify({ type: 'send', id, rideId, text });
    unconfirmedFrames.set(id, frame);
    socket?.send(frame);
  }

  onTestFinished(() => {
    isStopped = true;
    socket?.terminate();
  });
  maintainConnection();
  return client;
}
