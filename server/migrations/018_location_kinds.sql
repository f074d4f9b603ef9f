-- Up Migration

DROP INDEX locations_prominence_index, locations_town_bigrams_index;

-- For the kinds in which a name is common. The length limit keeps an entry under the B-tree's
-- maximum size.
CREATE INDEX locations_prominence_index ON locations (kind, importance, lat, lon)
  INCLUDE (search_text, country_code, id)
  WHERE kind <> 'town' AND octet_length(search_text) < 2000;

-- Indexes each kind apart, so that a search of the other kinds skips those thousands of matches.
CREATE FUNCTION prefix_bigrams(kind text, bigrams text[])
RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT kind || ':' || bigram FROM unnest(bigrams) AS bigram);

CREATE INDEX locations_kind_bigrams_index
  ON locations USING gin (prefix_bigrams(kind, search_bigrams));

ANALYZE locations;
