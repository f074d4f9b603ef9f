-- Up Migration

-- Lets a repeated submission of the deletion form succeed after its code is consumed.
CREATE TABLE confirmed_deletions (
  form_hash bytea PRIMARY KEY,
  user_ids uuid[] NOT NULL,
  confirmed_at timestamptz NOT NULL
);
