-- Up Migration

CREATE TABLE challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_index integer GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  title_ja text,
  kind text NOT NULL CHECK (kind IN ('sprint', 'rally', 'route')),
  -- "YYYY-MM".
  month text NOT NULL,
  metric text NOT NULL CHECK (metric IN ('distance', 'time', 'elevation', 'rides')),
  -- In km, seconds, metres or rides. For a route challenge, a percentage of the route.
  target double precision NOT NULL CHECK (target > 0),
  -- The challenge's own copy of a curated route, which later curation does not alter.
  route_copy_id uuid UNIQUE REFERENCES routes,
  base_points integer NOT NULL CHECK (base_points > 0),
  difficulty smallint NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
  points integer GENERATED ALWAYS AS (base_points * difficulty) STORED,
  -- Incremented by every edit. Progress that was computed for another revision is stale.
  revision integer NOT NULL DEFAULT 1,
  archived_at timestamptz,
  CHECK ((kind = 'route') = (route_copy_id IS NOT NULL))
);
CREATE INDEX challenges_month_index ON challenges (month);

CREATE TABLE challenge_progress (
  user_id uuid NOT NULL REFERENCES profiles,
  challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
  revision integer NOT NULL,
  value double precision NOT NULL,
  -- {activityId: percentage of the route}, so that each track is measured once.
  route_coverages jsonb NOT NULL,
  completed_at timestamptz,
  -- Points are paid in the transaction that sets completed_at.
  awarded boolean GENERATED ALWAYS AS (completed_at IS NOT NULL) STORED,
  PRIMARY KEY (user_id, challenge_id)
);
CREATE INDEX challenge_progress_challenge_id_index ON challenge_progress (challenge_id, awarded);

CREATE INDEX activities_month_owner_id_index ON activities (month, owner_id);
