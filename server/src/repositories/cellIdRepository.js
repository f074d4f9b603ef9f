import sql from 'sql-template-tag';

/** The cell ids of the route of a row of `rides`. JSON is parsed faster than an array. */
export const RIDE_CELL_IDS = sql`(SELECT to_json(cell_ids) FROM routes WHERE id = rides.route_id)`;

/** Resolves to a Map from each of `routeIds` to its cell ids. */
export async function findRouteCellIds(database, routeIds) {
  const rows = await database.queryRows(sql`
    SELECT id, cell_ids
    FROM routes
    WHERE id = ANY(${routeIds})
  `);
  return new Map(rows.map(row => [row.id, row.cellIds]));
}

export function listRoutesWithoutCellIds(database, { minId, rowCount }) {
  return database.queryRows(sql`
    SELECT id, polyline
    FROM routes
    WHERE id >= ${minId} AND cell_ids IS NULL
    ORDER BY id
    LIMIT ${rowCount}
  `);
}

export function listRecordingsWithoutCellIds(database, { minOwnerId, rowCount }) {
  return database.queryRows(sql`
    SELECT id, owner_id, ridden_polylines
    FROM activities
    WHERE owner_id >= ${minOwnerId} AND ridden_polylines IS NOT NULL AND cell_ids IS NULL
    ORDER BY owner_id
    LIMIT ${rowCount}
  `);
}

// The next two keep the cell ids of a line that was replaced after it was read.

export async function setMissingRouteCellIds(transaction, { id, cellIds }) {
  await transaction.executeStatement(sql`
    UPDATE routes SET cell_ids = ${cellIds} WHERE id = ${id} AND cell_ids IS NULL
  `);
}

export async function setMissingActivityCellIds(transaction, { id, cellIds }) {
  await transaction.executeStatement(sql`
    UPDATE activities SET cell_ids = ${cellIds} WHERE id = ${id} AND cell_ids IS NULL
  `);
}
