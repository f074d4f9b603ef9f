import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { getExpectedEndAt } from '../domain/rideSchedule.js';
import { buildReachableProfilePredicate } from './relationshipPredicates.js';
import { selectRiderSummaries } from './riderRepository.js';
import { buildParticipationPredicate } from './rideVisibility.js';

/**
 * For each of the joined `rides`, latest first: the rider's answers, and the outdoor `activity`
 * that overlaps the ride for longest. Activities that began over a day earlier are not searched.
 */
export function listRideAnswers(database, { userId, rides }) {
  const query = sql`
    SELECT rides.id, rides.end_at, is_absent, has_rated_pace, expected_pace,
           (
             SELECT json_build_object(
               'id', activities.id, 'distanceKm', distance_km, 'avgSpeedKmh', avg_speed_kmh
             )
             FROM activities
             WHERE owner_id = user_id
               AND started_at > rides.start_at - interval '1 day'
               AND started_at < rides.end_at
               AND ended_at > rides.start_at
               AND ride_type <> 'virtual'
             ORDER BY LEAST(ended_at, rides.end_at) - GREATEST(started_at, rides.start_at) DESC
             LIMIT 1
           ) AS activity
    FROM unnest(
      ${rides.map(ride => ride.id)}::uuid[],
      ${rides.map(ride => ride.startAt)}::timestamptz[],
      ${rides.map(getExpectedEndAt)}::timestamptz[]
    ) AS rides (id, start_at, end_at)
    JOIN ride_participants ON ride_id = rides.id AND user_id = ${userId}
    ORDER BY rides.start_at DESC
  `;
  return database.queryRows(prepareQuery(query));
}

export async function updateAbsence(transaction, { rideId, userId, isAbsent }) {
  await transaction.executeStatement(sql`
    UPDATE ride_participants
    SET is_absent = ${isAbsent}
    WHERE ride_id = ${rideId} AND user_id = ${userId}
  `);
}

export async function updateExpectedPace(transaction, { rideId, userId, expectedPace }) {
  await transaction.executeStatement(sql`
    UPDATE ride_participants
    SET expected_pace = ${expectedPace}
    WHERE ride_id = ${rideId} AND user_id = ${userId}
  `);
}

export async function markPaceRated(transaction, { rideId, userId }) {
  await transaction.executeStatement(sql`
    UPDATE ride_participants
    SET has_rated_pace = true
    WHERE ride_id = ${rideId} AND user_id = ${userId}
  `);
}

export async function clearRideAnswers(transaction, userId) {
  await transaction.executeStatement(sql`
    UPDATE ride_participants
    SET is_absent = false, has_rated_pace = false, expected_pace = NULL
    WHERE user_id = ${userId} AND (is_absent OR has_rated_pace OR expected_pace IS NOT NULL)
  `);
}

/**
 * The other joined riders of `ride`, the organiser first, as rows of `selectRiderSummaries`.
 * `commonRideCount` counts the rides shared with `userId`, up to and including this one.
 */
export function listCompanionRows(database, { ride, userId }) {
  const companions = sql`
    SELECT user_id, count(*) AS common_ride_count
    FROM rides
    JOIN ride_participants ON ride_id = rides.id AND state = 'joined'
    WHERE ${buildParticipationPredicate(userId, 'joined')}
      AND rides.cancelled_at IS NULL
      AND rides.start_at <= ${ride.startAt}
      AND user_id IN (
        SELECT user_id
        FROM ride_participants
        JOIN profiles ON profiles.id = user_id AND ${buildReachableProfilePredicate(userId)}
        WHERE ride_id = ${ride.id} AND state = 'joined' AND user_id <> ${userId}
      )
    GROUP BY user_id
  `;
  return database.queryRows(sql`
    ${selectRiderSummaries(userId, companions)}
    ORDER BY user_id <> ${ride.organiserId}, profiles.display_name, user_id
  `);
}
