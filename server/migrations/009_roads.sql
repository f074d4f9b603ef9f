-- Up Migration

-- The part of a way that touches one tile. Pieces are kept so that a tile shared by two regions
-- can be compiled again when either is imported.
CREATE TABLE road_pieces (
  region_id integer NOT NULL REFERENCES osm_regions ON DELETE CASCADE,
  tile_id integer NOT NULL,
  way_id bigint NOT NULL,
  -- Cost of a metre in each direction; null where riding is forbidden.
  forward_factor real,
  backward_factor real,
  is_cycle_route boolean NOT NULL DEFAULT false,
  is_tunnel boolean NOT NULL,
  lats double precision[] NOT NULL,
  lons double precision[] NOT NULL,
  elevations_m real[]
);
CREATE INDEX road_pieces_tile_id_index ON road_pieces (tile_id);

-- The compiled graph that routing reads: a serialised RoadTile.
CREATE TABLE road_tiles (
  id integer PRIMARY KEY,
  graph bytea NOT NULL
);
-- Decompressing a tile would take longer than searching it.
ALTER TABLE road_tiles ALTER COLUMN graph SET STORAGE EXTERNAL;
