import sql from 'sql-template-tag';
import { testServer } from './testServer.js';

/** Resolves to the last error message of each queued job that has failed. */
export async function listJobErrors() {
  const jobs = await testServer.database.queryRows(sql`
    SELECT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL
  `);
  return jobs.map(job => job.lastError);
}
