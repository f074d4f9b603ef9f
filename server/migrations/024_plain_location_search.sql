-- Up Migration

DROP INDEX
  locations_prominence_index,
  locations_sample_bigrams_index,
  locations_sample_shop_names_index,
  locations_kind_bigrams_index;
DROP FUNCTION prefix_bigrams;
