-- Up Migration

-- The estimate of matching riders, which has no cap.
ALTER TABLE rides ALTER COLUMN notified_count TYPE integer;

CREATE INDEX rides_elevation_gain_index ON rides (elevation_gain_m) WHERE is_listed;

ANALYZE rides;
