import { gzipSync } from 'node:zlib';
import { Button, View } from 'react-native';
import { createEmitter } from './createEmitter';
import { createFakeFileAdapters } from './createFakeFileAdapters';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePushGateway } from './createFakePushGateway';
import { FakeMapView } from './FakeMapView';

const SOCIAL_CREDENTIALS = {
  apple: { idToken: 'apple-id-token', nonce: 'apple-nonce', authorizationCode: 'apple-code' },
  google: { idToken: 'google-id-token' },
};

function createFakeStorage() {
  const valuesByKey = new Map();
  return {
    getItem: jest.fn(async key => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      valuesByKey.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      valuesByKey.delete(key);
    }),
  };
}

function createFakeSecureStorage() {
  const storage = createFakeStorage();
  return {
    getToken: jest.fn(() => storage.getItem('token')),
    setToken: jest.fn(token => storage.setItem('token', token)),
    removeToken: jest.fn(() => storage.removeItem('token')),
    getSignedOutTokens: jest.fn(async () => (await storage.getItem('signedOutTokens')) ?? []),
    setSignedOutTokens: jest.fn(tokens => storage.setItem('signedOutTokens', tokens)),
  };
}

function createFakeNetworkStatus() {
  const changes = createEmitter();
  let isConnected = true;
  return {
    subscribe: jest.fn(listener => {
      listener(isConnected);
      return changes.subscribe(listener);
    }),
    emit(nextIsConnected) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}

function FakeAppleSignInButton({ onPress }) {
  return <Button title="Sign in with Apple" onPress={onPress} />;
}

function FakeDatePicker(props) {
  return <View {...props} testID="date-picker" />;
}

/** @param {object} [overrides] Adapters that replace the default fakes, by name. */
export function createFakeAdapters(overrides) {
  return {
    configuration: {
      apiUrl: 'http://localhost',
      publicUrl: 'https://ashinami.example',
      appVersion: '1.0.0',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      contactUrl: 'mailto:support@example.com',
    },
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    networkStatus: createFakeNetworkStatus(),
    requestCompression: { prepareGzipBody: gzipSync },
    locale: {
      getDeviceLocale: jest.fn(() => ({
        languageCode: 'en',
        countryCode: 'JP',
        usesMetricSystem: true,
        timeZone: 'Asia/Tokyo',
      })),
    },
    haptics: { triggerSuccess: jest.fn(), triggerSelection: jest.fn() },
    geolocation: { getCurrentPosition: jest.fn(async () => null) },
    ...createFakeFileAdapters(),
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    share: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    calendar: { openEventEditor: jest.fn(async () => true) },
    socialSignIn: {
      providers: Object.keys(SOCIAL_CREDENTIALS),
      signIn: jest.fn(async provider => ({ provider, ...SOCIAL_CREDENTIALS[provider] })),
    },
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(),
    AppleSignInButton: FakeAppleSignInButton,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    ...overrides,
  };
}
