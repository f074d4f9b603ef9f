import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { advanceTime } from '../support/clock.js';
import { runScheduledJob, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

function renameRider(rider, displayName, idempotencyKey) {
  return rider.patch('/v1/me', { displayName }, { idempotencyKey });
}

describe('Idempotency-Key', () => {
  it('answers a retry with the first result', async () => {
    const rider = await createRider();
    const firstResponse = await renameRider(rider, 'Aki', 'key-1');
    await rider.patch('/v1/me', { units: 'imperial' });

    const retryResponse = await renameRider(rider, 'Aki', 'key-1');

    expect(retryResponse.body).toEqual(firstResponse.body);
  });

  it('does not repeat the write on a retry', async () => {
    const rider = await createRider();
    await renameRider(rider, 'Aki', 'key-1');
    await renameRider(rider, 'Mika', 'key-2');

    await renameRider(rider, 'Aki', 'key-1');

    expect((await rider.get('/v1/me')).body.displayName).toBe('Mika');
  });

  it('refuses a key that was used for a different request', async () => {
    const rider = await createRider();
    await renameRider(rider, 'Aki', 'key-1');

    const response = await renameRider(rider, 'Mika', 'key-1');

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it("keeps one rider's keys apart from another's", async () => {
    await renameRider(await createRider(), 'Aki', 'key-1');
    const otherRider = await createRider();

    const response = await renameRider(otherRider, 'Aki', 'key-1');

    expect(response.body.id).toBe(otherRider.id);
  });

  it('leaves the key of a refused write unused', async () => {
    const rider = await createRider();
    await rider.patch('/v1/me', { area: 'Atlantis' }, { idempotencyKey: 'key-1' });

    const response = await renameRider(rider, 'Aki', 'key-1');

    expect(response.status).toBe(200);
  });

  it('refuses a write without a key', async () => {
    const response = await renameRider(await createRider(), 'Aki', null);

    expect(response.body.details).toMatchObject([{ path: 'idempotency-key' }]);
  });

  it('still knows a key after 89 days', async () => {
    const rider = await createRider();
    await renameRider(rider, 'Aki', 'key-1');
    advanceTime({ days: 89 });
    await runScheduledJob('deleteExpiredRecords');

    const response = await renameRider(rider, 'Mika', 'key-1');

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });
});
