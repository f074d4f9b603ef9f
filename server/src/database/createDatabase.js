import { attemptAsync, memoize } from 'es-toolkit';
import pg from 'pg';
import { hashText } from '../domain/hashText.js';
import { StartupError } from '../StartupError.js';
import { isDatabaseUnavailableError, isDeadlockError } from './databaseErrors.js';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection must authenticate and plan again. Some firewalls drop one after 4 idle minutes.
const IDLE_TIMEOUT_MS = 180_000;
const MAX_DEADLOCK_RETRY_COUNT = 3;

// Counts and sums stay far below 2^53, so they are read as numbers and not as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const convertToCamelCase = memoize(columnName =>
  columnName.replace(/_(.)/g, (_match, character) => character.toUpperCase()),
);

function buildRows({ fields, rows }) {
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(values => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

const getStatementName = memoize(text => hashText(text).toString('base64url'));

/**
 * Has each connection plan a query once. The query must have few distinct texts, and one plan must
 * suit all of its values.
 */
export function prepareQuery({ text, values }) {
  return { name: getStatementName(text), text, values };
}

/** Each method takes a statement made with the `sql` template tag. */
function createQueryMethods(client) {
  async function queryRows({ name, text, values }) {
    return buildRows(await client.query({ name, text, values, rowMode: 'array' }));
  }

  async function queryRow(statement) {
    const [row] = await queryRows(statement);
    return row ?? null;
  }

  /** Resolves to the number of affected rows. */
  async function executeStatement({ text, values }) {
    const { rowCount } = await client.query({ text, values });
    return rowCount;
  }

  return { queryRows, queryRow, executeStatement };
}

/** Resolves to whether the rollback succeeded. */
async function attemptRollback(client) {
  const [error] = await attemptAsync(() => client.query('ROLLBACK'));
  return !error;
}

/** `timeoutMs` bounds the wait for a query's result, and a transaction's time without a query. */
export function createDatabase({ databaseUrl, logger, timeoutMs }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    // Compiling a plan, or starting parallel workers, takes longer than a request's query runs.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    types,
  });

  // Without listeners, a dropped connection would end the process. The pool replaces it.
  const logConnectionError = error => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  async function attemptTransaction(callback) {
    const client = await pool.connect();
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN');
      const result = await callback(createQueryMethods(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      isConnectionBroken = isDatabaseUnavailableError(error) || !(await attemptRollback(client));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  /**
   * Commits when `callback(transaction)` resolves, and rolls back when it rejects. After a deadlock
   * it calls `callback` again, which must therefore change nothing outside the transaction.
   */
  async function runTransaction(callback) {
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await attemptTransaction(callback);
      } catch (error) {
        if (!isDeadlockError(error) || retryCount === MAX_DEADLOCK_RETRY_COUNT) {
          throw error;
        }
        logger.warn({ err: error }, 'Retrying a transaction after a deadlock');
      }
    }
  }

  return {
    ...createQueryMethods(pool),
    runTransaction,
    pool,
    checkConnection: () => pool.query('SELECT 1'),
    close: () => pool.end(),
  };
}

/** Creates the database object, and throws a StartupError unless PostgreSQL answers. */
export async function connectDatabase(options) {
  const database = createDatabase(options);
  try {
    await database.checkConnection();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or correct DATABASE_URL.`,
    );
  }
  return database;
}
