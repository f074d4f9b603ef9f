import lookUpTimeZone from '@photostructure/tz-lookup';
import { compact, round } from 'es-toolkit';
import { computeDistanceM } from '../../domain/geometry.js';
import { METRES_PER_KM } from '../../domain/units.js';
import { getCountryName } from '../../geodata/regions.js';
import { translateText } from '../../i18n/translate.js';

// With its qualifier, a label fits a ride's meetLabel and a profile's home town.
const MAX_LABEL_PART_LENGTH = 55;

function shortenLabelPart(text) {
  const characters = [...text];
  return characters.length > MAX_LABEL_PART_LENGTH
    ? `${characters.slice(0, MAX_LABEL_PART_LENGTH - 1).join('')}…`
    : text;
}

function selectNames(row, language) {
  return language === 'ja'
    ? { name: row.nameJa, town: row.townJa, area: row.areaJa }
    : { name: row.nameEn, town: row.townEn, area: row.areaEn };
}

function describeArea(row, language) {
  const { town, area } = selectNames(row, language);
  if (row.countryCode === 'JP') {
    return language === 'ja' ? compact([area, town]).join('') : compact([town, area]).join(', ');
  }
  const country = row.countryCode && getCountryName(row.countryCode, language);
  return compact([town ?? area, country]).join(', ');
}

function describeLocation(row, language) {
  const name = describeArea(row, language);
  if (!name) {
    return null;
  }
  if (row.isApproximate) {
    return translateText(language, 'locations.approximate', { name });
  }
  return row.isInTown ? name : translateText(language, 'locations.near', { name });
}

function createLabel(row, language) {
  const { name, town, area } = selectNames(row, language);
  const qualifier = row.isInTown && (town ?? area);
  if (!qualifier || name.includes(qualifier) || qualifier.startsWith(name)) {
    return shortenLabelPart(name);
  }
  return translateText(language, 'locations.qualified', {
    name: shortenLabelPart(name),
    qualifier: shortenLabelPart(qualifier),
  });
}

export function createNearbyLabel(row, language) {
  const name = shortenLabelPart(selectNames(row, language).name);
  return translateText(language, 'locations.near', { name });
}

export function presentLocation(row, { language, position }) {
  return {
    id: row.id,
    kind: row.kind,
    name: selectNames(row, language).name,
    description: describeLocation(row, language),
    label: createLabel(row, language),
    lat: row.lat,
    lon: row.lon,
    countryCode: row.countryCode,
    timeZone: lookUpTimeZone(row.lat, row.lon),
    distanceKm: position ? round(computeDistanceM(position, row) / METRES_PER_KM, 1) : null,
  };
}
