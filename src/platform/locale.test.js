import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'en', countryCode: 'GB' },
    { languageCode: 'ja', countryCode: 'JP' },
  ],
  getCountry: () => 'JP',
  usesMetricSystem: () => true,
  getTimeZone: () => 'Asia/Tokyo',
}));

it("combines the first preferred language with the phone's region settings", () => {
  expect(locale.getDeviceLocale()).toEqual({
    languageCode: 'en',
    countryCode: 'JP',
    usesMetricSystem: true,
    timeZone: 'Asia/Tokyo',
  });
});
