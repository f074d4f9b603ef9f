import { createDateFormatters } from './dateFormatters';
import { i18n } from './i18n';
import { createMeasurementFormatters } from './measurementFormatters';

/**
 * @param {object} locale
 * @param {'metric'|'imperial'} locale.units
 * @param {'en'|'ja'} locale.language
 * @param {string} locale.timeZone The phone's IANA time zone.
 */
export function createFormatters({ units, language, timeZone }) {
  const t = i18n.getFixedT(language, 'common');
  return {
    units,
    language,
    timeZone,
    ...createMeasurementFormatters({ units, t }),
    ...createDateFormatters({ language, phoneTimeZone: timeZone, t }),
  };
}
