import sql, { empty } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { listCellIds } from '../domain/lineCells.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

/** The fields of routeSummarySchema. */
export const ROUTE_SUMMARY_COLUMNS = sql`
  routes.id, routes.name, routes.curated, routes.distance_km, routes.elevation_gain_m,
  routes.difficulty, routes.thumbnail_polyline, routes.cover, routes.is_overview,
  routes.straight_ranges <> '[]' AS has_straight_lines
`;

/** The fields of routeDetailSchema. */
export const ROUTE_DETAIL_COLUMNS = sql`
  ${ROUTE_SUMMARY_COLUMNS}, routes.owner_id, routes.source_route_id, routes.region_country,
  routes.notes, routes.polyline, routes.elevation_profile, routes.straight_ranges, routes.waypoints,
  routes.has_osm_data, routes.has_one_way_roads, routes.is_line_erased,
  routes.has_reversed_parts AND routes.has_one_way_roads IS NOT FALSE AS may_oppose_one_way_roads
`;

const LINE_COLUMNS = sql`
  polyline, thumbnail_polyline, elevations_m, elevation_profile, straight_ranges, waypoints,
  is_overview, has_osm_data, has_one_way_roads, cell_ids
`;

function buildLineValues(line) {
  return sql`
    ${line.polyline}, ${line.thumbnailPolyline}, ${line.elevationsM}, ${line.elevationProfile},
    ${JSON.stringify(line.straightRanges)}, ${JSON.stringify(line.waypoints)}, ${line.isOverview},
    ${line.hasOsmData ?? false}, ${line.hasOneWayRoads}, ${listCellIds([line.polyline])}
  `;
}

/** The rider's saved routes and drafts, variants included. A ride's copy is neither. */
export function buildSavedPredicate(userId) {
  return sql`(routes.owner_id = ${userId} AND (routes.is_draft OR NOT routes.is_copy))`;
}

export function insertRoute(transaction, route) {
  return transaction.queryRow(sql`
    INSERT INTO routes (
      owner_id, curated, name, distance_km, elevation_gain_m, difficulty, region_country,
      cover, is_draft, is_copy, source_route_id, variant, has_reversed_parts, created_at,
      ${LINE_COLUMNS}
    )
    VALUES (
      ${route.ownerId}, ${route.curated}, ${route.name}, ${route.distanceKm},
      ${route.elevationGainM}, ${route.difficulty}, ${route.regionCountry}, ${route.cover},
      ${route.isDraft ?? false}, ${route.isCopy ?? false}, ${route.sourceRouteId},
      ${route.variant}, ${route.hasReversedParts ?? false}, ${route.createdAt},
      ${buildLineValues(route)}
    )
    RETURNING ${ROUTE_DETAIL_COLUMNS}
  `);
}

/**
 * Copies the stored route `route.id`, taking `name` and `elevationGainM` from `route`.
 * A copy of a copy keeps the first source.
 */
export function insertRouteCopy(transaction, { route, ownerId, now }) {
  return transaction.queryRow(sql`
    INSERT INTO routes (
      owner_id, name, distance_km, elevation_gain_m, difficulty, region_country, created_at,
      is_copy, source_route_id, cover, has_reversed_parts, ${LINE_COLUMNS}
    )
    SELECT ${ownerId}, ${route.name}, distance_km, ${route.elevationGainM}, difficulty,
           region_country, ${now}, true, CASE WHEN is_copy THEN source_route_id ELSE id END,
           cover, has_reversed_parts, ${LINE_COLUMNS}
    FROM routes
    WHERE id = ${route.id}
    RETURNING ${ROUTE_DETAIL_COLUMNS}
  `);
}

export function findRouteDetail(database, routeId) {
  return database.queryRow(sql`
    SELECT ${ROUTE_DETAIL_COLUMNS}
    FROM routes
    WHERE id = ${routeId}
  `);
}

/** Resolves to a Map from each of `routeIds` to its encoded line. */
export async function findRoutePolylines(database, routeIds) {
  const query = sql`
    SELECT id, polyline
    FROM routes
    WHERE id = ANY(${routeIds})
  `;
  const rows = await database.queryRows(prepareQuery(query));
  return new Map(rows.map(row => [row.id, row.polyline]));
}

/** Finds one of the rider's saved routes, or the route of a ride that they may see. */
export function findRiderRoute(database, { routeId, userId }) {
  return database.queryRow(sql`
    SELECT ${ROUTE_DETAIL_COLUMNS}, variant, ${buildSavedPredicate(userId)} IS TRUE AS can_edit
    FROM routes
    WHERE routes.id = ${routeId}
      AND NOT is_line_erased
      AND (
        ${buildSavedPredicate(userId)}
        OR EXISTS (
          SELECT
          FROM rides
          WHERE rides.route_id = ${routeId} AND ${buildRideVisiblePredicate(userId)}
        )
      )
  `);
}

export async function findRouteElevations(database, routeId) {
  const row = await database.queryRow(
    sql`SELECT elevations_m::real[] FROM routes WHERE id = ${routeId}`,
  );
  return row?.elevationsM ?? [];
}

/** Newest first, starting after the sort key `cursor`. */
export function listSavedRouteRows(database, { userId, cursor, rowCount }) {
  return database.queryRows(sql`
    SELECT ${ROUTE_SUMMARY_COLUMNS}, created_at
    FROM routes
    WHERE ${buildSavedPredicate(userId)} AND NOT is_draft
      ${cursor ? sql`AND (created_at, id) < (${cursor.createdAt}, ${cursor.id})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${rowCount}
  `);
}

export function lockSavedRoute(transaction, { routeId, userId }) {
  return transaction.queryRow(sql`
    SELECT ${ROUTE_DETAIL_COLUMNS}
    FROM routes
    WHERE id = ${routeId} AND ${buildSavedPredicate(userId)}
    FOR NO KEY UPDATE
  `);
}

export function updateRouteFacts(transaction, route) {
  return transaction.queryRow(sql`
    UPDATE routes
    SET name = ${route.name},
        distance_km = ${route.distanceKm},
        elevation_gain_m = ${route.elevationGainM},
        difficulty = ${route.difficulty},
        cover = ${route.cover}
    WHERE id = ${route.id}
    RETURNING ${ROUTE_DETAIL_COLUMNS}
  `);
}

export function updateRouteLine(transaction, { routeId, line }) {
  return transaction.executeStatement(sql`
    UPDATE routes
    SET (${LINE_COLUMNS}) = (${buildLineValues(line)})
    WHERE id = ${routeId}
  `);
}

export function clearRouteDraftFlag(transaction, routeId) {
  return transaction.executeStatement(sql`
    UPDATE routes SET is_draft = false WHERE id = ${routeId} AND is_draft AND NOT is_copy
  `);
}

export function deleteDraftRoutesBefore(database, cutoff) {
  return database.executeStatement(sql`
    DELETE FROM routes WHERE is_draft AND created_at < ${cutoff}
  `);
}

export function deleteRoute(transaction, routeId) {
  return transaction.executeStatement(sql`DELETE FROM routes WHERE id = ${routeId}`);
}
