import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

/** A ride counts as led once it has started with at least one other rider. */
export function findPublishedTotals(database, { organiserId, now }) {
  const query = sql`
    SELECT count(*) AS led_ride_count,
           (
             SELECT published_counts FROM pace_rating_totals WHERE organiser_id = ${organiserId}
           ) AS pace_rating_counts
    FROM rides
    WHERE organiser_id = ${organiserId}
      AND start_at <= ${now}
      AND cancelled_at IS NULL
      AND joined_count > 1
  `;
  return database.queryRow(prepareQuery(query));
}

/** The `id` of the organiser's upcoming rides that `userId` may see: those of `seriesId`, then the soonest. */
export function listNextOrganisedRides(database, { organiserId, seriesId, userId, rowCount, now }) {
  return database.queryRows(sql`
    SELECT id
    FROM rides
    WHERE organiser_id = ${organiserId}
      AND start_at > ${now}
      AND cancelled_at IS NULL
      AND ${buildRideVisiblePredicate(userId)}
    ORDER BY series_id = ${seriesId} IS TRUE DESC, start_at, id
    LIMIT ${rowCount}
  `);
}

export function findPaceRatingTotals(database, organiserId) {
  return database.queryRow(sql`
    SELECT received_counts, published_counts
    FROM pace_rating_totals
    WHERE organiser_id = ${organiserId}
  `);
}

/** Needs the lock of the organiser's profile. */
export async function upsertPaceRatingTotals(
  transaction,
  { organiserId, receivedCounts, publishedCounts },
) {
  await transaction.executeStatement(sql`
    INSERT INTO pace_rating_totals (organiser_id, received_counts, published_counts)
    VALUES (${organiserId}, ${receivedCounts}, ${publishedCounts})
    ON CONFLICT (organiser_id) DO UPDATE
    SET received_counts = excluded.received_counts, published_counts = excluded.published_counts
  `);
}

export async function deletePaceRatingTotals(transaction, organiserId) {
  await transaction.executeStatement(
    sql`DELETE FROM pace_rating_totals WHERE organiser_id = ${organiserId}`,
  );
}
