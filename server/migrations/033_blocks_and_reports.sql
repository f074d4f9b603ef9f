-- Up Migration

-- The blocked rider keeps the blocker's earlier messages, under this name and never a later one.
ALTER TABLE blocks ADD COLUMN blocker_name text;
UPDATE blocks SET blocker_name = display_name FROM profiles WHERE profiles.id = blocker_id;

-- The sent_at of the chat's latest message when a block with the organiser ended the rider's access.
ALTER TABLE ride_participants ADD COLUMN last_readable_sent_at timestamptz;
UPDATE ride_participants
SET last_readable_sent_at = (
  SELECT max(sent_at)
  FROM chat_messages
  WHERE chat_messages.ride_id = rides.id AND sent_at < blocks.created_at
)
FROM blocks
JOIN rides ON rides.organiser_id = blocker_id
WHERE ride_participants.ride_id = rides.id AND user_id = blocked_id AND state = 'joined';
CREATE INDEX ride_participants_closed_chat_index ON ride_participants (user_id)
  WHERE last_readable_sent_at IS NOT NULL;

ALTER TABLE reports
  DROP CONSTRAINT reports_subject_type_check,
  ADD CONSTRAINT reports_subject_type_check
    CHECK (subject_type IN ('rider', 'photo', 'introduction', 'ride', 'message', 'announcement')),
  -- A copy of a reported photo, whose id is the report's content.
  ADD COLUMN photo_jpeg bytea,
  ADD COLUMN is_mailed boolean NOT NULL DEFAULT true;
ALTER TABLE reports ALTER COLUMN is_mailed SET DEFAULT false;
CREATE INDEX reports_unmailed_index ON reports (id) WHERE NOT is_mailed;

-- A subject whose content has changed can be reported again.
DROP INDEX reports_open_subject_index;
CREATE UNIQUE INDEX reports_open_subject_index
  ON reports (subject_id, subject_type, reporter_id, md5(content)) WHERE resolved_at IS NULL;

CREATE INDEX profiles_curator_index ON profiles (id) WHERE role = 'curator';
