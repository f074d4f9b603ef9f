import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { seedChatMessages } from '../../../test/chats';
import { createTestStore } from '../../../test/createTestStore';
import { buildChatMessage, CHAT_RIDE_ID as rideId } from '../../../test/factories/messaging';
import { socketServer } from '../../../test/socketServer';
import { selectStoredChat } from './chatMessagesSlice';
import { enqueueMessage, selectOutbox } from './chatOutbox';
import { connectChat } from './connectChat';
import { refreshMessages } from './fetchMessages';

const STORED_MESSAGE = buildChatMessage({ text: 'Stored', sentAt: '2026-05-16T01:00:00.000Z' });
const LATER_MESSAGE = buildChatMessage({ text: 'Later', sentAt: '2026-05-16T02:00:00.000Z' });

let store;
let disconnectChat;

beforeEach(async () => {
  ({ store } = await createTestStore());
  seedChatMessages([STORED_MESSAGE]);
  await store.dispatch(refreshMessages(rideId));
});

afterEach(() => {
  jest.useRealTimers();
  disconnectChat();
});

const getMessages = () => selectStoredChat(store.getState(), rideId).messages;
const listTexts = messages => messages.map(message => message.text);
const listCatchUpInstants = () =>
  apiServer.listRequests('listChatMessages').flatMap(({ query }) => query.since ?? []);

async function openConnection() {
  const options = { apiUrl: apiServer.getUrl(), rideId, onStatusChange: jest.fn() };
  disconnectChat = connectChat(store, options);
  await waitFor(() => expect(listCatchUpInstants()).not.toEqual([]));
}

async function openCaughtUpConnection() {
  const storedMessages = getMessages();
  await openConnection();
  await waitFor(() => expect(getMessages()).not.toBe(storedMessages));
}

function sendTexts(...texts) {
  texts.forEach(text => store.dispatch(enqueueMessage({ rideId, text })));
}

function expectSentTexts(texts) {
  return waitFor(() => expect(listTexts(socketServer.receivedFrames)).toEqual(texts));
}

/** Leaves "A" without an answer from the server, and "B" behind it. Resolves to the id of "A". */
async function sendUnconfirmedTexts() {
  await openCaughtUpConnection();
  socketServer.setEchoing(false);
  sendTexts('A', 'B');
  await expectSentTexts(['A']);
  socketServer.setEchoing(true);
  return socketServer.receivedFrames[0].id;
}

describe('catching up', () => {
  async function receiveLaterMessage() {
    socketServer.broadcastFrame({ type: 'message', ...LATER_MESSAGE });
    await waitFor(() => expect(getMessages()).toHaveLength(2));
  }

  function expectCatchUpsSince(...messages) {
    const expected = messages.map(message => message.sentAt);
    return waitFor(() => expect(listCatchUpInstants()).toEqual(expected));
  }

  it('reconnects, then fetches the messages since the last one received', async () => {
    await openCaughtUpConnection();
    await receiveLaterMessage();

    socketServer.disconnectClients();

    await expectCatchUpsSince(STORED_MESSAGE, LATER_MESSAGE);
  });

  it('repeats a failed catch-up from the same instant, although a later message has arrived', async () => {
    const responses = [];
    apiServer.setHandler('listChatMessages', (_request, response) => responses.push(response));
    await openConnection();
    await receiveLaterMessage();

    responses[0].destroy();

    await expectCatchUpsSince(STORED_MESSAGE, STORED_MESSAGE);
  });

  it('fetches every page of the missed messages', async () => {
    apiServer.respond('listChatMessages', ({ query }) =>
      query.since === STORED_MESSAGE.sentAt ? { items: [LATER_MESSAGE], nextCursor: 'next' } : {},
    );

    await openConnection();

    await expectCatchUpsSince(STORED_MESSAGE, LATER_MESSAGE);
  });

  it('drops a message that was removed during the interruption', async () => {
    await openCaughtUpConnection();
    seedChatMessages([LATER_MESSAGE]);

    socketServer.disconnectClients();

    await waitFor(() => expect(listTexts(getMessages())).toEqual(['Later']));
  });
});

describe('the outbox', () => {
  it('resends an unconfirmed message after reconnecting, before the next one', async () => {
    await sendUnconfirmedTexts();

    socketServer.disconnectClients();

    await expectSentTexts(['A', 'A', 'B']);
  });

  it('replaces the socket when a message is unconfirmed for 10 s', async () => {
    await openCaughtUpConnection();
    socketServer.setEchoing(false);
    jest.useFakeTimers({ doNotFake: ['nextTick'] });

    sendTexts('A');
    jest.advanceTimersByTime(10_000 + 500);
    jest.useRealTimers();

    await waitFor(() => expect(socketServer.upgradeRequests).toHaveLength(2));
  });

  it('takes a fetched message as its confirmation', async () => {
    const id = await sendUnconfirmedTexts();
    seedChatMessages([{ ...LATER_MESSAGE, id, text: 'A' }]);

    await store.dispatch(refreshMessages(rideId));

    await expectSentTexts(['A', 'B']);
  });

  it.each(['SERVICE_UNAVAILABLE', 'RATE_LIMITED'])('resends in order after %s', async code => {
    const id = await sendUnconfirmedTexts();

    socketServer.broadcastFrame({ type: 'error', id, code, message: 'Try again.' });

    await expectSentTexts(['A', 'A', 'B']);
  });

  it('keeps a refused message with its reason, and sends the next one', async () => {
    const id = await sendUnconfirmedTexts();

    socketServer.broadcastFrame({ type: 'error', id, code: 'REFUSED', message: 'Not allowed.' });

    await waitFor(() =>
      expect(selectOutbox(store.getState())).toEqual([
        { id, rideId, text: 'A', refusalMessage: 'Not allowed.' },
      ]),
    );
  });
});
