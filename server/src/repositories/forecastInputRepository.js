import { omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { FORECAST_ACTIVITY_COUNT } from '../domain/paceForecast.js';
import { KNOWN_ELEVATION_GAIN_M } from './activityRepository.js';

const FIELD_BYTE_COUNT = 8;
const ACTIVITY_BYTE_COUNT = 4 * FIELD_BYTE_COUNT;

// Four big-endian doubles, in the order in which `unpackActivities` reads them.
// The climbing of a recording without elevations is NaN.
const PACKED_ACTIVITY = sql`
  float8send(extract(epoch FROM started_at) * 1000) || float8send(distance_km)
    || float8send(moving_time_s)
    || float8send(coalesce(${KNOWN_ELEVATION_GAIN_M}, 'NaN'))
`;

function unpackActivities({ packedActivities: bytes, activityCellIds }) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const activities = [];
  for (let offset = 0; offset < bytes.length; offset += ACTIVITY_BYTE_COUNT) {
    activities.push({
      startedAt: view.getFloat64(offset),
      distanceKm: view.getFloat64(offset + FIELD_BYTE_COUNT),
      movingTimeS: view.getFloat64(offset + 2 * FIELD_BYTE_COUNT),
      elevationGainM: view.getFloat64(offset + 3 * FIELD_BYTE_COUNT),
      cellIds: activityCellIds[offset / ACTIVITY_BYTE_COUNT],
    });
  }
  return activities;
}

/** A subquery that packs the latest matching activities that meet `condition`. */
function selectPackedHistory(condition) {
  return sql`
    SELECT string_agg(${PACKED_ACTIVITY}, '' ORDER BY started_at DESC, id) AS packed_activities,
           jsonb_agg(cell_ids ORDER BY started_at DESC, id) AS activity_cell_ids
    FROM (
      SELECT id, source, started_at, distance_km, moving_time_s, elevation_gain_m,
             elevation_profile, cell_ids
      FROM activities
      WHERE ${condition} AND NOT is_excluded_from_matching
      ORDER BY started_at DESC
      LIMIT ${FORECAST_ACTIVITY_COUNT}
    ) AS latest
  `;
}

/** A statement that stores the latest matching activities of the riders in the subquery `riderIds`. */
export function buildForecastInputUpsert(riderIds) {
  return sql`
    INSERT INTO forecast_inputs (owner_id, packed_activities, activity_cell_ids)
    SELECT riders.id, packed_activities, activity_cell_ids
    FROM (${riderIds}) AS riders (id)
    CROSS JOIN LATERAL (${selectPackedHistory(sql`owner_id = riders.id`)}) AS history
    WHERE packed_activities IS NOT NULL
    ON CONFLICT (owner_id) DO UPDATE
    SET packed_activities = excluded.packed_activities,
        activity_cell_ids = excluded.activity_cell_ids
    WHERE forecast_inputs.packed_activities <> excluded.packed_activities
       OR forecast_inputs.activity_cell_ids <> excluded.activity_cell_ids
  `;
}

export async function refreshForecastInputs(transaction, userIds) {
  await transaction.executeStatement(
    buildForecastInputUpsert(sql`SELECT unnest(${userIds}::uuid[])`),
  );
}

/** Resolves to a Map from each of `userIds` that has a matching activity to its `PastActivity` list. */
export async function findForecastActivities(database, userIds) {
  const rows = await database.queryRows(sql`
    SELECT owner_id, packed_activities, activity_cell_ids
    FROM forecast_inputs
    WHERE owner_id = ANY(${userIds})
  `);
  return new Map(rows.map(row => [row.ownerId, unpackActivities(row)]));
}

/** The rider's `PastActivity` list, and as `fitness` the inputs of their score, or null. */
export async function findMatchingInputs(database, userId) {
  const query = sql`
    SELECT ftp_proxy_speed_kmh, typical_distance_km, preferred_days, rides_last_28d,
           packed_activities, activity_cell_ids
    FROM fitness_profiles
    LEFT JOIN forecast_inputs USING (owner_id)
    WHERE owner_id = ${userId}
  `;
  const row = await database.queryRow(prepareQuery(query));
  return {
    fitness: row && omit(row, ['packedActivities', 'activityCellIds']),
    activities: row?.packedActivities ? unpackActivities(row) : [],
  };
}

/** The rider's `PastActivity` list, from the activities that had ended and were saved by `instant`. */
export async function listForecastActivitiesAt(database, { userId, instant }) {
  const history = await database.queryRow(
    selectPackedHistory(sql`owner_id = ${userId} AND GREATEST(ended_at, created_at) <= ${instant}`),
  );
  return history.packedActivities ? unpackActivities(history) : [];
}
