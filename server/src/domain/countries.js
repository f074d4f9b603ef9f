import { getCountries } from '@countrystatecity/countries';

/** Converts the position of a country or a state in @countrystatecity/countries. */
export function readCenter({ latitude, longitude }) {
  return { lat: Number(latitude), lon: Number(longitude) };
}

/** The `{lat, lon}` of each country, by ISO 3166-1 alpha-2 code. */
export const COUNTRY_CENTERS = Object.fromEntries(
  (await getCountries()).map(country => [country.iso2, readCenter(country)]),
);
