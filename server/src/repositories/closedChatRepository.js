import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';

// A closed chat is one that a rider lost through a block with the ride's organiser.

/** Sets `last_readable_sent_at` on the organiser's rides. It must precede the riders' first block. */
export function markChatsClosed(transaction, { userId, organiserId }) {
  return transaction.executeStatement(sql`
    UPDATE ride_participants
    SET last_readable_sent_at = chats.last_sent_at
    FROM rides
    JOIN chats ON chats.ride_id = rides.id
    WHERE ride_participants.ride_id = rides.id
      AND user_id = ${userId}
      AND state = 'joined'
      AND organiser_id = ${organiserId}
      AND ${buildNotBlockedPredicate(userId, sql`organiser_id`)}
  `);
}

/** Omits a ride that the rider can open again, and one whose organiser the rider has blocked. */
function selectClosedChats(userId) {
  return sql`
    SELECT ride_id, last_readable_sent_at AS last_sent_at
    FROM ride_participants
    JOIN rides ON rides.id = ride_id
    WHERE user_id = ${userId}
      AND last_readable_sent_at IS NOT NULL
      AND NOT (state = 'joined' AND ${buildNotBlockedPredicate(userId, sql`organiser_id`)})
      AND organiser_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${userId})
  `;
}

export function findClosedChat(database, { rideId, userId }) {
  return database.queryRow(prepareQuery(sql`${selectClosedChats(userId)} AND ride_id = ${rideId}`));
}

export function listClosedChatRows(database, { userId, rowCount }) {
  return database.queryRows(sql`
    ${selectClosedChats(userId)}
    ORDER BY last_readable_sent_at DESC, ride_id
    LIMIT ${rowCount}
  `);
}
