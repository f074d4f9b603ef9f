import { compact, mapValues, uniq } from 'es-toolkit';
import { normalizeLocationName } from '../../domain/locationText.js';

/**
 * What the importers store for a location.
 * @typedef {object} LocationRecord
 * @property {string} id Derived from the source, so that a repeated import updates the same row.
 * @property {string} kind
 * @property {string} nameEn
 * @property {string} nameJa
 * @property {string[]} searchNames Normalised.
 * @property {number} lat
 * @property {number} lon
 * @property {number} importance 0 to 1.
 * @property {string} [countryCode]
 * @property {string} [areaEn] A town's prefecture or state.
 * @property {string} [areaJa]
 * @property {string} [townId] The town that contains the location.
 * @property {string[]} [areaSearchNames] Normalised names of whatever contains the location.
 * @property {boolean} [isApproximate] The position is that of a larger area.
 */

const AFFIXES_BY_KIND = {
  station: {
    pattern: / station$|駅$|えき$/i,
    nameEn: name => `${name} Station`,
    nameJa: name => `${name}駅`,
    reading: name => `${name}えき`,
  },
  roadside_station: {
    pattern: /michi.?no.?eki|road.?side station|道の駅|みちのえき|[「」"]/gi,
    nameEn: name => `Michi-no-Eki ${name}`,
    nameJa: name => `道の駅 ${name}`,
    reading: name => `みちのえき${name}`,
  },
};
const LARGEST_POPULATION = 10_000_000;
const DEFAULT_POPULATION = 5000;

/** Returns 0 to 1, on a logarithmic scale. */
export function computeTownImportance(population) {
  return Math.min(1, Math.log(population || DEFAULT_POPULATION) / Math.log(LARGEST_POPULATION));
}

export function normalizeNames(names) {
  return uniq(compact(uniq(names)).map(normalizeLocationName)).filter(Boolean);
}

/**
 * Names a location as riders do. Sources call Shibuya Station "渋谷", which stays an alias.
 * @param {{nameEn?: string, nameJa?: string, reading?: string}} names `reading` is in kana.
 * @returns {{nameEn: string, nameJa: string, searchNames: string[]}}
 */
export function createLocationNames(kind, names, aliases = []) {
  const affixes = AFFIXES_BY_KIND[kind];
  const bareNames = affixes
    ? mapValues(names, name => name?.replace(affixes.pattern, '').trim())
    : names;
  const fullNames = affixes
    ? mapValues(bareNames, (name, field) => name && affixes[field](name))
    : names;
  return {
    nameEn: fullNames.nameEn || fullNames.nameJa,
    nameJa: fullNames.nameJa || fullNames.nameEn,
    searchNames: normalizeNames([fullNames, bareNames, aliases].flatMap(Object.values)),
  };
}
