import { randomBytes } from 'node:crypto';
import moment from 'moment-timezone';
import { hashText } from '../../domain/hashText.js';
import { HttpError } from '../../HttpError.js';
import {
  deleteSession,
  deleteSessionsOfRider,
  findSessionProfile,
  insertSession,
  updateSessionExpiry,
} from '../../repositories/sessionRepository.js';
import { closeAccountSockets, closeSessionSockets } from '../socketEvents.js';

const SESSION_IDLE_TIMEOUT_DAYS = 90;

function computeExpiry(now) {
  return moment.utc(now).add(SESSION_IDLE_TIMEOUT_DAYS, 'days').toDate();
}

/** Resolves to the new session's token. Only its hash is stored. */
export async function createSession(database, { userId, now }) {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, {
    tokenHash: hashText(token),
    userId,
    expiresAt: computeExpiry(now),
  });
  return token;
}

/** Resolves to `{sessionId, user}` for the value of an Authorization header, or throws a 401. */
export async function authenticateSession(database, { authorization = '', now }) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const row = token && (await findSessionProfile(database, { tokenHash: hashText(token), now }));
  if (!row) {
    throw new HttpError(401, 'UNAUTHENTICATED');
  }

  const { sessionId, sessionExpiresAt, ...user } = row;
  const expiresAt = computeExpiry(now);
  // Renews at most once a day, so that most requests need no write.
  if (moment.utc(expiresAt).diff(sessionExpiresAt, 'days') >= 1) {
    await updateSessionExpiry(database, { sessionId, expiresAt });
  }
  return { sessionId, user };
}

export async function revokeSession(transaction, sessionId) {
  await deleteSession(transaction, sessionId);
  await closeSessionSockets(transaction, sessionId);
}

export async function revokeRiderSessions(transaction, userId) {
  await deleteSessionsOfRider(transaction, userId);
  await closeAccountSockets(transaction, userId);
}
