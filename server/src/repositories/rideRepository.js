import sql from 'sql-template-tag';
import { ACTIVE_PARTICIPANT_STATES } from '../domain/rideRoles.js';
import { buildRideViewerPredicate, buildRideVisiblePredicate } from './rideVisibility.js';

export const RIDE_COLUMNS = sql`
  rides.id, rides.organiser_id, rides.title, rides.description, rides.start_at, rides.time_zone,
  rides.day_of_week, rides.meet_lat, rides.meet_lon, rides.meet_label, rides.route_id,
  rides.distance_km, rides.elevation_gain_m, rides.pace_min_kmh, rides.pace_max_kmh,
  rides.pace_mid_kmh, rides.capacity, rides.joined_count, rides.visibility, rides.notified_count,
  rides.cancelled_at, rides.cancellation_reason, rides.revision, rides.stops, rides.tags,
  rides.bring, rides.share_token,
  rides.weather_call_lead_minutes, rides.weather_confirmed_at,
  rides.series_id, rides.series_id IS NOT NULL AS is_weekly
`;

export const VIEWER_COLUMNS = sql`viewer.state AS viewer_state, viewer.removed_at AS viewer_removed_at`;

const EDITABLE_COLUMNS = sql`
  title, description, start_at, time_zone, day_of_week, meet_lat, meet_lon, meet_label, route_id,
  distance_km, elevation_gain_m, pace_min_kmh, pace_max_kmh, capacity, visibility, stops, tags,
  bring, weather_call_lead_minutes, share_token
`;

function buildEditableValues(ride) {
  return sql`
    ${ride.title}, ${ride.description}, ${ride.startAt}, ${ride.timeZone}, ${ride.dayOfWeek},
    ${ride.meetLat}, ${ride.meetLon}, ${ride.meetLabel}, ${ride.routeId}, ${ride.distanceKm},
    ${ride.elevationGainM}, ${ride.paceMinKmh}, ${ride.paceMaxKmh}, ${ride.capacity},
    ${ride.visibility}, ${JSON.stringify(ride.stops)}, ${ride.tags}, ${ride.bring},
    ${ride.weatherCallLeadMinutes}, ${ride.shareToken}
  `;
}

/** Supplies VIEWER_COLUMNS. */
export function buildViewerJoin(userId) {
  return sql`
    LEFT JOIN ride_participants AS viewer ON viewer.ride_id = rides.id AND viewer.user_id = ${userId}
  `;
}

export function findVisibleRide(database, { rideId, userId }) {
  return database.queryRow(sql`
    SELECT ${RIDE_COLUMNS}, ${VIEWER_COLUMNS}
    FROM rides
    ${buildViewerJoin(userId)}
    WHERE rides.id = ${rideId} AND ${buildRideVisiblePredicate(userId)}
  `);
}

/** Resolves to those of `userIds` who may see `ride`. */
export async function filterRideViewerIds(database, { ride, userIds }) {
  const rows = await database.queryRows(sql`
    SELECT viewer_id
    FROM unnest(${userIds}::uuid[]) AS viewer_id
    WHERE ${buildRideViewerPredicate(ride, sql`viewer_id`)}
  `);
  return rows.map(row => row.viewerId);
}

export function findRide(database, rideId) {
  return database.queryRow(sql`
    SELECT ${RIDE_COLUMNS}
    FROM rides
    WHERE id = ${rideId}
  `);
}

/** Serialises changes to a ride and its participants. */
export function lockRide(transaction, rideId) {
  return transaction.queryRow(sql`
    SELECT ${RIDE_COLUMNS}
    FROM rides
    WHERE id = ${rideId}
    FOR NO KEY UPDATE
  `);
}

/**
 * Locks, in id order, the rides still to start that the rider has joined or is invited to.
 * A non-null `organiserId` keeps only that organiser's rides.
 */
export function lockFutureRides(transaction, { userId, organiserId = null, now }) {
  return transaction.queryRows(sql`
    SELECT ${RIDE_COLUMNS}
    FROM rides
    JOIN ride_participants ON ride_participants.ride_id = rides.id
    WHERE ride_participants.user_id = ${userId}
      AND ride_participants.state = ANY(${ACTIVE_PARTICIPANT_STATES})
      AND rides.organiser_id = COALESCE(${organiserId}, rides.organiser_id)
      AND rides.cancelled_at IS NULL
      AND rides.start_at > ${now}
    ORDER BY rides.id
    FOR NO KEY UPDATE OF rides
  `);
}

/** Resolves to the new ride's id. */
export async function insertRide(transaction, ride) {
  const { id } = await transaction.queryRow(sql`
    INSERT INTO rides (id, organiser_id, created_at, ${EDITABLE_COLUMNS})
    VALUES (
      COALESCE(${ride.id}, gen_random_uuid()), ${ride.organiserId}, ${ride.createdAt},
      ${buildEditableValues(ride)}
    )
    RETURNING id
  `);
  return id;
}

export async function updateRideDetails(transaction, ride) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET (${EDITABLE_COLUMNS}) = (${buildEditableValues(ride)}),
        is_listed = true,
        revision = revision + 1
    WHERE id = ${ride.id}
  `);
}

export async function markRideCancelled(transaction, { rideId, reason, now }) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET cancelled_at = ${now},
        cancellation_reason = ${reason},
        is_listed = false,
        revision = revision + 1
    WHERE id = ${rideId}
  `);
}

export async function updateNotifiedCount(transaction, { rideId, notifiedCount }) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET notified_count = ${notifiedCount}
    WHERE id = ${rideId}
  `);
}

export async function unlistStartedRides(database, now) {
  await database.executeStatement(sql`
    UPDATE rides
    SET is_listed = false
    WHERE is_listed AND start_at <= ${now}
  `);
}
