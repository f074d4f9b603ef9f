import { uniq, windowed } from 'es-toolkit';
import sql from 'sql-template-tag';
import { computeBigrams, normalizeSearchText } from '../domain/searchText.js';

/** The values of profiles.search_name and profiles.search_name_terms for a display name. */
export function buildSearchName(displayName) {
  const text = normalizeSearchText(displayName);
  return { text, terms: listTermGroups(text).flat() };
}

/** True for a row of `profiles` whose display name contains `query`, however either is spelled. */
export function buildRiderNamePredicate(query) {
  const text = normalizeSearchText(query);
  const terms = listTermGroups(text).find(group => group.length > 0);
  if (!terms) {
    return sql`false`;
  }
  return sql`(profiles.search_name_terms @> ${terms} AND strpos(profiles.search_name, ${text}) > 0)`;
}

// Longest first: a longer term is in fewer names, so a search reads less of the index.
// One kanji can be a whole family name, so each is a term. Other scripts need two characters.
function listTermGroups(text) {
  const trigrams = uniq(windowed([...text], 3).map(characters => characters.join('')));
  return [trigrams, computeBigrams(text), text.match(/\p{Script=Han}/gu) ?? []];
}
