import sql from 'sql-template-tag';
import { MIN_MATCH_SCORE } from '../domain/fitBounds.js';
import { computeClimbingSlowdown } from '../domain/ridePlan.js';
import { PUBLIC_PACE_RANGE } from './fitnessProfileRepository.js';
import { buildNearbyRiderSource } from './matchingRiderRepository.js';
import { buildFriendsPredicate, buildReachableProfilePredicate } from './relationshipPredicates.js';

const CANDIDATE_COLUMNS = sql`
  profiles.id AS user_id, profiles.display_name, profiles.country_code, profiles.area,
  ${PUBLIC_PACE_RANGE} AS pace_range
`;

export function listFriendCandidates(database, { ride, excludedIds, rowCount }) {
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS}, true AS is_friend
    FROM profiles
    LEFT JOIN fitness_profiles ON fitness_profiles.owner_id = profiles.id
    WHERE ${buildFriendsPredicate(ride.organiserId, sql`profiles.id`)}
      AND ${buildReachableProfilePredicate(ride.organiserId)}
      AND profiles.id <> ALL(${excludedIds})
    ORDER BY profiles.display_name, profiles.id
    LIMIT ${rowCount}
  `);
}

/** Nearby riders who score 60 and whose public range suits the band. Their order reveals nothing. */
export function listSuggestedCandidates(database, { ride, excludedIds, rowCount }) {
  const slowdown = computeClimbingSlowdown(ride);
  return database.queryRows(sql`
    SELECT ${CANDIDATE_COLUMNS}, false AS is_friend
    FROM ${buildNearbyRiderSource(ride)}
    WHERE profiles.is_discoverable
      AND profiles.id <> ALL(${excludedIds})
      AND NOT ${buildFriendsPredicate(ride.organiserId, sql`profiles.id`)}
      AND fit.fit_score >= ${MIN_MATCH_SCORE}
      AND (public_pace_min_kmh + public_pace_max_kmh) / 2::float8
        BETWEEN ${ride.paceMinKmh * slowdown} AND ${ride.paceMaxKmh * slowdown}
    LIMIT ${rowCount}
  `);
}
