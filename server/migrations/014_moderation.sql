-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the reporter's account is deleted.
  reporter_id uuid REFERENCES profiles,
  subject_type text NOT NULL CHECK (subject_type IN ('rider', 'ride', 'message')),
  subject_id uuid NOT NULL,
  -- The reported rider, the ride's organiser or the message's sender.
  author_id uuid NOT NULL REFERENCES profiles,
  -- A copy of the subject's text, so that editing it does not hide what was reported.
  content text NOT NULL,
  reason text NOT NULL,
  comment text NOT NULL,
  created_at timestamptz NOT NULL,
  -- The next three are null while the report is open.
  resolution text CHECK (resolution IN ('dismissed', 'content_removed', 'suspended')),
  resolver_id uuid REFERENCES profiles,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX reports_open_subject_index ON reports (subject_id, subject_type, reporter_id)
  WHERE resolved_at IS NULL;
CREATE INDEX reports_open_created_at_index ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX reports_resolved_at_index ON reports (resolved_at, id);
CREATE INDEX reports_reporter_id_index ON reports (reporter_id);
CREATE INDEX reports_author_id_index ON reports (author_id);
CREATE INDEX reports_resolver_id_index ON reports (resolver_id);

CREATE INDEX profiles_suspended_at_index ON profiles (suspended_at, id)
  WHERE suspended_at IS NOT NULL;
