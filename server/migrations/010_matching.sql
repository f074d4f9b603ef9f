-- Up Migration

-- The only definition of the fit score. PostgreSQL inlines it into the calling query.
-- The penalties total at most 100, so the score needs no clamping.
-- domain/fitBounds.js inverts the first two penalties: change their weights together.
CREATE FUNCTION compute_fit(
  rider_speed_kmh double precision,
  typical_distance_km double precision,
  preferred_days smallint[],
  pace_mid_kmh double precision,
  ride_distance_km double precision,
  ride_day_of_week smallint
)
RETURNS TABLE (
  fit_score integer,
  pace_penalty double precision,
  distance_penalty double precision,
  day_penalty integer
)
LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  -- round() would take a half to the nearest even number.
  SELECT floor(100 - pace_penalty - distance_penalty - day_penalty + 0.5)::integer,
         pace_penalty, distance_penalty, day_penalty
  FROM (
    SELECT least(60, 60 * abs(rider_speed_kmh - pace_mid_kmh) / pace_mid_kmh) AS pace_penalty,
           least(25, 25 * abs(typical_distance_km - ride_distance_km) / ride_distance_km)
             AS distance_penalty,
           CASE WHEN ride_day_of_week = ANY(preferred_days) THEN 0 ELSE 15 END AS day_penalty
  ) AS penalties;
END;

-- A minimum score bounds pace and distance, so each direction of matching is an index range.
CREATE INDEX rides_nearby_fit_index ON rides (grid_cell, pace_mid_kmh, distance_km) WHERE is_listed;
CREATE INDEX rides_fit_index ON rides (pace_mid_kmh, distance_km) WHERE is_listed;

-- The home's cell, numbered apart for each class of travel radius, so that a search reads distant
-- cells only for riders who travel far. Those who travel over 300 km share cell -1.
ALTER TABLE profiles ADD COLUMN travel_grid_cell integer GENERATED ALWAYS AS (
  COALESCE(
    compute_grid_cell(home_lat, home_lon)
      + CASE WHEN travel_radius_km <= 100 THEN 0 WHEN travel_radius_km <= 300 THEN 1000000 END,
    -1
  )
) STORED;

-- A copy of the profile's cell, so that one index covers location and fit.
ALTER TABLE fitness_profiles ADD COLUMN travel_grid_cell integer NOT NULL;
CREATE INDEX fitness_profiles_fit_index
  ON fitness_profiles (travel_grid_cell, ftp_proxy_speed_kmh, typical_distance_km);
-- Ids are random, so a range of them is a uniform sample of a cell's riders.
CREATE INDEX profiles_travel_grid_cell_index ON profiles (travel_grid_cell, id);
