import { readdirSync, readFileSync } from 'node:fs';
import { flattenObject, mapKeys, mapValues, merge, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

function readFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => readFileSync(new URL(fileName, directory), 'utf8'));
}

/** The texts by dotted key, without plural suffixes, of which Japanese has fewer. */
function readTexts(language) {
  const files = readFiles(new URL(`i18n/locales/${language}/`, SOURCE_DIRECTORY), '.json');
  const texts = files.reduce((merged, json) => merge(merged, JSON.parse(json)), {});
  return mapKeys(flattenObject(texts), (_text, key) => key.replace(/_(one|other)$/, ''));
}

/** `titleJa` is the Japanese form of `title`. */
function listPlaceholders(text) {
  return [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name.replace(/Ja$/, '')).sort();
}

const englishTexts = readTexts('en');
const japaneseTexts = readTexts('ja');
const sourceCode = readFiles(SOURCE_DIRECTORY, '.js').join('');

it('has the same keys in English and Japanese', () => {
  expect(Object.keys(japaneseTexts).sort()).toEqual(Object.keys(englishTexts).sort());
});

it('has the same placeholders in English and Japanese', () => {
  expect(mapValues(japaneseTexts, listPlaceholders)).toEqual(
    mapValues(englishTexts, listPlaceholders),
  );
});

it('has a message for every error code that is thrown', () => {
  const codes = [...sourceCode.matchAll(/HttpError\(\d+, '(\w+)'/g)].map(([, code]) => code);

  expect(Object.keys(englishTexts)).toEqual(
    expect.arrayContaining(uniq(codes).map(code => `errors.${code}`)),
  );
});

it('has no message for an error code that is not used', () => {
  const codes = Object.keys(englishTexts)
    .filter(key => key.startsWith('errors.'))
    .map(key => key.replace('errors.', ''));

  expect(codes.filter(code => !sourceCode.includes(`'${code}'`))).toEqual([]);
});
