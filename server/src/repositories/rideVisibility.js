import sql from 'sql-template-tag';
import { buildFriendsPredicate, buildNotBlockedPredicate } from './relationshipPredicates.js';

/** True for a row of `rides` that the rider may see. The organiser is always a joined rider. */
export function buildRideVisiblePredicate(userId) {
  return sql`(
    ${buildNotBlockedPredicate(userId, sql`rides.organiser_id`)}
    AND (
      rides.visibility = 'public'
      OR ${buildFriendsPredicate(userId, sql`rides.organiser_id`)}
      OR rides.id IN (
        SELECT ride_id
        FROM ride_participants
        WHERE user_id = ${userId}
          AND removed_at IS NULL
          AND (state = 'joined' OR invited_at IS NOT NULL)
      )
    )
  )`;
}
