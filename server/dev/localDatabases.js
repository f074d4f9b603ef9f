import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { parseDatabaseUrl, readEnvironment } from '../src/configuration.js';
import { connectDatabase } from '../src/database/createDatabase.js';
import { createLogger } from '../src/logger.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ashinami_dev';

/** Development, tests and benchmarks have a default address; production has none. */
export function getLocalDatabaseUrl() {
  return parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...readEnvironment() });
}

/** Returns the address of the database `name`, on the same server as DATABASE_URL. */
export function buildDatabaseUrl(name) {
  const url = new URL(getLocalDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Calls `callback(database)` on the database `name`, and then disconnects. */
export async function withDatabase(name, callback) {
  const databaseUrl = buildDatabaseUrl(name);
  const database = await connectDatabase({ databaseUrl, logger: createLogger('error') });
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}

function quoteIdentifier(name) {
  return raw(pg.escapeIdentifier(name));
}

function executeMaintenanceStatement(statement) {
  return withDatabase('postgres', database => database.executeStatement(statement));
}

export async function hasLocalDatabase(name) {
  const rowCount = await executeMaintenanceStatement(
    sql`SELECT FROM pg_database WHERE datname = ${name}`,
  );
  return rowCount === 1;
}

export async function createLocalDatabase(name, templateName = 'template0') {
  await executeMaintenanceStatement(sql`
    CREATE DATABASE ${quoteIdentifier(name)}
    TEMPLATE ${quoteIdentifier(templateName)}
    ENCODING 'UTF8'
  `);
}

export async function dropLocalDatabase(name) {
  await executeMaintenanceStatement(
    sql`DROP DATABASE IF EXISTS ${quoteIdentifier(name)} WITH (FORCE)`,
  );
}
