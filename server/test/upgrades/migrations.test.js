import { readFile } from 'node:fs/promises';
import sql, { raw } from 'sql-template-tag';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createLocalDatabase, dropLocalDatabase, withDatabase } from '../../dev/localDatabases.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

const RELEASES = [
  { version: '1.0.0', migrationCount: 14 },
  { version: '1.1.0', migrationCount: 18 },
];

async function readRowsByTable(database) {
  const tables = await database.queryRows(sql`
    SELECT tablename AS name
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations'
  `);
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.queryRows(
      sql`SELECT * FROM ${raw(name)} AS record ORDER BY record::text`,
    );
  }
  return rowsByTable;
}

it.each(RELEASES)('migrating keeps every value that $version stored', async release => {
  const databaseName = `${inject('templateDatabaseName')}_upgrade`;
  await createLocalDatabase(databaseName);
  onTestFinished(() => dropLocalDatabase(databaseName));
  const dump = await readFile(new URL(`release-${release.version}.sql`, import.meta.url), 'utf8');

  await withDatabase(databaseName, async database => {
    await migrateDatabase(database, release.migrationCount);
    await database.pool.query(dump);
    const storedRows = await readRowsByTable(database);

    await migrateDatabase(database);

    expect(await readRowsByTable(database)).toMatchObject(storedRows);
  });
});
