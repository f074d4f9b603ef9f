import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createLocalConfiguration } from '../../dev/localConfiguration.js';
import { hashText } from '../../src/domain/hashText.js';
import { createAppleTokenClient } from '../../src/gateways/createAppleTokenClient.js';
import { createSocialVerifier } from '../../src/gateways/createSocialVerifier.js';
import { createLogger } from '../../src/logger.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { startAppleServer } from '../support/startAppleServer.js';
import { startIdentityProvider } from '../support/startIdentityProvider.js';
import { retryFailedJobs, runDueJobs, setUpTestServer } from '../support/testServer.js';

const CLIENT_ID = 'app.ashinami';

const identityProvider = await startIdentityProvider();
const apple = await startAppleServer({ clientId: CLIENT_ID });
const keySetUrl = `${identityProvider.url}/keys`;

setUpTestServer(() => ({
  logger: createLogger('silent'),
  socialVerifier: createSocialVerifier({
    appleClientIds: ['app.ashinami.beta', CLIENT_ID],
    googleClientIds: [],
    keySetUrls: { apple: keySetUrl, google: keySetUrl },
  }),
  appleTokenClient: createAppleTokenClient({ appleKey: apple.appleKey, appleUrl: apple.url }),
}));

beforeEach(() => {
  Object.assign(apple.state, { isAvailable: true, revokedTokens: [] });
});

afterAll(() => Promise.all([identityProvider.stop(), apple.stop()]));

async function signInWithApple(authorizationCode = 'valid-code') {
  const idToken = await identityProvider.signIdToken({
    iss: 'https://appleid.apple.com',
    aud: CLIENT_ID,
    sub: 'subject-1',
    exp: Date.now() / 1000 + 60,
    nonce: hashText('nonce').toString('hex'),
  });
  return anonymousClient.post('/v1/auth/sessions', {
    provider: 'apple',
    idToken,
    nonce: 'nonce',
    authorizationCode,
  });
}

async function createAppleRider() {
  return createApiClient((await signInWithApple()).body.token);
}

it('revokes the refresh token from sign-in when the account is deleted', async () => {
  const rider = await createAppleRider();

  await rider.delete('/v1/me');
  await runDueJobs();

  expect(apple.state.revokedTokens).toEqual([{ token: 'refresh-token', type: 'refresh_token' }]);
});

it('erases the refresh token once it is revoked', async () => {
  const rider = await createAppleRider();
  await rider.delete('/v1/me');
  expect(await listTablesContaining('refresh-token')).toEqual(['apple_grants']);

  await runDueJobs();

  expect(await listTablesContaining('refresh-token')).toEqual([]);
});

it('retries the revocation after an outage at Apple', async () => {
  const rider = await createAppleRider();
  apple.state.isAvailable = false;
  await rider.delete('/v1/me');
  await runDueJobs();

  apple.state.isAvailable = true;
  await retryFailedJobs();

  expect(apple.state.revokedTokens).toHaveLength(1);
});

it('signs in even when Apple refuses the authorization code', async () => {
  const response = await signInWithApple('expired-code');

  expect(response.status).toBe(201);
});

describe('configuration', () => {
  const environment = {
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: apple.appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };

  it('signs client secrets with the key in the environment', async () => {
    const { appleKey } = createLocalConfiguration(environment);
    const client = createAppleTokenClient({ appleKey, appleUrl: apple.url });

    const token = await client.exchangeCode({
      clientId: CLIENT_ID,
      authorizationCode: 'valid-code',
    });

    expect(token).toBe('refresh-token');
  });

  it('refuses Apple sign-in without a revocation key', () => {
    expect(() => createLocalConfiguration({ APPLE_CLIENT_IDS: CLIENT_ID })).toThrow(
      'Set APPLE_TEAM_ID',
    );
  });

  it.each([
    ['APPLE_KEY_ID', undefined],
    ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => createLocalConfiguration({ ...environment, [name]: value })).toThrow(
      `Set ${name}`,
    );
  });
});
