import sql from 'sql-template-tag';

// SQL fragments for the rules between two riders. Each id is a value, or a column such as
// sql`rides.organiser_id`. With a value as `userId`, PostgreSQL runs the subquery once.

/** A subquery of the ids of the rider's accepted friends. */
export function selectFriendIds(userId) {
  return sql`
    SELECT addressee_id FROM friendships WHERE requester_id = ${userId} AND status = 'accepted'
    UNION ALL
    SELECT requester_id FROM friendships WHERE addressee_id = ${userId} AND status = 'accepted'
  `;
}

export function buildFriendsPredicate(userId, otherUserId) {
  return sql`${otherUserId} IN (${selectFriendIds(userId)})`;
}

/** True unless either rider has blocked the other. */
export function buildNotBlockedPredicate(userId, otherUserId) {
  return sql`${otherUserId} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}
  )`;
}

/** The name of a row of `profiles`, without any change since that rider blocked `userId`. */
export function buildVisibleNameExpression(userId) {
  return sql`COALESCE(
    (SELECT blocker_name FROM blocks WHERE blocker_id = profiles.id AND blocked_id = ${userId}),
    profiles.display_name
  )`;
}

/** True for a row of `profiles` that is not deleted, suspended or in a block with `userId`. */
export function buildReachableProfilePredicate(userId) {
  return sql`(
    profiles.deleted_at IS NULL
    AND profiles.suspended_at IS NULL
    AND ${buildNotBlockedPredicate(userId, sql`profiles.id`)}
  )`;
}
