import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import sql from 'sql-template-tag';
import { StartupError } from '../StartupError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations and then ours. Resolves to the names of ours that ran. */
export async function migrateDatabase(database) {
  await runMigrations({ pgPool: database.pool });
  const client = await database.pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}

async function countAppliedMigrations(database) {
  const { hasTable } = await database.queryRow(
    sql`SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  if (!hasTable) {
    return 0;
  }
  const { count } = await database.queryRow(sql`SELECT count(*) FROM migrations`);
  return count;
}

export async function assertDatabaseMigrated(database) {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrationCount = fileNames.filter(fileName => fileName.endsWith('.sql')).length;
  if ((await countAppliedMigrations(database)) < migrationCount) {
    throw new StartupError('The database schema is out of date: run "npm run migrate" in server/.');
  }
}
