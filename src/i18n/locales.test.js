import { i18n } from './i18n';
import { en } from './locales/en';
import { ja } from './locales/ja';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|other)$/;

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [`${prefix}${key}`] : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(resource) {
  return [...new Set(listKeys(resource).map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
}

it.each(Object.keys(en))('has the same %s keys in English and Japanese', namespace => {
  expect(listBaseKeys(ja[namespace])).toEqual(listBaseKeys(en[namespace]));
});

it('interpolates a name without HTML escaping', () => {
  expect(i18n.t('noMatches', { query: "O'Neil & <Co>" })).toBe("Nothing matches “O'Neil & <Co>”.");
});
