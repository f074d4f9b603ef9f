-- Up Migration

-- Increases when a message is sent or deleted. A ride without a row has revision 0.
ALTER TABLE chats ADD COLUMN revision integer NOT NULL DEFAULT 1;

-- The ids of the messages that a curator removed, so that a resent frame cannot restore one.
CREATE TABLE removed_chat_messages (
  id uuid PRIMARY KEY
);
