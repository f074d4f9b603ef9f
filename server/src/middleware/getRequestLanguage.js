import { LANGUAGES } from '../i18n/translate.js';

/** Returns the supported language of the Accept-Language header, or else `defaultLanguage`. */
export function getRequestLanguage(request, defaultLanguage = request.user?.language ?? 'en') {
  return request.acceptsLanguages(defaultLanguage, ...LANGUAGES) || defaultLanguage;
}
