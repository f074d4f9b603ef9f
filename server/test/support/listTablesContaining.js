import sql, { raw } from 'sql-template-tag';
import { testServer } from './testServer.js';

/** Searches every column of every table, the job queue's included, ignoring case. */
export async function listTablesContaining(text) {
  const tables = await testServer.database.queryRows(sql`
    SELECT tablename AS name, format('%I.%I', schemaname, tablename) AS identifier
    FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    ORDER BY tablename
  `);
  const jsonEscapedText = JSON.stringify(text).slice(1, -1);
  const tableNames = [];
  for (const { name, identifier } of tables) {
    const matchCount = await testServer.database.executeStatement(sql`
      SELECT
      FROM ${raw(identifier)} AS record
      WHERE strpos(lower(to_jsonb(record)::text), lower(${jsonEscapedText})) > 0
    `);
    if (matchCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
