import sql from 'sql-template-tag';
import { buildFriendsPredicate, buildNotBlockedPredicate } from './relationshipPredicates.js';

// A row of `ride_participants` that gives access to the ride. The organiser is always joined.
const PARTICIPATION_WITH_ACCESS = sql`
  removed_at IS NULL AND (state = 'joined' OR invited_at IS NOT NULL)
`;

/** Who may see a ride. `userId` and `otherUserId` are the rider and the organiser, in any order. */
function buildVisibilityRule({ userId, otherUserId, visibility, isParticipant }) {
  return sql`(
    ${buildNotBlockedPredicate(userId, otherUserId)}
    AND (
      ${visibility} = 'public'
      OR ${buildFriendsPredicate(userId, otherUserId)}
      OR ${isParticipant}
    )
  )`;
}

/** True for a row of `rides` that the rider may see. */
export function buildRideVisiblePredicate(userId) {
  return buildVisibilityRule({
    userId,
    otherUserId: sql`rides.organiser_id`,
    visibility: sql`rides.visibility`,
    isParticipant: sql`rides.id IN (
      SELECT ride_id FROM ride_participants WHERE user_id = ${userId} AND ${PARTICIPATION_WITH_ACCESS}
    )`,
  });
}

/** True for a row of `rides` that the rider may see, or that a block hides from them. */
export function buildRideReportablePredicate(userId) {
  return sql`(
    ${buildRideVisiblePredicate(userId)}
    OR NOT ${buildNotBlockedPredicate(userId, sql`rides.organiser_id`)}
  )`;
}

/** True where the rider in `userIdColumn` may see `ride`. */
export function buildRideViewerPredicate(ride, userIdColumn) {
  return buildVisibilityRule({
    userId: ride.organiserId,
    otherUserId: userIdColumn,
    visibility: ride.visibility,
    isParticipant: sql`${userIdColumn} IN (
      SELECT user_id FROM ride_participants WHERE ride_id = ${ride.id} AND ${PARTICIPATION_WITH_ACCESS}
    )`,
  });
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
