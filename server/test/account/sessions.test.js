import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createApiClient } from '../support/apiClient.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe('session token', () => {
  it('is stored as its SHA-256', async () => {
    const { token } = await createRider();

    const row = await testServer.database.queryRow(
      sql`SELECT token_hash = sha256(convert_to(${token}, 'UTF8')) AS is_hash FROM sessions`,
    );

    expect(row.isHash).toBe(true);
  });

  it('is refused when unknown', async () => {
    expect((await createApiClient('unknown').get('/v1/me')).status).toBe(401);
  });

  it('is revoked by signing out', async () => {
    const rider = await createRider();

    await rider.delete('/v1/auth/sessions/current');

    expect((await rider.get('/v1/me')).status).toBe(401);
  });

  it('expires after 90 idle days', async () => {
    const rider = await createRider();

    advanceTime({ days: 90 });

    expect((await rider.get('/v1/me')).status).toBe(401);
  });

  it('is renewed by use', async () => {
    const rider = await createRider();
    advanceTime({ days: 60 });
    await rider.get('/v1/me');

    advanceTime({ days: 60 });

    expect((await rider.get('/v1/me')).status).toBe(200);
  });
});
