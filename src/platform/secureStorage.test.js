import { setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
    }),
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
  };
});

it('returns the stored token', async () => {
  await secureStorage.setToken('token-1');

  expect(await secureStorage.getToken()).toBe('token-1');
});

it('returns null after the token is removed', async () => {
  await secureStorage.setToken('token-1');

  await secureStorage.removeToken();

  expect(await secureStorage.getToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await secureStorage.setToken('token-1');

  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

it('keeps the signed-out tokens when the token is removed', async () => {
  await secureStorage.setSignedOutTokens(['token-1', 'token-2']);

  await secureStorage.removeToken();

  expect(await secureStorage.getSignedOutTokens()).toEqual(['token-1', 'token-2']);
});
