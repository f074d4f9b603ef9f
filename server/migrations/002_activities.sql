-- Up Migration

CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES profiles,
  source text NOT NULL CHECK (source IN ('gpx', 'fit', 'tcx', 'manual')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  -- The next three are local to time_zone. Day 0 is Sunday, and the month is "YYYY-MM".
  day_of_week smallint NOT NULL,
  start_hour smallint NOT NULL,
  month text NOT NULL,
  distance_km double precision NOT NULL,
  moving_time_s integer NOT NULL,
  elevation_gain_m double precision NOT NULL,
  avg_speed_kmh double precision NOT NULL,
  track_polyline text,
  is_excluded_from_matching boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX activities_owner_id_started_at_index ON activities (owner_id, started_at, id);

CREATE TABLE fitness_profiles (
  owner_id uuid PRIMARY KEY REFERENCES profiles,
  ftp_proxy_speed_kmh double precision NOT NULL,
  typical_distance_km double precision NOT NULL,
  typical_elevation_m double precision NOT NULL,
  preferred_days smallint[] NOT NULL,
  preferred_start_hour smallint NOT NULL,
  rides_last_28d integer NOT NULL,
  -- The pace forecast on a flat route of the typical distance.
  flat_speed_kmh double precision NOT NULL,
  updated_at timestamptz NOT NULL
);
