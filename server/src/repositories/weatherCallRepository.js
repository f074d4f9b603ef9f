import sql from 'sql-template-tag';

/** A null `confirmedAt` makes the call pending again. Needs the lock of `lockRide`. */
export async function updateWeatherConfirmation(transaction, { rideId, confirmedAt }) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET weather_confirmed_at = ${confirmedAt}, revision = revision + 1
    WHERE id = ${rideId}
  `);
}
