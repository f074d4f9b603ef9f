import sql from 'sql-template-tag';
import { buildReachableProfilePredicate, selectFriendIds } from './relationshipPredicates.js';
import { buildSavedPredicate } from './routeRepository.js';

async function countRows(database, source) {
  const { count } = await database.queryRow(sql`SELECT count(*) FROM ${source}`);
  return count;
}

export function countActivities(database, { userId }) {
  return countRows(database, sql`activities WHERE owner_id = ${userId}`);
}

export function countSavedRoutes(database, { userId }) {
  return countRows(database, sql`routes WHERE ${buildSavedPredicate(userId)}`);
}

export function countBookmarks(database, { userId }) {
  return countRows(
    database,
    sql`
      route_bookmarks
      JOIN curated_routes USING (route_id)
      WHERE user_id = ${userId} AND is_published
    `,
  );
}

export function countUpcomingRides(database, { userId, now }) {
  return countRows(
    database,
    sql`rides WHERE organiser_id = ${userId} AND start_at > ${now} AND cancelled_at IS NULL`,
  );
}

export function countInvitationsInLastDay(database, { userId, now }) {
  return countRows(
    database,
    sql`
      ride_participants
      JOIN rides ON rides.id = ride_id
      WHERE organiser_id = ${userId} AND invited_at > ${now}::timestamptz - interval '24 hours'
    `,
  );
}

export function countFriends(database, { userId }) {
  return countRows(database, sql`(${selectFriendIds(userId)}) AS friends`);
}

export function countSentRequests(database, { userId }) {
  return countRows(
    database,
    sql`
      friendships
      JOIN profiles ON profiles.id = addressee_id AND ${buildReachableProfilePredicate(userId)}
      WHERE requester_id = ${userId} AND status = 'pending'
    `,
  );
}

export function countCreatedOpenBattles(database, { userId }) {
  return countRows(database, sql`battles WHERE creator_id = ${userId} AND closed_at IS NULL`);
}
