import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { StartupError } from '../StartupError.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
