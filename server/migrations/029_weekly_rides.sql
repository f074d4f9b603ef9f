-- Up Migration

-- A row exists only while the ride repeats.
CREATE TABLE ride_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organiser_id uuid NOT NULL REFERENCES profiles,
  -- The fields of the next ride, which an edit of one ride leaves unchanged. See domain/rideSeries.js.
  plan jsonb NOT NULL,
  -- The series' own copy of a route.
  route_id uuid NOT NULL REFERENCES routes,
  created_at timestamptz NOT NULL
);
CREATE INDEX ride_series_organiser_id_index ON ride_series (organiser_id);
CREATE INDEX ride_series_route_id_index ON ride_series (route_id);

ALTER TABLE rides ADD COLUMN series_id uuid REFERENCES ride_series ON DELETE SET NULL;
CREATE INDEX rides_series_id_index ON rides (series_id, start_at) WHERE series_id IS NOT NULL;

-- A request to be notified when a full ride has a seat. Sending the notification deletes it.
CREATE TABLE seat_alerts (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (ride_id, user_id)
);
CREATE INDEX seat_alerts_user_id_index ON seat_alerts (user_id);

ALTER TABLE ride_participants ADD COLUMN is_reinvited boolean NOT NULL DEFAULT false;
