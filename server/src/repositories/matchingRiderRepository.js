import { mapValues } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { computeClimbingSlowdown } from '../domain/climbingConversion.js';
import { COUNTRY_CENTERS } from '../domain/countries.js';
import { computeRiderRanges } from '../domain/fitBounds.js';
import { hasKnownClimbing } from '../domain/paceForecast.js';
import { computeDistanceToRideKm, listGridCells } from '../domain/searchArea.js';
import { buildCategoryEnabledPredicate } from './notificationSettingsRepository.js';
import { buildReachableProfilePredicate } from './relationshipPredicates.js';
import { buildRideViewerPredicate } from './rideVisibility.js';

// Both are part of the definition of profiles.travel_grid_cell.
const TRAVEL_CLASSES = [
  { maxRadiusKm: 100, cellOffset: 0 },
  { maxRadiusKm: 300, cellOffset: 1_000_000 },
];
const ANY_DISTANCE_CELL = -1;

const HOME_POSITION = sql`profiles.home_lat, profiles.home_lon`;
/** The centre of the home's 0.5 degree grid cell, which is about as coarse as the public area. */
export const COARSE_HOME_POSITION = sql`
  floor(profiles.home_lat * 2) / 2 + 0.25, floor(profiles.home_lon * 2) / 2 + 0.25
`;

/** The values of travel_grid_cell that a rider who would travel to the ride can have. */
export function listTravelCells({ meetLat: lat, meetLon: lon }) {
  const cells = TRAVEL_CLASSES.flatMap(({ maxRadiusKm, cellOffset }) =>
    listGridCells({ lat, lon }, maxRadiusKm).map(cell => cell + cellOffset),
  );
  return [...cells, ANY_DISTANCE_CELL];
}

/** The distance to the ride from the centre of the country in a row of `profiles`. */
function buildCountryDistanceKm(ride) {
  const distancesKm = mapValues(COUNTRY_CENTERS, center => computeDistanceToRideKm(center, ride));
  return sql`(${JSON.stringify(distancesKm)}::jsonb -> profiles.country_code)::double precision`;
}

/**
 * True for a row of `profiles` whose rider would travel to the ride from `homePosition` or, where
 * that is null, from the centre of their country.
 */
export function buildTravellingRiderPredicate(ride, homePosition) {
  return sql`
    profiles.id <> ${ride.organiserId}
    AND ${buildReachableProfilePredicate(ride.organiserId)}
    AND (
      profiles.travel_radius_km IS NULL
      OR profiles.travel_radius_km >= CASE
        WHEN profiles.home_lat IS NULL THEN ${buildCountryDistanceKm(ride)}
        ELSE compute_distance_km(${homePosition}, ${ride.meetLat}, ${ride.meetLon})
      END
    )
  `;
}

/** A rider's stored flat speed slowed by the ride's climbing or, when unknown, their usual speed. */
function buildApproximateSpeedKmh(ride) {
  return hasKnownClimbing(ride)
    ? sql`flat_speed_kmh / ${computeClimbingSlowdown(ride)}`
    : sql`ftp_proxy_speed_kmh`;
}

function buildUnderQuotaPredicate({ kind, maxCount, since }) {
  return sql`${maxCount} > (
    SELECT count(*)
    FROM notifications
    WHERE user_id = profiles.id AND kind = ${kind.name} AND created_at > ${since}
  )`;
}

