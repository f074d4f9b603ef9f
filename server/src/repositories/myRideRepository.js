import sql, { empty } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { ATTENDANCE_QUESTION_DAYS } from '../domain/rideDay.js';
import { RIDE_DURATION_MS } from '../domain/rideStatus.js';
import { subtractDays } from '../domain/units.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';
import { buildParticipationPredicate, buildRideVisiblePredicate } from './rideVisibility.js';

/** The upcoming and recent rides, not cancelled, in which the rider has any `viewerState`, by start. */
export function listOwnRides(database, { userId, now }) {
  // A join makes PostgreSQL scan every ride for a rider who has a few hundred.
  const query = sql`
    SELECT rides.id, rides.title, rides.start_at, rides.distance_km, rides.pace_min_kmh,
           rides.stops, rides.time_zone,
           (SELECT state FROM ride_participants WHERE ride_id = rides.id AND user_id = ${userId})
             AS viewer_state
    FROM rides
    WHERE rides.id = ANY(ARRAY(SELECT ride_id FROM ride_participants WHERE user_id = ${userId}))
      AND rides.cancelled_at IS NULL
      AND rides.start_at > ${subtractDays(now, ATTENDANCE_QUESTION_DAYS)}
      AND ${buildNotBlockedPredicate(userId, sql`rides.organiser_id`)}
    ORDER BY rides.start_at, rides.id
  `;
  return database.queryRows(prepareQuery(query));
}

/** The `id` and `startAt` of the rider's joined rides that are over or cancelled, latest first. */
export function listPastRideKeys(database, { userId, finishedRideIds, cursor, rowCount, now }) {
  const query = sql`
    SELECT rides.id, rides.start_at
    FROM rides
    WHERE ${buildParticipationPredicate(userId, 'joined')}
      AND (
        rides.cancelled_at IS NOT NULL
        OR rides.start_at <= ${new Date(now - RIDE_DURATION_MS)}
        OR rides.id = ANY(${finishedRideIds})
      )
      AND ${buildRideVisiblePredicate(userId)}
      ${cursor ? sql`AND (rides.start_at, rides.id) < (${cursor.startAt}, ${cursor.id})` : empty}
    ORDER BY rides.start_at DESC, rides.id DESC
    LIMIT ${rowCount}
  `;
  return database.queryRows(prepareQuery(query));
}
