import sql from 'sql-template-tag';

export const EVENT_CHANNEL = 'realtime_events';

/**
 * Sends `events` to every server process when the transaction commits, in commit order.
 * An event holds ids only, because PostgreSQL limits a payload to 8,000 bytes.
 */
export async function publishEvents(transaction, events) {
  const payloads = events.map(event => JSON.stringify(event));
  await transaction.executeStatement(sql`
    SELECT pg_notify(${EVENT_CHANNEL}, payload)
    FROM unnest(${payloads}::text[]) AS payload
  `);
}
