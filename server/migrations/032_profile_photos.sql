-- Up Migration

ALTER TABLE profiles
  ADD COLUMN introduction text NOT NULL DEFAULT '',
  -- Every upload gets a new id, so a client can cache a photo by its id.
  ADD COLUMN photo_id uuid,
  ADD COLUMN photo_jpeg bytea;
CREATE INDEX profiles_photo_id_index ON profiles (photo_id) WHERE photo_id IS NOT NULL;
