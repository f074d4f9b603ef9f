import { getTimeZone } from 'react-native-localize';
import { moment } from '../i18n/moment';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'en', countryCode: 'GB' },
    { languageCode: 'ja', countryCode: 'JP' },
  ],
  getCountry: () => 'JP',
  usesMetricSystem: () => true,
  getTimeZone: jest.fn(() => 'Asia/Tokyo'),
}));

it("combines the first preferred language with the phone's region settings", () => {
  expect(locale.getDeviceLocale()).toEqual({
    languageCode: 'en',
    countryCode: 'JP',
    usesMetricSystem: true,
    timeZone: 'Asia/Tokyo',
  });
});

it("replaces a zone that has no rules with the one that matches the phone's clock", () => {
  getTimeZone.mockReturnValueOnce('GMT+09:00');
  jest.spyOn(moment.tz, 'guess').mockReturnValueOnce('Asia/Seoul');

  expect(locale.getDeviceLocale().timeZone).toBe('Asia/Seoul');
});
