import { uniqWith } from 'es-toolkit';
import { computeDistanceM } from '../../domain/geometry.js';
import { RADIUS_M_BY_LOCATION_KIND } from '../../domain/locationKinds.js';
import {
  normalizeLocationName,
  parseLocationQuery,
  removePhrase,
} from '../../domain/locationText.js';
import { listMunicipalityIds } from '../../geodata/gazetteer/postalCodes.js';
import { listLocationsById } from '../../repositories/locationRepository.js';
import { findChainName, searchLocationRows } from '../../repositories/locationSearchRepository.js';
import { presentLocation } from './presentLocation.js';

const RESULT_COUNT = 10;
const CANDIDATE_COUNT = 30;

/** An extract maps a station once for each line, and repeats the well-known meeting points. */
function isSameLocation(first, second) {
  return (
    first.id === second.id ||
    (first.kind === second.kind &&
      first.kind !== 'town' &&
      computeDistanceM(first, second) <= 3 * RADIUS_M_BY_LOCATION_KIND[first.kind] &&
      normalizeLocationName(first.nameJa) === normalizeLocationName(second.nameJa))
  );
}

/** Keeps the matches that account for most of the query: for an address, its most specific part. */
async function findBestMatches(database, criteria) {
  if (!criteria.parsedQuery.text) {
    return [];
  }
  const rows = await searchLocationRows(database, { ...criteria, rowCount: CANDIDATE_COUNT });
  return rows.filter(row => row.missingLength === rows[0].missingLength);
}

/** A chain's name gives its branches around whatever the rest of the query finds. */
async function findTextMatches(database, criteria) {
  const chainName = await findChainName(database, criteria);
  if (!chainName) {
    return findBestMatches(database, criteria);
  }
  const runSearch = changes => findBestMatches(database, { ...criteria, ...changes });
  const buildNameQuery = text => ({ text, phrases: [], terms: [] });

  const namedBranches = await runSearch({ parsedQuery: buildNameQuery(criteria.parsedQuery.text) });
  const [position = criteria.position] = await runSearch({
    parsedQuery: removePhrase(criteria.parsedQuery, chainName),
  });
  const nearbyBranches = await runSearch({ parsedQuery: buildNameQuery(chainName), position });
  return [...namedBranches, ...nearbyBranches];
}

/** A postal code gives its municipality, after whatever the rest of the query finds around it. */
async function findMatches(database, criteria) {
  const { parsedQuery, countryCode = 'JP' } = criteria;
  const municipalities =
    parsedQuery.postalCode && countryCode === 'JP'
      ? await listLocationsById(database, listMunicipalityIds(parsedQuery.postalCode))
      : [];
  if (municipalities.length === 0) {
    return findTextMatches(database, criteria);
  }
  const [position] = municipalities;
  const matches = await findTextMatches(database, { ...criteria, position });
  return [
    ...matches.filter(row => computeDistanceM(row, position) <= RADIUS_M_BY_LOCATION_KIND.town),
    ...municipalities,
  ];
}

/**
 * @param {object} search
 * @param {string} search.query A name, an address or a Japanese postal code.
 * @param {{lat: number, lon: number}} [search.position] Nearer locations rank higher.
 * @param {'town'} [search.kind]
 * @param {string} [search.countryCode]
 */
export async function searchLocations(database, { query, position, kind, countryCode, language }) {
  const parsedQuery = parseLocationQuery(query);
  const rows = await findMatches(database, { parsedQuery, position, kind, countryCode });
  return uniqWith(rows, isSameLocation)
    .slice(0, RESULT_COUNT)
    .map(row => presentLocation(row, { language, position }));
}
