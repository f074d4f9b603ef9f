-- Up Migration

CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES profiles,
  curated boolean NOT NULL DEFAULT false,
  name text NOT NULL,
  polyline text NOT NULL,
  thumbnail_polyline text NOT NULL,
  -- One element for each point of polyline, null where the elevation is unknown.
  elevations_m numeric(7, 1)[] NOT NULL DEFAULT '{}',
  -- Evenly spaced samples for the chart. Null when the line has no elevations.
  elevation_profile integer[],
  -- [{startIndex, endIndex}]: the runs of points that are joined without following a road.
  straight_ranges jsonb NOT NULL DEFAULT '[]',
  -- [{lat, lon, elevationM?, names?}]: the points through which the line was drawn.
  waypoints jsonb NOT NULL DEFAULT '[]',
  -- An overview only joins its waypoints, so its totals are published and not measured.
  is_overview boolean NOT NULL DEFAULT false,
  distance_km double precision NOT NULL,
  -- Null when the climbing is unknown.
  elevation_gain_m double precision,
  difficulty smallint NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
  region_country text NOT NULL,
  notes text NOT NULL DEFAULT '',
  -- A ride has its own copy of a route, which outlives edits and the deletion of its source.
  is_copy boolean NOT NULL DEFAULT false,
  -- Made for a ride that is not yet published. It joins the saved routes once a ride uses it.
  is_draft boolean NOT NULL DEFAULT false,
  source_route_id uuid REFERENCES routes ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX routes_owner_id_created_at_index ON routes (owner_id, created_at, id);
CREATE INDEX routes_draft_created_at_index ON routes (created_at) WHERE is_draft;
CREATE INDEX routes_source_route_id_index ON routes (source_route_id);

CREATE TABLE curated_routes (
  route_id uuid PRIMARY KEY REFERENCES routes,
  -- The file name of a starter catalogue route. Null for a route that a curator created.
  slug text UNIQUE,
  sort_index integer GENERATED ALWAYS AS IDENTITY,
  is_published boolean NOT NULL,
  -- {en, ja}, each {name, regionLabel, tagline, description, safetyNotes, trainAccess}.
  texts jsonb NOT NULL,
  -- [{distanceKm, en, ja}], each language being {name, description}.
  highlights jsonb NOT NULL,
  areas text[] NOT NULL,
  tags text[] NOT NULL,
  -- 1 is January. Empty when no season is known.
  best_months smallint[] NOT NULL,
  start_lat double precision NOT NULL,
  start_lon double precision NOT NULL,
  -- Importing the catalogue skips an edited route. A deleted one keeps its row for that reason.
  is_edited boolean NOT NULL,
  deleted_at timestamptz
);
