import { buildPage } from '../../domain/page.js';
import { normalizeSearchText } from '../../domain/searchText.js';
import { listFriendRows, listRequestRows } from '../../repositories/riderRepository.js';
import { presentRider } from './presentRider.js';

export async function listFriends(database, { query = '', cursor, limit }, viewer) {
  const rows = await listFriendRows(database, {
    userId: viewer.userId,
    searchText: normalizeSearchText(query),
    cursor,
    rowCount: limit + 1,
  });
  const { items, nextCursor } = buildPage(rows, {
    limit,
    getCursor: row => ({ sortName: row.sortName, id: row.userId }),
  });
  return {
    items: items.map(row => presentRider(row, viewer)),
    nextCursor,
    totalCount: rows[0]?.totalCount ?? 0,
  };
}

export async function listFriendRequests(database, { direction, cursor, limit }, viewer) {
  const { userId } = viewer;
  const rows = await listRequestRows(database, { userId, direction, cursor, rowCount: limit + 1 });
  const { items, nextCursor } = buildPage(rows, {
    limit,
    getCursor: row => ({ timestamp: row.requestedAt, id: row.userId }),
  });
  return { items: items.map(row => presentRider(row, viewer)), nextCursor };
}
