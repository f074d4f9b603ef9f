import { getCountry, getLocales, getTimeZone, usesMetricSystem } from 'react-native-localize';

export const locale = {
  getDeviceLocale: () => ({
    languageCode: getLocales()[0].languageCode,
    countryCode: getCountry(),
    usesMetricSystem: usesMetricSystem(),
    timeZone: getTimeZone(),
  }),
};
