import sql, { empty } from 'sql-template-tag';
import { VALUE_DECIMAL_COUNT } from '../domain/challengeRules.js';

const METRIC_EXPRESSIONS = {
  distance: sql`distance_km`,
  time: sql`moving_time_s`,
  elevation: sql`elevation_gain_m`,
  rides: sql`1`,
};

/** Oldest first. */
export function listMonthActivities(database, { userId, month }) {
  return database.queryRows(sql`
    SELECT id, source, started_at, time_zone, month, distance_km, moving_time_s, elevation_gain_m,
           thumbnail_polyline, created_at
    FROM activities
    WHERE month = ${month} AND owner_id = ${userId}
    ORDER BY started_at, id
  `);
}

function buildCandidatePredicate({ kind, metric, target }) {
  if (kind === 'route') {
    return sql`bool_or(source <> 'manual')`;
  }
  const aggregate = kind === 'rally' ? sql`sum` : sql`max`;
  const minValue = target - 10 ** -VALUE_DECIMAL_COUNT;
  return sql`${aggregate}(${METRIC_EXPRESSIONS[metric]}) >= ${minValue}::float8`;
}

/** A superset of the riders who have reached the challenge's target, in id order. */
export async function listCandidateRiderIds(database, { challenge, afterUserId, rowCount }) {
  const rows = await database.queryRows(sql`
    SELECT owner_id
    FROM activities
    WHERE month = ${challenge.month} ${afterUserId ? sql`AND owner_id > ${afterUserId}` : empty}
    GROUP BY owner_id
    HAVING ${buildCandidatePredicate(challenge)}
    ORDER BY owner_id
    LIMIT ${rowCount}
  `);
  return rows.map(row => row.ownerId);
}
