import { SignJWT } from 'jose';

const APPLE_URL = 'https://appleid.apple.com';
// Shorter than the app's request timeout, because a sign-in waits for this request.
const REQUEST_TIMEOUT_MS = 5000;

/**
 * A client of the Sign in with Apple REST API.
 * @param {object} options
 * @param {{teamId: string, keyId: string, privateKey: object} | null} options.appleKey
 * @param {string} [options.appleUrl]
 */
export function createAppleTokenClient({ appleKey, appleUrl = APPLE_URL }) {
  function signClientSecret(clientId) {
    if (!appleKey) {
      throw new Error('APPLE_PRIVATE_KEY is not set');
    }
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: appleKey.keyId })
      .setIssuer(appleKey.teamId)
      .setSubject(clientId)
      .setAudience(APPLE_URL)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(appleKey.privateKey);
  }

  async function postForm(path, clientId, fields) {
    const clientSecret = await signClientSecret(clientId);
    const response = await fetch(`${appleUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${path} answered ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  /** Resolves to a refresh token. */
  async function exchangeCode({ clientId, authorizationCode }) {
    const response = await postForm('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    return (await response.json()).refresh_token;
  }

  async function revokeRefreshToken({ clientId, refreshToken }) {
    await postForm('/auth/revoke', clientId, {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  return { isConfigured: appleKey !== null, exchangeCode, revokeRefreshToken };
}
