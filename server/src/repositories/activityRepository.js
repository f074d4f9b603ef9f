import sql, { empty } from 'sql-template-tag';
import { FITNESS_WINDOW_DAYS } from '../domain/fitnessProfile.js';

const IS_CLIMBING_KNOWN = sql`(source = 'manual' OR elevation_profile IS NOT NULL)`;
/** Null for a recording without elevations, whose stored gain is 0. */
export const KNOWN_ELEVATION_GAIN_M = sql`CASE WHEN ${IS_CLIMBING_KNOWN} THEN elevation_gain_m END`;

const SUMMARY_COLUMNS = sql`
  id, owner_id, source, ride_type, started_at, time_zone, day_of_week, start_hour, distance_km,
  moving_time_s, elevation_gain_m, avg_speed_kmh, vehicle_distance_km, thumbnail_polyline,
  is_excluded_from_matching, ${IS_CLIMBING_KNOWN} AS is_climbing_known
`;
const DETAIL_COLUMNS = sql`${SUMMARY_COLUMNS}, track_polyline, elevation_profile`;
const REPLACEMENT_COLUMNS = sql`${SUMMARY_COLUMNS}, ended_at, month, created_at`;

const WRITTEN_COLUMNS = sql`
  source, ride_type, started_at, ended_at, time_zone, day_of_week, start_hour, month, distance_km,
  moving_time_s, elevation_gain_m, avg_speed_kmh, vehicle_distance_km, track_polyline,
  ridden_polylines, thumbnail_polyline, elevation_profile, cell_ids, is_excluded_from_matching,
  created_at
`;

function buildWrittenValues(activity) {
  return sql`
    ${activity.source}, ${activity.rideType}, ${activity.startedAt}, ${activity.endedAt},
    ${activity.timeZone}, ${activity.dayOfWeek}, ${activity.startHour}, ${activity.month},
    ${activity.distanceKm}, ${activity.movingTimeS}, ${activity.elevationGainM},
    ${activity.avgSpeedKmh}, ${activity.vehicleDistanceKm ?? 0}, ${activity.trackPolyline},
    ${activity.riddenPolylines}, ${activity.thumbnailPolyline}, ${activity.elevationProfile},
    ${activity.cellIds}, ${activity.isExcludedFromMatching}, ${activity.createdAt}
  `;
}

export function insertActivity(transaction, activity) {
  return transaction.queryRow(sql`
    INSERT INTO activities (owner_id, ${WRITTEN_COLUMNS})
    VALUES (${activity.ownerId}, ${buildWrittenValues(activity)})
    RETURNING ${SUMMARY_COLUMNS}
  `);
}

export function overwriteActivity(transaction, activity) {
  return transaction.queryRow(sql`
    UPDATE activities
    SET (${WRITTEN_COLUMNS}) = (${buildWrittenValues(activity)})
    WHERE id = ${activity.id} AND owner_id = ${activity.ownerId}
    RETURNING ${SUMMARY_COLUMNS}
  `);
}

export function findActivity(database, { activityId, userId }) {
  return database.queryRow(sql`
    SELECT ${DETAIL_COLUMNS}, ridden_polylines
    FROM activities
    WHERE id = ${activityId} AND owner_id = ${userId}
  `);
}

export function findManualEntry(database, { activityId, userId }) {
  return database.queryRow(sql`
    SELECT ${REPLACEMENT_COLUMNS}
    FROM activities
    WHERE id = ${activityId} AND owner_id = ${userId} AND source = 'manual'
  `);
}

export function updateActivityExclusion(
  transaction,
  { activityId, userId, isExcludedFromMatching },
) {
  return transaction.executeStatement(sql`
    UPDATE activities
    SET is_excluded_from_matching = ${isExcludedFromMatching}
    WHERE id = ${activityId} AND owner_id = ${userId}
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
    SELECT ${REPLACEMENT_COLUMNS}
    FROM activities
    WHERE owner_id = ${userId}
      AND source <> 'manual'
      AND started_at <= ${endedAt}
      AND ended_at >= ${startedAt}
    ORDER BY started_at, id
  `);
}

/** The manual entries that may have the local date of `startedAt`, in any two time zones. */
export function listManualEntriesNear(database, { userId, startedAt }) {
  return database.queryRows(sql`
    SELECT ${REPLACEMENT_COLUMNS}
    FROM activities
    WHERE owner_id = ${userId}
      AND source = 'manual'
      AND started_at > ${startedAt}::timestamptz - interval '50 hours'
      AND started_at < ${startedAt}::timestamptz + interval '50 hours'
    ORDER BY started_at, id
  `);
}

export function listActivitiesSince(database, { userId, since }) {
  return database.queryRows(sql`
    SELECT started_at, time_zone, month, distance_km, avg_speed_kmh, is_excluded_from_matching,
           ${KNOWN_ELEVATION_GAIN_M} AS elevation_gain_m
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
           activities.avg_speed_kmh, ${KNOWN_ELEVATION_GAIN_M} AS elevation_gain_m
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
