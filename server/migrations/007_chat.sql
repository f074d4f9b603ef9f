-- Up Migration

-- last_sent_at outlasts a deleted message, so sent_at never repeats.
CREATE TABLE chats (
  ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  last_sent_at timestamptz NOT NULL
);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES profiles,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  UNIQUE (ride_id, sent_at)
);
CREATE INDEX chat_messages_sender_id_index ON chat_messages (sender_id);

CREATE TABLE chat_read_markers (
  user_id uuid NOT NULL REFERENCES profiles,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  last_read_sent_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, ride_id)
);
