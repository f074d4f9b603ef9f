import sql from 'sql-template-tag';

/** Resolves to false when the key exists. Waits for a transaction that is inserting it. */
export async function insertIdempotencyKey(transaction, { userId, key, requestHash, now }) {
  const rowCount = await transaction.executeStatement(sql`
    INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
    VALUES (${userId}, ${key}, ${requestHash}, ${now})
    ON CONFLICT DO NOTHING
  `);
  return rowCount === 1;
}

export function findIdempotencyRecord(transaction, { userId, key }) {
  return transaction.queryRow(sql`
    SELECT request_hash, response_body
    FROM idempotency_keys
    WHERE user_id = ${userId} AND key = ${key}
  `);
}

export function updateIdempotencyResponse(transaction, { userId, key, responseBody }) {
  return transaction.executeStatement(sql`
    UPDATE idempotency_keys
    SET response_body = ${JSON.stringify(responseBody)}
    WHERE user_id = ${userId} AND key = ${key}
  `);
}

export function deleteIdempotencyKeysBefore(database, cutoff) {
  return database.executeStatement(sql`DELETE FROM idempotency_keys WHERE created_at < ${cutoff}`);
}
