import sql, { join } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';

/** `{minKmh, maxKmh}` of a joined `fitness_profiles` row; null when a LEFT JOIN found none. */
export const PUBLIC_PACE_RANGE = sql`
  CASE WHEN fitness_profiles.owner_id IS NOT NULL THEN
    json_build_object(
      'minKmh', fitness_profiles.public_pace_min_kmh,
      'maxKmh', fitness_profiles.public_pace_max_kmh
    )
  END
`;

export function findFitnessProfile(database, userId) {
  const query = sql`
    SELECT owner_id, ftp_proxy_speed_kmh, typical_distance_km, typical_elevation_m, preferred_days,
           preferred_start_hour, rides_last_28d, flat_speed_kmh, is_climbing_known, updated_at,
           ${PUBLIC_PACE_RANGE} AS pace_range
    FROM fitness_profiles
    WHERE owner_id = ${userId}
  `;
  return database.queryRow(prepareQuery(query));
}

export async function upsertFitnessProfiles(transaction, profiles) {
  if (profiles.length === 0) {
    return;
  }
  const rows = profiles.map(
    profile => sql`(
      ${profile.ownerId}, ${profile.ftpProxySpeedKmh}, ${profile.typicalDistanceKm},
      ${profile.typicalElevationM}, ${profile.preferredDays}, ${profile.preferredStartHour},
      ${profile.ridesLast28d}, ${profile.flatSpeedKmh}, ${profile.refreshAt}, ${profile.updatedAt},
      ${profile.isClimbingKnown},
      (SELECT travel_grid_cell FROM profiles WHERE id = ${profile.ownerId})
    )`,
  );
  await transaction.executeStatement(sql`
    INSERT INTO fitness_profiles (
      owner_id, ftp_proxy_speed_kmh, typical_distance_km, typical_elevation_m, preferred_days,
      preferred_start_hour, rides_last_28d, flat_speed_kmh, refresh_at, updated_at,
      is_climbing_known, travel_grid_cell
    )
    VALUES ${join(rows)}
    ON CONFLICT (owner_id) DO UPDATE
    SET ftp_proxy_speed_kmh = excluded.ftp_proxy_speed_kmh,
        typical_distance_km = excluded.typical_distance_km,
        typical_elevation_m = excluded.typical_elevation_m,
        is_climbing_known = excluded.is_climbing_known,
        preferred_days = excluded.preferred_days,
        preferred_start_hour = excluded.preferred_start_hour,
        rides_last_28d = excluded.rides_last_28d,
        flat_speed_kmh = excluded.flat_speed_kmh,
        refresh_at = excluded.refresh_at,
        updated_at = excluded.updated_at
  `);
}

/** Follows a change to the rider's home or travel radius. Their profile must be locked. */
export async function refreshTravelGridCell(transaction, userId) {
  await transaction.executeStatement(sql`
    UPDATE fitness_profiles
    SET travel_grid_cell = (SELECT travel_grid_cell FROM profiles WHERE id = owner_id)
    WHERE owner_id = ${userId}
  `);
}

export async function deleteFitnessProfiles(transaction, userIds) {
  await transaction.executeStatement(sql`
    DELETE FROM fitness_profiles
    WHERE owner_id = ANY(${userIds})
  `);
}

/**
 * Takes the lock of `lockProfile` on riders whose fitness profile is due, and resolves to their ids.
 * A rider whom a request holds is skipped, so this never waits and never deadlocks.
 */
export async function lockRidersDueForRefresh(transaction, { now, rowCount }) {
  const rows = await transaction.queryRows(sql`
    SELECT profiles.id
    FROM fitness_profiles
    JOIN profiles ON profiles.id = fitness_profiles.owner_id
    WHERE fitness_profiles.refresh_at <= ${now}
    ORDER BY fitness_profiles.refresh_at
    LIMIT ${rowCount}
    FOR NO KEY UPDATE OF profiles SKIP LOCKED
  `);
  return rows.map(row => row.id);
}
