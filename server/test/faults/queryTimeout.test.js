import sql from 'sql-template-tag';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/createDatabase.js';
import { convertToHttpError } from '../../src/middleware/handleError.js';
import { holdLock } from '../support/locks.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { getTestDatabaseUrl } from './serverProcesses.js';

setUpTestServer();

it('a transaction whose query is not answered within timeoutMs fails with a 503', async () => {
  const { logger } = testServer.dependencies;
  const database = createDatabase({ databaseUrl: getTestDatabaseUrl(), logger, timeoutMs: 500 });
  onTestFinished(database.close);
  await holdLock(sql`LOCK TABLE profiles`);

  const result = await database
    .runTransaction(transaction => transaction.queryRows(sql`SELECT FROM profiles`))
    .catch(convertToHttpError);

  expect(result.status).toBe(503);
});