/** A subquery of the riders in the ride's cells who suit it, best first. It reads only an index. */
function selectRankedRiders({ ride, minScore, maxScore, speedMargin, cursor }) {
  const ranges = computeRiderRanges(ride, minScore);
  return sql`
    SELECT owner_id, fit_score
    FROM fitness_profiles
    CROSS JOIN compute_fit(
      ftp_proxy_speed_kmh, typical_distance_km, preferred_days,
      ${ride.paceMidKmh}, ${ride.distanceKm}, ${ride.dayOfWeek}
    ) AS fit
    WHERE travel_grid_cell = ANY(${listTravelCells(ride)})
      AND ftp_proxy_speed_kmh BETWEEN ${ranges.minSpeedKmh} AND ${ranges.maxSpeedKmh}
      AND typical_distance_km BETWEEN ${ranges.minDistanceKm} AND ${ranges.maxDistanceKm}
      AND fit_score BETWEEN ${minScore} AND ${maxScore}
      AND ${buildApproximateSpeedKmh(ride)}
        BETWEEN ${ride.paceMinKmh * (1 - speedMargin)} AND ${ride.paceMaxKmh * (1 + speedMargin)}
      AND ${buildRideViewerPredicate(ride, sql`owner_id`)}
      ${cursor ? sql`AND (fit_score, owner_id) < (${cursor.fitScore}, ${cursor.id})` : empty}
    ORDER BY fit_score DESC, owner_id DESC
  `;
}

/**
 * The `id` and `fitScore`, best first, of nearby riders who may see the ride, have neither a part
 * in it nor a notification of it yet, and can be sent a notification of `quota.kind`.
 * @param {object} database
 * @param {object} search
 * @param {object} search.ride
 * @param {number} search.minScore
 * @param {number} search.maxScore
 * @param {number} search.speedMargin The share by which an approximate speed may miss the band.
 * @param {{kind: object, maxCount: number, since: Date}} search.quota
 * @param {{fitScore: number, id: string}} [search.cursor] The row to continue after.
 * @param {number} search.rowCount
 */
export function listNotifiableRiders(database, search) {
  const { ride, quota, rowCount } = search;
  // Unlike a join, the subquery of `profiles` runs in rank order and stops at the limit.
  return database.queryRows(sql`
    SELECT owner_id AS id, fit_score
    FROM (${selectRankedRiders(search)}) AS ranked_riders
    WHERE (
      SELECT ${buildTravellingRiderPredicate(ride, HOME_POSITION)}
        AND id NOT IN (SELECT user_id FROM ride_participants WHERE ride_id = ${ride.id})
        AND id NOT IN (SELECT user_id FROM notifications WHERE subject_id = ${ride.id})
        AND ${buildCategoryEnabledPredicate(sql`profiles.id`, quota.kind.category)}
        AND ${buildUnderQuotaPredicate(quota)}
      FROM profiles
      WHERE id = owner_id
    )
    ORDER BY fit_score DESC, owner_id DESC
    LIMIT ${rowCount}
  `);
}

/** The public pace ranges of one in `weight` nearby riders, chosen by id. */
export function sampleNearbyPaceRanges(database, { ride, weight }) {
  const maxId = (2n ** 128n / BigInt(weight) - 1n).toString(16).padStart(32, '0');
  // The limit makes the join one lookup for each rider, whatever number PostgreSQL expects.
  return database.queryRows(sql`
    SELECT min_kmh, max_kmh
    FROM profiles
    CROSS JOIN LATERAL (
      SELECT public_pace_min_kmh AS min_kmh, public_pace_max_kmh AS max_kmh
      FROM fitness_profiles
      WHERE owner_id = profiles.id
      LIMIT 1
    ) AS fitness
    WHERE profiles.travel_grid_cell = ANY(${listTravelCells(ride)})
      AND profiles.id <= ${maxId}
      AND ${buildTravellingRiderPredicate(ride, COARSE_HOME_POSITION)}
  `);
}

/** Resolves to those of `userIds` who are under `quota`. Other callers wait for this transaction. */
export async function lockRidersUnderQuota(transaction, userIds, quota) {
  await transaction.executeStatement(
    sql`SELECT pg_advisory_xact_lock(hashtext(${quota.kind.name}))`,
  );
  const rows = await transaction.queryRows(sql`
    SELECT id
    FROM profiles
    WHERE id = ANY(${userIds}) AND ${buildUnderQuotaPredicate(quota)}
  `);
  return rows.map(row => row.id);
}
