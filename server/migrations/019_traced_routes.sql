-- Up Migration

-- The signed cycle routes that list the piece's way. Empty in a region imported by 1.1.0.
ALTER TABLE road_pieces ADD COLUMN relation_ids bigint[] NOT NULL DEFAULT '{}';

ALTER TABLE routes
  -- The line was derived from imported roads, and must credit OpenStreetMap.
  ADD COLUMN has_osm_data boolean NOT NULL DEFAULT false,
  -- Null when unknown, as for the line of a file.
  ADD COLUMN has_one_way_roads boolean;

-- A drawn route has one straight range for each leg that does not follow roads.
UPDATE routes
SET has_osm_data = true
WHERE NOT is_overview AND jsonb_array_length(straight_ranges) < jsonb_array_length(waypoints) - 1;

-- When a curator marked the current line as checked.
ALTER TABLE curated_routes ADD COLUMN checked_at timestamptz;
