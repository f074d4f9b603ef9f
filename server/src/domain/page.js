/**
 * Builds `{items, nextCursor}` from rows that were queried with a LIMIT of `limit + 1`.
 * `getCursor(row)` returns the row's sort key, in the shape of the operation's cursor schema.
 * `presentRow(row)` returns its item.
 */
export function buildPage(rows, { limit, getCursor, presentRow = row => row }) {
  const pageRows = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getCursor(pageRows.at(-1))) : null;
  return { items: pageRows.map(presentRow), nextCursor };
}

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key inside `cursor`, or null when `cursor` is malformed. */
export function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
}
