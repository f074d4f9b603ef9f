import sql from 'sql-template-tag';
import { buildUnreadPredicate } from './chatMessageRepository.js';

/** True for a row of `notifications` that quotes one of `messages`, each an `{id, rideId}`. */
function buildQuotesPredicate(messages) {
  return sql`(
    notifications.subject_type = 'chat'
    AND notifications.subject_id = ANY(${messages.map(message => message.rideId)})
    AND notifications.text_values ->> 'messageId' = ANY(${messages.map(message => message.id)})
  )`;
}

/**
 * A chat has one notification for each rider. One that quotes a deleted message takes the rider's
 * latest unread message instead, or is deleted when there is none.
 */
export async function replaceQuotedMessages(transaction, deletedMessages) {
  await transaction.executeStatement(sql`
    UPDATE notifications AS updated
    SET text_values = jsonb_build_object('messageId', latest.id),
        actor_id = latest.sender_id,
        created_at = latest.sent_at
    FROM notifications
    CROSS JOIN LATERAL (
      SELECT chat_messages.id, chat_messages.sender_id, chat_messages.sent_at
      FROM chat_messages
      WHERE ${buildUnreadPredicate({
        rideId: sql`notifications.subject_id`,
        userId: sql`notifications.user_id`,
      })}
      ORDER BY chat_messages.sent_at DESC
      LIMIT 1
    ) AS latest
    WHERE updated.id = notifications.id AND ${buildQuotesPredicate(deletedMessages)}
  `);
  await transaction.executeStatement(sql`
    DELETE FROM notifications
    WHERE ${buildQuotesPredicate(deletedMessages)}
  `);
}
