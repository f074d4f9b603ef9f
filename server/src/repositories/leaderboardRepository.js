import sql from 'sql-template-tag';
import {
  buildNotBlockedPredicate,
  buildReachableProfilePredicate,
  selectFriendIds,
} from './relationshipPredicates.js';

const MAX_INTEGER = 2 ** 31 - 1;

// Both queries resolve to rows of {rank, userId, displayName, photoId, points, isPinned}: a page in
// rank order, and the rider's own row once more as the pinned one. A rank is one more than the
// number of riders with more points.

function buildCursorPredicate(cursor) {
  return cursor ? sql`(points, user_id) < (${cursor.points}, ${cursor.userId})` : sql`true`;
}

/**
 * Riders without points are not listed. The distinct point values of the result divide the
 * histogram into ranges, so that each of its rows is read at most once.
 */
export function listGlobalRankings(database, { userId, period, cursor, rowCount }) {
  return database.queryRows(sql`
    WITH entries AS (
      (
        SELECT user_id, points, false AS is_pinned
        FROM leaderboard_totals
        WHERE period = ${period}
          AND ${buildNotBlockedPredicate(userId, sql`user_id`)}
          AND ${buildCursorPredicate(cursor)}
        ORDER BY points DESC, user_id DESC
        LIMIT ${rowCount}
      )
      UNION ALL
      SELECT ${userId}, COALESCE(sum(points), 0)::int, true
      FROM leaderboard_totals
      WHERE user_id = ${userId} AND period = ${period}
    ), ranges AS (
      SELECT points, lag(points, 1, ${MAX_INTEGER}::int) OVER (ORDER BY points DESC) AS max_points
      FROM entries
      GROUP BY points
    ), ranks AS (
      SELECT ranges.points, 1 + sum(ahead.rider_count) OVER (ORDER BY ranges.points DESC) AS rank
      FROM ranges
      CROSS JOIN LATERAL (
        SELECT COALESCE(sum(rider_count), 0) AS rider_count
        FROM (
          SELECT period, points, rider_count FROM leaderboard_counts
          UNION ALL
          SELECT period, points, rider_count FROM leaderboard_count_changes
        ) AS counts
        WHERE period = ${period}
          AND counts.points > ranges.points
          AND counts.points <= ranges.max_points
      ) AS ahead
    )
    SELECT rank, user_id, display_name, photo_id, points, is_pinned
    FROM entries
    JOIN ranks USING (points)
    JOIN profiles ON profiles.id = user_id
    ORDER BY points DESC, user_id DESC
  `);
}

/** Ranks the rider and their friends, including those without points. */
export function listFriendRankings(database, { userId, period, cursor, rowCount }) {
  return database.queryRows(sql`
    WITH entries AS (
      SELECT rank() OVER (ORDER BY points DESC NULLS LAST) AS rank, profiles.id AS user_id,
             display_name, photo_id, COALESCE(points, 0) AS points
      FROM (${selectFriendIds(userId)} UNION ALL SELECT ${userId}) AS riders (id)
      JOIN profiles ON profiles.id = riders.id
      LEFT JOIN leaderboard_totals ON user_id = riders.id AND period = ${period}
      WHERE ${buildReachableProfilePredicate(userId)}
    )
    (
      SELECT rank, user_id, display_name, photo_id, points, false AS is_pinned
      FROM entries
      WHERE ${buildCursorPredicate(cursor)}
      ORDER BY points DESC, user_id DESC
      LIMIT ${rowCount}
    )
    UNION ALL
    SELECT rank, user_id, display_name, photo_id, points, true FROM entries WHERE user_id = ${userId}
    ORDER BY points DESC, user_id DESC
  `);
}
