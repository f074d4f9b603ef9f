import sql from 'sql-template-tag';

/** An advisory lock until the end of the transaction. It conflicts with no row lock. */
export function lockAccount(transaction, { userId, isExclusive }) {
  const lockFunction = isExclusive ? sql`pg_advisory_xact_lock` : sql`pg_advisory_xact_lock_shared`;
  return transaction.executeStatement(sql`SELECT ${lockFunction}(hashtextextended(${userId}, 0))`);
}

/**
 * Deletes the organiser's rides that have no other joined rider, and their notifications.
 * A future ride with an open invitation stays, because the invitee's cancellation notice opens it.
 */
export function deleteUnsharedRides(transaction, { organiserId, now }) {
  return transaction.executeStatement(sql`
    WITH deleted_rides AS (
      DELETE FROM rides
      WHERE organiser_id = ${organiserId}
        AND joined_count = 1
        AND (
          start_at <= ${now}
          OR NOT EXISTS (SELECT FROM ride_participants WHERE ride_id = rides.id AND state = 'invited')
        )
      RETURNING id
    ), deleted_participants AS (
      DELETE FROM ride_participants WHERE ride_id IN (SELECT id FROM deleted_rides)
    )
    DELETE FROM notifications WHERE subject_id IN (SELECT id FROM deleted_rides)
  `);
}

/**
 * The ride rows remain, with their titles and lines, because other participants' history lists
 * them.
 */
export async function anonymizeOrganisedRides(transaction, userId) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET description = '', cancellation_reason = NULL, share_token = NULL, stops = '[]'
    WHERE organiser_id = ${userId}
  `);
  await transaction.executeStatement(sql`
    UPDATE routes
    SET owner_id = NULL, name = rides.title
    FROM rides
    WHERE rides.route_id = routes.id AND rides.organiser_id = ${userId}
  `);
  await transaction.executeStatement(sql`
    UPDATE notifications
    SET text_values = text_values || '{"reason": ""}'
    FROM rides
    WHERE rides.id = subject_id AND kind = 'ride_cancelled' AND rides.organiser_id = ${userId}
  `);
}

export function anonymizeProfile(transaction, { userId, displayName, now }) {
  return transaction.executeStatement(sql`
    UPDATE profiles
    SET auth_subject = NULL,
        email = NULL,
        display_name = ${displayName},
        search_name = DEFAULT,
        search_name_terms = DEFAULT,
        introduction = DEFAULT,
        photo_id = NULL,
        photo_jpeg = NULL,
        area = NULL,
        home_town_name = NULL,
        home_lat = NULL,
        home_lon = NULL,
        time_zone = 'UTC',
        role = DEFAULT,
        push_token = NULL,
        is_discoverable = false,
        deleted_at = ${now}
    WHERE id = ${userId}
  `);
}

export async function listProfileIdsOfAddress(database, email) {
  const rows = await database.queryRows(sql`SELECT id FROM profiles WHERE email = ${email}`);
  return rows.map(row => row.id);
}
