import { LANGUAGES } from '../i18n/translate.js';

/** Returns the supported language of the Accept-Language header, or else the profile's language. */
export function getRequestLanguage(request) {
  const defaultLanguage = request.user?.language ?? 'en';
  return request.acceptsLanguages(defaultLanguage, ...LANGUAGES) || defaultLanguage;
}
