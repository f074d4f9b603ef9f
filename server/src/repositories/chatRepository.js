import sql from 'sql-template-tag';
import { buildRideVisiblePredicate } from './rideVisibility.js';

/** True for a row of `rides` that the rider has joined. `userId` is a value or a column. */
export function buildJoinedPredicate(userId) {
  return sql`EXISTS (
    SELECT FROM ride_participants AS participants
    WHERE participants.ride_id = rides.id
      AND participants.user_id = ${userId}
      AND participants.state = 'joined'
  )`;
}

export function incrementChatRevisions(transaction, rideIds) {
  return transaction.executeStatement(sql`
    UPDATE chats
    SET revision = revision + 1
    WHERE ride_id = ANY(${rideIds})
  `);
}

/** The marker only moves forward, and never past the latest message. */
export function upsertReadMarker(transaction, { rideId, userId, sentAt }) {
  return transaction.executeStatement(sql`
    INSERT INTO chat_read_markers AS markers (user_id, ride_id, last_read_sent_at)
    SELECT ${userId}, ride_id, LEAST(${sentAt}, last_sent_at)
    FROM chats
    WHERE ride_id = ${rideId}
    ON CONFLICT (user_id, ride_id) DO UPDATE
    SET last_read_sent_at = GREATEST(markers.last_read_sent_at, excluded.last_read_sent_at)
  `);
}

export async function listChatMemberIds(database, rideId) {
  const rows = await database.queryRows(sql`
    SELECT members.user_id
    FROM ride_participants AS members
    JOIN rides ON rides.id = members.ride_id
    WHERE members.ride_id = ${rideId}
      AND members.state = 'joined'
      AND ${buildRideVisiblePredicate(sql`members.user_id`)}
  `);
  return rows.map(row => row.userId);
}
