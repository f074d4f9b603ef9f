import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Linking } from 'react-native';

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

// A store's timers outlive its test: RTK Query's cache expiry and redux-persist's write interval.
// They are cleared after each test file, as are those that a late response starts after that.
const timers = [];
let isTornDown = false;

function trackTimer(timer) {
  timers.push(timer);
  if (isTornDown) {
    clearTimeout(timer);
  }
  return timer;
}

for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => trackTimer(startTimer(...args));
}

afterAll(() => {
  isTornDown = true;
  timers.forEach(timer => clearTimeout(timer));
});
