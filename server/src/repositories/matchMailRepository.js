import sql from 'sql-template-tag';
import { buildViewerJoin, RIDE_COLUMNS } from './rideRepository.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

export function activateSubscription(transaction, userId) {
  return transaction.executeStatement(sql`
    INSERT INTO match_mail_subscriptions (user_id, is_active)
    VALUES (${userId}, true)
    ON CONFLICT (user_id) DO UPDATE SET is_active = true
  `);
}

export function deactivateSubscription(database, userId) {
  return database.executeStatement(sql`
    UPDATE match_mail_subscriptions SET is_active = false WHERE user_id = ${userId}
  `);
}

/** Resolves to those of `userIds` whose subscription is active. */
export async function filterSubscriberIds(database, userIds) {
  const rows = await database.queryRows(sql`
    SELECT user_id
    FROM match_mail_subscriptions
    WHERE user_id = ANY(${userIds}) AND is_active
  `);
  return rows.map(row => row.userId);
}

export function findSubscriptionByToken(database, token) {
  return database.queryRow(sql`
    SELECT user_id, is_active
    FROM match_mail_subscriptions
    WHERE unsubscribe_token = ${token}
  `);
}

export function lockActiveSubscription(transaction, userId) {
  return transaction.queryRow(sql`
    SELECT user_id, unsubscribe_token, next_mail_at, mailed_sequence_number
    FROM match_mail_subscriptions
    WHERE user_id = ${userId} AND is_active
    FOR UPDATE
  `);
}

export function updateMailState(database, { userId, nextMailAt, mailedSequenceNumber }) {
  return database.executeStatement(sql`
    UPDATE match_mail_subscriptions
    SET next_mail_at = ${nextMailAt}, mailed_sequence_number = ${mailedSequenceNumber}
    WHERE user_id = ${userId}
  `);
}

/**
 * The rides, soonest first, of the rider's notifications of `kind` after `mailedSequenceNumber`.
 * Excludes a ride that the rider can no longer see, or has a participant row in.
 */
export function listUnmailedRides(database, { userId, kind, mailedSequenceNumber }) {
  return database.queryRows(sql`
    SELECT ${RIDE_COLUMNS}, notifications.sequence_number
    FROM notifications
    JOIN rides ON rides.id = notifications.subject_id
    ${buildViewerJoin(userId)}
    WHERE notifications.user_id = ${userId}
      AND notifications.kind = ${kind.name}
      AND notifications.sequence_number > ${mailedSequenceNumber}
      AND viewer.user_id IS NULL
      AND ${buildRideVisiblePredicate(userId)}
    ORDER BY rides.start_at, notifications.sequence_number
  `);
}
