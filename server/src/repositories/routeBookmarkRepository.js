import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { ROUTE_SUMMARY_COLUMNS } from './routeRepository.js';

export function insertBookmark(transaction, { routeId, userId, now }) {
  return transaction.executeStatement(sql`
    INSERT INTO route_bookmarks (user_id, route_id, created_at)
    VALUES (${userId}, ${routeId}, ${now})
    ON CONFLICT DO NOTHING
  `);
}

/** The published routes among the rider's bookmarks, newest bookmark first. */
export function listBookmarkedRouteRows(database, userId) {
  const query = sql`
    SELECT ${ROUTE_SUMMARY_COLUMNS}, texts
    FROM route_bookmarks
    JOIN curated_routes USING (route_id)
    JOIN routes ON routes.id = route_id
    WHERE user_id = ${userId} AND is_published
    ORDER BY route_bookmarks.created_at DESC, route_id
  `;
  return database.queryRows(prepareQuery(query));
}

export function deleteBookmark(transaction, { routeId, userId }) {
  return transaction.executeStatement(sql`
    DELETE FROM route_bookmarks WHERE user_id = ${userId} AND route_id = ${routeId}
  `);
}
