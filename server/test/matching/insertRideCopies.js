import sql from 'sql-template-tag';
import { testServer } from '../support/testServer.js';

/** Copies every stored ride `copyCount` times. One at a time is too slow. */
export function insertRideCopies(copyCount) {
  const columns = sql`
    organiser_id, title, description, start_at, time_zone, day_of_week, meet_lat, meet_lon,
    meet_label, route_id, distance_km, elevation_gain_m, pace_min_kmh, pace_max_kmh, capacity,
    visibility, created_at
  `;
  return testServer.database.executeStatement(sql`
    INSERT INTO rides (${columns})
    SELECT ${columns} FROM rides CROSS JOIN generate_series(1, ${copyCount})
  `);
}
