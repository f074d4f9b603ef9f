import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { startHeartbeat } from '../../src/realtime/heartbeat.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createMonitoredSocket({ isResponsive }) {
  const socket = Object.assign(new EventEmitter(), {
    ping: () => isResponsive && socket.emit('pong'),
    send: vi.fn(),
    terminate: vi.fn(),
  });
  onTestFinished(startHeartbeat({ listAll: () => [{ socket }] }));
  return socket;
}

it('terminates a socket that leaves a ping unanswered for 25 s', () => {
  const socket = createMonitoredSocket({ isResponsive: false });

  vi.advanceTimersByTime(50_000);

  expect(socket.terminate).toHaveBeenCalledOnce();
});

it('keeps sending heartbeat frames to a socket that answers pings', () => {
  const socket = createMonitoredSocket({ isResponsive: true });

  vi.advanceTimersByTime(100_000);

  expect(socket.send.mock.calls.flat()).toEqual(Array(4).fill('{"type":"heartbeat"}'));
});
