import sql from 'sql-template-tag';
import { onTestFinished, vi } from 'vitest';
import { testServer } from './testServer.js';

/** Runs `lockStatement` in a transaction that stays open. Resolves to a function that ends it. */
export async function holdLock({ text, values }) {
  const client = await testServer.database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query("SET LOCAL application_name = 'lock_holder'");
  await client.query(text, values);
  return () => client.query('COMMIT');
}

/** Counts the statements that wait for `holdLock`, directly or behind another such statement. */
async function countBlockedStatements() {
  const { count } = await testServer.database.queryRow(sql`
    WITH RECURSIVE backends (pid, is_blocked) AS (
      SELECT pid, false
      FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'lock_holder'
      UNION
      SELECT waiter.pid, true
      FROM pg_stat_activity AS waiter
      JOIN backends ON backends.pid = ANY (pg_blocking_pids(waiter.pid))
    )
    SELECT count(*) FROM backends WHERE is_blocked
  `);
  return count;
}

export function waitForBlockedStatements(statementCount) {
  return vi.waitUntil(async () => (await countBlockedStatements()) >= statementCount, {
    timeout: 30_000,
  });
}
