-- Up Migration

-- The part of a recording that was travelled by train or car. It is not in distance_km.
ALTER TABLE activities ADD COLUMN vehicle_distance_km double precision NOT NULL DEFAULT 0;

-- False when no activity of the profile has elevations. typical_elevation_m is then an assumption.
ALTER TABLE fitness_profiles ADD COLUMN is_climbing_known boolean NOT NULL DEFAULT true;
