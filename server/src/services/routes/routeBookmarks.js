import { requireRecord } from '../../HttpError.js';
import { findPublishedRoute } from '../../repositories/curatedRouteRepository.js';
import {
  deleteBookmark,
  insertBookmark,
  listBookmarkedRouteRows,
} from '../../repositories/routeBookmarkRepository.js';
import { assertCuratedRegion } from '../curatedRegion.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { presentListedRoute } from './presentCuratedRoute.js';

export async function bookmarkRoute(transaction, { routeId, user, now }) {
  assertCuratedRegion(user);
  requireRecord(await findPublishedRoute(transaction, routeId), 'ROUTE_NOT_FOUND');
  await insertBookmark(transaction, { routeId, userId: user.id, now });
  // After the insert, so that repeating a bookmark at the limit succeeds.
  await assertWithinQuota(transaction, QUOTAS.bookmarks, { userId: user.id, addedCount: 0 });
}

export async function unbookmarkRoute(transaction, { routeId, user }) {
  await deleteBookmark(transaction, { routeId, userId: user.id });
}

export async function listBookmarkedRoutes(database, { user, language }) {
  assertCuratedRegion(user);
  const rows = await listBookmarkedRouteRows(database, user.id);
  return { items: rows.map(row => presentListedRoute(row, language)) };
}
