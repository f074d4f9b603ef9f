import sql, { empty } from 'sql-template-tag';
import { FITNESS_WINDOW_DAYS } from '../domain/fitnessProfile.js';

const SUMMARY_COLUMNS = sql`
  id, owner_id, source, ride_type, started_at, time_zone, day_of_week, start_hour, distance_km,
  moving_time_s, elevation_gain_m, avg_speed_kmh, thumbnail_polyline, is_excluded_from_matching
`;
const DETAIL_COLUMNS = sql`${SUMMARY_COLUMNS}, track_polyline, elevation_profile`;

export function insertActivity(transaction, activity) {
  return transaction.queryRow(sql`
    INSERT INTO activities (
      owner_id, source, ride_type, started_at, ended_at, time_zone, day_of_week, start_hour, month,
      distance_km, moving_time_s, elevation_gain_m, avg_speed_kmh, track_polyline, ridden_polylines,
      thumbnail_polyline, elevation_profile, is_excluded_from_matching, created_at
    )
    VALUES (
      ${activity.ownerId}, ${activity.source}, ${activity.rideType}, ${activity.startedAt},
      ${activity.endedAt}, ${activity.timeZone}, ${activity.dayOfWeek}, ${activity.startHour},
      ${activity.month}, ${activity.distanceKm}, ${activity.movingTimeS},
      ${activity.elevationGainM}, ${activity.avgSpeedKmh}, ${activity.trackPolyline},
      ${activity.riddenPolylines}, ${activity.thumbnailPolyline}, ${activity.elevationProfile},
      ${activity.isExcludedFromMatching}, ${activity.createdAt}
    )
    RETURNING ${SUMMARY_COLUMNS}
  `);
}

export function findActivity(database, { activityId, userId }) {
  return database.queryRow(sql`
    SELECT ${DETAIL_COLUMNS}
    FROM activities
    WHERE id = ${activityId} AND owner_id = ${userId}
  `);
}

export function updateActivityExclusion(
  transaction,
  { activityId, userId, isExcludedFromMatching },
) {
  return transaction.queryRow(sql`
    UPDATE activities
    SET is_excluded_from_matching = ${isExcludedFromMatching}
    WHERE id = ${activityId} AND owner_id = ${userId}
    RETURNING ${DETAIL_COLUMNS}
  `);
}

export function deleteActivityRow(transaction, { activityId, userId }) {
  return transaction.queryRow(sql`
    DELETE FROM activities
    WHERE id = ${activityId} AND owner_id = ${userId}
    RETURNING ${SUMMARY_COLUMNS}
  `);
}

/** Newest first, starting after the sort key `cursor`. */
export function listActivityRows(database, { userId, kind, cursor, rowCount }) {
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}
    FROM activities
    WHERE owner_id = ${userId}
      ${kind === 'recorded' ? sql`AND source <> 'manual'` : empty}
      ${cursor ? sql`AND (started_at, id) < (${cursor.startedAt}, ${cursor.id})` : empty}
    ORDER BY started_at DESC, id DESC
    LIMIT ${rowCount}
  `);
}

export function listOverlappingRecordings(database, { userId, startedAt, endedAt }) {
  return database.queryRows(sql`
    SELECT started_at, ended_at, moving_time_s
    FROM activities
    WHERE owner_id = ${userId}
      AND source <> 'manual'
      AND started_at <= ${endedAt}
      AND ended_at >= ${startedAt}
  `);
}

export function listActivitiesSince(database, { userId, since }) {
  return database.queryRows(sql`
    SELECT started_at, time_zone, month, distance_km, elevation_gain_m, avg_speed_kmh,
           is_excluded_from_matching
    FROM activities
    WHERE owner_id = ${userId} AND started_at >= ${since}
    ORDER BY started_at
  `);
}

/**
 * The inputs of the fitness profile, for each of `userIds`: the matching activities of the 90 days
 * that end at the latest one. Those include every activity of the 90 days that end now.
 */
export function listFitnessActivities(database, userIds) {
  return database.queryRows(sql`
    SELECT activities.owner_id, activities.started_at, activities.day_of_week,
           activities.start_hour, activities.distance_km, activities.moving_time_s,
           activities.elevation_gain_m, activities.avg_speed_kmh
    FROM unnest(${userIds}::uuid[]) AS riders (id)
    CROSS JOIN LATERAL (
      SELECT started_at
      FROM activities
      WHERE owner_id = riders.id AND NOT is_excluded_from_matching
      ORDER BY started_at DESC
      LIMIT 1
    ) AS latest
    JOIN activities
      ON activities.owner_id = riders.id
     AND activities.started_at >= latest.started_at - ${FITNESS_WINDOW_DAYS} * interval '24 hours'
    WHERE NOT activities.is_excluded_from_matching
  `);
}

export function findActivityTrack(database, { activityId, userId }) {
  return database.queryRow(sql`
    SELECT ridden_polylines, elevation_profile, elevation_gain_m
    FROM activities
    WHERE id = ${activityId} AND owner_id = ${userId}
  `);
}

export function deleteActivitiesOfRider(transaction, userId) {
  return transaction.executeStatement(sql`DELETE FROM activities WHERE owner_id = ${userId}`);
}
