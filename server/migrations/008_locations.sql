-- Up Migration

-- An imported OpenStreetMap extract. Importing it again replaces the row, so ids only grow.
CREATE TABLE osm_regions (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL UNIQUE
);

CREATE TABLE locations (
  id text COLLATE "C" PRIMARY KEY,
  -- Null for the rows of import:locations.
  region_id integer REFERENCES osm_regions ON DELETE CASCADE,
  kind text NOT NULL,
  name_en text NOT NULL,
  name_ja text NOT NULL,
  -- A town's prefecture or state.
  area_en text,
  area_ja text,
  -- The town that contains a meeting point, or that is nearest to a location from an extract.
  -- It has no foreign key, because import:locations replaces the towns under the same ids.
  town_id text COLLATE "C",
  country_code text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  is_approximate boolean NOT NULL,
  importance real NOT NULL,
  -- Normalised names, and the same with a | before each.
  search_names text[] COLLATE "C" NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  search_bigrams text[] COLLATE "C" NOT NULL,
  -- Normalised names of the surrounding towns and areas.
  area_search_text text COLLATE "C" NOT NULL
);
CREATE INDEX locations_search_names_index ON locations USING gin (search_names);
CREATE INDEX locations_search_bigrams_index ON locations USING gin (search_bigrams);
CREATE INDEX locations_town_position_index ON locations USING spgist (point(lon, lat))
  WHERE kind = 'town';
CREATE INDEX locations_other_position_index ON locations USING spgist (point(lon, lat))
  WHERE kind <> 'town';
