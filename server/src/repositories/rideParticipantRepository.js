import sql from 'sql-template-tag';
import { isActiveState, isJoinedState } from '../domain/rideRoles.js';
import { PUBLIC_PACE_RANGE } from './fitnessProfileRepository.js';
import { ACTIVE_DISPLAY_NAME } from './profileRepository.js';
import {
  buildNotBlockedPredicate,
  buildReachableProfilePredicate,
} from './relationshipPredicates.js';

// Every write here needs the lock of `lockRide`.

export function listParticipantStates(database, rideId) {
  return database.queryRows(sql`
    SELECT user_id, state, invited_at, removed_at, is_reinvited
    FROM ride_participants
    WHERE ride_id = ${rideId}
  `);
}

export async function listJoinedParticipantIds(database, rideId) {
  const participants = await listParticipantStates(database, rideId);
  return participants.filter(row => isJoinedState(row.state)).map(row => row.userId);
}

export async function listActiveParticipantIds(database, rideId) {
  const participants = await listParticipantStates(database, rideId);
  return participants.filter(row => isActiveState(row.state)).map(row => row.userId);
}

/** The joined riders, then the invitees, whom `userId` may see. The organiser is first. */
export function listParticipantProfiles(database, { ride, userId }) {
  return database.queryRows(sql`
    SELECT ride_participants.user_id, ride_participants.state, ride_participants.joined_at,
           invited_at, removed_at, is_reinvited,
           ${ACTIVE_DISPLAY_NAME} AS display_name, profiles.photo_id, profiles.country_code,
           profiles.area, ${PUBLIC_PACE_RANGE} AS pace_range
    FROM ride_participants
    JOIN profiles ON profiles.id = ride_participants.user_id
    LEFT JOIN fitness_profiles ON fitness_profiles.owner_id = profiles.id
    WHERE ride_participants.ride_id = ${ride.id}
      AND (state = 'joined' OR (invited_at IS NOT NULL AND removed_at IS NULL))
      AND ${buildNotBlockedPredicate(userId, sql`profiles.id`)}
    ORDER BY profiles.id <> ${ride.organiserId}, ride_participants.joined_at,
             profiles.display_name, profiles.id
  `);
}

/** The joined riders who are in a block with `userId`. */
export async function countHiddenParticipants(database, { rideId, userId }) {
  const { count } = await database.queryRow(sql`
    SELECT count(*)
    FROM ride_participants
    WHERE ride_id = ${rideId}
      AND state = 'joined'
      AND NOT ${buildNotBlockedPredicate(userId, sql`user_id`)}
  `);
  return count;
}

export async function markParticipantJoined(transaction, { rideId, userId, now }) {
  await transaction.executeStatement(sql`
    INSERT INTO ride_participants (ride_id, user_id, state, joined_at)
    VALUES (${rideId}, ${userId}, 'joined', ${now})
    ON CONFLICT (ride_id, user_id) DO UPDATE SET state = 'joined', joined_at = excluded.joined_at
  `);
  await updateJoinedCount(transaction, rideId);
}

/** A non-null `removedAt` prevents the rider from joining again. */
export async function markParticipantLeft(transaction, { rideId, userId, removedAt = null }) {
  await transaction.executeStatement(sql`
    UPDATE ride_participants
    SET state = 'left', joined_at = NULL, removed_at = COALESCE(removed_at, ${removedAt})
    WHERE ride_id = ${rideId} AND user_id = ${userId}
  `);
  await updateJoinedCount(transaction, rideId);
}

async function updateJoinedCount(transaction, rideId) {
  await transaction.executeStatement(sql`
    UPDATE rides
    SET joined_count = (
      SELECT count(*) FROM ride_participants WHERE ride_id = rides.id AND state = 'joined'
    )
    WHERE id = ${rideId}
  `);
}

/** Invites those of `userIds` whom the organiser can reach, and resolves to their number. */
export function insertInvitations(transaction, { ride, userIds, now }) {
  return transaction.executeStatement(sql`
    INSERT INTO ride_participants (ride_id, user_id, state, invited_at)
    SELECT ${ride.id}, profiles.id, 'invited', ${now}
    FROM profiles
    WHERE profiles.id = ANY(${userIds}) AND ${buildReachableProfilePredicate(ride.organiserId)}
    ON CONFLICT (ride_id, user_id) DO UPDATE
    SET state = 'invited',
        invited_at = excluded.invited_at,
        is_reinvited = ride_participants.invited_at IS NOT NULL
  `);
}
