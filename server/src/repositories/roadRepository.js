import sql from 'sql-template-tag';

/** Makes other imports wait until the transaction ends. Routing and search are not blocked. */
export function lockOsmRegions(transaction) {
  return transaction.executeStatement(sql`LOCK TABLE osm_regions IN EXCLUSIVE MODE`);
}

/** Deletes the region `name` with its road pieces and locations, and returns the id of a new one. */
export async function replaceOsmRegion(transaction, name) {
  await transaction.executeStatement(sql`DELETE FROM osm_regions WHERE name = ${name}`);
  const { id } = await transaction.queryRow(
    sql`INSERT INTO osm_regions (name) VALUES (${name}) RETURNING id`,
  );
  return id;
}

/** Returns a number that changes with every import, or null before the first. */
export async function getRoadDataVersion(database) {
  const { version } = await database.queryRow(sql`SELECT max(id) AS version FROM osm_regions`);
  return version;
}

export async function listRegionTileIds(transaction, regionName) {
  const rows = await transaction.queryRows(sql`
    SELECT DISTINCT piece.tile_id
    FROM road_pieces AS piece
    JOIN osm_regions AS region ON region.id = piece.region_id
    WHERE region.name = ${regionName}
  `);
  return rows.map(row => row.tileId);
}

export function insertRoadPieces(transaction, { regionId, pieces }) {
  return transaction.executeStatement(sql`
    INSERT INTO road_pieces (
      region_id, tile_id, way_id, forward_factor, backward_factor, is_tunnel,
      is_cycle_route, relation_ids, lats, lons, elevations_m
    )
    SELECT
      ${regionId}, "tileId", "wayId", "forwardFactor", "backwardFactor", "isTunnel",
      cardinality("relationIds") > 0, "relationIds", lats, lons, "elevationsM"
    FROM json_to_recordset(${JSON.stringify(pieces)}) AS piece (
      "tileId" integer, "wayId" bigint, "forwardFactor" real, "backwardFactor" real,
      "isTunnel" boolean, "relationIds" bigint[], lats float8[], lons float8[], "elevationsM" real[]
    )
  `);
}

export function analyzeRoadPieces(transaction) {
  return transaction.executeStatement(sql`ANALYZE road_pieces (region_id, tile_id)`);
}

/** Of a piece that several regions hold, the latest copy with elevations is listed. */
export async function listTilePieces(transaction, tileId) {
  const rows = await transaction.queryRows(sql`
    SELECT DISTINCT ON (way_id, lats, lons)
      forward_factor, backward_factor, is_cycle_route, to_json(relation_ids) AS relation_ids,
      is_tunnel, lats, lons, elevations_m
    FROM road_pieces
    WHERE tile_id = ${tileId}
    ORDER BY way_id, lats, lons, elevations_m IS NULL, region_id DESC
  `);
  return rows.map(({ lats, lons, elevationsM, ...costs }) => ({
    ...costs,
    points: lats.map((lat, index) => ({ lat, lon: lons[index], elevationM: elevationsM?.[index] })),
  }));
}

export function saveRoadTile(transaction, { tileId, bytes }) {
  return transaction.executeStatement(sql`
    INSERT INTO road_tiles (id, graph)
    VALUES (${tileId}, ${bytes})
    ON CONFLICT (id) DO UPDATE SET graph = excluded.graph
    WHERE road_tiles.graph <> excluded.graph
  `);
}

export function deleteRoadTile(transaction, tileId) {
  return transaction.executeStatement(sql`DELETE FROM road_tiles WHERE id = ${tileId}`);
}

export async function findRoadTileBytes(database, tileId) {
  const row = await database.queryRow(sql`SELECT graph FROM road_tiles WHERE id = ${tileId}`);
  return row?.graph ?? null;
}
