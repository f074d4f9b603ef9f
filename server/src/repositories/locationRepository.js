import sql from 'sql-template-tag';
import { METRES_PER_DEGREE } from '../domain/geometry.js';
import { computeBigrams } from '../domain/searchText.js';

const NAME_SEPARATOR = '|';
const SHORT_QUERY_PATTERN = /^(.|[a-z\d]{2,3})$/u;
// Without boundaries, the municipality of a location is one of the few nearest.
const SURROUNDING_TOWN_COUNT = 4;

const LOCATION_COLUMNS = sql`
  location.id, location.kind, location.name_en, location.name_ja, location.country_code,
  location.lat, location.lon, location.is_approximate,
  town.name_en AS town_en,
  town.name_ja AS town_ja,
  location.region_id IS NULL AS is_in_town,
  coalesce(location.area_en, town.area_en) AS area_en,
  coalesce(location.area_ja, town.area_ja) AS area_ja
`;
const TOWN_JOIN = sql`LEFT JOIN locations AS town ON town.id = location.town_id`;

function buildLocationRow({ areaSearchNames = [], isApproximate = false, ...record }) {
  const searchText = record.searchNames.map(name => NAME_SEPARATOR + name).join('');
  return {
    ...record,
    isApproximate,
    searchText,
    searchBigrams: computeBigrams(searchText),
    areaSearchText: areaSearchNames.join(NAME_SEPARATOR),
  };
}

/** @param {import('../geodata/gazetteer/locationRecord.js').LocationRecord[]} records */
export function insertLocations(transaction, { records, regionId = null }) {
  return transaction.executeStatement(sql`
    INSERT INTO locations (
      id, region_id, kind, name_en, name_ja, area_en, area_ja, town_id, country_code, lat, lon,
      is_approximate, importance, search_names, search_text, search_bigrams, area_search_text
    )
    SELECT
      id, ${regionId}, kind, "nameEn", "nameJa", "areaEn", "areaJa", "townId", "countryCode", lat,
      lon, "isApproximate", importance, "searchNames", "searchText", "searchBigrams",
      "areaSearchText"
    FROM json_to_recordset(${JSON.stringify(records.map(buildLocationRow))}) AS record (
      id text, kind text, "nameEn" text, "nameJa" text, "areaEn" text, "areaJa" text,
      "townId" text, "countryCode" text, lat float8, lon float8, "isApproximate" boolean,
      importance real, "searchNames" text[], "searchText" text, "searchBigrams" text[],
      "areaSearchText" text
    )
    ON CONFLICT (id) DO NOTHING
  `);
}

export function deleteGazetteerLocations(transaction) {
  return transaction.executeStatement(sql`DELETE FROM locations WHERE region_id IS NULL`);
}

/** Gives each location of a region its town: the one that its address names, or else the nearest. */
export function assignNearbyTowns(transaction, regionId) {
  return transaction.executeStatement(sql`
    UPDATE locations AS location
    SET (town_id, country_code, area_search_text) = (
      SELECT
        (array_agg(town.id ORDER BY town.is_in_address DESC, town.distance))[1],
        (array_agg(town.country_code ORDER BY town.is_in_address DESC, town.distance))[1],
        concat(location.area_search_text, string_agg(town.all_search_text, ''))
      FROM (
        SELECT
          id,
          country_code,
          search_text || ${NAME_SEPARATOR} || area_search_text AS all_search_text,
          strpos(location.area_search_text, search_names[1]) > 0 AS is_in_address,
          point(lon, lat) <-> point(location.lon, location.lat) AS distance
        FROM locations
        WHERE kind = 'town' AND NOT is_approximate
        ORDER BY distance
        LIMIT ${SURROUNDING_TOWN_COUNT}
      ) AS town
    )
    WHERE location.region_id = ${regionId}
  `);
}

