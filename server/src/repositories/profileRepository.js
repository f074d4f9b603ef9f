import sql from 'sql-template-tag';
import { buildSearchName } from './riderNameSearch.js';

export const PROFILE_COLUMNS = sql`
  profiles.id, profiles.auth_subject, profiles.email, profiles.display_name,
  profiles.country_code, profiles.area, profiles.home_town_name, profiles.home_lat,
  profiles.home_lon, profiles.travel_radius_km, profiles.is_travel_radius_chosen, profiles.units,
  profiles.language, profiles.time_zone, profiles.role, profiles.points_balance,
  profiles.points_earned_total, profiles.push_token, profiles.is_discoverable,
  profiles.is_onboarded, profiles.created_at, profiles.suspended_at, profiles.deleted_at,
  profiles.introduction, profiles.photo_id
`;

/** Null for a deleted rider. */
export const ACTIVE_DISPLAY_NAME = sql`
  CASE WHEN profiles.deleted_at IS NULL THEN profiles.display_name END
`;

export function findProfile(database, userId) {
  return database.queryRow(sql`
    SELECT ${PROFILE_COLUMNS}
    FROM profiles
    WHERE id = ${userId}
  `);
}

/** Serialises changes to one rider's data. FOR UPDATE would also block foreign key checks. */
export function lockProfile(transaction, userId) {
  return transaction.queryRow(sql`
    SELECT ${PROFILE_COLUMNS}
    FROM profiles
    WHERE id = ${userId}
    FOR NO KEY UPDATE
  `);
}

/** Inserts the profile of `authSubject`, or updates only the email of an existing one. */
export function upsertProfile(database, profile) {
  const searchName = buildSearchName(profile.displayName);
  return database.queryRow(sql`
    INSERT INTO profiles (
      auth_subject, email, display_name, search_name, search_name_terms, country_code, units,
      language, time_zone, created_at
    )
    VALUES (
      ${profile.authSubject}, ${profile.email}, ${profile.displayName}, ${searchName.text},
      ${searchName.terms}, ${profile.countryCode}, ${profile.units}, ${profile.language},
      ${profile.timeZone}, ${profile.createdAt}
    )
    ON CONFLICT (auth_subject) DO UPDATE SET email = COALESCE(excluded.email, profiles.email)
    RETURNING ${PROFILE_COLUMNS}
  `);
}

/** Writes the columns that a rider may change. */
export function updateProfileSettings(transaction, profile) {
  const searchName = buildSearchName(profile.displayName);
  return transaction.queryRow(sql`
    UPDATE profiles
    SET display_name = ${profile.displayName},
        search_name = ${searchName.text},
        search_name_terms = ${searchName.terms},
        introduction = ${profile.introduction},
        country_code = ${profile.countryCode},
        area = ${profile.area},
        home_town_name = ${profile.homeTownName},
        home_lat = ${profile.homeLat},
        home_lon = ${profile.homeLon},
        travel_radius_km = ${profile.travelRadiusKm},
        is_travel_radius_chosen = ${profile.isTravelRadiusChosen},
        units = ${profile.units},
        language = ${profile.language},
        time_zone = ${profile.timeZone},
        push_token = ${profile.pushToken},
        is_discoverable = ${profile.isDiscoverable},
        is_onboarded = ${profile.isOnboarded}
    WHERE id = ${profile.id}
    RETURNING ${PROFILE_COLUMNS}
  `);
}

/** Resolves to the number of profiles whose verified address is `email`. */
export function grantCuratorRole(database, email) {
  return database.executeStatement(sql`
    UPDATE profiles
    SET role = 'curator'
    WHERE email = ${email}
  `);
}

/** Locks in id order, which rules out a deadlock. The caller must hold no profile lock yet. */
export async function lockProfiles(transaction, userIds) {
  for (const userId of [...new Set(userIds)].sort()) {
    await lockProfile(transaction, userId);
  }
}
