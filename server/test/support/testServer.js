import { runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { createRecordingMailer } from '../../dev/createRecordingMailer.js';
import { createLocalConfiguration } from '../../dev/localConfiguration.js';
import { createApp } from '../../src/app.js';
import { closeDependencies, createDependencies } from '../../src/dependencies.js';
import { startHttpServer } from '../../src/httpServer.js';
import { buildWorkerOptions } from '../../src/jobs/buildWorkerOptions.js';
import { jobs } from '../../src/jobs/jobs.js';
import { setTime, START_TIME } from './clock.js';
import { createTestDatabase, deleteAllRows } from './testDatabase.js';

/** The current test file's server: `url`, `database`, `sentMail` and all its `dependencies`. */
export const testServer = {};

/**
 * Gives the test file a listening server on a database of its own. Before each test, the tables
 * are emptied and the clock is set to START_TIME.
 * @param {() => object} [createOverrides] Returns arguments for `createDependencies`.
 */
export function setUpTestServer(createOverrides = () => ({})) {
  const mailer = createRecordingMailer();
  let testDatabase;
  let httpServer;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    const configuration = createLocalConfiguration({
      DATABASE_URL: testDatabase.databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'error',
    });
    const dependencies = await createDependencies({
      configuration,
      mailer,
      ...(await createOverrides()),
    });
    httpServer = await startHttpServer(createApp(dependencies), dependencies);
    Object.assign(testServer, {
      url: `http://127.0.0.1:${httpServer.port}`,
      database: dependencies.database,
      sentMail: mailer.sentMail,
      dependencies,
    });
  });

  beforeEach(async () => {
    setTime(START_TIME);
    mailer.sentMail.length = 0;
    await deleteAllRows(testServer.database);
  });

  afterAll(async () => {
    vi.useRealTimers();
    await httpServer.stop();
    await closeDependencies(testServer.dependencies);
    await testDatabase.drop();
  });
}

/** Runs, through the real queue, every queued job that is due at the current test time. */
export function runDueJobs() {
  return runOnce(buildWorkerOptions(testServer.dependencies, jobs));
}

/** Runs the failed jobs again. Their backoff follows PostgreSQL's clock, not the test time. */
export async function retryFailedJobs() {
  await testServer.database.executeStatement(sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := ${new Date()})
    FROM graphile_worker.jobs
    WHERE last_error IS NOT NULL
  `);
  await runDueJobs();
}

/** Runs the job `name` as its schedule would. */
export function runScheduledJob(name) {
  const job = jobs.find(candidate => candidate.name === name);
  return job.run({ ...testServer.dependencies, payload: {}, now: new Date() });
}
