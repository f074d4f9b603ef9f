import { randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import { noop } from 'es-toolkit';
import { testServer } from './testServer.js';

/** Starts a write that the test ends or destroys itself. Returns Node's ClientRequest. */
export function startRawRequest({ token }, { method, path, headers }) {
  const request = createRequest(testServer.url + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID(), ...headers },
  });
  // Destroying a request emits an error.
  return request.on('error', noop);
}
