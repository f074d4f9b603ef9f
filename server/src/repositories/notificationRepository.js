import sql, { empty } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { BLOCK_EXEMPT_KINDS } from '../domain/notificationKinds.js';
import { buildJoinedPredicate } from './chatRepository.js';
import { buildCategoryEnabledPredicate } from './notificationSettingsRepository.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

// Names, ride titles and message texts are joined at read time, so erasing one leaves no copy.
const SELECT_NOTIFICATIONS = sql`
  SELECT notifications.id, notifications.sequence_number, notifications.user_id,
         notifications.kind, notifications.category, notifications.subject_type,
         notifications.subject_id, notifications.text_values, notifications.created_at,
         notifications.read_at, actors.id AS actor_id, actors.display_name AS actor_name,
         rides.title AS ride_title, rides.start_at AS ride_start_at,
         rides.time_zone AS ride_time_zone,
         COALESCE(chat_messages.text, ride_announcements.text) AS message_text
  FROM notifications
  LEFT JOIN profiles AS actors
    ON actors.id = notifications.actor_id
    AND actors.deleted_at IS NULL
    AND ${buildNotBlockedPredicate(sql`notifications.user_id`, sql`actors.id`)}
  LEFT JOIN rides
    ON rides.id = notifications.subject_id
    AND ${buildRideVisiblePredicate(sql`notifications.user_id`)}
  LEFT JOIN chat_messages ON chat_messages.id = (notifications.text_values ->> 'messageId')::uuid
  LEFT JOIN ride_announcements
    ON ride_announcements.id = (notifications.text_values ->> 'announcementId')::uuid
`;

/**
 * A block also hides the blocked actor's earlier notifications. One about a ride or a chat contains
 * the ride's current title and time, so it has the ride's visibility. A removal notification stays
 * visible, without the title if the ride is no longer visible.
 */
function buildInboxPredicate(userId) {
  return sql`(
    notifications.user_id = ${userId}
    AND (
      notifications.actor_id IS NULL
      OR notifications.kind = ANY(${BLOCK_EXEMPT_KINDS})
      OR ${buildNotBlockedPredicate(userId, sql`notifications.actor_id`)}
    )
    AND (
      subject_type NOT IN ('ride', 'chat')
      OR notifications.kind = 'ride_removed'
      OR (
        SELECT ${buildRideVisiblePredicate(userId)}
               AND (subject_type = 'ride' OR ${buildJoinedPredicate(userId)})
        FROM rides
        WHERE rides.id = subject_id
      )
    )
  )`;
}

/** Inserts a row for each of `userIds` who accepts it. Resolves to rows of `{id, userId}`. */
export function insertNotifications(
  transaction,
  { userIds, kind, subjectId, actorId, values, now },
) {
  return transaction.queryRows(sql`
    INSERT INTO notifications (
      user_id, kind, category, subject_type, subject_id, actor_id, text_values, created_at
    )
    SELECT profiles.id, ${kind.name}, ${kind.category}, ${kind.subjectType}, ${subjectId},
           ${actorId}, ${JSON.stringify(values)}, ${now}
    FROM profiles
    WHERE profiles.id = ANY(${userIds})
      AND profiles.deleted_at IS NULL
      AND profiles.suspended_at IS NULL
      AND ${buildCategoryEnabledPredicate(sql`profiles.id`, kind.category)}
      AND (
        ${BLOCK_EXEMPT_KINDS.includes(kind.name)}
        OR ${buildNotBlockedPredicate(actorId, sql`profiles.id`)}
      )
    RETURNING id, user_id
  `);
}

/** Resolves to null for a notification that is deleted, or hidden from its rider's inbox. */
export function findNotification(database, notificationId) {
  return database.queryRow(sql`
    ${SELECT_NOTIFICATIONS}
    WHERE notifications.id = ${notificationId} AND ${buildInboxPredicate(sql`notifications.user_id`)}
  `);
}

export function listInboxNotifications(database, { userId, cursor, rowCount }) {
  const cursorCondition = cursor
    ? sql`AND (notifications.created_at, notifications.sequence_number)
              < (${cursor.createdAt}, ${cursor.sequenceNumber})`
    : empty;
  return database.queryRows(sql`
    ${SELECT_NOTIFICATIONS}
    WHERE ${buildInboxPredicate(userId)} ${cursorCondition}
    ORDER BY notifications.created_at DESC, notifications.sequence_number DESC
    LIMIT ${rowCount}
  `);
}

export function countUnreadByCategory(database, userId) {
  const query = sql`
    SELECT category, count(*) AS unread_count
    FROM notifications
    WHERE ${buildInboxPredicate(userId)} AND read_at IS NULL
    GROUP BY category
  `;
  return database.queryRows(prepareQuery(query));
}

export async function countNotifications(database, { subjectId, kind }) {
  const { count } = await database.queryRow(sql`
    SELECT count(*) FROM notifications WHERE subject_id = ${subjectId} AND kind = ${kind.name}
  `);
  return count;
}

/** Each of `ids`, `subjectType` and `subjectId` that is given narrows the update. */
export function updateNotificationsRead(transaction, { userId, ids, subjectType, subjectId, now }) {
  return transaction.executeStatement(sql`
    UPDATE notifications
    SET read_at = ${now}
    WHERE user_id = ${userId}
      AND read_at IS NULL
      ${ids ? sql`AND id = ANY(${ids})` : empty}
      ${subjectType ? sql`AND subject_type = ${subjectType}` : empty}
      ${subjectId ? sql`AND subject_id = ${subjectId}` : empty}
  `);
}

/** Deletes the notifications about a subject, narrowed to `kind` when given. */
export function deleteNotifications(transaction, { subjectId, kind }) {
  return transaction.executeStatement(sql`
    DELETE FROM notifications
    WHERE subject_id = ${subjectId}
      ${kind ? sql`AND kind = ${kind.name}` : empty}
  `);
}

export function deleteNotificationsBefore(database, cutoff) {
  return database.executeStatement(sql`DELETE FROM notifications WHERE created_at < ${cutoff}`);
}

/** Deletes the earlier rows that share a rider, kind and subject with one of `notificationIds`. */
export function deleteSupersededNotifications(transaction, notificationIds) {
  return transaction.executeStatement(sql`
    DELETE FROM notifications AS earlier
    USING notifications AS latest
    WHERE latest.id = ANY(${notificationIds})
      AND earlier.subject_id = latest.subject_id
      AND earlier.user_id = latest.user_id
      AND earlier.kind = latest.kind
      AND earlier.sequence_number < latest.sequence_number
  `);
}

export function listPushTargets(database, sessionIds) {
  return database.queryRows(sql`
    SELECT sessions.id AS session_id, profiles.push_token, profiles.language
    FROM sessions
    JOIN profiles ON profiles.id = sessions.user_id
    WHERE sessions.id = ANY(${sessionIds})
  `);
}
