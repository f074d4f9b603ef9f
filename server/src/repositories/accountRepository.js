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
 * The ride rows remain, because other participants' history lists them. A deleted organiser has no
 * friends, so visibility 'friends' restricts a ride to its participants.
 */
export async function anonymizeOrganisedRides(transaction, userId) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET description = '', cancellation_reason = NULL, share_token = NULL, stops = '[]',
        visibility = 'friends'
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

/** Keeps the joined riders of the organiser's rides, and the open invitations to future ones. */
export function deleteInactiveParticipants(transaction, { organiserId, now }) {
  return transaction.executeStatement(sql`
    DELETE FROM ride_participants
    USING rides
    WHERE rides.id = ride_id
      AND organiser_id = ${organiserId}
      AND (state = 'left' OR (state = 'invited' AND start_at <= ${now}))
  `);
}

export function listUncuratedRides(database, organiserId) {
  return database.queryRows(sql`
    SELECT route_id, meet_lat, meet_lon
    FROM rides
    JOIN routes ON routes.id = route_id
    LEFT JOIN routes AS sources ON sources.id = routes.source_route_id
    WHERE organiser_id = ${organiserId} AND sources.curated IS NOT TRUE
  `);
}

/** Replaces the line by `polyline`, and clears what was derived from it, except the totals. */
export function eraseRouteLine(transaction, { routeId, polyline }) {
  return transaction.executeStatement(sql`
    UPDATE routes
    SET is_line_erased = true, polyline = ${polyline}, thumbnail_polyline = ${polyline},
        elevations_m = DEFAULT, elevation_profile = NULL, straight_ranges = DEFAULT,
        waypoints = DEFAULT, has_osm_data = false, cell_ids = '{}'
    WHERE id = ${routeId}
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

/** Deletes the rider's rows whose deletion needs no event or other update. */
export async function deletePrivateRows(transaction, userId) {
  const statements = [
    sql`DELETE FROM fitness_profiles WHERE owner_id = ${userId}`,
    sql`DELETE FROM activities WHERE owner_id = ${userId}`,
    sql`DELETE FROM routes WHERE owner_id = ${userId}`,
    sql`DELETE FROM route_bookmarks WHERE user_id = ${userId}`,
    sql`DELETE FROM challenge_progress WHERE user_id = ${userId}`,
    sql`DELETE FROM chat_read_markers WHERE user_id = ${userId}`,
    sql`DELETE FROM notifications WHERE user_id = ${userId}`,
    sql`DELETE FROM disabled_notification_categories WHERE user_id = ${userId}`,
    sql`DELETE FROM match_mail_subscriptions WHERE user_id = ${userId}`,
  ];
  for (const statement of statements) {
    await transaction.executeStatement(statement);
  }
}

export async function listProfileIdsOfAddress(database, email) {
  const rows = await database.queryRows(sql`SELECT id FROM profiles WHERE email = ${email}`);
  return rows.map(row => row.id);
}
