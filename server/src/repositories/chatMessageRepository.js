import sql, { empty } from 'sql-template-tag';
import { buildJoinedPredicate } from './chatRepository.js';
import { buildVisibleNameExpression } from './relationshipPredicates.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

/** The messages as `userId` is shown them. A null `userId` is in no block. */
function selectMessages(userId) {
  return sql`
    SELECT chat_messages.id, chat_messages.ride_id, chat_messages.sender_id,
           ${buildVisibleNameExpression(userId)} AS sender_name,
           profiles.photo_id AS sender_photo_id, chat_messages.text, chat_messages.sent_at
    FROM chat_messages
    JOIN profiles ON profiles.id = chat_messages.sender_id
  `;
}

/** A blocker reads none of the blocked rider's messages, who keeps those from before the block. */
function buildSenderNotBlockedPredicate(userId) {
  return sql`(
    chat_messages.sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${userId})
    AND NOT EXISTS (
      SELECT FROM blocks
      WHERE blocker_id = chat_messages.sender_id
        AND blocked_id = ${userId}
        AND blocks.created_at <= chat_messages.sent_at
    )
  )`;
}

/** True for a row of `chat_messages`, joined to its row of `rides`, that the rider may read. */
function buildMessageVisiblePredicate(userId) {
  return sql`(
    ${buildJoinedPredicate(userId)}
    AND ${buildRideVisiblePredicate(userId)}
    AND ${buildSenderNotBlockedPredicate(userId)}
  )`;
}

/**
 * Stores a message at `now`, or 1 ms after the ride's previous one if that is later.
 * Resolves to false when `id` belongs to a stored or a removed message.
 */
export async function insertMessage(transaction, { id, rideId, senderId, text, now }) {
  const insertedCount = await transaction.executeStatement(sql`
    WITH chat AS (
      INSERT INTO chats (ride_id, last_sent_at)
      VALUES (${rideId}, ${now})
      ON CONFLICT (ride_id) DO UPDATE
      SET last_sent_at = GREATEST(excluded.last_sent_at, chats.last_sent_at + interval '1 ms'),
          revision = chats.revision + 1
      RETURNING ride_id, last_sent_at
    )
    INSERT INTO chat_messages (id, ride_id, sender_id, text, sent_at)
    SELECT ${id}, ride_id, ${senderId}, ${text}, last_sent_at
    FROM chat
    WHERE NOT EXISTS (SELECT FROM removed_chat_messages WHERE id = ${id})
    ON CONFLICT (id) DO NOTHING
  `);
  return insertedCount === 1;
}

export function findMessage(database, messageId) {
  return database.queryRow(sql`
    ${selectMessages(null)}
    WHERE chat_messages.id = ${messageId}
  `);
}

/** Finds a message of a joined or closed chat, whatever the blocks. */
export function findReportableMessage(database, { messageId, userId }) {
  return database.queryRow(sql`
    SELECT sender_id, text
    FROM chat_messages
    JOIN ride_participants USING (ride_id)
    WHERE id = ${messageId}
      AND user_id = ${userId}
      AND (state = 'joined' OR sent_at <= last_readable_sent_at)
  `);
}

/** Resolves to those of `sessionIds` that still exist and whose rider may read the message. */
export async function filterReaderSessionIds(database, { messageId, sessionIds }) {
  const rows = await database.queryRows(sql`
    SELECT sessions.id
    FROM chat_messages
    JOIN rides ON rides.id = chat_messages.ride_id
    JOIN sessions ON sessions.id = ANY(${sessionIds})
    WHERE chat_messages.id = ${messageId} AND ${buildMessageVisiblePredicate(sql`sessions.user_id`)}
  `);
  return rows.map(row => row.id);
}

/** Newest first. Without `sentAt`, it starts at the latest message. */
export function listMessagesBefore(database, { rideId, userId, sentAt, maxSentAt, rowCount }) {
  return database.queryRows(sql`
    ${selectMessages(userId)}
    WHERE ride_id = ${rideId}
      AND ${buildSenderNotBlockedPredicate(userId)}
      ${sentAt ? sql`AND sent_at < ${sentAt}` : empty}
      ${maxSentAt ? sql`AND sent_at <= ${maxSentAt}` : empty}
    ORDER BY sent_at DESC
    LIMIT ${rowCount}
  `);
}

/** Oldest first. */
export function listMessagesAfter(database, { rideId, userId, sentAt, maxSentAt, rowCount }) {
  return database.queryRows(sql`
    ${selectMessages(userId)}
    WHERE ride_id = ${rideId} AND sent_at > ${sentAt} AND ${buildSenderNotBlockedPredicate(userId)}
      ${maxSentAt ? sql`AND sent_at <= ${maxSentAt}` : empty}
    ORDER BY sent_at
    LIMIT ${rowCount}
  `);
}

/** True for a row of `chat_messages` that the rider has not read. Each id is a value or a column. */
export function buildUnreadPredicate({ rideId, userId }) {
  return sql`(
    chat_messages.ride_id = ${rideId}
    AND chat_messages.sender_id <> ${userId}
    AND ${buildSenderNotBlockedPredicate(userId)}
    AND chat_messages.sent_at > COALESCE(
      (SELECT last_read_sent_at FROM chat_read_markers WHERE user_id = ${userId} AND ride_id = ${rideId}),
      '-infinity'
    )
  )`;
}

export async function countUnreadMessages(database, { rideId, userId }) {
  const { unreadCount } = await database.queryRow(sql`
    SELECT count(*) AS unread_count
    FROM chat_messages
    WHERE ${buildUnreadPredicate({ rideId, userId })}
  `);
  return unreadCount;
}

/** Resolves to the deleted rows, as `{id, rideId}`. */
function deleteMessages(transaction, condition) {
  return transaction.queryRows(sql`
    DELETE FROM chat_messages
    WHERE ${condition}
    RETURNING id, ride_id
  `);
}

export function deleteMessage(transaction, messageId) {
  return deleteMessages(transaction, sql`id = ${messageId}`);
}

export function deleteMessagesOfSender(transaction, senderId) {
  return deleteMessages(transaction, sql`sender_id = ${senderId}`);
}

export function insertRemovedMessageId(transaction, messageId) {
  return transaction.executeStatement(sql`
    INSERT INTO removed_chat_messages (id)
    VALUES (${messageId})
    ON CONFLICT (id) DO NOTHING
  `);
}
