-- Up Migration

-- The part of a recording that was travelled by train or car. It is not in distance_km.
ALTER TABLE activities ADD COLUMN vehicle_distance_km double precision NOT NULL DEFAULT 0;

-- False when no activity of the profile has elevations. typical_elevation_m is then an assumption.
ALTER TABLE fitness_profiles ADD COLUMN is_climbing_known boolean NOT NULL DEFAULT true;

-- These profiles took a recording without elevations for flat. The refresh job recomputes them.
UPDATE fitness_profiles
SET refresh_at = updated_at
WHERE owner_id IN (
  SELECT owner_id
  FROM activities
  WHERE source <> 'manual' AND elevation_profile IS NULL AND NOT is_excluded_from_matching
);
