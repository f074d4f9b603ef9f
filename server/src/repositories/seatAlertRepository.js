import sql from 'sql-template-tag';
import { buildRideViewerPredicate } from './rideVisibility.js';

export async function insertSeatAlert(transaction, { rideId, userId, now }) {
  await transaction.executeStatement(sql`
    INSERT INTO seat_alerts (ride_id, user_id, created_at)
    VALUES (${rideId}, ${userId}, ${now})
    ON CONFLICT DO NOTHING
  `);
}

/** The riders who have a seat alert on `ride`, and may still see it. */
export async function listWaitingRiderIds(database, ride) {
  const rows = await database.queryRows(sql`
    SELECT user_id
    FROM seat_alerts
    WHERE ride_id = ${ride.id} AND ${buildRideViewerPredicate(ride, sql`seat_alerts.user_id`)}
  `);
  return rows.map(row => row.userId);
}

export async function deleteSeatAlert(transaction, { rideId, userId }) {
  await transaction.executeStatement(sql`
    DELETE FROM seat_alerts WHERE ride_id = ${rideId} AND user_id = ${userId}
  `);
}

export async function deleteSeatAlertsOfRide(transaction, rideId) {
  await transaction.executeStatement(sql`DELETE FROM seat_alerts WHERE ride_id = ${rideId}`);
}

export async function deleteSeatAlertsOfRider(transaction, userId) {
  await transaction.executeStatement(sql`DELETE FROM seat_alerts WHERE user_id = ${userId}`);
}

export async function deleteSeatAlertsOfStartedRides(database, now) {
  await database.executeStatement(sql`
    DELETE FROM seat_alerts
    WHERE (SELECT start_at FROM rides WHERE id = ride_id) <= ${now}
  `);
}
