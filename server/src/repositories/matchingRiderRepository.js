import sql, { empty } from 'sql-template-tag';
import { computeRiderRanges } from '../domain/fitBounds.js';
import { FLAT_KM_PER_CLIMBED_M } from '../domain/paceForecast.js';
import { listGridCells } from '../domain/searchArea.js';
import { buildCategoryEnabledPredicate } from './notificationSettingsRepository.js';
import { buildFriendsPredicate, buildReachableProfilePredicate } from './relationshipPredicates.js';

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
function listTravelCells({ meetLat: lat, meetLon: lon }) {
  const cells = TRAVEL_CLASSES.flatMap(({ maxRadiusKm, cellOffset }) =>
    listGridCells({ lat, lon }, maxRadiusKm).map(cell => cell + cellOffset),
  );
  return [ANY_DISTANCE_CELL, ...cells];
}

/** `profiles` and `fitness_profiles` of the riders who would travel from `homePosition` to the ride. */
export function buildTravellingRiderSource(ride, homePosition) {
  return sql`
    fitness_profiles
    JOIN profiles ON profiles.id = fitness_profiles.owner_id
      AND profiles.id <> ${ride.organiserId}
      AND ${buildReachableProfilePredicate(ride.organiserId)}
      AND profiles.travel_grid_cell = ANY(${listTravelCells(ride)})
      AND (
        profiles.home_lat IS NULL
        OR profiles.travel_radius_km IS NULL
        OR compute_distance_km(${homePosition}, ${ride.meetLat}, ${ride.meetLon})
          <= profiles.travel_radius_km
      )
  `;
}

/** `profiles`, `fitness_profiles` and `fit` of the riders whose travel radius holds the ride. */
function buildNearbyRiderSource(ride) {
  return sql`
    ${buildTravellingRiderSource(ride, HOME_POSITION)}
    CROSS JOIN compute_fit(
      ftp_proxy_speed_kmh, typical_distance_km, preferred_days,
      ${ride.paceMidKmh}, ${ride.distanceKm}, ${ride.dayOfWeek}
    ) AS fit
  `;
}

/** A rider's stored flat speed, slowed by the ride's climbing or, when unknown, by their usual. */
function buildApproximateSpeedKmh({ distanceKm, elevationGainM }) {
  return sql`flat_speed_kmh / (1 + ${FLAT_KM_PER_CLIMBED_M} * COALESCE(
    ${elevationGainM}::float8 / ${distanceKm},
    typical_elevation_m / typical_distance_km
  ))`;
}

function buildUnderQuotaPredicate({ kind, maxCount, since }) {
  return sql`${maxCount} > (
    SELECT count(*)
    FROM notifications
    WHERE user_id = profiles.id AND kind = ${kind.name} AND created_at > ${since}
  )`;
}

function buildRiderMinScorePredicate(ride, minScore) {
  const ranges = computeRiderRanges(ride, minScore);
  return sql`
    fitness_profiles.travel_grid_cell = ANY(${listTravelCells(ride)})
    AND ftp_proxy_speed_kmh BETWEEN ${ranges.minSpeedKmh} AND ${ranges.maxSpeedKmh}
    AND typical_distance_km BETWEEN ${ranges.minDistanceKm} AND ${ranges.maxDistanceKm}
    AND fit.fit_score >= ${minScore}
  `;
}

/**
 * The `id` and `fitScore`, best first, of nearby riders who may see the ride, have no part in it
 * yet and can be sent a notification of `quota.kind`.
 * @param {object} database
 * @param {object} search
 * @param {object} search.ride
 * @param {number} search.minScore
 * @param {number} search.speedMargin The share by which an approximate speed may miss the band.
 * @param {{kind: object, maxCount: number, since: Date}} search.quota
 * @param {{fitScore: number, id: string}} [search.cursor] The row to continue after.
 * @param {number} search.rowCount
 */
export function listNotifiableRiders(database, search) {
  const { ride, minScore, speedMargin, quota, cursor, rowCount } = search;
  // Invitees have been notified already, so only friends remain of a friends-only ride's viewers.
  const visibilityPredicate =
    ride.visibility === 'friends'
      ? sql`AND ${buildFriendsPredicate(ride.organiserId, sql`profiles.id`)}`
      : empty;
  const cursorPredicate = cursor
    ? sql`AND (fit.fit_score, profiles.id) < (${cursor.fitScore}, ${cursor.id})`
    : empty;
  return database.queryRows(sql`
    SELECT profiles.id, fit.fit_score
    FROM ${buildNearbyRiderSource(ride)}
    WHERE ${buildRiderMinScorePredicate(ride, minScore)}
      AND ${buildApproximateSpeedKmh(ride)}
        BETWEEN ${ride.paceMinKmh * (1 - speedMargin)} AND ${ride.paceMaxKmh * (1 + speedMargin)}
      AND profiles.id NOT IN (SELECT user_id FROM ride_participants WHERE ride_id = ${ride.id})
      AND ${buildCategoryEnabledPredicate(sql`profiles.id`, quota.kind.category)}
      AND ${buildUnderQuotaPredicate(quota)}
      ${visibilityPredicate}
      ${cursorPredicate}
    ORDER BY fit.fit_score DESC, profiles.id DESC
    LIMIT ${rowCount}
  `);
}

/** The approximate speed and the score of one in `weight` nearby riders, chosen by id. */
export function sampleNearbyRiders(database, { ride, weight }) {
  const maxId = (2n ** 128n / BigInt(weight) - 1n).toString(16).padStart(32, '0');
  return database.queryRows(sql`
    SELECT ${buildApproximateSpeedKmh(ride)} AS speed_kmh, fit.fit_score,
           ${weight}::integer AS weight
    FROM ${buildNearbyRiderSource(ride)}
    WHERE profiles.id <= ${maxId} AND fitness_profiles.owner_id <= ${maxId}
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
