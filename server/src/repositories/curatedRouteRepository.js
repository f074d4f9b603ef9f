import sql, { empty, join } from 'sql-template-tag';
import { ROUTE_DETAIL_COLUMNS, ROUTE_SUMMARY_COLUMNS } from './routeRepository.js';

const CURATED_TABLES = sql`curated_routes JOIN routes ON routes.id = curated_routes.route_id`;
const LISTING_COLUMNS = sql`
  is_published, checked_at, texts, json_build_object('lat', start_lat, 'lon', start_lon) AS start
`;

function selectCuratedRoute(routeId) {
  return sql`
    SELECT ${ROUTE_DETAIL_COLUMNS}, ${LISTING_COLUMNS}, highlights, areas, tags, best_months,
           md5(polyline || distance_km) AS line_hash
    FROM ${CURATED_TABLES}
    WHERE route_id = ${routeId} AND deleted_at IS NULL
  `;
}

/** Resolves to the fields of adminRouteSchema, whether or not the route is published. */
export function findCuratedRoute(database, routeId) {
  return database.queryRow(selectCuratedRoute(routeId));
}

export function findPublishedRoute(database, routeId) {
  return database.queryRow(sql`${selectCuratedRoute(routeId)} AND is_published`);
}

export function lockCuratedRoute(transaction, routeId) {
  return transaction.queryRow(sql`${selectCuratedRoute(routeId)} FOR NO KEY UPDATE`);
}

/** Also finds an unpublished or deleted route. Resolves to undefined for a rider's route. */
export async function findCuratedTexts(database, routeId) {
  const row = await database.queryRow(
    sql`SELECT texts FROM curated_routes WHERE route_id = ${routeId}`,
  );
  return row?.texts;
}

/** Also finds a deleted route. */
export function lockCatalogueEntry(transaction, slug) {
  return transaction.queryRow(sql`
    SELECT route_id, is_edited
    FROM curated_routes
    WHERE slug = ${slug}
    FOR NO KEY UPDATE
  `);
}

/** Resolves to null for a route that a curator created. */
export async function findCatalogueSlug(database, routeId) {
  const row = await database.queryRow(
    sql`SELECT slug FROM curated_routes WHERE route_id = ${routeId}`,
  );
  return row.slug;
}

function buildFilterConditions(filters) {
  const conditionsByFilter = {
    isPublished: sql`is_published = ${filters.isPublished}`,
    area: sql`${filters.area} = ANY (areas)`,
    tag: sql`${filters.tag} = ANY (tags)`,
    minDistanceKm: sql`distance_km >= ${filters.minDistanceKm}`,
    maxDistanceKm: sql`distance_km <= ${filters.maxDistanceKm}`,
    minDifficulty: sql`difficulty >= ${filters.minDifficulty}`,
    maxDifficulty: sql`difficulty <= ${filters.maxDifficulty}`,
  };
  return Object.entries(conditionsByFilter)
    .filter(([filterName]) => filters[filterName] !== undefined)
    .map(([, condition]) => condition);
}

/**
 * Lists routes by ascending `sortValue`: the kilometres from `origin` to the start or, without an
 * origin, the order of creation.
 */
export function listCuratedRouteRows(database, { filters, origin, cursor, rowCount }) {
  const sortValue = origin
    ? sql`compute_distance_km(${origin.lat}, ${origin.lon}, start_lat, start_lon)`
    : sql`sort_index::double precision`;
  return database.queryRows(sql`
    SELECT ${ROUTE_SUMMARY_COLUMNS}, ${LISTING_COLUMNS}, ${sortValue} AS sort_value
    FROM ${CURATED_TABLES}
    WHERE ${join([sql`deleted_at IS NULL`, ...buildFilterConditions(filters)], ' AND ')}
      ${cursor ? sql`AND (${sortValue}, routes.id) > (${cursor.sortValue}, ${cursor.id})` : empty}
    ORDER BY sort_value, routes.id
    LIMIT ${rowCount}
  `);
}

export async function listPublishedAreas(database) {
  const rows = await database.queryRows(sql`
    SELECT DISTINCT unnest(areas) AS area
    FROM curated_routes
    WHERE is_published AND deleted_at IS NULL
  `);
  return rows.map(row => row.area);
}

/** An update keeps the stored slug. */
export function upsertCuratedContent(transaction, content) {
  return transaction.executeStatement(sql`
    INSERT INTO curated_routes (
      route_id, slug, is_published, texts, highlights, areas, tags, best_months, start_lat,
      start_lon, is_edited, checked_at
    )
    VALUES (
      ${content.id}, ${content.slug}, ${content.isPublished}, ${JSON.stringify(content.texts)},
      ${JSON.stringify(content.highlights)}, ${content.areas}, ${content.tags},
      ${content.bestMonths}, ${content.start.lat}, ${content.start.lon}, ${content.isEdited},
      ${content.checkedAt}
    )
    ON CONFLICT (route_id) DO UPDATE
    SET is_published = excluded.is_published,
        texts = excluded.texts,
        highlights = excluded.highlights,
        areas = excluded.areas,
        tags = excluded.tags,
        best_months = excluded.best_months,
        start_lat = excluded.start_lat,
        start_lon = excluded.start_lon,
        is_edited = excluded.is_edited,
        checked_at = excluded.checked_at
  `);
}

export function markCuratedRouteDeleted(transaction, { routeId, now }) {
  return transaction.executeStatement(sql`
    UPDATE curated_routes
    SET deleted_at = ${now}, is_published = false, is_edited = true
    WHERE route_id = ${routeId} AND deleted_at IS NULL
  `);
}
