import { createEmitter } from './createEmitter';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export function createFakePushGateway() {
  const messages = createEmitter();
  return {
    register: jest.fn(async () => FAKE_PUSH_TOKEN),
    unregister: jest.fn(),
    onMessage: jest.fn(messages.subscribe),
    emitMessage: messages.emit,
  };
}
