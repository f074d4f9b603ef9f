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
  const page = buildPage(rows, {
    limit,
    getCursor: row => ({ sortName: row.sortName, id: row.userId }),
    presentRow: row => presentRider(row, viewer),
  });
  return { ...page, totalCount: rows[0]?.totalCount ?? 0 };
}

export async function listFriendRequests(database, { direction, cursor, limit }, viewer) {
  const { userId } = viewer;
  const rows = await listRequestRows(database, { userId, direction, cursor, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursor: row => ({ timestamp: row.requestedAt, id: row.userId }),
    presentRow: row => presentRider(row, viewer),
  });
}
