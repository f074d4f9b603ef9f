import { normalizeSearchText } from '../../domain/searchText.js';
import { listFriendRows } from '../../repositories/riderRepository.js';
import {
  listLocalExactMatches,
  listPrefixMatches,
  listScannedMatches,
  listSubstringMatches,
} from '../../repositories/riderSearchRepository.js';
import { presentRider } from './presentRider.js';

const MAX_RESULT_COUNT = 30;
// Best first. A common name fills the result before the last and slowest lookup is needed.
const LOOKUPS = [
  listFriendRows,
  listLocalExactMatches,
  listPrefixMatches,
  listScannedMatches,
  listSubstringMatches,
];

/** Finds friends, and riders who appear in search. `area` is the viewer's. */
export async function searchRiders(database, { query, area }, viewer) {
  const searchText = normalizeSearchText(query);
  const rows = searchText
    ? await collectMatches(database, { userId: viewer.userId, area, query, searchText })
    : [];
  return {
    items: rows.slice(0, MAX_RESULT_COUNT).map(row => presentRider(row, viewer)),
    nextCursor: null,
    isTruncated: rows.length > MAX_RESULT_COUNT,
  };
}

async function collectMatches(database, search) {
  const rows = [];
  for (const listMatches of LOOKUPS) {
    const rowCount = MAX_RESULT_COUNT + 1 - rows.length;
    if (rowCount === 0) {
      break;
    }
    const excludedIds = rows.map(row => row.userId);
    rows.push(...(await listMatches(database, { ...search, excludedIds, rowCount })));
  }
  return rows;
}
