import sql, { empty } from 'sql-template-tag';
import { RIDE_COLUMNS } from './rideRepository.js';
import { buildRideReportablePredicate } from './rideVisibility.js';

export async function listCuratorIds(database) {
  const rows = await database.queryRows(sql`SELECT id FROM profiles WHERE role = 'curator'`);
  return rows.map(row => row.id);
}

export function findReportableRide(database, { rideId, userId }) {
  return database.queryRow(sql`
    SELECT ${RIDE_COLUMNS}
    FROM rides
    WHERE id = ${rideId} AND ${buildRideReportablePredicate(userId)}
  `);
}

/** A null `suspendedAt` lifts the suspension. */
export function updateSuspension(transaction, { userId, suspendedAt }) {
  return transaction.executeStatement(sql`
    UPDATE profiles
    SET suspended_at = ${suspendedAt}
    WHERE id = ${userId}
  `);
}

/** Latest first. A name is given as reported, so that a curator can find one that has been reset. */
export function listSuspendedProfiles(database, { cursor, rowCount }) {
  return database.queryRows(sql`
    SELECT id AS user_id, suspended_at,
           COALESCE(
             (
               SELECT min(content)
               FROM reports
               WHERE author_id = profiles.id AND subject_type = 'rider' AND resolved_at = suspended_at
             ),
             display_name
           ) AS display_name
    FROM profiles
    WHERE suspended_at IS NOT NULL
      AND deleted_at IS NULL
      ${cursor ? sql`AND (suspended_at, id) < (${cursor.timestamp}, ${cursor.id})` : empty}
    ORDER BY suspended_at DESC, id DESC
    LIMIT ${rowCount}
  `);
}

/** The ids of the later rides in the series of `rideId` that have the same text. */
export async function listRepeatedRideIds(database, rideId) {
  const rows = await database.queryRows(sql`
    SELECT later_rides.id
    FROM rides
    JOIN rides AS later_rides USING (series_id, title, description, meet_label, stops)
    WHERE rides.id = ${rideId} AND later_rides.start_at > rides.start_at
  `);
  return rows.map(row => row.id);
}

/** Replaces the organiser's text in the ride, its route and its cancellation notifications. */
export function replaceRideText(transaction, { rideId, title, meetLabel }) {
  return transaction.executeStatement(sql`
    WITH ride AS (
      UPDATE rides
      SET title = ${title}, meet_label = ${meetLabel}, description = '', cancellation_reason = NULL,
          stops = '[]'
      WHERE id = ${rideId}
      RETURNING route_id
    ), notices AS (
      UPDATE notifications
      SET text_values = text_values || '{"reason": ""}'
      WHERE subject_id = ${rideId} AND text_values ? 'reason'
    )
    UPDATE routes
    SET name = ${title}, notes = ''
    WHERE id = (SELECT route_id FROM ride)
  `);
}
