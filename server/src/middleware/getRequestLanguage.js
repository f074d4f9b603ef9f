import { LANGUAGES } from '../i18n/translate.js';

/** The Accept-Language header decides; without a supported one, the rider's profile does. */
export function getRequestLanguage(request) {
  const defaultLanguage = request.user?.language ?? 'en';
  return request.acceptsLanguages(defaultLanguage, ...LANGUAGES) || defaultLanguage;
}
