import sql from 'sql-template-tag';
import { onTestFinished, vi } from 'vitest';
import { testServer } from './testServer.js';

/** Runs `lockStatement` in a transaction that stays open. Resolves to a function that ends it. */
export async function holdLock({ text, values }) {
  const client = await testServer.database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query(text, values);
  return () => client.query('COMMIT');
}

async function countBlockedStatements() {
  const { count } = await testServer.database.queryRow(sql`
    SELECT count(*)
    FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
  `);
  return count;
}

export function waitForBlockedStatements(statementCount) {
  return vi.waitUntil(async () => (await countBlockedStatements()) >= statementCount, {
    timeout: 30_000,
  });
}
