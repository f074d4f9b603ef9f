-- Up Migration

CREATE TABLE ride_announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the announcements that share one posted_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  text text NOT NULL,
  posted_at timestamptz NOT NULL
);
CREATE INDEX ride_announcements_ride_id_index ON ride_announcements (ride_id, sequence_number);

ALTER TABLE reports
  DROP CONSTRAINT reports_subject_type_check,
  ADD CONSTRAINT reports_subject_type_check
    CHECK (subject_type IN ('rider', 'ride', 'message', 'announcement'));

ALTER TABLE rides
  -- Relative to start_at, so that the call moves with an edited or repeated ride.
  ADD COLUMN weather_call_lead_minutes smallint,
  ADD COLUMN weather_confirmed_at timestamptz;

ALTER TABLE ride_participants
  ADD COLUMN is_absent boolean NOT NULL DEFAULT false,
  ADD COLUMN has_rated_pace boolean NOT NULL DEFAULT false;

-- The only record of pace ratings: no row pairs a rating with a rider or a ride.
CREATE TABLE pace_rating_totals (
  organiser_id uuid PRIMARY KEY REFERENCES profiles,
  -- Maps each rating to its count.
  received_counts jsonb NOT NULL,
  -- received_counts at the end of the last complete batch.
  published_counts jsonb
);
