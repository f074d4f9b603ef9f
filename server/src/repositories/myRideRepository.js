import sql, { empty } from 'sql-template-tag';
import { RIDE_DURATION_MS } from '../domain/rideStatus.js';
import { buildParticipationPredicate, buildRideVisiblePredicate } from './rideVisibility.js';

function buildSectionPredicate(section, now) {
  const isOver = sql`(
    rides.cancelled_at IS NOT NULL OR rides.start_at <= ${new Date(now - RIDE_DURATION_MS)}
  )`;
  return {
    upcoming: sql`NOT ${isOver}`,
    invited: sql`NOT ${isOver} AND rides.start_at > ${now}`,
    past: isOver,
  }[section];
}

/** The `id` and `startAt` of the rider's own rides: past ones latest first, others soonest first. */
export function listMyRideKeys(database, { userId, section, cursor, rowCount, now }) {
  const [direction, comparison] = section === 'past' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const cursorPredicate = cursor
    ? sql`AND (rides.start_at, rides.id) ${comparison} (${cursor.startAt}, ${cursor.id})`
    : empty;
  return database.queryRows(sql`
    SELECT rides.id, rides.start_at
    FROM rides
    WHERE ${buildParticipationPredicate(userId, section === 'invited' ? 'invited' : 'joined')}
      AND ${buildSectionPredicate(section, now)}
      AND ${buildRideVisiblePredicate(userId)}
      ${cursorPredicate}
    ORDER BY rides.start_at ${direction}, rides.id ${direction}
    LIMIT ${rowCount}
  `);
}
