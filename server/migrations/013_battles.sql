-- Up Migration

-- A row changes only while the profiles of both riders are locked.
CREATE TABLE battles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creator_id uuid NOT NULL REFERENCES profiles,
  opponent_id uuid NOT NULL REFERENCES profiles,
  metric text NOT NULL CHECK (metric IN ('distance', 'elevation', 'time')),
  is_recorded_only boolean NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  -- The creator's zone, which divides the period into days.
  time_zone text NOT NULL,
  stake integer NOT NULL CHECK (stake > 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'active', 'declined', 'cancelled', 'finished')),
  winner_id uuid CHECK (winner_id IN (creator_id, opponent_id)),
  created_at timestamptz NOT NULL,
  -- An unanswered battle is cancelled, with closed_at equal to expires_at.
  expires_at timestamptz NOT NULL,
  reminded_at timestamptz,
  closed_at timestamptz,
  CHECK (creator_id <> opponent_id),
  CHECK (start_at < end_at),
  CHECK ((closed_at IS NULL) = (status IN ('pending', 'active')))
);
CREATE INDEX battles_creator_id_index ON battles (creator_id, closed_at, id);
CREATE INDEX battles_opponent_id_index ON battles (opponent_id, closed_at, id);

-- Values are in km, m or s. A row changes only under its own rider's profile lock, and not after
-- the battle's end_at, so a late settlement finds the values that the battle ended with.
CREATE TABLE battle_progress (
  user_id uuid NOT NULL REFERENCES profiles,
  battle_id uuid NOT NULL REFERENCES battles,
  value double precision NOT NULL,
  manual_value double precision NOT NULL,
  -- The running total at the end of each day of the period.
  daily_totals double precision[] NOT NULL,
  PRIMARY KEY (user_id, battle_id)
);
