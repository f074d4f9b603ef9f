import { AppState } from 'react-native';
import { openReconnectingSocket } from './openReconnectingSocket';

let client;

const getLatestSocket = () => WebSocket.mock.results.at(-1).value;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  client = openReconnectingSocket({
    url: 'https://api.example.com/v1/push',
    protocols: [],
    onOpen: jest.fn(),
    onClose: jest.fn(),
  });
});

afterEach(() => {
  Math.random.mockRestore();
  jest.useRealTimers();
});

function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  getLatestSocket().onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

it('uses wss for an https server', () => {
  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/v1/push', ['ashinami.v1']);
});

it('doubles the delay after each failure, up to 30 s', () => {
  const delaysMs = Array.from({ length: 8 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('returns to the shortest delay once a frame has arrived', () => {
  measureReconnectDelayMs();

  getLatestSocket().onmessage({ data: '{"type":"heartbeat"}' });

  expect(measureReconnectDelayMs()).toBe(500);
});

it('replaces a socket that is silent for 40 s', () => {
  getLatestSocket().onopen();

  jest.advanceTimersByTime(40_000 + 500);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

it('replaces a socket that has not opened after 15 s', () => {
  jest.advanceTimersByTime(15_000 + 500);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

it('reconnects at once when the app returns to the foreground', () => {
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

it.each([4401, 4403])('does not reconnect after close code %i', code => {
  getLatestSocket().onclose({ code });
  jest.advanceTimersByTime(120_000);

  expect(WebSocket).toHaveBeenCalledTimes(1);
});

it('does not reconnect after it is closed during a backoff', () => {
  getLatestSocket().onclose({ code: 1006 });

  client.close();
  jest.advanceTimersByTime(120_000);

  expect(WebSocket).toHaveBeenCalledTimes(1);
});

it('closes a socket that opens after it was discarded', () => {
  const socket = getLatestSocket();
  client.close();
  socket.close.mockClear();

  socket.onopen({ target: socket });

  expect(socket.close).toHaveBeenCalledTimes(1);
});
