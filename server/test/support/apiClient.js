import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { assertResponseMatchesContract } from './contract.js';
import { testServer } from './testServer.js';

/**
 * A client of the test server that checks every response against the OpenAPI document.
 * A write carries a new Idempotency-Key, unless its options give `idempotencyKey` (null for none).
 */
export function createApiClient(token) {
  async function sendRequest(method, path, options = {}) {
    const { query = {}, body, headers = {}, idempotencyKey = randomUUID() } = options;
    const request = supertest(testServer.url)[method](path).query(query);
    if (token) {
      request.auth(token, { type: 'bearer' });
    }
    if (method !== 'get' && idempotencyKey !== null) {
      request.set('Idempotency-Key', idempotencyKey);
    }
    const response = await request.set(headers).send(body);
    assertResponseMatchesContract({ method, path }, response);
    return response;
  }

  return {
    sendRequest,
    get: (path, query, options) => sendRequest('get', path, { query, ...options }),
    post: (path, body, options) => sendRequest('post', path, { body, ...options }),
    put: (path, body, options) => sendRequest('put', path, { body, ...options }),
    patch: (path, body, options) => sendRequest('patch', path, { body, ...options }),
    delete: (path, options) => sendRequest('delete', path, options),
  };
}

export const anonymousClient = createApiClient(null);
