import sql, { empty } from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { ATTENDANCE_QUESTION_DAYS } from '../domain/rideDay.js';
import { RIDE_DURATION_MS } from '../domain/rideStatus.js';
import { subtractDays } from '../domain/units.js';
import { buildNotBlockedPredicate } from './relationshipPredicates.js';
import { buildParticipationPredicate, buildRideVisiblePredicate } from './rideVisibility.js';

function buildCancelledOrDonePredicate(now) {
  return sql`(
    rides.cancelled_at IS NOT NULL OR rides.start_at <= ${new Date(now - RIDE_DURATION_MS)}
  )`;
}

/** The upcoming and recent rides, not cancelled, in which the rider has any `viewerState`, by start. */
export function listOwnRides(database, { userId, now }) {
  const query = sql`
    SELECT rides.id, rides.title, rides.start_at, rides.distance_km, rides.pace_min_kmh,
           rides.stops, rides.time_zone, ride_participants.state AS viewer_state
    FROM ride_participants
    JOIN rides ON rides.id = ride_participants.ride_id
    WHERE ride_participants.user_id = ${userId}
      AND rides.cancelled_at IS NULL
      AND rides.start_at > ${subtractDays(now, ATTENDANCE_QUESTION_DAYS)}
      AND ${buildNotBlockedPredicate(userId, sql`rides.organiser_id`)}
    ORDER BY rides.start_at, rides.id
  `;
  return database.queryRows(prepareQuery(query));
}

function buildSectionPredicate({ section, endedRideIds, now }) {
  const isOver = sql`(${buildCancelledOrDonePredicate(now)} OR rides.id = ANY(${endedRideIds}))`;
  return {
    upcoming: sql`NOT ${isOver}`,
    invited: sql`NOT ${isOver} AND rides.start_at > ${now}`,
    past: isOver,
  }[section];
}

/** The `id` and `startAt` of the rider's own rides: past ones latest first, others soonest first. */
export function listMyRideKeys(database, { userId, section, endedRideIds, cursor, rowCount, now }) {
  const [direction, comparison] = section === 'past' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const cursorPredicate = cursor
    ? sql`AND (rides.start_at, rides.id) ${comparison} (${cursor.startAt}, ${cursor.id})`
    : empty;
  const query = sql`
    SELECT rides.id, rides.start_at
    FROM rides
    WHERE ${buildParticipationPredicate(userId, section === 'invited' ? 'invited' : 'joined')}
      AND ${buildSectionPredicate({ section, endedRideIds, now })}
      AND ${buildRideVisiblePredicate(userId)}
      ${cursorPredicate}
    ORDER BY rides.start_at ${direction}, rides.id ${direction}
    LIMIT ${rowCount}
  `;
  return database.queryRows(prepareQuery(query));
}
