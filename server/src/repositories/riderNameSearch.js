import sql from 'sql-template-tag';
import { computeBigrams, normalizeSearchText } from '../domain/searchText.js';

/** The values of profiles.search_name and profiles.search_name_terms for a display name. */
export function buildSearchName(displayName) {
  const text = normalizeSearchText(displayName);
  return { text, terms: listSearchTerms(text) };
}

/** True for a row of `profiles` whose display name contains `query`, however either is spelled. */
export function buildRiderNamePredicate(query) {
  const { text, terms } = buildSearchName(query);
  if (terms.length === 0) {
    return sql`false`;
  }
  return sql`(profiles.search_name_terms @> ${terms} AND strpos(profiles.search_name, ${text}) > 0)`;
}

// One kanji can be a whole family name, so each is a term. Other scripts need two characters.
function listSearchTerms(text) {
  return [...computeBigrams(text), ...(text.match(/\p{Script=Han}/gu) ?? [])];
}
