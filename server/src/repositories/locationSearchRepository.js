import { difference, without } from 'es-toolkit';
import sql, { empty, join } from 'sql-template-tag';
import { METRES_PER_DEGREE } from '../domain/geometry.js';
import { LOCATION_KINDS } from '../domain/locationKinds.js';
import { computeBigrams } from '../domain/searchText.js';
import { LOCATION_COLUMNS, NAME_SEPARATOR, TOWN_JOIN } from './locationRepository.js';

/**
 * @typedef {object} LocationSearch
 * @property {object} parsedQuery The result of `parseLocationQuery`.
 * @property {{lat: number, lon: number}} [position]
 * @property {string} [kind]
 * @property {string} [countryCode]
 * @property {{score: number, matchScore: number, commonKinds: string[]}} [threshold] A row of
 *   `listSampleScores`. Keeps the matches that reach its score with a `missingLength` of 0.
 * @property {number} rowCount
 */

const SHORT_QUERY_PATTERN = /^(.|[a-z\d]{2,3})$/u;

// A score is the match score plus the importance score minus the distance penalty.
const MATCH_SCORES = { exact: 100, prefix: 75, other: 55 };
const IMPORTANCE_WEIGHT = sql`50::float8`;
// The condition of locations_prominence_index. Each town has its own importance; other kinds have few.
const IS_IN_PROMINENCE_INDEX = sql`kind <> 'town' AND octet_length(search_text) < 2000`;
// The conditions of locations_sample_bigrams_index and locations_sample_shop_names_index.
const IS_IN_SAMPLE = sql`md5(id) < '05'`;
const IS_SHOP = sql`kind IN ('cafe', 'convenience_store')`;
// A name with this many sampled locations, about 500 in all, is common.
const MIN_COMMON_SAMPLE_COUNT = 10;
// The penalty is 14 at 50 km and 32 at 1,000 km.
const DISTANCE_WEIGHT = 6;
const DISTANCE_SCALE_DEGREES = 5000 / METRES_PER_DEGREE;
const FLOATING_POINT_ALLOWANCE = 0.001;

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

