import sql, { join, raw } from 'sql-template-tag';
import { testServer } from './testServer.js';

// A refused request still counts towards its rate limit, and a wrong sign-in code as an attempt.
const COUNTER_TABLES = ['rate_limits', 'email_codes'];

/** Resolves to a hash of the rows of each table and of the job queue, by name. */
export async function hashTables() {
  const tables = await testServer.database.queryRows(sql`
    SELECT tablename AS name
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> ALL(${COUNTER_TABLES})
  `);
  const columns = [...tables, { name: 'graphile_worker.jobs' }].map(({ name }) =>
    raw(`(SELECT sum(hashtext(record::text)) FROM ${name} AS record) AS "${name}"`),
  );
  return testServer.database.queryRow(sql`SELECT ${join(columns)}`);
}
