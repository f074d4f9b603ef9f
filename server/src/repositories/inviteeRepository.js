import sql, { empty } from 'sql-template-tag';
import { computeClimbingSlowdown } from '../domain/climbingConversion.js';
import { PUBLIC_PACE_RANGE } from './fitnessProfileRepository.js';
import {
  buildTravellingRiderPredicate,
  COARSE_HOME_POSITION,
  listTravelCells,
} from './matchingRiderRepository.js';
import { buildFriendsPredicate, buildReachableProfilePredicate } from './relationshipPredicates.js';
import { buildRiderNamePredicate } from './riderNameSearch.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

// Two letters can match a fifth of all riders, so only the first matches found are ranked.
const MAX_RANKED_NAME_COUNT = 500;
const PUBLIC_RANGE_HALF_WIDTH_KMH = 1.5;

// As a subquery, the pace range is read only for the rows that remain after a limit.
const CANDIDATE_COLUMNS = sql`
  profiles.id AS user_id, profiles.display_name, profiles.photo_id, profiles.country_code, profiles.area,
  (SELECT ${PUBLIC_PACE_RANGE} FROM fitness_profiles WHERE owner_id = profiles.id) AS pace_range
`;

function buildInvitablePredicate({ ride, excludedIds, name }) {
  return sql`
    ${buildReachableProfilePredicate(ride.organiserId)}
    AND profiles.id <> ALL(${[ride.organiserId, ...excludedIds]})
    ${name ? sql`AND ${buildRiderNamePredicate(name)}` : empty}
  `;
}

function buildDiscoverableNonFriendPredicate(userId) {
  return sql`profiles.is_discoverable AND NOT ${buildFriendsPredicate(userId, sql`profiles.id`)}`;
}

/** The joined riders of `search.previousRideId`, or none if the organiser may not see that ride. */
export function listPreviousRiderCandidates(database, search) {
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS},
           ${buildFriendsPredicate(search.ride.organiserId, sql`profiles.id`)} AS is_friend
    FROM rides
    JOIN ride_participants ON ride_id = rides.id AND state = 'joined'
    JOIN profiles ON profiles.id = ride_participants.user_id
    WHERE rides.id = ${search.previousRideId}
      AND ${buildRideVisiblePredicate(search.ride.organiserId)}
      AND ${buildInvitablePredicate(search)}
    ORDER BY profiles.display_name, profiles.id
  `);
}

/** The organiser's friends, narrowed by `search.name` unless it is empty. */
export function listFriendCandidates(database, search) {
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS}
    FROM profiles
    WHERE ${buildInvitablePredicate(search)}
      AND ${buildFriendsPredicate(search.ride.organiserId, sql`profiles.id`)}
    ORDER BY profiles.display_name, profiles.id
    LIMIT ${search.rowCount}
  `);
}

/** Other riders whose name contains `search.name`. A shorter name is a closer match. */
export function listNamedCandidates(database, search) {
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS}
    FROM (
      SELECT id, display_name, photo_id, country_code, area
      FROM profiles
      WHERE ${buildInvitablePredicate(search)}
        AND ${buildDiscoverableNonFriendPredicate(search.ride.organiserId)}
      LIMIT ${MAX_RANKED_NAME_COUNT}
    ) AS profiles
    ORDER BY length(display_name), user_id
    LIMIT ${search.rowCount}
  `);
}

/**
 * Nearby riders whose public range suits the band. They are named, so neither the fit score nor the
 * exact home may select them: an organiser could vary the ride and see where a rider drops out.
 */
export function listSuggestedCandidates(database, { ride, excludedIds, rowCount }) {
  const slowdown = computeClimbingSlowdown(ride);
  const computeRangeStartKmh = speedKmh => speedKmh * slowdown - PUBLIC_RANGE_HALF_WIDTH_KMH;
  // The cells are searched nearest first, until the limit is reached.
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS}
    FROM unnest(${listTravelCells(ride)}::integer[]) AS cell
    CROSS JOIN LATERAL (
      SELECT id, display_name, photo_id, country_code, area
      FROM fitness_profiles
      JOIN profiles ON profiles.id = owner_id
      WHERE fitness_profiles.travel_grid_cell = cell
        AND public_pace_min_kmh >= ${Math.ceil(computeRangeStartKmh(ride.paceMinKmh))}::bigint
        AND public_pace_min_kmh <= ${Math.floor(computeRangeStartKmh(ride.paceMaxKmh))}::bigint
        AND ${buildTravellingRiderPredicate(ride, COARSE_HOME_POSITION)}
        AND ${buildDiscoverableNonFriendPredicate(ride.organiserId)}
        AND profiles.id <> ALL(${excludedIds})
      ORDER BY public_pace_min_kmh
      LIMIT ${rowCount}
    ) AS profiles
    LIMIT ${rowCount}
  `);
}
