-- Up Migration

-- Few rides have this tag, so the other indexes would read mostly untagged ones. The first suits a
-- search without filters, and the second one for short, slow rides nearby.
CREATE INDEX rides_beginners_start_at_index ON rides (start_at, id)
  WHERE is_listed AND tags @> '{beginners}';
CREATE INDEX rides_beginners_nearby_index ON rides (grid_cell, pace_min_kmh, distance_km)
  WHERE is_listed AND tags @> '{beginners}';
