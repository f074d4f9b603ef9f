-- Up Migration

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- "<provider>:<subject>". Null once the account is deleted.
  auth_subject text UNIQUE,
  email text,
  display_name text NOT NULL,
  -- Both follow from display_name: see riderNameSearch.js.
  search_name text NOT NULL DEFAULT '',
  search_name_terms text[] COLLATE "C" NOT NULL DEFAULT '{}',
  country_code text NOT NULL,
  area text,
  home_town_name text,
  -- The home town's position, or else the area's centre.
  home_lat double precision,
  home_lon double precision,
  -- Null means any distance.
  travel_radius_km integer,
  is_travel_radius_chosen boolean NOT NULL DEFAULT false,
  units text NOT NULL CHECK (units IN ('metric', 'imperial')),
  language text NOT NULL CHECK (language IN ('en', 'ja')),
  time_zone text NOT NULL,
  role text NOT NULL DEFAULT 'rider' CHECK (role IN ('rider', 'curator')),
  points_balance integer NOT NULL DEFAULT 0 CHECK (points_balance >= 0),
  points_earned_total integer NOT NULL DEFAULT 0 CHECK (points_earned_total >= 0),
  push_token text,
  is_discoverable boolean NOT NULL DEFAULT true,
  is_onboarded boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz
);
CREATE INDEX profiles_search_name_terms_index ON profiles USING gin (search_name_terms);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES profiles,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Kept only to be revoked on account deletion. A token is useless without APPLE_PRIVATE_KEY.
CREATE TABLE apple_grants (
  user_id uuid PRIMARY KEY REFERENCES profiles,
  client_id text NOT NULL,
  refresh_token text NOT NULL
);

CREATE TABLE email_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES profiles,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response_body json,
  -- The other riders whose ids occur in response_body. Deleting one of them erases the response.
  mentioned_user_ids uuid[],
  is_response_erased boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_mentioned_user_ids_index
  ON idempotency_keys USING gin (mentioned_user_ids) WHERE mentioned_user_ids IS NOT NULL;

-- The columns are those that rate-limiter-flexible expects. Unlogged: a crash only resets counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
