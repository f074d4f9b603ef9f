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

/**
 * True for a row of `rides` in which the rider has `state`. Written as a join beside the visibility
 * predicate, it makes PostgreSQL scan every ride for a rider who has a few hundred.
 */
export function buildParticipationPredicate(userId, state) {
  return sql`rides.id = ANY(ARRAY(
    SELECT ride_id FROM ride_participants WHERE user_id = ${userId} AND state = ${state}
  ))`;
}
