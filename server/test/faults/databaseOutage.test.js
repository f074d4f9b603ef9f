import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { openSocket } from '../../dev/openSocket.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';
import { getTestDatabaseUrl, startTestProcess, waitUntil } from './serverProcesses.js';
import { startDatabaseProxy } from './startDatabaseProxy.js';

setUpTestServer();

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(getTestDatabaseUrl());
  const server = await startTestProcess(proxy.databaseUrl);
  return { proxy, server, rider: await createRider() };
}

async function renameRider(server, rider) {
  return await supertest(server.url)
    .patch('/v1/me')
    .auth(rider.token, { type: 'bearer' })
    .set('Idempotency-Key', randomUUID())
    .send({ displayName: 'Aki' });
}

describe('while the database is down', () => {
  it('a request gets a 503', async () => {
    const { proxy, server, rider } = await startProxiedServer();
    proxy.stop();

    const response = await renameRider(server, rider);

    expect([response.status, response.body.code]).toEqual([503, 'SERVICE_UNAVAILABLE']);
  });

  it('a write that was in progress gets a 503', async () => {
    const { proxy, server, rider } = await startProxiedServer();
    await holdLock(sql`SELECT FROM profiles FOR NO KEY UPDATE`);
    const request = renameRider(server, rider);
    await waitForBlockedStatements(1);

    proxy.stop();

    expect((await request).status).toBe(503);
  });

  it('a socket upgrade gets a 503', async () => {
    const { proxy, server, rider } = await startProxiedServer();
    proxy.stop();

    await expect(openSocket(`${server.url}/v1/push`, { token: rider.token })).rejects.toThrow(
      '503',
    );
  });

  it('SIGTERM ends the process with code 0', async () => {
    const { proxy, server, rider } = await startProxiedServer();
    proxy.stop();
    await renameRider(server, rider);

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});

describe('after an outage that interrupted a job', () => {
  it('the same process runs jobs again', async () => {
    const { proxy, server, rider } = await startProxiedServer();
    // The job that follows publishing takes this lock.
    const releaseLock = await holdLock(sql`SELECT pg_advisory_xact_lock(hashtext('ride_match'))`);
    await createRide();
    await waitForBlockedStatements(1);
    proxy.stop();
    await renameRider(server, rider);
    await releaseLock();
    await proxy.start();

    await createRide({ inviteeIds: [rider.id] });

    const invitation = await waitUntil(() => server.smtpListener.receivedMail[0]);
    expect(invitation.to.text).toBe(rider.email);
  });
});
