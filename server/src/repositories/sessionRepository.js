import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { PROFILE_COLUMNS } from './profileRepository.js';

export function insertSession(database, { tokenHash, userId, expiresAt }) {
  return database.executeStatement(sql`
    INSERT INTO sessions (token_hash, user_id, expires_at)
    VALUES (${tokenHash}, ${userId}, ${expiresAt})
  `);
}

export function findSessionProfile(database, { tokenHash, now }) {
  const query = sql`
    SELECT sessions.id AS session_id, sessions.expires_at AS session_expires_at, ${PROFILE_COLUMNS}
    FROM sessions
    JOIN profiles ON profiles.id = sessions.user_id
    WHERE sessions.token_hash = ${tokenHash}
      AND sessions.expires_at > ${now}
      AND profiles.suspended_at IS NULL
      AND profiles.deleted_at IS NULL
  `;
  return database.queryRow(prepareQuery(query));
}

export function updateSessionExpiry(database, { sessionId, expiresAt }) {
  return database.executeStatement(sql`
    UPDATE sessions
    SET expires_at = ${expiresAt}
    WHERE id = ${sessionId}
  `);
}

export function deleteSession(database, sessionId) {
  return database.executeStatement(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export function deleteSessionsOfRider(database, userId) {
  return database.executeStatement(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export function deleteExpiredSessions(database, now) {
  return database.executeStatement(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
}
