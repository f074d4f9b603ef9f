import { configure } from '@testing-library/react-native';
import { Linking } from 'react-native';

// Screens wait for real HTTP responses, which can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// React Native's own mocks of these functions return undefined.
beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue({ remove() {} });
});

// RTK Query's cache expiry timers would keep Jest running for minutes after the last test.
const setReferencedTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => setReferencedTimeout(...args).unref();
