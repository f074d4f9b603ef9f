-- Up Migration

CREATE TABLE rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organiser_id uuid NOT NULL REFERENCES profiles,
  title text NOT NULL,
  description text NOT NULL,
  start_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  meet_lat double precision NOT NULL,
  meet_lon double precision NOT NULL,
  meet_label text NOT NULL,
  route_id uuid NOT NULL REFERENCES routes,
  pace_min_kmh double precision NOT NULL,
  pace_max_kmh double precision NOT NULL,
  capacity smallint NOT NULL CHECK (capacity BETWEEN 2 AND 50),
  visibility text NOT NULL CHECK (visibility IN ('public', 'friends')),
  cancelled_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX rides_organiser_id_index ON rides (organiser_id);
CREATE INDEX rides_route_id_index ON rides (route_id);

CREATE TABLE ride_participants (
  ride_id uuid NOT NULL REFERENCES rides,
  user_id uuid NOT NULL REFERENCES profiles,
  state text NOT NULL CHECK (state IN ('invited', 'joined', 'left')),
  -- Kept apart from state, because an invitation outlasts joining and leaving.
  invited_at timestamptz,
  joined_at timestamptz,
  PRIMARY KEY (ride_id, user_id)
);
CREATE INDEX ride_participants_user_id_index ON ride_participants (user_id);
