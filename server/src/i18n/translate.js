import { readdirSync, readFileSync } from 'node:fs';
import i18next from 'i18next';

export const LANGUAGES = ['en', 'ja'];
// British English matches the app's dates, such as "Sat 16 Jan, 7:30".
export const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

/** A direction override in a rider's text would also reverse the sentence around it. */
function removeBidiControls(value) {
  return String(value).replace(/\p{Bidi_Control}/gu, '');
}

const translator = i18next.createInstance();
await translator.init({
  fallbackLng: 'en',
  resources: {},
  // Every output is plain text, so this replaces the HTML escaping of values.
  interpolation: { escape: removeBidiControls },
});

// A language's directory holds one file for each feature; their keys are merged.
for (const language of LANGUAGES) {
  const directory = new URL(`./locales/${language}/`, import.meta.url);
  for (const fileName of readdirSync(directory).filter(name => name.endsWith('.json'))) {
    const messages = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'));
    translator.addResourceBundle(language, 'translation', messages, true);
  }
}

export function translateText(language, key, values = {}) {
  const { count, context } = values;
  return translator.t(key, { lng: language, count, context, replace: values });
}
