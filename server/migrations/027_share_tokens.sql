-- Up Migration

-- The secret in the address of a ride's web page. Existing rides stay without one, and so without
-- a page, until their organisers share them.
ALTER TABLE rides ADD COLUMN share_token text CHECK (share_token IS NULL OR visibility = 'public');
CREATE UNIQUE INDEX rides_share_token_index ON rides (share_token) WHERE share_token IS NOT NULL;