/** True for a location of one of `kinds` whose names hold every bigram of `pattern`. */
function buildBigramPredicate(pattern, kinds) {
  const bigrams = computeBigrams(pattern);
  const predicates = kinds.map(
    kind => sql`prefix_bigrams(kind, search_bigrams) @> prefix_bigrams(${kind}, ${bigrams})`,
  );
  return join([sql`false`, ...predicates], ' OR ');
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

/** True within the box that holds every location whose distance penalty is at most `maxPenalty`. */
function buildMaxPenaltyPredicate({ lat, lon }, maxPenalty) {
  const latRadius = sql`${DISTANCE_SCALE_DEGREES} * (exp(${maxPenalty} / ${DISTANCE_WEIGHT}) - 1)`;
  const lonRadius = sql`${latRadius} / cos(radians(${lat}))`;
  return sql`
    lat BETWEEN ${lat} - ${latRadius} AND ${lat} + ${latRadius}
    AND lon BETWEEN ${lon} - ${lonRadius} AND ${lon} + ${lonRadius}
  `;
}

function buildFilters({ kind, countryCode }) {
  return sql`
    ${kind ? sql`AND kind = ${kind}` : empty}
    ${countryCode ? sql`AND country_code = ${countryCode}` : empty}
  `;
}

/** A subquery of each importance that occurs in each of `kinds`, at one index lookup for each. */
function selectImportanceLevels(kinds) {
  return sql`
    WITH RECURSIVE levels (kind, importance) AS (
      SELECT unnest(${kinds}::text[]), -1::real
      UNION ALL
      SELECT kind, (
        SELECT min(importance)
        FROM locations
        WHERE ${IS_IN_PROMINENCE_INDEX} AND kind = levels.kind AND importance > levels.importance
      )
      FROM levels
      WHERE importance IS NOT NULL
    )
    SELECT kind, importance FROM levels WHERE importance >= 0
  `;
}

/** A subquery of the best matches in `commonKinds` that would reach `threshold` with its match score. */
function selectProminentIds(search) {
  const { parsedQuery, position, threshold, rowCount } = search;
  const minProminence = threshold.score - threshold.matchScore - FLOATING_POINT_ALLOWANCE;
  const maxPenalty = sql`(${IMPORTANCE_WEIGHT} * level.importance - ${minProminence})`;
  return sql`
    SELECT id
    FROM (${selectImportanceLevels(threshold.commonKinds)}) AS level
    CROSS JOIN LATERAL (
      SELECT id, ${buildScore(search)} AS score
      FROM locations
      WHERE ${IS_IN_PROMINENCE_INDEX}
        AND kind = level.kind
        AND importance = level.importance
        ${position ? sql`AND ${buildMaxPenaltyPredicate(position, maxPenalty)}` : empty}
        AND ${buildContainsPredicate(buildPatterns(parsedQuery).substring)}
        ${buildFilters(search)}
      ORDER BY score DESC, id
      LIMIT ${rowCount}
    ) AS matches
    WHERE ${maxPenalty} >= 0
    ORDER BY score DESC, id
    LIMIT ${rowCount}
  `;
}

/** True for every match that must be ranked. The indexes alone decide it. */
function buildCandidatePredicate(search) {
  const { parsedQuery, threshold } = search;
  const { text, phrases } = parsedQuery;
  const { prefix, substring } = buildPatterns(parsedQuery);
  if (!threshold) {
    return sql`search_names && ${phrases} OR search_bigrams @> ${computeBigrams(substring)}`;
  }
  const { matchScore, commonKinds } = threshold;
  const otherKinds = difference(LOCATION_KINDS, commonKinds);
  // A higher match score than the threshold's outweighs a long distance.
  return sql`
    search_names && ${without(phrases, text)}
    OR id = ANY (ARRAY(${selectProminentIds(search)}))
    OR ${buildBigramPredicate(substring, otherKinds)}
    ${matchScore < MATCH_SCORES.exact ? sql`OR search_names @> ${[text]}` : empty}
    ${matchScore < MATCH_SCORES.prefix ? sql`OR ${buildBigramPredicate(prefix, commonKinds)}` : empty}
  `;
}

function selectMatches(search) {
  const { parsedQuery } = search;
  const containsQuery = buildContainsPredicate(buildPatterns(parsedQuery).substring);
  return sql`
    SELECT
      id,
      CASE WHEN ${containsQuery} THEN 0 ELSE (
        SELECT coalesce(sum(length(term)), 0)
        FROM unnest(${parsedQuery.terms}::text[]) AS term
        WHERE strpos(search_text, term) = 0 AND strpos(area_search_text, term) = 0
      ) END AS missing_length,
      ${buildScore(search)} AS score
    FROM locations
    WHERE (${buildCandidatePredicate(search)})
      AND (${containsQuery} OR search_names && ${parsedQuery.phrases})
      ${buildFilters(search)}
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
  const { threshold, rowCount } = search;
  return database.queryRows(sql`
    SELECT ${LOCATION_COLUMNS}, missing_length
    FROM (
      SELECT id, missing_length, score
      FROM (${selectMatches(search)}) AS matches
      ${threshold ? sql`WHERE missing_length = 0 AND score >= ${threshold.score}` : empty}
      ORDER BY missing_length, score DESC, id
      LIMIT ${rowCount}
    ) AS match
    JOIN locations AS location USING (id)
    ${TOWN_JOIN}
    ORDER BY missing_length, score DESC, location.id
  `);
}

/**
 * The best `score`s, each with its `matchScore`, in a 2% sample of the names that contain the query.
 * Each row also lists the `commonKinds`: those with hundreds of such names, towns excepted.
 * @param {object} database
 * @param {LocationSearch} search
 */
export function listSampleScores(database, search) {
  const { substring } = buildPatterns(search.parsedQuery);
  return database.queryRows(sql`
    WITH matches AS (
      SELECT kind, ${buildScore(search)} AS score,
             ${buildMatchScore(search.parsedQuery)} AS match_score
      FROM locations
      WHERE ${IS_IN_SAMPLE}
        AND search_bigrams @> ${computeBigrams(substring)}
        AND ${buildContainsPredicate(substring)}
        ${buildFilters(search)}
    ),
    common_kinds AS (
      SELECT kind
      FROM matches
      WHERE kind <> 'town'
      GROUP BY kind
      HAVING count(*) >= ${MIN_COMMON_SAMPLE_COUNT}
    )
    SELECT score, match_score, ARRAY(SELECT kind FROM common_kinds) AS common_kinds
    FROM matches
    ORDER BY score DESC
    LIMIT ${search.rowCount}
  `);
}

/** The longest part of the query that is the name of hundreds of shops, or null. */
export async function findChainName(database, search) {
  const { text, phrases } = search.parsedQuery;
  const partialPhrases = without(phrases, text);
  if (partialPhrases.length === 0) {
    return null;
  }
  const row = await database.queryRow(sql`
    SELECT name
    FROM locations, unnest(search_names) AS name
    WHERE ${IS_IN_SAMPLE}
      AND ${IS_SHOP}
      AND search_names && ${partialPhrases}
      AND name = ANY (${partialPhrases})
      ${buildFilters(search)}
    GROUP BY name
    HAVING count(*) >= ${MIN_COMMON_SAMPLE_COUNT}
    ORDER BY length(name) DESC, name
    LIMIT 1
  `);
  return row?.name ?? null;
}
