-- Up Migration

CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles,
  source text NOT NULL CHECK (source IN ('gpx', 'fit', 'tcx', 'manual')),
  ride_type text NOT NULL DEFAULT 'standard' CHECK (ride_type IN ('standard', 'virtual', 'ebike')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  -- The next three are local to time_zone. Day 0 is Sunday, and the month is "YYYY-MM".
  day_of_week smallint NOT NULL,
  start_hour smallint NOT NULL,
  month text NOT NULL,
  distance_km double precision NOT NULL CHECK (distance_km > 0),
  moving_time_s integer NOT NULL CHECK (moving_time_s > 0),
  elevation_gain_m double precision NOT NULL,
  avg_speed_kmh double precision NOT NULL,
  -- The next four are null for a manual entry. track_polyline is the whole track as one line;
  -- ridden_polylines holds its continuous parts, without gaps and jumps.
  track_polyline text,
  ridden_polylines text[],
  thumbnail_polyline text,
  elevation_profile smallint[],
  is_excluded_from_matching boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX activities_owner_id_started_at_index ON activities (owner_id, started_at, id);

-- A rider has a row only while at least one of their activities counts for matching.
CREATE TABLE fitness_profiles (
  owner_id uuid PRIMARY KEY REFERENCES profiles,
  ftp_proxy_speed_kmh double precision NOT NULL,
  typical_distance_km double precision NOT NULL,
  typical_elevation_m double precision NOT NULL,
  preferred_days smallint[] NOT NULL,
  preferred_start_hour smallint NOT NULL,
  rides_last_28d integer NOT NULL,
  -- The expected speed on a flat route of the typical distance.
  flat_speed_kmh double precision NOT NULL,
  -- The 3 km/h bucket around flat_speed_kmh: all that other riders may see of this row.
  public_pace_min_kmh integer GENERATED ALWAYS AS (floor(flat_speed_kmh / 3) * 3) STORED,
  public_pace_max_kmh integer GENERATED ALWAYS AS (floor(flat_speed_kmh / 3) * 3 + 3) STORED,
  -- When an activity next leaves the 28-day or the 90-day window. Null once all have.
  refresh_at timestamptz,
  updated_at timestamptz NOT NULL
);
CREATE INDEX fitness_profiles_refresh_at_index ON fitness_profiles (refresh_at)
  WHERE refresh_at IS NOT NULL;

-- A copy of the activities that the pace forecast reads, so that a ride of 50 riders reads 50 rows
-- and not 10,000. It is written before the fitness profile, which holds a forecast.
CREATE TABLE forecast_inputs (
  owner_id uuid PRIMARY KEY
    REFERENCES fitness_profiles ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  -- See forecastInputRepository.js.
  packed_activities bytea NOT NULL
);

-- The largest value, 6,400 bytes, fits in a page uncompressed.
ALTER TABLE forecast_inputs ALTER COLUMN packed_activities SET STORAGE PLAIN;
