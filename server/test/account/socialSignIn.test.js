import { generateKeyPair } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { createSocialVerifier } from '../../src/gateways/createSocialVerifier.js';
import { createRider } from '../factories/riders.js';
import { anonymousClient } from '../support/apiClient.js';
import { START_TIME } from '../support/clock.js';
import { startIdentityProvider } from '../support/startIdentityProvider.js';
import { setUpTestServer } from '../support/testServer.js';

const NOW_S = START_TIME.getTime() / 1000;
const NONCE = 'abc';
const NONCE_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const VALID_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.ashinami', nonce: NONCE_SHA256 },
  google: { iss: 'https://accounts.google.com', aud: 'google-client' },
};

const identityProvider = await startIdentityProvider();

function createVerifier({ keySetPath = '/keys', googleClientIds = ['google-client'] } = {}) {
  const keySetUrl = `${identityProvider.url}${keySetPath}`;
  return createSocialVerifier({
    appleClientIds: ['app.ashinami'],
    googleClientIds,
    keySetUrls: { apple: keySetUrl, google: keySetUrl },
  });
}

setUpTestServer(() => ({ socialVerifier: createVerifier() }));

afterAll(() => identityProvider.stop());

async function createCredentials(provider, claims = {}, key = undefined) {
  const allClaims = { sub: 'subject-1', exp: NOW_S + 60, ...VALID_CLAIMS[provider], ...claims };
  return { provider, idToken: await identityProvider.signIdToken(allClaims, key), nonce: NONCE };
}

async function signIn(provider, claims, key) {
  return anonymousClient.post('/v1/auth/sessions', await createCredentials(provider, claims, key));
}

describe.each(['apple', 'google'])('sign-in with %s', provider => {
  it('keys the account by provider and subject', async () => {
    const response = await signIn(provider);

    expect(response.body.profile.authSubject).toBe(`${provider}:subject-1`);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: NOW_S - 1 }],
    ['no expiry', { exp: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect((await signIn(provider, claims)).body.code).toBe('INVALID_ID_TOKEN');
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect((await signIn(provider, {}, privateKey)).body.code).toBe('INVALID_ID_TOKEN');
  });

  it('does not merge with an account that has the same email', async () => {
    const rider = await createRider();

    const response = await signIn(provider, { email: rider.email, email_verified: true });

    expect(response.body.profile.id).not.toBe(rider.id);
  });

  it("ignores the token's name, which the word filter has not checked", async () => {
    const response = await signIn(provider, { name: 'Shit Head' });

    expect(response.body.profile.displayName).toMatch(/^Rider \d{4}$/);
  });

  it('does not store an unverified email', async () => {
    const response = await signIn(provider, { email: 'aki@example.com', email_verified: false });

    expect(response.body.profile.email).toBeNull();
  });
});

describe('social verifier', () => {
  it('refuses an Apple token made for another nonce', async () => {
    expect((await signIn('apple', { nonce: 'another' })).body.code).toBe('INVALID_ID_TOKEN');
  });

  it.each([
    [NONCE_SHA256, undefined, 401],
    [undefined, NONCE, 401],
    [undefined, undefined, 201],
  ])(
    'answers an Apple nonce claim of %s and a nonce of %s with %i',
    async (nonceClaim, nonce, expectedStatus) => {
      const credentials = await createCredentials('apple', { nonce: nonceClaim });

      const response = await anonymousClient.post('/v1/auth/sessions', { ...credentials, nonce });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('reports the provider as unavailable when its key set cannot be loaded', async () => {
    const verifier = createVerifier({ keySetPath: '/missing' });

    const verification = verifier.verifyIdToken(await createCredentials('google'));

    await expect(verification).rejects.toMatchObject({ status: 503, code: 'PROVIDER_UNAVAILABLE' });
  });

  it('refuses a provider that has no client id', async () => {
    const verifier = createVerifier({ googleClientIds: [] });

    const verification = verifier.verifyIdToken(await createCredentials('google'));

    await expect(verification).rejects.toMatchObject({ code: 'PROVIDER_UNAVAILABLE' });
  });
});
