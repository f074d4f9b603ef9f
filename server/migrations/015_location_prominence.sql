-- Up Migration

-- Finds the nearest and most important matches of a common name without reading the table.
-- The length limit keeps an entry under the B-tree's maximum size.
CREATE INDEX locations_prominence_index ON locations (ceil(50 * importance), lat, lon)
  INCLUDE (importance, search_text, kind, country_code, id)
  WHERE kind <> 'town' AND octet_length(search_text) < 2000;

-- A random 2% of the locations, which shows whether a name is common and how its matches score.
CREATE INDEX locations_sample_bigrams_index ON locations USING gin (search_bigrams)
  WHERE md5(id) < '05';
CREATE INDEX locations_sample_shop_names_index ON locations USING gin (search_names)
  WHERE md5(id) < '05' AND kind IN ('cafe', 'convenience_store');

CREATE INDEX locations_town_bigrams_index ON locations USING gin (search_bigrams)
  WHERE kind = 'town';
