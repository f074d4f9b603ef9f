import sql from 'sql-template-tag';
import { computeBigrams } from '../domain/searchText.js';

export const NAME_SEPARATOR = '|';
// Without boundaries, the municipality of a location is one of the few nearest.
const SURROUNDING_TOWN_COUNT = 4;

export const LOCATION_COLUMNS = sql`
  location.id, location.kind, location.name_en, location.name_ja, location.country_code,
  location.lat, location.lon, location.is_approximate,
  town.name_en AS town_en,
  town.name_ja AS town_ja,
  location.region_id IS NULL AS is_in_town,
  coalesce(location.area_en, town.area_en) AS area_en,
  coalesce(location.area_ja, town.area_ja) AS area_ja
`;
export const TOWN_JOIN = sql`LEFT JOIN locations AS town ON town.id = location.town_id`;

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
