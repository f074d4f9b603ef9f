import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Linking } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Screens wait for real HTTP responses, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to the event loop before it unmounts. In that gap, pending responses
// and timers would update the screen outside act().
afterEach(() => cleanupAsync());

// React Native's own mocks of these functions return undefined.
beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockClear().mockReturnValue({ remove() {} });
});

// A store's timers outlive its test. They must neither keep Jest running nor fire after teardown.
let isTornDown = false;
const setNodeTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) =>
  setNodeTimeout(() => isTornDown || callback(...args), delayMs).unref();
afterAll(() => {
  isTornDown = true;
});
