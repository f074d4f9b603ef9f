-- Up Migration

-- Numbers the half-degree cells of the globe row by row, as listGridCells does.
CREATE FUNCTION compute_grid_cell(lat double precision, lon double precision)
RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor((lat + 90) * 2)::integer * 720 + floor((lon + 180) * 2)::integer % 720;

-- The haversine formula. 12742.0176 is the Earth's mean diameter in km.
CREATE FUNCTION compute_distance_km(
  from_lat double precision,
  from_lon double precision,
  to_lat double precision,
  to_lon double precision
)
RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 12742.0176 * asin(sqrt(least(
  1,
  sin(radians(to_lat - from_lat) / 2) ^ 2
    + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lon - from_lon) / 2) ^ 2
)));

-- A ride's status is not stored: it follows from cancelled_at, start_at and joined_count.
CREATE TABLE rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organiser_id uuid NOT NULL REFERENCES profiles,
  title text NOT NULL,
  description text NOT NULL,
  start_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  -- Local to time_zone. Day 0 is Sunday.
  day_of_week smallint NOT NULL,
  meet_lat double precision NOT NULL,
  meet_lon double precision NOT NULL,
  meet_label text NOT NULL,
  grid_cell integer GENERATED ALWAYS AS (compute_grid_cell(meet_lat, meet_lon)) STORED,
  -- The ride's own copy of a route. Its totals are repeated here so that a search needs no join.
  route_id uuid NOT NULL REFERENCES routes,
  distance_km double precision NOT NULL CHECK (distance_km > 0),
  elevation_gain_m double precision,
  pace_min_kmh double precision NOT NULL CHECK (pace_min_kmh > 0),
  pace_max_kmh double precision NOT NULL CHECK (pace_max_kmh >= pace_min_kmh),
  pace_mid_kmh double precision GENERATED ALWAYS AS ((pace_min_kmh + pace_max_kmh) / 2) STORED,
  capacity smallint NOT NULL CHECK (capacity BETWEEN 2 AND 50),
  joined_count smallint NOT NULL DEFAULT 0 CHECK (joined_count <= capacity),
  visibility text NOT NULL CHECK (visibility IN ('public', 'friends')),
  -- Null until the job that notifies matching riders has run.
  notified_count smallint,
  cancelled_at timestamptz,
  cancellation_reason text,
  -- Cleared by cancellation, and by a job after the start, so the search indexes stay small.
  is_listed boolean NOT NULL DEFAULT true,
  -- Counts edits and the cancellation. A calendar replaces an event only with a higher revision.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX rides_organiser_id_index ON rides (organiser_id);
CREATE INDEX rides_route_id_index ON rides (route_id);
CREATE INDEX rides_start_at_index ON rides (start_at, id) WHERE is_listed;
CREATE INDEX rides_position_index ON rides (meet_lat, meet_lon) WHERE is_listed;

CREATE TABLE ride_participants (
  ride_id uuid NOT NULL REFERENCES rides,
  user_id uuid NOT NULL REFERENCES profiles,
  -- A rider who declined the invitation or was removed is also 'left'.
  state text NOT NULL CHECK (state IN ('invited', 'joined', 'left')),
  -- Kept apart from state, because an invitation outlasts joining and leaving.
  invited_at timestamptz,
  joined_at timestamptz,
  removed_at timestamptz,
  PRIMARY KEY (ride_id, user_id)
);
CREATE INDEX ride_participants_user_id_index ON ride_participants (user_id);
