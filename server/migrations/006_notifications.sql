-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the notifications that share one created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES profiles,
  kind text NOT NULL,
  category text NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  actor_id uuid REFERENCES profiles,
  -- Interpolated into the text when it is read. Never holds a rider's name.
  text_values jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_user_id_index ON notifications (user_id, created_at, sequence_number);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_subject_id_index ON notifications (subject_id, user_id);
CREATE INDEX notifications_actor_id_index ON notifications (actor_id);

CREATE TABLE disabled_notification_categories (
  user_id uuid NOT NULL REFERENCES profiles,
  category text NOT NULL,
  PRIMARY KEY (user_id, category)
);
