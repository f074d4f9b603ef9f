import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { RIDE_CELL_IDS } from './cellIdRepository.js';
import { ACTIVE_DISPLAY_NAME } from './profileRepository.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';
import { buildViewerJoin, RIDE_COLUMNS, VIEWER_COLUMNS } from './rideRepository.js';

/** A subquery of the rider's fit to a row of `rides`. It is null without a fitness profile. */
function selectFit(userId) {
  return sql`
    SELECT json_build_object(
      'score', fit.fit_score,
      'pacePenalty', fit.pace_penalty,
      'distancePenalty', fit.distance_penalty,
      'dayPenalty', fit.day_penalty,
      'riderSpeedKmh', ftp_proxy_speed_kmh,
      'typicalDistanceKm', typical_distance_km
    )
    FROM fitness_profiles
    CROSS JOIN compute_fit(
      ftp_proxy_speed_kmh, typical_distance_km, preferred_days,
      rides.pace_mid_kmh, rides.distance_km, rides.day_of_week
    ) AS fit
    WHERE fitness_profiles.owner_id = ${userId}
  `;
}

function selectJoinedRiders({ userId, participantCount }) {
  return sql`
    SELECT (
      SELECT json_build_object('userId', id, 'displayName', ${ACTIVE_DISPLAY_NAME}, 'photoId', photo_id)
      FROM profiles
      WHERE id = user_id
    )
    FROM ride_participants
    WHERE ride_id = rides.id
      AND state = 'joined'
      AND ${buildNotBlockedPredicate(userId, sql`user_id`)}
    ORDER BY user_id <> rides.organiser_id, joined_at, user_id
    LIMIT ${participantCount}
  `;
}

/**
 * The rides as `userId` is shown them, in the order of `rideIds`, each with its first
 * `participantCount` joined riders. The caller has checked that the rider may see them.
 */
export async function listRideCards(database, { rideIds, userId, participantCount }) {
  if (rideIds.length === 0) {
    return [];
  }
  const query = sql`
    SELECT ${RIDE_COLUMNS}, ${VIEWER_COLUMNS},
           (SELECT ${ACTIVE_DISPLAY_NAME} FROM profiles WHERE id = rides.organiser_id) AS organiser_name,
           (SELECT thumbnail_polyline FROM routes WHERE id = rides.route_id) AS thumbnail_polyline,
           (SELECT cover FROM routes WHERE id = rides.route_id) AS cover,
           COALESCE((SELECT chats.revision FROM chats WHERE ride_id = rides.id), 0) AS chat_revision,
           ${RIDE_CELL_IDS} AS cell_ids,
           (${selectFit(userId)}) AS fit,
           to_json(ARRAY(${selectJoinedRiders({ userId, participantCount })})) AS participants
    FROM rides
    ${buildViewerJoin(userId)}
    WHERE rides.id = ANY(${rideIds})
    ORDER BY array_position(${rideIds}, rides.id)
  `;
  return database.queryRows(prepareQuery(query));
}

/** The `fit` of `listRideCards`, for a ride that is not stored. */
export async function computeUnpublishedFit(database, { ride, userId }) {
  const { fit } = await database.queryRow(sql`
    SELECT (${selectFit(userId)}) AS fit
    FROM (
      VALUES (${ride.paceMidKmh}::float8, ${ride.distanceKm}::float8, ${ride.dayOfWeek}::smallint)
    ) AS rides (pace_mid_kmh, distance_km, day_of_week)
  `);
  return fit;
}
