-- Up Migration

DROP STATISTICS rides_flat_pace_band_statistics;
DROP INDEX rides_flat_pace_band_index, rides_start_at_index, rides_position_index,
  rides_nearby_fit_index, rides_fit_index;

-- The band as speeds on the flat, where 0.02 is FLAT_KM_PER_CLIMBED_M of the pace forecast.
-- Unknown climbing may be any amount.
ALTER TABLE rides
  ADD COLUMN flat_pace_min_kmh double precision GENERATED ALWAYS AS (
    COALESCE(pace_min_kmh * (1 + 0.02 * elevation_gain_m / distance_km), pace_min_kmh)
  ) STORED,
  ADD COLUMN flat_pace_max_kmh double precision GENERATED ALWAYS AS (
    COALESCE(pace_max_kmh * (1 + 0.02 * elevation_gain_m / distance_km), 'Infinity')
  ) STORED;

-- The index of each sort order ends with that band, so "On my pace" skips rides without reading them.
CREATE INDEX rides_start_at_index
  ON rides (start_at, id, flat_pace_min_kmh, flat_pace_max_kmh) WHERE is_listed;
CREATE INDEX rides_position_index
  ON rides (meet_lat, meet_lon, flat_pace_min_kmh, flat_pace_max_kmh) WHERE is_listed;
CREATE INDEX rides_nearby_fit_index
  ON rides (grid_cell, day_of_week, distance_km, pace_mid_kmh, flat_pace_min_kmh, flat_pace_max_kmh)
  WHERE is_listed;
CREATE INDEX rides_fit_index
  ON rides (day_of_week, pace_mid_kmh, distance_km, flat_pace_min_kmh, flat_pace_max_kmh)
  WHERE is_listed;

ANALYZE rides;
