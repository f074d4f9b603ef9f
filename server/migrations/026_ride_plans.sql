-- Up Migration

ALTER TABLE rides
  -- In riding order. Each is a LocatedStop of domain/rideStops.js.
  ADD COLUMN stops jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN tags text[] NOT NULL DEFAULT '{}',
  ADD COLUMN bring text[] NOT NULL DEFAULT '{}';

CREATE INDEX rides_tags_index ON rides USING gin (tags) WHERE is_listed;

ANALYZE rides;
