import sql from 'sql-template-tag';

// A write for two riders needs the locks of both profiles.

const FRIENDSHIP_COLUMNS = sql`id, requester_id, addressee_id, status, created_at, answered_at`;

/** True for the one row of `friendships` between two riders, whichever is the requester. */
export function buildPairPredicate(userId, otherUserId) {
  return sql`(
    LEAST(requester_id, addressee_id) = LEAST(${userId}::uuid, ${otherUserId})
    AND GREATEST(requester_id, addressee_id) = GREATEST(${userId}::uuid, ${otherUserId})
  )`;
}

export function findFriendship(database, friendshipId) {
  return database.queryRow(sql`
    SELECT ${FRIENDSHIP_COLUMNS}
    FROM friendships
    WHERE id = ${friendshipId}
  `);
}

export function findFriendshipBetween(database, userId, otherUserId) {
  return database.queryRow(sql`
    SELECT ${FRIENDSHIP_COLUMNS}
    FROM friendships
    WHERE ${buildPairPredicate(userId, otherUserId)}
  `);
}

export function insertFriendRequest(transaction, { requesterId, addresseeId, now }) {
  return transaction.queryRow(sql`
    INSERT INTO friendships (requester_id, addressee_id, status, created_at)
    VALUES (${requesterId}, ${addresseeId}, 'pending', ${now})
    RETURNING ${FRIENDSHIP_COLUMNS}
  `);
}

export function updateFriendshipStatus(transaction, { friendshipId, status, now }) {
  return transaction.queryRow(sql`
    UPDATE friendships
    SET status = ${status}, answered_at = ${now}
    WHERE id = ${friendshipId}
    RETURNING ${FRIENDSHIP_COLUMNS}
  `);
}

export function deleteFriendship(transaction, friendshipId) {
  return transaction.executeStatement(sql`DELETE FROM friendships WHERE id = ${friendshipId}`);
}

/** Resolves to the deleted rows, as `{id}`. */
export function deleteFriendshipsOfRider(transaction, userId) {
  return transaction.queryRows(sql`
    DELETE FROM friendships
    WHERE requester_id = ${userId} OR addressee_id = ${userId}
    RETURNING id
  `);
}
