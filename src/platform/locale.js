import { getCountry, getLocales, getTimeZone, usesMetricSystem } from 'react-native-localize';
import { moment } from '../i18n/moment';

/** A phone can report an offset, such as "GMT+09:00", or a zone that is newer than the app. */
function getKnownTimeZone() {
  const timeZone = getTimeZone();
  return moment.tz.zone(timeZone) ? timeZone : moment.tz.guess(true);
}

export const locale = {
  getDeviceLocale: () => ({
    languageCode: getLocales()[0].languageCode,
    countryCode: getCountry(),
    usesMetricSystem: usesMetricSystem(),
    timeZone: getKnownTimeZone(),
  }),
};
