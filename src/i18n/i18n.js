// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { translateZodIssue } from './translateZodIssue';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, ja },
  lng: 'en',
  fallbackLng: 'en',
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt riders' names.
  interpolation: { escapeValue: false },
});

z.config({ customError: issue => translateZodIssue(issue, i18n.t) });
