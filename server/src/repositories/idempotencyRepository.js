import sql from 'sql-template-tag';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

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
    SELECT request_hash, response_body, is_response_erased
    FROM idempotency_keys
    WHERE user_id = ${userId} AND key = ${key}
  `);
}

export function updateIdempotencyResponse(transaction, { userId, key, responseBody }) {
  const responseJson = JSON.stringify(responseBody ?? null);
  return transaction.executeStatement(sql`
    UPDATE idempotency_keys
    SET response_body = ${responseJson},
        mentioned_user_ids = (
          SELECT array_agg(id)
          FROM profiles
          WHERE id = ANY(${responseJson.match(UUID_PATTERN)}) AND id <> ${userId}
        )
    WHERE user_id = ${userId} AND key = ${key}
  `);
}

export function eraseResponsesMentioning(transaction, userId) {
  return transaction.executeStatement(sql`
    UPDATE idempotency_keys
    SET response_body = NULL, mentioned_user_ids = NULL, is_response_erased = true
    WHERE mentioned_user_ids @> ${[userId]}
  `);
}

export function deleteIdempotencyKeysOfRider(transaction, userId) {
  return transaction.executeStatement(sql`DELETE FROM idempotency_keys WHERE user_id = ${userId}`);
}

export function deleteIdempotencyKeysBefore(database, cutoff) {
  return database.executeStatement(sql`DELETE FROM idempotency_keys WHERE created_at < ${cutoff}`);
}
