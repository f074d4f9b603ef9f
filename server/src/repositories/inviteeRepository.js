import sql, { empty } from 'sql-template-tag';
import { MIN_MATCH_SCORE } from '../domain/fitBounds.js';
import { computeClimbingSlowdown } from '../domain/ridePlan.js';
import { PUBLIC_PACE_RANGE } from './fitnessProfileRepository.js';
import { buildNearbyRiderSource } from './matchingRiderRepository.js';
import { buildFriendsPredicate, buildReachableProfilePredicate } from './relationshipPredicates.js';
import { buildRiderNamePredicate } from './riderNameSearch.js';

const CANDIDATE_COLUMNS = sql`
  profiles.id AS user_id, profiles.display_name, profiles.country_code, profiles.area,
  ${PUBLIC_PACE_RANGE} AS pace_range
`;

function selectReachableRiders({ ride, excludedIds, name }) {
  return sql`
    SELECT ${CANDIDATE_COLUMNS}
    FROM profiles
    LEFT JOIN fitness_profiles ON fitness_profiles.owner_id = profiles.id
    WHERE ${buildReachableProfilePredicate(ride.organiserId)}
      AND profiles.id <> ALL(${excludedIds})
      ${name ? sql`AND ${buildRiderNamePredicate(name)}` : empty}
  `;
}

function buildDiscoverableStrangerPredicate(userId) {
  return sql`profiles.is_discoverable AND NOT ${buildFriendsPredicate(userId, sql`profiles.id`)}`;
}

/** The organiser's friends, narrowed by `search.name` unless it is empty. */
export function listFriendCandidates(database, search) {
  return database.queryRows(sql`
    ${selectReachableRiders(search)}
      AND ${buildFriendsPredicate(search.ride.organiserId, sql`profiles.id`)}
    ORDER BY profiles.display_name, profiles.id
    LIMIT ${search.rowCount}
  `);
}

/** Other riders whose name contains `search.name`, the closest to it in length first. */
export function listNamedCandidates(database, search) {
  return database.queryRows(sql`
    ${selectReachableRiders(search)}
      AND ${buildDiscoverableStrangerPredicate(search.ride.organiserId)}
    ORDER BY length(profiles.search_name), profiles.id
    LIMIT ${search.rowCount}
  `);
}

/** Nearby riders who score 60 and whose public range suits the band. Their order reveals nothing. */
export function listSuggestedCandidates(database, { ride, excludedIds, rowCount }) {
  const slowdown = computeClimbingSlowdown(ride);
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS}
    FROM ${buildNearbyRiderSource(ride)}
    WHERE ${buildDiscoverableStrangerPredicate(ride.organiserId)}
      AND profiles.id <> ALL(${excludedIds})
      AND fit.fit_score >= ${MIN_MATCH_SCORE}
      AND (public_pace_min_kmh + public_pace_max_kmh) / 2::float8
        BETWEEN ${ride.paceMinKmh * slowdown} AND ${ride.paceMaxKmh * slowdown}
    LIMIT ${rowCount}
  `);
}
