import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { openSocket } from '../../dev/openSocket.js';
import { createRider } from '../factories/riders.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';
import { startTestProcess } from './serverProcesses.js';

setUpTestServer();

/** Sends SIGTERM to a process with an open socket and a write that waits for a lock. */
async function stopBusyProcess() {
  const server = await startTestProcess();
  const { token } = await createRider();
  const socket = await openSocket(`${server.url}/v1/push`, { token, onFrame() {} });
  const releaseLock = await holdLock(sql`SELECT FROM profiles FOR NO KEY UPDATE`);
  const request = fetch(`${server.url}/v1/me`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
  });
  await waitForBlockedStatements(1);

  const exit = server.stop('SIGTERM');
  const [closeCode] = await once(socket, 'close');
  await releaseLock();
  return { closeCode, response: await request, exitCode: await exit };
}

describe('on SIGTERM', () => {
  it('sockets are told to reconnect, a running request finishes, and the exit code is 0', async () => {
    expect(await stopBusyProcess()).toMatchObject({
      closeCode: 1012,
      response: { status: 200 },
      exitCode: 0,
    });
  });

  it("a running request's keep-alive connection is closed after the response", async () => {
    const { response } = await stopBusyProcess();

    expect(response.headers.get('Connection')).toBe('close');
  });
});
