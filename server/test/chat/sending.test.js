import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { removeMessage } from '../../src/services/chat/removeMessages.js';
import { createChat, createMessage } from '../factories/chats.js';
import { advanceTime, setTime } from '../support/clock.js';
import { openChatSocket } from '../support/sockets.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function openParticipantSocket(rideFields) {
  const chat = await createChat(rideFields);
  return { ...chat, ...(await openChatSocket(chat.participant, chat.ride)) };
}

describe('delivery', () => {
  it("delivers a message to another participant's socket", async () => {
    const { ride, organiser, readFrame } = await openParticipantSocket();
    const sender = await openChatSocket(organiser, ride);

    await sender.sendText('Meet at 7');

    expect(await readFrame()).toEqual({
      type: 'message',
      id: expect.any(String),
      rideId: ride.id,
      senderId: organiser.id,
      senderName: 'Kenji',
      senderPhotoId: null,
      text: 'Meet at 7',
      sentAt: '2027-01-14T03:00:00.000Z',
    });
  });

  it("delivers nothing from another ride's chat", async () => {
    const { ride, organiser, readFrame } = await openParticipantSocket();
    const otherChat = await createChat();

    await createMessage(otherChat.organiser, otherChat.ride, 'Other ride');
    await createMessage(organiser, ride, 'This ride');

    expect((await readFrame()).text).toBe('This ride');
  });

  it('keeps the order of frames that are sent without waiting', async () => {
    const { sendText } = await openParticipantSocket();
    const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}`);

    const frames = await Promise.all(texts.map(text => sendText(text)));

    expect(frames.map(frame => frame.text)).toEqual(texts);
  });

  it('increases sentAt by 1 ms when the clock goes backward', async () => {
    const { sendText } = await openParticipantSocket();
    await sendText('First');
    advanceTime({ seconds: -5 });

    expect((await sendText('Second')).sentAt).toBe('2027-01-14T03:00:00.001Z');
  });

  it('tells open sockets that a message was removed', async () => {
    const { ride, sendText, readFrame } = await openParticipantSocket();
    const { id } = await sendText('Spam');

    await removeMessage(testServer.database, id);

    expect(await readFrame()).toEqual({ type: 'removed', rideId: ride.id, id });
  });
});

describe('a resent frame', () => {
  it('is stored once and answered with the original', async () => {
    const { ride, participant, sendText } = await openParticipantSocket();
    const id = randomUUID();
    const original = await sendText('Meet at 7', { id });

    const reply = await sendText('Meet at 7', { id });

    expect(reply).toEqual({ ...original, type: 'duplicate' });
    expect((await participant.get(`/v1/rides/${ride.id}/messages`)).body.items).toHaveLength(1);
  });

  it('is answered with the original after the chat has become read-only', async () => {
    const { ride, organiser, sendText, readFrame } = await openParticipantSocket();
    const { id } = await sendText('Meet at 7');
    await organiser.post(`/v1/rides/${ride.id}/cancel`);
    await readFrame();

    expect(await sendText('Meet at 7', { id })).toMatchObject({ type: 'duplicate', id });
  });

  it('does not restore a removed message', async () => {
    const { sendText, readFrame } = await openParticipantSocket();
    const { id } = await sendText('Spam');
    await removeMessage(testServer.database, id);
    await readFrame();

    expect(await sendText('Spam', { id })).toMatchObject({ id, code: 'MESSAGE_REMOVED' });
  });

  it("is refused when its id belongs to another rider's message", async () => {
    const { sendText } = await openParticipantSocket();
    const otherChat = await createChat();
    const { id, text } = await createMessage(otherChat.organiser, otherChat.ride);

    expect(await sendText(text, { id })).toMatchObject({ id, code: 'IDEMPOTENCY_KEY_REUSED' });
  });
});

describe('limits', () => {
  it('accepts 1,000 emoji, which are 2,000 UTF-16 code units', async () => {
    const { sendText } = await openParticipantSocket();

    expect((await sendText('🚲'.repeat(1000))).text).toBe('🚲'.repeat(1000));
  });

  it('keeps the invisible characters inside an emoji', async () => {
    const { sendText } = await openParticipantSocket();

    expect((await sendText('🚴\u200d♀\ufe0f')).text).toBe('🚴\u200d♀\ufe0f');
  });

  it.each([
    ['1,001 characters', 'あ'.repeat(1001)],
    ['only white space', ' \n '],
    ['only a zero-width space', '\u200b'],
    ['only a Hangul filler', '\u3164'],
    ['only a blank braille pattern', '\u2800'],
    ['only joiners, selectors and direction marks', '\u200d \ufe0f\u200e'],
    ['a NUL character', 'a\u0000b'],
  ])('refuses text with %s', async (_description, text) => {
    const { sendText } = await openParticipantSocket();

    expect(await sendText(text)).toMatchObject({ type: 'error', code: 'INVALID_MESSAGE_TEXT' });
  });

  it('refuses an objectionable word, and names it', async () => {
    const { sendText } = await openParticipantSocket();

    expect(await sendText('Move, Wanker!')).toMatchObject({
      code: 'OBJECTIONABLE_TEXT',
      message: '“wanker” could offend other riders. Please reword this.',
    });
  });

  it.each(['{', 'null', '{"type":"typing"}'])('refuses the frame %s', async data => {
    const { socket, readFrame } = await openParticipantSocket();

    socket.send(data);

    expect((await readFrame()).code).toBe('MALFORMED_REQUEST');
  });

  it("refuses a rideId other than the socket's", async () => {
    const { sendText } = await openParticipantSocket();

    expect((await sendText('Hello', { rideId: randomUUID() })).code).toBe('MALFORMED_REQUEST');
  });

  it('closes the socket on a frame over 16 KiB', async () => {
    const { socket, waitForClose } = await openParticipantSocket();

    socket.send('x'.repeat(16 * 1024 + 1));

    expect(await waitForClose()).toBe(1009);
  });

  it('refuses the 121st frame in a minute', async () => {
    const { sendText } = await openParticipantSocket();
    await Promise.all(Array.from({ length: 119 }, () => sendText('')));

    expect((await sendText('Frame 120')).type).toBe('message');
    expect((await sendText('Frame 121')).code).toBe('RATE_LIMITED');
  });
});

describe('a read-only chat', () => {
  it('is announced to open sockets when the ride is cancelled', async () => {
    const { ride, organiser, readFrame } = await openParticipantSocket();

    await organiser.post(`/v1/rides/${ride.id}/cancel`);

    expect(await readFrame()).toEqual({
      type: 'readOnly',
      rideId: ride.id,
      code: 'CHAT_CANCELLED',
    });
  });

  it('refuses a message after a cancellation', async () => {
    const { ride, organiser } = await createChat();
    await organiser.post(`/v1/rides/${ride.id}/cancel`);

    await expect(createMessage(organiser, ride)).rejects.toThrow('CHAT_CANCELLED');
  });

  it.each([
    ['2027-01-23T05:59:59.999Z', { type: 'message' }],
    ['2027-01-23T06:00:00.000Z', { type: 'error', code: 'CHAT_EXPIRED' }],
  ])('begins 7 days and 6 hours after the start: at %s gives %o', async (time, expected) => {
    const { sendText } = await openParticipantSocket({ startAt: new Date('2027-01-16T00:00:00Z') });
    setTime(time);

    expect(await sendText('Thanks, all')).toMatchObject(expected);
  });
});