/** After a bulk insert, searches would be slow until autovacuum had done this. */
export async function optimizeLocationIndexes(transaction) {
  await transaction.executeStatement(sql`
    SELECT
      gin_clean_pending_list('locations_search_names_index'),
      gin_clean_pending_list('locations_search_bigrams_index')
  `);
  await transaction.executeStatement(sql`ANALYZE locations`);
}

/** 0 at `position`, 14 at 50 km and 32 at 1,000 km. */
function buildDistancePenalty(position) {
  if (!position) {
    return sql`0`;
  }
  return sql`
    6 * ln(1 + ${METRES_PER_DEGREE}::float8 / 5000 * sqrt(
      (lat - ${position.lat}) ^ 2 + ((lon - ${position.lon}) * cosd(${position.lat})) ^ 2
    ))
  `;
}

/**
 * Finds locations with a name that contains the query, or that is one of its phrases. They are
 * ordered by `missingLength`, the length of the query's terms that are in neither their names nor
 * their area's, and then by match, importance and nearness.
 */
export function searchLocationRows(
  database,
  { parsedQuery, position, kind = null, countryCode = null, limit },
) {
  const { text, phrases, terms } = parsedQuery;
  const prefix = NAME_SEPARATOR + text;
  // A short query is inside too many names, so it matches only their start.
  const substring = SHORT_QUERY_PATTERN.test(text) ? prefix : text;
  const containsQuery = sql`strpos(search_text, ${substring}) > 0`;

  return database.queryRows(sql`
    SELECT ${LOCATION_COLUMNS}, match.missing_length
    FROM (
      SELECT
        id,
        CASE WHEN ${containsQuery} THEN 0 ELSE (
          SELECT coalesce(sum(length(term)), 0)
          FROM unnest(${terms}::text[]) AS term
          WHERE strpos(search_text, term) = 0 AND strpos(area_search_text, term) = 0
        ) END AS missing_length,
        CASE
          WHEN ${text} = ANY (search_names) THEN 100
          WHEN strpos(search_text, ${prefix}) > 0 THEN 75
          ELSE 55
        END + 50 * importance - ${buildDistancePenalty(position)} AS score
      FROM locations
      -- The indexes alone decide the first condition, so no row's bigrams are compared again.
      WHERE (search_bigrams @> ${computeBigrams(substring)} OR search_names && ${phrases})
        AND (${containsQuery} OR search_names && ${phrases})
        AND (${kind}::text IS NULL OR kind = ${kind})
        AND (${countryCode}::text IS NULL OR country_code = ${countryCode})
      ORDER BY missing_length, score DESC, id
      LIMIT ${limit}
    ) AS match
    JOIN locations AS location USING (id)
    ${TOWN_JOIN}
    ORDER BY match.missing_length, match.score DESC, location.id
  `);
}

export function listLocationsById(database, ids) {
  return database.queryRows(sql`
    SELECT ${LOCATION_COLUMNS}
    FROM locations AS location
    ${TOWN_JOIN}
    WHERE location.id = ANY (${ids})
    ORDER BY location.id
  `);
}

/** Lists the location of each kind, towns excepted, that is nearest to `position` within `box`. */
export function listNearestOfEachKind(database, { position, box }) {
  return database.queryRows(sql`
    SELECT DISTINCT ON (location.kind) ${LOCATION_COLUMNS}
    FROM locations AS location
    ${TOWN_JOIN}
    WHERE location.kind <> 'town'
      AND point(location.lon, location.lat)
        <@ box(point(${box.west}, ${box.south}), point(${box.east}, ${box.north}))
    ORDER BY
      location.kind,
      point(location.lon, location.lat) <-> point(${position.lon}, ${position.lat})
  `);
}

export function findNearestTown(database, { lat, lon }) {
  return database.queryRow(sql`
    SELECT ${LOCATION_COLUMNS}
    FROM locations AS location
    ${TOWN_JOIN}
    WHERE location.kind = 'town' AND NOT location.is_approximate
    ORDER BY point(location.lon, location.lat) <-> point(${lon}, ${lat})
    LIMIT 1
  `);
}
