import sql from 'sql-template-tag';
import { buildReachableProfilePredicate } from './relationshipPredicates.js';
import { buildRiderNamePredicate } from './riderNameSearch.js';
import { selectRiderSummaries } from './riderRepository.js';

// Holds a full result for text that is in at least 1 name in 100.
const SCANNED_PROFILE_COUNT = 3000;

// A search is `{userId, area, query, searchText, excludedIds, rowCount}`, where `searchText` is the
// normalised `query` and so holds no LIKE wildcard.

function listDiscoverableRiders(database, { userId, excludedIds, rowCount }, matchClause) {
  const matches = sql`
    SELECT id AS user_id
    FROM profiles
    WHERE is_discoverable
      AND id <> ALL(${[userId, ...excludedIds]})
      AND ${buildReachableProfilePredicate(userId)}
      AND ${matchClause}
    LIMIT ${rowCount}
  `;
  return database.queryRows(sql`
    ${selectRiderSummaries(userId, matches)}
    ORDER BY profiles.search_name, user_id
  `);
}

export function listLocalExactMatches(database, search) {
  const matchClause = sql`search_name = ${search.searchText} AND area = ${search.area}`;
  return listDiscoverableRiders(database, search, matchClause);
}

export function listPrefixMatches(database, search) {
  // ~<~ is the order of profiles_search_name_index. An exact match sorts first in it.
  const matchClause = sql`search_name LIKE ${`${search.searchText}%`} ORDER BY search_name USING ~<~`;
  return listDiscoverableRiders(database, search, matchClause);
}

/** The GIN index reads every match before it returns one, so a short scan is faster for common text. */
export function listScannedMatches(database, search) {
  const matchClause = sql`id = ANY(ARRAY(
    SELECT id
    FROM (SELECT id, search_name FROM profiles LIMIT ${SCANNED_PROFILE_COUNT}) AS scanned_profiles
    WHERE strpos(search_name, ${search.searchText}) > 0
  ))`;
  return listDiscoverableRiders(database, search, matchClause);
}

export function listSubstringMatches(database, search) {
  return listDiscoverableRiders(database, search, buildRiderNamePredicate(search.query));
}
