import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildChatMessage, CHAT_RIDE_ID, KENJI_ID } from '../../../test/factories/messaging';
import { TEST_TOKEN } from '../../../test/preparePhone';
import { renderScreen } from '../../../test/renderScreen';
import { ECHO_SENDER_ID, socketServer } from '../../../test/socketServer';
import { RideChatScreen } from './RideChatScreen';

const CHAT = {
  rideId: CHAT_RIDE_ID,
  title: 'Miura coast loop',
  timeZone: 'Asia/Tokyo',
  joinedCount: 4,
  maxMessageLength: 1000,
  readOnlyCode: null,
};

async function openChat({ chat, history = [] } = {}) {
  apiServer.respond('getChat', { ...CHAT, ...chat });
  apiServer.respondByDefault('listChatMessages', ({ query }) => ({
    items: query.since ? [] : history,
  }));
  const phone = await renderScreen(RideChatScreen, {
    params: { rideId: CHAT_RIDE_ID },
    profile: { id: ECHO_SENDER_ID },
  });
  await waitFor(() =>
    expect(apiServer.listRequests('listChatMessages').some(({ query }) => query.since)).toBe(true),
  );
  return phone;
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function sendText(text) {
  typeText(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function sendRefusedText(text) {
  socketServer.setEchoing(false);
  sendText(text);
  await waitFor(() => expect(socketServer.receivedFrames).toHaveLength(1));
  const [{ id }] = socketServer.receivedFrames;
  socketServer.broadcastFrame({
    type: 'error',
    id,
    code: 'RATE_LIMITED',
    message: 'Too many attempts.',
  });
  await screen.findByText('Too many attempts.');
  socketServer.setEchoing(true);
}

describe('receiving', () => {
  it('sends the token as a subprotocol, not in the URL', async () => {
    await openChat();

    expect(socketServer.upgradeRequests).toEqual([
      { url: `/v1/rides/${CHAT_RIDE_ID}/chat`, protocols: ['ashinami.v1', `bearer.${TEST_TOKEN}`] },
    ]);
  });

  it('replaces the empty state with a message from the socket', async () => {
    await openChat();
    expect(screen.getByText('No messages yet')).toBeOnTheScreen();

    socketServer.broadcastFrame({ type: 'message', ...buildChatMessage() });

    expect(await screen.findByText('Meet at 7')).toBeOnTheScreen();
  });

  it('moves the read marker to the latest message', async () => {
    await openChat({ history: [buildChatMessage({ sentAt: '2026-05-16T03:00:00.007Z' })] });

    await waitFor(() =>
      expect(apiServer.listRequests('markChatRead')).toMatchObject([
        { body: { sentAt: '2026-05-16T03:00:00.007Z' } },
      ]),
    );
  });

  it("separates days at midnight in the rider's time zone", async () => {
    await openChat({
      history: [
        buildChatMessage({ sentAt: '2026-05-16T15:01:00.000Z' }),
        buildChatMessage({ sentAt: '2026-05-16T14:59:00.000Z' }),
      ],
    });

    expect(screen.getByText(/^Saturday 16 May/)).toBeOnTheScreen();
    expect(screen.getByText(/^Sunday 17 May/)).toBeOnTheScreen();
  });

  it("shows a rider's name once for consecutive messages", async () => {
    await openChat({
      history: [buildChatMessage({ sentAt: '2026-05-16T03:01:00.000Z' }), buildChatMessage()],
    });

    expect(screen.getAllByText('Kenji')).toHaveLength(1);
  });

  it('loads older messages at the end of the list', async () => {
    apiServer.respond('listChatMessages', ({ query }) => {
      if (query.since) {
        return { items: [] };
      }
      return query.cursor
        ? { items: [buildChatMessage({ text: 'Older', sentAt: '2026-05-01T00:00:00.000Z' })] }
        : { items: [buildChatMessage()], nextCursor: 'second-page' };
    });
    await openChat();

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  it('drops a message that a curator removed', async () => {
    const message = buildChatMessage();
    await openChat({ history: [message] });

    socketServer.broadcastFrame({ type: 'removed', id: message.id });

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('drops a received message that a refetch omits, as it does after a block', async () => {
    const { adapters } = await openChat();
    socketServer.broadcastFrame({ type: 'message', ...buildChatMessage() });
    await screen.findByText('Meet at 7');

    act(() => adapters.networkStatus.emit(false));
    act(() => adapters.networkStatus.emit(true));

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('names the sender of a message to screen readers', async () => {
    await openChat({ history: [buildChatMessage()] });

    expect(screen.getByLabelText('Kenji, Meet at 7')).toBeOnTheScreen();
  });

  it("opens the sender's page from a long press", async () => {
    const { onNavigate } = await openChat({ history: [buildChatMessage()] });

    fireEvent(screen.getByText('Meet at 7'), 'longPress');
    fireEvent.press(screen.getByText('View rider'));

    expect(onNavigate).toHaveBeenCalledWith('Rider', { userId: KENJI_ID });
  });
});

describe('sending', () => {
  it('shows a message as sending, then as sent', async () => {
    await openChat();

    sendText(' On my way ');

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
    expect(socketServer.receivedFrames).toMatchObject([
      { type: 'send', rideId: CHAT_RIDE_ID, text: 'On my way' },
    ]);
  });

  it('retries a refused message under the same id', async () => {
    await openChat();
    await sendRefusedText('On my way');

    fireEvent.press(screen.getByText('Retry'));

    await screen.findByText(/^Sent /);
    expect(socketServer.receivedFrames[1]).toEqual(socketServer.receivedFrames[0]);
  });

  it('deletes a refused message', async () => {
    await openChat();
    await sendRefusedText('On my way');

    fireEvent.press(screen.getByText('Delete'));

    expect(screen.queryByText('On my way')).toBeNull();
  });

  it.each([
    [1000, '0 characters left', false],
    [1001, '1 character too long', true],
  ])('counts %i emoji as "%s"', async (emojiCount, hint, disabled) => {
    await openChat();

    typeText('🚲'.repeat(emojiCount));

    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  it('is disabled offline, while the history stays', async () => {
    const { adapters } = await openChat({ history: [buildChatMessage()] });
    typeText('On my way');

    act(() => adapters.networkStatus.emit(false));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Meet at 7')).toBeOnTheScreen();
  });

  it('asks before a draft is lost', async () => {
    await openChat();
    typeText('On my way');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: /Discard/ })).toBeOnTheScreen();
  });
});

describe('losing access', () => {
  it('replaces the composer with the reason when the ride is cancelled', async () => {
    await openChat();

    apiServer.respond('getChat', { ...CHAT, readOnlyCode: 'CHAT_CANCELLED' });
    socketServer.broadcastFrame({ type: 'readOnly', code: 'CHAT_CANCELLED' });

    expect(await screen.findByText('The ride was cancelled.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('explains that the chat of an old ride is read-only', async () => {
    await openChat({ chat: { readOnlyCode: 'CHAT_EXPIRED' } });

    expect(screen.getByText('The ride ended more than 7 days ago.')).toBeOnTheScreen();
  });

  it('hides the messages from a rider who was removed from the ride', async () => {
    await openChat({ history: [buildChatMessage()] });

    apiServer.refuse('getChat', { status: 403, message: 'For joined riders only.' });
    socketServer.disconnectClients(4403);

    expect(await screen.findByText('For joined riders only.')).toBeOnTheScreen();
    expect(screen.queryByText('Meet at 7')).toBeNull();
  });
});
