import sql from 'sql-template-tag';
import { RIDE_COLUMNS } from './rideRepository.js';

/** Resolves to null for an unknown token, and for a deleted or suspended organiser. */
export function findSharedRide(database, shareToken) {
  return database.queryRow(sql`
    SELECT ${RIDE_COLUMNS}, profiles.display_name AS organiser_name,
           profiles.language AS organiser_language, profiles.units AS organiser_units
    FROM rides
    JOIN profiles ON profiles.id = rides.organiser_id
    WHERE rides.share_token = ${shareToken}
      AND profiles.deleted_at IS NULL
      AND profiles.suspended_at IS NULL
  `);
}

export function updateShareToken(transaction, { rideId, shareToken }) {
  return transaction.executeStatement(sql`
    UPDATE rides
    SET share_token = ${shareToken}
    WHERE id = ${rideId}
  `);
}
