import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { buildRideReportablePredicate } from './rideVisibility.js';

/** Also increments the ride's revision. Resolves to the announcement's id. */
export async function insertAnnouncement(transaction, { rideId, text, now }) {
  const { id } = await transaction.queryRow(sql`
    WITH ride AS (UPDATE rides SET revision = revision + 1 WHERE id = ${rideId})
    INSERT INTO ride_announcements (ride_id, text, posted_at)
    VALUES (${rideId}, ${text}, ${now})
    RETURNING id
  `);
  return id;
}

export async function countAnnouncementsSince(database, { rideId, since }) {
  const { count } = await database.queryRow(sql`
    SELECT count(*)
    FROM ride_announcements
    WHERE ride_id = ${rideId} AND posted_at > ${since}
  `);
  return count;
}

export function findLatestAnnouncement(database, rideId) {
  const query = sql`
    SELECT id, text, posted_at
    FROM ride_announcements
    WHERE ride_id = ${rideId}
    ORDER BY sequence_number DESC
    LIMIT 1
  `;
  return database.queryRow(prepareQuery(query));
}

export function findReportableAnnouncement(database, { announcementId, userId }) {
  return database.queryRow(sql`
    SELECT text, rides.organiser_id
    FROM ride_announcements
    JOIN rides ON rides.id = ride_announcements.ride_id
    WHERE ride_announcements.id = ${announcementId} AND ${buildRideReportablePredicate(userId)}
  `);
}

/** Also increments the revision of each affected ride. */
async function deleteAnnouncements(transaction, condition) {
  await transaction.executeStatement(sql`
    WITH deleted AS (DELETE FROM ride_announcements WHERE ${condition} RETURNING ride_id)
    UPDATE rides SET revision = revision + 1 WHERE id IN (SELECT ride_id FROM deleted)
  `);
}

export function deleteAnnouncement(transaction, announcementId) {
  return deleteAnnouncements(transaction, sql`id = ${announcementId}`);
}

export function deleteAnnouncementsOfRide(transaction, rideId) {
  return deleteAnnouncements(transaction, sql`ride_id = ${rideId}`);
}

export function deleteAnnouncementsOfOrganiser(transaction, organiserId) {
  return deleteAnnouncements(
    transaction,
    sql`ride_id IN (SELECT id FROM rides WHERE organiser_id = ${organiserId})`,
  );
}
