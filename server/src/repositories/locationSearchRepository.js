import { without } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { METRES_PER_DEGREE } from '../domain/geometry.js';
import { computeBigrams } from '../domain/searchText.js';
import { LOCATION_COLUMNS, NAME_SEPARATOR, TOWN_JOIN } from './locationRepository.js';

/**
 * @typedef {object} LocationSearch
 * @property {object} parsedQuery The result of `parseLocationQuery`.
 * @property {{lat: number, lon: number}} [position]
 * @property {string} [kind]
 * @property {string} [countryCode]
 * @property {number} rowCount
 */

const SHORT_QUERY_PATTERN = /^(.|[a-z\d]{2,3})$/u;

// A score is the match score plus the importance score minus the distance penalty.
const MATCH_SCORES = { exact: 100, prefix: 75, other: 55 };
const IMPORTANCE_WEIGHT = sql`50::float8`;
// The penalty is 14 at 50 km and 32 at 1,000 km.
const DISTANCE_WEIGHT = 6;
const DISTANCE_SCALE_DEGREES = 5000 / METRES_PER_DEGREE;

const SHOP_KINDS = ['cafe', 'convenience_store'];
const MIN_CHAIN_BRANCH_COUNT = 500;

function buildPatterns({ text }) {
  const prefix = NAME_SEPARATOR + text;
  return {
    exact: prefix + NAME_SEPARATOR,
    prefix,
    // A short query is inside too many names, so it matches only their start.
    substring: SHORT_QUERY_PATTERN.test(text) ? prefix : text,
  };
}

function buildContainsPredicate(pattern, text = sql`search_text`) {
  return sql`strpos(${text}, ${pattern}) > 0`;
}

function buildMatchScore(parsedQuery) {
  const { exact, prefix } = buildPatterns(parsedQuery);
  return sql`
    CASE
      WHEN ${buildContainsPredicate(exact, sql`search_text || ${NAME_SEPARATOR}`)}
        THEN ${MATCH_SCORES.exact}::integer
      WHEN ${buildContainsPredicate(prefix)} THEN ${MATCH_SCORES.prefix}
      ELSE ${MATCH_SCORES.other}
    END
  `;
}

function buildScore({ parsedQuery, position }) {
  const distancePenalty = position
    ? sql`${DISTANCE_WEIGHT} * ln(1 + sqrt(
        (lat - ${position.lat}) ^ 2 + ((lon - ${position.lon}) * cosd(${position.lat})) ^ 2
      ) / ${DISTANCE_SCALE_DEGREES})`
    : sql`0`;
  return sql`${buildMatchScore(parsedQuery)} + ${IMPORTANCE_WEIGHT} * importance - ${distancePenalty}`;
}

function buildFilters({ kind, countryCode }) {
  return sql`
    ${kind ? sql`AND kind = ${kind}` : empty}
    ${countryCode ? sql`AND country_code = ${countryCode}` : empty}
  `;
}

/**
 * Finds locations with a name that contains the query, or that is one of its phrases. They are
 * ordered by `missingLength`, the length of the query's terms that are in neither their names nor
 * their area's, and then by `score`.
 * @param {object} database
 * @param {LocationSearch} search
 */
export function searchLocationRows(database, search) {
  const { phrases, terms } = search.parsedQuery;
  const { substring } = buildPatterns(search.parsedQuery);
  const containsQuery = buildContainsPredicate(substring);
  return database.queryRows(sql`
    SELECT ${LOCATION_COLUMNS}, missing_length
    FROM (
      SELECT
        id,
        CASE WHEN ${containsQuery} THEN 0 ELSE (
          SELECT coalesce(sum(length(term)), 0)
          FROM unnest(${terms}::text[]) AS term
          WHERE strpos(search_text, term) = 0 AND strpos(area_search_text, term) = 0
        ) END AS missing_length,
        ${buildScore(search)} AS score
      FROM locations
      WHERE (search_names && ${phrases} OR search_bigrams @> ${computeBigrams(substring)})
        AND (${containsQuery} OR search_names && ${phrases})
        ${buildFilters(search)}
      ORDER BY missing_length, score DESC, id
      LIMIT ${search.rowCount}
    ) AS match
    JOIN locations AS location USING (id)
    ${TOWN_JOIN}
    ORDER BY missing_length, score DESC, location.id
  `);
}

/** The longest part of the query that names at least MIN_CHAIN_BRANCH_COUNT shops, or null. */
export async function findChainName(database, search) {
  const { text, phrases } = search.parsedQuery;
  const partialPhrases = without(phrases, text);
  if (partialPhrases.length === 0) {
    return null;
  }
  const row = await database.queryRow(sql`
    SELECT name
    FROM unnest(${partialPhrases}::text[]) AS name
    WHERE (
      SELECT count(*)
      FROM locations
      WHERE search_names @> ARRAY[name] AND kind = ANY (${SHOP_KINDS}) ${buildFilters(search)}
    ) >= ${MIN_CHAIN_BRANCH_COUNT}
    ORDER BY length(name) DESC, name
    LIMIT 1
  `);
  return row?.name ?? null;
}
