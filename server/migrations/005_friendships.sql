-- Up Migration

CREATE TABLE friendships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES profiles,
  addressee_id uuid NOT NULL REFERENCES profiles,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at timestamptz NOT NULL,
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
