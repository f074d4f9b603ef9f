import sql, { empty } from 'sql-template-tag';
import { PUBLIC_PACE_RANGE } from './fitnessProfileRepository.js';
import { buildPairPredicate } from './friendshipRepository.js';
import { buildFriendsPredicate, buildReachableProfilePredicate } from './relationshipPredicates.js';
import { buildParticipationPredicate, buildRideVisiblePredicate } from './rideVisibility.js';

/**
 * Adds to each row of `subquery` what `userId` may see of the rider in its `user_id` column.
 * The subquery applies the limit, so the joins run for one page only. Its alias is `riders`.
 */
export function selectRiderSummaries(userId, subquery) {
  return sql`
    SELECT riders.*, profiles.display_name, profiles.photo_id, profiles.country_code, profiles.area,
           ${PUBLIC_PACE_RANGE} AS pace_range, friendships.id AS friendship_id,
           friendships.status, friendships.requester_id, friendships.answered_at
    FROM (${subquery}) AS riders
    JOIN profiles ON profiles.id = riders.user_id
    LEFT JOIN fitness_profiles ON fitness_profiles.owner_id = riders.user_id
    LEFT JOIN friendships ON ${buildPairPredicate(userId, sql`riders.user_id`)}
  `;
}

export function findReachableRider(database, { userId, riderId }) {
  const rider = sql`
    SELECT id AS user_id, points_earned_total, introduction, created_at, time_zone
    FROM profiles
    WHERE id = ${riderId} AND ${buildReachableProfilePredicate(userId)}
  `;
  return database.queryRow(selectRiderSummaries(userId, rider));
}

/** The friends whose normalised name contains `searchText`, by name, each with `totalCount`. */
export function listFriendRows(database, { userId, searchText, cursor, rowCount }) {
  const page = sql`
    SELECT user_id, sort_name, total_count
    FROM (
      SELECT id AS user_id, lower(display_name) AS sort_name, count(*) OVER () AS total_count
      FROM profiles
      WHERE ${buildFriendsPredicate(userId, sql`profiles.id`)}
        AND ${buildReachableProfilePredicate(userId)}
        AND strpos(search_name, ${searchText}) > 0
    ) AS friends
    ${cursor ? sql`WHERE (sort_name, user_id) > (${cursor.sortName}, ${cursor.id})` : empty}
    ORDER BY sort_name, user_id
    LIMIT ${rowCount}
  `;
  return database.queryRows(sql`${selectRiderSummaries(userId, page)} ORDER BY sort_name, user_id`);
}

/** The other rider of each pending request, latest first. */
export function listRequestRows(database, { userId, direction, cursor, rowCount }) {
  const [ownId, otherId] =
    direction === 'sent'
      ? [sql`requester_id`, sql`addressee_id`]
      : [sql`addressee_id`, sql`requester_id`];
  const cursorPredicate = cursor
    ? sql`AND (friendships.created_at, profiles.id) < (${cursor.timestamp}, ${cursor.id})`
    : empty;
  const page = sql`
    SELECT profiles.id AS user_id, friendships.created_at AS requested_at
    FROM friendships
    JOIN profiles ON profiles.id = ${otherId} AND ${buildReachableProfilePredicate(userId)}
    WHERE ${ownId} = ${userId} AND status = 'pending' ${cursorPredicate}
    ORDER BY requested_at DESC, user_id DESC
    LIMIT ${rowCount}
  `;
  return database.queryRows(sql`
    ${selectRiderSummaries(userId, page)}
    ORDER BY requested_at DESC, user_id DESC
  `);
}

/** The rides that both riders joined, latest first, each with `totalCount`. */
export function listCommonRides(database, { userId, riderId, rowCount }) {
  return database.queryRows(sql`
    SELECT common_rides.id, title, start_at, time_zone, total_count, routes.thumbnail_polyline,
           routes.cover
    FROM (
      SELECT rides.id, title, start_at, time_zone, route_id, count(*) OVER () AS total_count
      FROM rides
      WHERE ${buildParticipationPredicate(userId, 'joined')}
        AND rides.id IN (
          SELECT ride_id FROM ride_participants WHERE user_id = ${riderId} AND state = 'joined'
        )
        AND rides.cancelled_at IS NULL
        AND ${buildRideVisiblePredicate(userId)}
      ORDER BY start_at DESC, rides.id
      LIMIT ${rowCount}
    ) AS common_rides
    JOIN routes ON routes.id = common_rides.route_id
    ORDER BY start_at DESC, common_rides.id
  `);
}
