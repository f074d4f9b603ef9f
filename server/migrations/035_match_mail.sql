-- Up Migration

-- Unsubscribing keeps the row, so that subscribing again resets neither the daily limit nor the
-- links in earlier mail.
CREATE TABLE match_mail_subscriptions (
  user_id uuid PRIMARY KEY REFERENCES profiles,
  is_active boolean NOT NULL,
  unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  next_mail_at timestamptz,
  -- The sequence_number of the latest notification that has been mailed.
  mailed_sequence_number bigint NOT NULL DEFAULT 0
);
