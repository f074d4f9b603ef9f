import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createSocialSignIn } from './createSocialSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };
const { signIn } = createSocialSignIn(CLIENT_IDS);

afterEach(() => jest.restoreAllMocks());

it('offers Apple and Google on iOS', () => {
  expect(createSocialSignIn(CLIENT_IDS).providers).toEqual(['apple', 'google']);
});

it('omits Google on iOS without an iOS client id', () => {
  expect(createSocialSignIn({ googleWebClientId: 'web-id' }).providers).toEqual(['apple']);
});

it('offers only Google on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(appleAuth, 'isSupported', false);

  expect(createSocialSignIn({ googleWebClientId: 'web-id' }).providers).toEqual(['google']);
});

it("returns Apple's token with the raw nonce and the authorization code", async () => {
  appleAuth.performRequest.mockResolvedValue({
    identityToken: 'jwt',
    nonce: 'raw',
    authorizationCode: 'code',
    user: 'subject',
  });

  expect(await signIn('apple')).toEqual({
    provider: 'apple',
    idToken: 'jwt',
    nonce: 'raw',
    authorizationCode: 'code',
  });
});

it("returns null when the rider cancels Apple's sheet", async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });

  expect(await signIn('apple')).toBeNull();
});

it('rejects when Apple reports a failure', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1004' });

  await expect(signIn('apple')).rejects.toEqual({ code: '1004' });
});

it("returns Google's token", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });

  expect(await signIn('google')).toEqual({ provider: 'google', idToken: 'jwt' });
});

it("returns null when the rider cancels Google's sheet", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await signIn('google')).toBeNull();
});
