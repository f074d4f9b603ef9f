import { getStatesOfCountry } from '@countrystatecity/countries';
import { deburr, memoize, uniqBy } from 'es-toolkit';
import { COUNTRY_CENTERS, readCenter } from '../domain/countries.js';
import { PREFECTURES } from './prefectures.js';

const getRegionNames = memoize(language => new Intl.DisplayNames(language, { type: 'region' }));

function normalizeAreaName(name) {
  return deburr(name.normalize('NFKC')).toLowerCase();
}

const loadAreas = memoize(async countryCode => {
  if (countryCode === 'JP') {
    return PREFECTURES;
  }
  const states = await getStatesOfCountry(countryCode);
  const locatedStates = states.filter(state => Number(state.latitude) && Number(state.longitude));
  return uniqBy(locatedStates, state => state.name).map(state => ({
    area: state.name,
    ...readCenter(state),
  }));
});

export function isCountryCode(countryCode) {
  return Object.hasOwn(COUNTRY_CENTERS, countryCode);
}

export function getCountryName(countryCode, language) {
  return getRegionNames(language).of(countryCode);
}

/** Returns the position of the rider's home town, or else of their area or country. */
export function getHomeCenter(user) {
  if (user.homeLat === null) {
    return COUNTRY_CENTERS[user.countryCode];
  }
  return { lat: user.homeLat, lon: user.homeLon };
}

export const listCountries = memoize(language =>
  Object.keys(COUNTRY_CENTERS)
    .map(countryCode => ({ countryCode, name: getCountryName(countryCode, language) }))
    .sort((first, second) => first.name.localeCompare(second.name, language)),
);

/** Returns the name of a profile's area in `language`, or null when the profile has no area. */
export function getAreaName({ countryCode, area }, language) {
  if (countryCode !== 'JP' || language !== 'ja') {
    return area;
  }
  return PREFECTURES.find(prefecture => prefecture.area === area)?.japaneseName ?? area;
}

export async function listAreas(countryCode, language) {
  const areas = await loadAreas(countryCode);
  return areas.map(({ area, lat, lon }) => ({
    area,
    name: getAreaName({ countryCode, area }, language),
    lat,
    lon,
  }));
}

/** Finds `{area, lat, lon}` by its English or Japanese name, ignoring case, width and accents. */
export async function findArea(countryCode, name) {
  const areas = await loadAreas(countryCode);
  return areas.find(
    ({ area, japaneseName }) =>
      japaneseName === name || normalizeAreaName(area) === normalizeAreaName(name),
  );
}
