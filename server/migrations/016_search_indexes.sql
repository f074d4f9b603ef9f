-- Up Migration

DROP INDEX fitness_profiles_fit_index, rides_nearby_fit_index, rides_fit_index;

-- The included columns let a search rank riders without reading the table.
CREATE INDEX fitness_profiles_fit_index
  ON fitness_profiles (travel_grid_cell, ftp_proxy_speed_kmh, typical_distance_km)
  INCLUDE (flat_speed_kmh, typical_elevation_m, owner_id, preferred_days);
CREATE INDEX fitness_profiles_public_pace_index
  ON fitness_profiles (travel_grid_cell, public_pace_min_kmh);

-- A score over 85 needs a preferred day.
CREATE INDEX rides_nearby_fit_index ON rides (grid_cell, day_of_week, distance_km, pace_mid_kmh)
  WHERE is_listed;
CREATE INDEX rides_fit_index ON rides (day_of_week, pace_mid_kmh, distance_km) WHERE is_listed;

-- For filters and riders that few rides suit.
CREATE INDEX rides_distance_index ON rides (distance_km, pace_mid_kmh, pace_min_kmh, pace_max_kmh)
  WHERE is_listed;
CREATE INDEX rides_pace_band_index ON rides (pace_max_kmh, pace_min_kmh) WHERE is_listed;
-- The band as speeds on the flat. Unknown climbing may be any amount.
CREATE INDEX rides_flat_pace_band_index ON rides (
  COALESCE(pace_max_kmh * (1 + 0.02 * elevation_gain_m / distance_km), 'Infinity'),
  COALESCE(pace_min_kmh * (1 + 0.02 * elevation_gain_m / distance_km), pace_min_kmh)
) WHERE is_listed;
-- The planner takes no statistics from a partial index.
CREATE STATISTICS rides_flat_pace_band_statistics (ndistinct) ON
  COALESCE(pace_max_kmh * (1 + 0.02 * elevation_gain_m / distance_km), 'Infinity'),
  COALESCE(pace_min_kmh * (1 + 0.02 * elevation_gain_m / distance_km), pace_min_kmh)
FROM rides;

-- Counts an organiser's recent invitations without reading every participant of their rides.
CREATE INDEX ride_participants_invited_at_index ON ride_participants (ride_id, invited_at)
  WHERE invited_at IS NOT NULL;

ANALYZE rides;
