import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { jwtVerify } from 'jose';

/**
 * Stands in, on loopback, for /auth/token and /auth/revoke as Apple documents them. The code
 * "valid-code" gives the refresh token "refresh-token". `state` holds `isAvailable`, which a test
 * may change, and `revokedTokens`.
 */
export async function startAppleServer({ clientId }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const appleKey = { teamId: 'TEAM123456', keyId: 'KEY1234567', privateKey };
  const state = { isAvailable: true, revokedTokens: [] };

  async function authenticateClient({ body }, response, next) {
    const secret = await jwtVerify(body.client_secret, publicKey, {
      algorithms: ['ES256'],
      issuer: appleKey.teamId,
      subject: clientId,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    if (body.client_id !== clientId || secret?.protectedHeader.kid !== appleKey.keyId) {
      return response.status(400).json({ error: 'invalid_client' });
    }
    return next();
  }

  function exchangeCode({ body }, response) {
    if (body.grant_type !== 'authorization_code' || body.code !== 'valid-code') {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    return response.json({ access_token: 'access-token', refresh_token: 'refresh-token' });
  }

  function revokeToken({ body }, response) {
    state.revokedTokens.push({ token: body.token, type: body.token_type_hint });
    response.end();
  }

  const server = express()
    .use((_request, response, next) => (state.isAvailable ? next() : response.sendStatus(503)))
    .use(express.urlencoded(), authenticateClient)
    .post('/auth/token', exchangeCode)
    .post('/auth/revoke', revokeToken)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    appleKey,
    state,
    stop: () => once(server.close(), 'close'),
  };
}
