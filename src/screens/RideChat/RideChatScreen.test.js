import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { seedChatMessages } from '../../../test/chats';
import {
  buildChatMessage,
  buildChatMessages,
  CHAT_RIDE_ID,
  KENJI_ID,
} from '../../../test/factories/messaging';
import { buildRide } from '../../../test/factories/rides';
import { TEST_TOKEN, waitUntilStored } from '../../../test/preparePhone';
import { renderScreen } from '../../../test/renderScreen';
import { ECHO_SENDER_ID, socketServer } from '../../../test/socketServer';
import { ChatConnections } from '../../data/chat/ChatConnections';
import { RideChatScreen } from './RideChatScreen';

const CHAT = {
  rideId: CHAT_RIDE_ID,
  timeZone: 'Asia/Tokyo',
  maxMessageLength: 1000,
  readOnlyCode: null,
};

function ConnectedChatScreen(props) {
  return (
    <>
      <RideChatScreen {...props} />
      <ChatConnections />
    </>
  );
}

function renderChat(options) {
  return renderScreen(ConnectedChatScreen, {
    params: { rideId: CHAT_RIDE_ID },
    profile: { id: ECHO_SENDER_ID },
    ...options,
  });
}

async function openChat({ chat, ride, history = [], accountValues } = {}) {
  apiServer.respond('getChat', { ...CHAT, ...chat });
  apiServer.respond('getRide', buildRide({ id: CHAT_RIDE_ID, ...ride }));
  seedChatMessages(history);
  const phone = await renderChat({ accountValues });
  await waitFor(() =>
    expect(apiServer.listRequests('listChatMessages').some(({ query }) => query.since)).toBe(true),
  );
  return phone;
}

async function restartOffline(adapters) {
  await waitUntilStored(adapters, 'offlineCache', 'getChat');
  screen.unmount();
  adapters.networkStatus.emit(false);
  await renderChat({ adapters });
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
    code: 'REFUSED',
    message: 'Please reword this.',
  });
  await screen.findByText('Please reword this.');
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
    await openChat({ history: buildChatMessages(60) });

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(60));
  });

  it("shows Ride detail's meeting point", async () => {
    await openChat({ chat: { meetLabel: 'Zushi Station' }, ride: { meetLabel: 'Hayama Marina' } });

    expect(await screen.findByText('Hayama Marina')).toBeOnTheScreen();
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

  it('moves a refused message to the composer, after the typed text', async () => {
    await openChat();
    await sendRefusedText('On my way');
    typeText('Sorry');

    fireEvent.press(screen.getByText('Edit'));

    expect(screen.getByLabelText('Message')).toHaveProp('value', 'Sorry\nOn my way');
    expect(screen.queryByText('Please reword this.')).toBeNull();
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

  it.each(['\u200b', '\u3164', '\u2800', '\u200d \ufe0f\u200e'])(
    'is disabled for invisible text %#',
    async text => {
      await openChat();

      typeText(text);

      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    },
  );

  it('is disabled while 20 messages are unsent', async () => {
    const chatOutbox = buildChatMessages(20).map(({ id, rideId, text }) => ({ id, rideId, text }));
    socketServer.setEchoing(false);
    await openChat({ accountValues: { chatOutbox } });

    typeText('On my way');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText(/^You can send more once/)).toBeOnTheScreen();
  });
});

describe('a message that arrives while the list is scrolled up', () => {
  const [NEW_MESSAGE, SEEN_MESSAGE] = buildChatMessages(2);

  function scrollList(y) {
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 3000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
  }

  function expectReadMarkers(...messages) {
    const expected = messages.map(({ sentAt }) => ({ body: { sentAt } }));
    return waitFor(() => expect(apiServer.listRequests('markChatRead')).toMatchObject(expected));
  }

  async function receiveUnseenMessage() {
    await openChat({ history: [SEEN_MESSAGE] });
    await expectReadMarkers(SEEN_MESSAGE);
    scrollList(400);
    socketServer.broadcastFrame({ type: 'message', ...NEW_MESSAGE });
    await screen.findByRole('button', { name: '1 new message' });
  }

  it('stays unread, and resends the earlier marker to get the unread count', async () => {
    await receiveUnseenMessage();

    await expectReadMarkers(SEEN_MESSAGE, SEEN_MESSAGE);
  });

  it('is read once the list is back at the latest message', async () => {
    await receiveUnseenMessage();

    scrollList(0);

    await expectReadMarkers(SEEN_MESSAGE, SEEN_MESSAGE, NEW_MESSAGE);
    expect(screen.queryByText('1 new message')).toBeNull();
  });
});

describe('after a restart offline', () => {
  it('shows a message that came through the socket', async () => {
    const { adapters } = await openChat();
    socketServer.broadcastFrame({ type: 'message', ...buildChatMessage() });
    await waitUntilStored(adapters, 'chatMessages', 'Meet at 7');

    await restartOffline(adapters);

    expect(await screen.findByText('Meet at 7')).toBeOnTheScreen();
  });

  it('shows the typed text', async () => {
    const { adapters } = await openChat();
    typeText('On my way');
    await waitUntilStored(adapters, 'accountData', 'On my way');

    await restartOffline(adapters);

    expect(await screen.findByDisplayValue('On my way')).toBeOnTheScreen();
  });

  it('sends an unconfirmed message under the same id once the network returns', async () => {
    const { adapters } = await openChat();
    socketServer.setEchoing(false);
    sendText('On my way');
    await waitUntilStored(adapters, 'accountData', 'On my way');
    await restartOffline(adapters);
    await screen.findByText('Waiting to send');
    socketServer.setEchoing(true);

    act(() => adapters.networkStatus.emit(true));

    await screen.findByText(/^Sent /);
    expect(socketServer.receivedFrames[1]).toEqual(socketServer.receivedFrames[0]);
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

  async function loseAccessWhileSending(text) {
    await openChat();
    socketServer.setEchoing(false);
    sendText(text);
    apiServer.refuse('getChat', { status: 403, code: 'CHAT_PARTICIPANTS_ONLY' });
    socketServer.disconnectClients(4403);
    await screen.findByText('Not sent to the chat');
  }

  it('shows a removed rider their unsent message', async () => {
    await loseAccessWhileSending('On my way');

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });

  it('lets a removed rider delete their unsent message', async () => {
    await loseAccessWhileSending('On my way');

    fireEvent.press(screen.getByText('Delete'));

    expect(screen.queryByText('On my way')).toBeNull();
  });

  it('shows the draft of a read-only chat', async () => {
    const chatDrafts = [{ rideId: CHAT_RIDE_ID, text: 'On my way' }];

    await openChat({ chat: { readOnlyCode: 'CHAT_CANCELLED' }, accountValues: { chatDrafts } });

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });

  it('hides the messages from a rider who was removed from the ride', async () => {
    await openChat({ history: [buildChatMessage()] });

    apiServer.refuse('getChat', { status: 403, message: 'For joined riders only.' });
    socketServer.disconnectClients(4403);

    expect(await screen.findByText('For joined riders only.')).toBeOnTheScreen();
    expect(screen.queryByText('Meet at 7')).toBeNull();
  });
});
