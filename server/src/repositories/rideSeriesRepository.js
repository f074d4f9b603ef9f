import sql from 'sql-template-tag';
import { REGULAR_RIDE_COUNT } from '../domain/rideSeries.js';
import { buildReachableProfilePredicate } from './relationshipPredicates.js';

const SELECT_SERIES = sql`SELECT id, organiser_id, plan, route_id FROM ride_series`;

// A ride is published only once the previous one has started, so `start_at` orders a series.
function selectLatestRides(seriesId, rowCount) {
  return sql`
    SELECT id, start_at, joined_count
    FROM rides
    WHERE series_id = ${seriesId}
    ORDER BY start_at DESC
    LIMIT ${rowCount}
  `;
}

export function findSeries(database, seriesId) {
  return database.queryRow(sql`${SELECT_SERIES} WHERE id = ${seriesId}`);
}

/** Take any ride locks first. Resolves to null once the series has ended. */
export function lockSeries(transaction, seriesId) {
  return transaction.queryRow(sql`${SELECT_SERIES} WHERE id = ${seriesId} FOR NO KEY UPDATE`);
}

export function listOrganisedSeries(database, organiserId) {
  return database.queryRows(sql`${SELECT_SERIES} WHERE organiser_id = ${organiserId}`);
}

/** Resolves to the new series' id. */
export async function insertSeries(transaction, { organiserId, plan, routeId, now }) {
  const { id } = await transaction.queryRow(sql`
    INSERT INTO ride_series (organiser_id, plan, route_id, created_at)
    VALUES (${organiserId}, ${plan}, ${routeId}, ${now})
    RETURNING id
  `);
  return id;
}

export async function updateSeries(transaction, { id, plan, routeId }) {
  await transaction.executeStatement(sql`
    UPDATE ride_series
    SET plan = ${plan}, route_id = ${routeId}
    WHERE id = ${id}
  `);
}

export async function deleteSeries(transaction, seriesId) {
  await transaction.executeStatement(sql`DELETE FROM ride_series WHERE id = ${seriesId}`);
}

export async function updateRideSeriesId(transaction, { rideId, seriesId }) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET series_id = ${seriesId}
    WHERE id = ${rideId}
  `);
}

/** Latest first. */
export function listLatestRides(database, { seriesId, rowCount }) {
  return database.queryRows(selectLatestRides(seriesId, rowCount));
}

/**
 * The regulars whom the organiser can reach and has not removed since, most recent first. `rideId`
 * and `invitedAt` are of the latest ride that each has joined.
 */
export function listRegulars(database, series) {
  return database.queryRows(sql`
    SELECT user_id, ride_id, invited_at
    FROM (
      SELECT DISTINCT ON (user_id) user_id, ride_id, state, invited_at, start_at
      FROM (${selectLatestRides(series.id, REGULAR_RIDE_COUNT)}) AS rides
      JOIN ride_participants ON ride_id = rides.id
      WHERE state = 'joined' OR removed_at IS NOT NULL
      ORDER BY user_id, start_at DESC
    ) AS latest_participations
    JOIN profiles ON profiles.id = user_id
    WHERE state = 'joined'
      AND user_id <> ${series.organiserId}
      AND ${buildReachableProfilePredicate(series.organiserId)}
    ORDER BY start_at DESC, user_id
  `);
}
