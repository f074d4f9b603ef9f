import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from './migrations.js';

/** Applies the job queue's migrations and then ours. Resolves to the names of ours that ran. */
export async function migrateDatabase(database, maxMigrationCount = Infinity) {
  await runMigrations({ pgPool: database.pool });
  const client = await database.pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      count: maxMigrationCount,
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}
