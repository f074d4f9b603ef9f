-- Up Migration

CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES profiles,
  curated boolean NOT NULL DEFAULT false,
  name text NOT NULL,
  polyline text NOT NULL,
  thumbnail_polyline text NOT NULL,
  distance_km double precision NOT NULL,
  -- Null when the climbing is unknown.
  elevation_gain_m double precision,
  difficulty smallint NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
  region_country text NOT NULL,
  notes text NOT NULL DEFAULT '',
  -- Set on a ride's own copy of a route.
  source_route_id uuid REFERENCES routes ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX routes_owner_id_index ON routes (owner_id);
CREATE INDEX routes_source_route_id_index ON routes (source_route_id);
