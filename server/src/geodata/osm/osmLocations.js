import { compact } from 'es-toolkit';
import { createLocationNames, normalizeNames } from '../gazetteer/locationRecord.js';

const JAPANESE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const NEIGHBOURHOOD_PLACES = new Set(['village', 'hamlet', 'suburb', 'quarter', 'neighbourhood']);

export const KIND_RULES = [
  {
    kind: 'station',
    importance: 0.45,
    isMatch: tags => tags.railway === 'station' || tags.railway === 'halt',
  },
  {
    kind: 'roadside_station',
    importance: 0.4,
    isMatch: tags => ['services', 'rest_area'].includes(tags.highway) && /道の駅/.test(tags.name),
  },
  {
    kind: 'pass',
    importance: 0.35,
    isMatch: tags => tags.mountain_pass === 'yes' || tags.natural === 'saddle',
  },
  { kind: 'neighbourhood', importance: 0.3, isMatch: tags => NEIGHBOURHOOD_PLACES.has(tags.place) },
  { kind: 'park', importance: 0.2, isMatch: tags => tags.leisure === 'park' },
  { kind: 'cafe', importance: 0.1, isMatch: tags => tags.amenity === 'cafe' },
  { kind: 'convenience_store', importance: 0.1, isMatch: tags => tags.shop === 'convenience' },
];

function describeNamedLocation(tags) {
  const rule = tags.name && KIND_RULES.find(({ isMatch }) => isMatch(tags));
  if (!rule) {
    return null;
  }
  const isJapanese = JAPANESE_PATTERN.test(tags.name);
  const appendBranch = name =>
    name && tags.branch && !name.includes(tags.branch) ? `${name} ${tags.branch}` : name;
  const names = {
    nameEn: appendBranch(tags['name:en'] ?? (isJapanese ? undefined : tags.name)),
    nameJa: appendBranch(isJapanese ? tags.name : tags['name:ja']),
    reading: tags['name:ja-Hira'] ?? tags['name:ja_kana'],
  };
  // A romanised address puts the number first: "6-15-3 Nishi-Kasai" is in "Nishi-Kasai 6-chome".
  const unnumberedName = tags['name:en']?.replace(/ \d+(.ch[oō]me)?$/i, '');
  return {
    kind: rule.kind,
    importance: rule.importance,
    ...createLocationNames(rule.kind, names, [tags.name, tags.alt_name, unnumberedName]),
  };
}

function listAddressSpellings(tags) {
  const district = compact([tags['addr:quarter'], tags['addr:neighbourhood']]).join('');
  const number = compact([tags['addr:block_number'], tags['addr:housenumber']]).join('-');
  const street = tags['addr:street'];
  if (number && district) {
    return [/\d$/.test(district) ? `${district}-${number}` : district + number];
  }
  return number && street ? [`${number} ${street}`, `${street} ${number}`] : [];
}

function describeAddress(tags) {
  const spellings = listAddressSpellings(tags);
  const [name] = spellings;
  return {
    kind: 'address',
    importance: 0,
    nameEn: name,
    nameJa: name,
    searchNames: normalizeNames(spellings),
  };
}

/** Returns an element's location records without their position: its name, its address or both. */
export function describeLocations({ type, id, tags }) {
  return [describeNamedLocation(tags), describeAddress(tags)]
    .filter(location => location?.nameEn)
    .map(location => ({
      ...location,
      id: `${location.kind}:${type}/${id}`,
      areaSearchNames: normalizeNames([tags['addr:city'], tags['addr:suburb']]),
    }));
}
