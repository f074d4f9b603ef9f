import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/database/jobQueue.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function enqueueJobInOneHour(transaction) {
  return enqueueJob(transaction, {
    name: 'deleteExpiredRecords',
    runAt: getTimeFromNow({ hours: 1 }),
  });
}

async function countWaitingJobs() {
  const { count } = await testServer.database.queryRow(
    sql`SELECT count(*) FROM graphile_worker.jobs`,
  );
  return count;
}

describe('job queue', () => {
  it('holds a job until runAt', async () => {
    await enqueueJobInOneHour(testServer.database);
    advanceTime({ minutes: 59 });

    await runDueJobs();

    expect(await countWaitingJobs()).toBe(1);
  });

  it('runs a job at runAt', async () => {
    await enqueueJobInOneHour(testServer.database);
    advanceTime({ hours: 1 });

    await runDueJobs();

    expect(await countWaitingJobs()).toBe(0);
  });

  it('discards a job whose transaction rolls back', async () => {
    const failedWrite = testServer.database.runTransaction(async transaction => {
      await enqueueJobInOneHour(transaction);
      throw new Error('Write failed');
    });

    await expect(failedWrite).rejects.toThrow('Write failed');
    expect(await countWaitingJobs()).toBe(0);
  });
});
