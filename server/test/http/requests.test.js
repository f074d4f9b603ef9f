import { beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createRider } from '../factories/riders.js';
import { anonymousClient } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';

const logLines = [];

setUpTestServer(() => ({ logger: createLogger('info', { write: line => logLines.push(line) }) }));

beforeEach(() => {
  logLines.length = 0;
});

async function readRequestLog(path) {
  await expect.poll(() => logLines.join()).toContain(path);
  return logLines.join();
}

describe('request handling', () => {
  it('answers /health without a token', async () => {
    expect((await anonymousClient.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('answers an unknown path with NOT_FOUND', async () => {
    expect((await anonymousClient.get('/v1/unknown')).body.code).toBe('NOT_FOUND');
  });

  it('answers malformed JSON with 400', async () => {
    const rider = await createRider();

    const response = await rider.patch('/v1/me', '{"units":', {
      headers: { 'Content-Type': 'application/json' },
    });

    expect(response.status).toBe(400);
  });

  it('answers a body over 64 KiB with 413', async () => {
    const rider = await createRider();

    const response = await rider.patch('/v1/me', { displayName: 'a'.repeat(64 * 1024) });

    expect(response.status).toBe(413);
  });
});

describe('request log', () => {
  it('omits the session token', async () => {
    const rider = await createRider();

    await rider.get('/v1/me');

    expect(await readRequestLog('/v1/me')).not.toContain(rider.token);
  });

  it('omits the query string', async () => {
    await anonymousClient.get('/health', { query: 'Setagaya' });

    expect(await readRequestLog('/health')).not.toContain('Setagaya');
  });

  it('omits the body', async () => {
    await anonymousClient.post('/v1/auth/email-codes', { email: 'aki@example.com' });

    expect(await readRequestLog('/v1/auth/email-codes')).not.toContain('aki@example.com');
  });
});
