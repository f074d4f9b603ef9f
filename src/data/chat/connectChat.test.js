import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildChatMessage, CHAT_RIDE_ID } from '../../../test/factories/messaging';
import { socketServer } from '../../../test/socketServer';
import { connectChat } from './connectChat';

const HISTORY_SENT_AT = '2026-05-16T01:00:00.000Z';
const LATER_MESSAGE = buildChatMessage({ sentAt: '2026-05-16T02:00:00.000Z' });

let chat;
let dispatch;
let fetchMessagesSince;

beforeEach(() => {
  dispatch = jest.fn();
  fetchMessagesSince = jest.fn(async () => ({ items: [], nextCursor: null }));
});

afterEach(() => {
  jest.useRealTimers();
  chat.close();
});

async function openConnection() {
  chat = connectChat({
    apiUrl: apiServer.getUrl(),
    token: 'token',
    rideId: CHAT_RIDE_ID,
    since: HISTORY_SENT_AT,
    fetchMessagesSince,
    dispatch,
    onStatusChange: jest.fn(),
  });
  await waitFor(() => expect(fetchMessagesSince).toHaveBeenCalled());
}

async function receiveLaterMessage() {
  socketServer.broadcastFrame({ type: 'message', ...LATER_MESSAGE });
  await waitFor(() =>
    expect(dispatch).toHaveBeenCalledWith({ type: 'messagesReceived', messages: [LATER_MESSAGE] }),
  );
}

function expectCatchUpsSince(instants) {
  return waitFor(() => expect(fetchMessagesSince.mock.calls.flat()).toEqual(instants));
}

it('reconnects, then fetches the messages since the last one received', async () => {
  await openConnection();
  await receiveLaterMessage();

  socketServer.disconnectClients();

  await expectCatchUpsSince([HISTORY_SENT_AT, LATER_MESSAGE.sentAt]);
});

it('repeats a failed catch-up from the same instant, although a later message has arrived', async () => {
  let rejectCatchUp;
  fetchMessagesSince.mockReturnValueOnce(
    new Promise((_resolve, reject) => {
      rejectCatchUp = reject;
    }),
  );
  await openConnection();
  await receiveLaterMessage();

  rejectCatchUp(new Error('Request timed out'));

  await expectCatchUpsSince([HISTORY_SENT_AT, HISTORY_SENT_AT]);
});

it('fetches every page of the missed messages', async () => {
  fetchMessagesSince.mockResolvedValueOnce({ items: [LATER_MESSAGE], nextCursor: 'next' });

  await openConnection();

  await expectCatchUpsSince([HISTORY_SENT_AT, LATER_MESSAGE.sentAt]);
});

it('resends only the unconfirmed messages after reconnecting', async () => {
  await openConnection();
  chat.sendMessage({ id: 'confirmed', text: 'A' });
  await waitFor(() => expect(socketServer.receivedFrames).toHaveLength(1));
  socketServer.setEchoing(false);
  chat.sendMessage({ id: 'unconfirmed', text: 'B' });

  socketServer.disconnectClients();

  await waitFor(() =>
    expect(socketServer.receivedFrames.map(frame => frame.id)).toEqual([
      'confirmed',
      'unconfirmed',
      'unconfirmed',
    ]),
  );
});

it('fails a message that is unconfirmed after 15 s', async () => {
  await openConnection();
  socketServer.setEchoing(false);
  jest.useFakeTimers();

  chat.sendMessage({ id: 'unconfirmed', text: 'A' });
  jest.advanceTimersByTime(15_000);

  expect(dispatch).toHaveBeenLastCalledWith({ type: 'sendFailed', id: 'unconfirmed' });
});
