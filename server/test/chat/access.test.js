import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createSession } from '../../src/services/auth/sessions.js';
import { closeAccountSockets } from '../../src/services/socketEvents.js';
import { createChat, createMessage } from '../factories/chats.js';
import { createBlock } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { openChatSocket } from '../support/sockets.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe('opening a chat socket', () => {
  it('answers 401 to an unknown token', async () => {
    const ride = await createRide();

    await expect(openChatSocket({ token: 'unknown' }, ride)).rejects.toThrow('401');
  });

  it('answers 403 to a rider who has not joined', async () => {
    const ride = await createRide();

    await expect(openChatSocket(await createRider(), ride)).rejects.toThrow('403');
  });

  it('answers 404 to a rider who may not see the ride', async () => {
    const ride = await createRide({ visibility: 'friends' });

    await expect(openChatSocket(await createRider(), ride)).rejects.toThrow('404');
  });

  it('answers 404 to a ride id that is not a UUID', async () => {
    await expect(openChatSocket(await createRider(), { id: 'latest' })).rejects.toThrow('404');
  });

  it("answers 429 to a rider's 21st socket", async () => {
    const { ride, participant } = await createChat();
    await Promise.all(Array.from({ length: 20 }, () => openChatSocket(participant, ride)));

    await expect(openChatSocket(participant, ride)).rejects.toThrow('429');
  });

  it('selects the subprotocol that holds no token', async () => {
    const { ride, participant } = await createChat();

    expect((await openChatSocket(participant, ride)).socket.protocol).toBe('ashinami.v1');
  });

  it('accepts the token in an Authorization header', async () => {
    const { ride, participant } = await createChat();
    const socket = new WebSocket(`${testServer.url}/v1/rides/${ride.id}/chat`, {
      headers: { Authorization: `Bearer ${participant.token}` },
    });

    await once(socket, 'open');

    expect(socket.readyState).toBe(WebSocket.OPEN);
    socket.close();
  });
});

describe('an open chat socket', () => {
  it('closes when the rider leaves the ride', async () => {
    const { ride, participant } = await createChat();
    const { waitForClose } = await openChatSocket(participant, ride);

    await participant.post(`/v1/rides/${ride.id}/leave`);

    expect(await waitForClose()).toBe(4403);
  });

  it("closes on sign-out, while the rider's other session stays connected", async () => {
    const { ride, participant } = await createChat();
    const token = await createSession(testServer.database, {
      userId: participant.id,
      now: new Date(),
    });
    const signedOutClient = await openChatSocket(participant, ride);
    const otherClient = await openChatSocket({ token }, ride);

    await participant.delete('/v1/auth/sessions/current');

    expect(await signedOutClient.waitForClose()).toBe(4401);
    expect((await otherClient.sendText('Still here')).type).toBe('message');
  });

  it('closes with the account', async () => {
    const { ride, participant } = await createChat();
    const { waitForClose } = await openChatSocket(participant, ride);

    await closeAccountSockets(testServer.database, participant.id);

    expect(await waitForClose()).toBe(4401);
  });
});

describe.each(['blocker', 'blocked rider'])('for the %s', role => {
  async function createChatWithBlock() {
    const { ride, organiser, participant: reader } = await createChat();
    const writer = await createRider();
    await writer.post(`/v1/rides/${ride.id}/join`);
    const { readFrame } = await openChatSocket(reader, ride);
    await (role === 'blocker' ? createBlock(reader, writer) : createBlock(writer, reader));
    await createMessage(writer, ride, 'Hidden');
    await createMessage(organiser, ride, 'Visible');
    return { ride, reader, readFrame };
  }

  it("an open socket omits the other rider's messages", async () => {
    const { readFrame } = await createChatWithBlock();

    expect((await readFrame()).text).toBe('Visible');
  });

  it("the history omits the other rider's messages", async () => {
    const { ride, reader } = await createChatWithBlock();

    expect((await reader.get(`/v1/rides/${ride.id}/messages`)).body.items).toMatchObject([
      { text: 'Visible' },
    ]);
  });

  it("the unread count omits the other rider's messages", async () => {
    const { ride, reader } = await createChatWithBlock();

    expect((await reader.get(`/v1/rides/${ride.id}/chat`)).body.unreadCount).toBe(1);
  });
});

it.each(['chat', 'messages'])('refuses GET /%s to a rider who has left', async resource => {
  const { ride, participant } = await createChat();
  await participant.post(`/v1/rides/${ride.id}/leave`);

  const response = await participant.get(`/v1/rides/${ride.id}/${resource}`);

  expect(response.body.code).toBe('CHAT_PARTICIPANTS_ONLY');
});
