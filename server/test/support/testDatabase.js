import { randomBytes } from 'node:crypto';
import sql, { join, raw } from 'sql-template-tag';
import { inject } from 'vitest';
import {
  buildDatabaseUrl,
  createLocalDatabase,
  dropLocalDatabase,
} from '../../dev/localDatabases.js';
import { unlockJobsLockedBefore } from '../../src/database/jobQueue.js';

/** Creates an empty, migrated database. Resolves to `{databaseUrl, drop}`. */
export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createLocalDatabase(name, templateName);
  return { databaseUrl: buildDatabaseUrl(name), drop: () => dropLocalDatabase(name) };
}

export async function deleteAllRows(database) {
  await unlockJobsLockedBefore(database, 'infinity');
  const tables = await database.queryRows(sql`
    SELECT tablename AS name
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations'
  `);
  // In one statement, foreign keys are checked only at its end. TRUNCATE is many times slower.
  const deletions = tables.map(({ name }) => raw(`deleted_${name} AS (DELETE FROM ${name})`));
  await database.executeStatement(sql`
    WITH ${join(deletions)}
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))
  `);
}
