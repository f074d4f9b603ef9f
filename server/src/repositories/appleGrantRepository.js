import sql from 'sql-template-tag';

export function upsertAppleGrant(transaction, { userId, clientId, refreshToken }) {
  return transaction.executeStatement(sql`
    INSERT INTO apple_grants (user_id, client_id, refresh_token)
    VALUES (${userId}, ${clientId}, ${refreshToken})
    ON CONFLICT (user_id) DO UPDATE
    SET client_id = excluded.client_id, refresh_token = excluded.refresh_token
  `);
}

export function findAppleGrant(database, userId) {
  return database.queryRow(sql`
    SELECT client_id, refresh_token
    FROM apple_grants
    WHERE user_id = ${userId}
  `);
}

export function deleteAppleGrant(database, userId) {
  return database.executeStatement(sql`DELETE FROM apple_grants WHERE user_id = ${userId}`);
}
