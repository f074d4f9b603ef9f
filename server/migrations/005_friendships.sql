-- Up Migration

CREATE TABLE friendships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES profiles,
  addressee_id uuid NOT NULL REFERENCES profiles,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at timestamptz NOT NULL,
  answered_at timestamptz,
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX friendships_pair_index
  ON friendships (LEAST(requester_id, addressee_id), GREATEST(requester_id, addressee_id));
CREATE INDEX friendships_requester_id_index ON friendships (requester_id, status, addressee_id);
CREATE INDEX friendships_addressee_id_index ON friendships (addressee_id, status, requester_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES profiles,
  blocked_id uuid NOT NULL REFERENCES profiles,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_index ON blocks (blocked_id, blocker_id);

-- Finds names by their start, at a cost that does not grow with the number of matches.
CREATE INDEX profiles_search_name_index ON profiles (search_name text_pattern_ops, area);

-- Suggestions compare these broad classes and never the private figures behind them.
-- domain/riderSimilarity.js lists the same traits in the same order.
CREATE VIEW rider_traits AS
SELECT owner_id AS user_id,
       ARRAY[
         public_pace_min_kmh / 3,
         width_bucket(typical_distance_km, '{30, 55, 90}'::float8[]),
         width_bucket(typical_elevation_m / typical_distance_km, '{5, 10}'::float8[]),
         -- Weekends only, both, or weekdays only.
         CASE WHEN preferred_days <@ '{0, 6}' THEN 0 WHEN preferred_days && '{0, 6}' THEN 1 ELSE 2 END,
         width_bucket(preferred_start_hour, '{9, 15}'::smallint[])
       ] AS trait_classes,
       date_trunc('week', updated_at, 'UTC') AS updated_week
FROM fitness_profiles;

-- Repeats columns of profiles and rider_traits, so that one index covers both.
CREATE TABLE suggestible_riders (
  user_id uuid PRIMARY KEY REFERENCES fitness_profiles ON DELETE CASCADE,
  country_code text NOT NULL,
  area text NOT NULL,
  -- rider_traits.trait_classes, joined with commas.
  trait_key text COLLATE "C" NOT NULL,
  updated_week timestamptz NOT NULL
);
CREATE INDEX suggestible_riders_trait_key_index
  ON suggestible_riders (trait_key, country_code, area, updated_week DESC, user_id);
