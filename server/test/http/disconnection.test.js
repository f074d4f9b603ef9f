import { once } from 'node:events';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { anonymousClient } from '../support/apiClient.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { startRawRequest } from '../support/startRawRequest.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** Sends `text`, and disconnects while the server is still checking the session. */
async function disconnectDuringAuthentication(rider, { text, ...options }) {
  const releaseLock = await holdLock(sql`LOCK TABLE sessions`);
  const request = startRawRequest(rider, options).end(text);
  await waitForBlockedStatements(1);
  request.destroy();
  // The server has seen the disconnection by the time it answers a later request.
  await anonymousClient.get('/health');
  await releaseLock();
  await rider.patch('/v1/me', {});
}

async function uploadChunkedRoute(rider) {
  const request = startRawRequest(rider, { method: 'POST', path: '/v1/routes' });
  request.write(JSON.stringify({ name: 'River road', coordinates: buildNorthboundCoordinates() }));
  const [response] = await once(request.end(), 'response');
  return response.resume();
}

describe('a client that disconnects', () => {
  it('before its body is read can send the write again with the same key', async () => {
    const rider = await createRider();
    const body = { units: 'imperial' };
    await disconnectDuringAuthentication(rider, {
      method: 'PATCH',
      path: '/v1/me',
      headers: { 'Idempotency-Key': 'first' },
      text: JSON.stringify(body),
    });

    const response = await rider.patch('/v1/me', body, { idempotencyKey: 'first' });

    expect(response.body.units).toBe('imperial');
  });

  it('before its upload is read does not block the next upload', async () => {
    const rider = await createRider();
    const headers = { 'Transfer-Encoding': 'chunked' };
    await disconnectDuringAuthentication(rider, { method: 'POST', path: '/v1/routes', headers });

    const response = await uploadChunkedRoute(rider);

    expect(response.statusCode).toBe(201);
  });

  it('in the middle of its upload does not block the next upload', async () => {
    const rider = await createRider();
    const request = startRawRequest(rider, { method: 'POST', path: '/v1/routes' });
    request.write('{"name":');
    await rider.patch('/v1/me', {});
    request.destroy();

    const response = await uploadChunkedRoute(rider);

    expect(response.statusCode).toBe(201);
  });
});
