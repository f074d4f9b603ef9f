-- Up Migration

-- Append-only. profiles.points_balance and points_earned_total are its sums for each rider.
CREATE TABLE points_ledger (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the entries that share one instant.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES profiles,
  delta integer NOT NULL CHECK (delta <> 0),
  reason text NOT NULL
    CHECK (reason IN ('challenge', 'battle_hold', 'battle_release', 'battle_win')),
  -- The challenge or the battle.
  ref_id uuid NOT NULL,
  -- The part of delta that counts for the leaderboard, and the "YYYY-MM" in which it counts.
  earned_points integer NOT NULL CHECK (earned_points BETWEEN 0 AND abs(delta)),
  earned_month text,
  at timestamptz NOT NULL,
  CHECK ((delta < 0) = (reason = 'battle_hold')),
  CHECK ((earned_points > 0) = (reason IN ('challenge', 'battle_win'))),
  CHECK ((earned_points > 0) = (earned_month IS NOT NULL))
);
-- A challenge or a battle debits a rider at most once, and credits them at most once.
CREATE UNIQUE INDEX points_ledger_single_entry_index ON points_ledger (user_id, ref_id, (delta > 0));
CREATE UNIQUE INDEX points_ledger_single_win_index ON points_ledger (ref_id)
  WHERE reason = 'battle_win';
CREATE INDEX points_ledger_user_id_index ON points_ledger (user_id, at, sequence_number);

-- The earned points of each open account. A period is "YYYY-MM" or "all".
CREATE TABLE leaderboard_totals (
  user_id uuid NOT NULL REFERENCES profiles,
  period text COLLATE "C" NOT NULL,
  points integer NOT NULL CHECK (points > 0),
  PRIMARY KEY (user_id, period)
);
CREATE INDEX leaderboard_totals_points_index ON leaderboard_totals (period, points, user_id);

-- A histogram of leaderboard_totals, so that a rank is a sum over point values and not over riders.
CREATE TABLE leaderboard_counts (
  period text COLLATE "C" NOT NULL,
  points integer NOT NULL,
  rider_count integer NOT NULL,
  PRIMARY KEY (period, points) INCLUDE (rider_count)
);

-- Changes that a job has yet to merge into leaderboard_counts; a rank reads both tables. Awards
-- only insert here, because updating a shared count would make them wait for each other.
CREATE TABLE leaderboard_count_changes (
  period text COLLATE "C" NOT NULL,
  points integer NOT NULL,
  rider_count integer NOT NULL
);
CREATE INDEX leaderboard_count_changes_points_index ON leaderboard_count_changes (period, points);
