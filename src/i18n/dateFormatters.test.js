import { createFormatters } from './createFormatters';

const SATURDAY_0700_IN_TOKYO = '2027-01-15T22:00:00Z';

function createPhoneFormatters(timeZone, language = 'en') {
  return createFormatters({ units: 'metric', language, timeZone });
}

const tokyo = createPhoneFormatters('Asia/Tokyo');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

it("omits the zone name when it is the phone's", () => {
  expect(tokyo.formatDateTime(SATURDAY_0700_IN_TOKYO, 'Asia/Tokyo')).toBe('Sat 16 Jan, 7:00');
});

it("uses and names the ride's zone when the phone is in another", () => {
  const { formatDateTime } = createPhoneFormatters('America/Los_Angeles');

  expect(formatDateTime(SATURDAY_0700_IN_TOKYO, 'Asia/Tokyo')).toBe('Sat 16 Jan, 7:00 JST');
});

it('applies daylight saving time', () => {
  expect(tokyo.formatTime('2027-07-03T14:00:00Z', 'America/Los_Angeles')).toBe('7:00 PDT');
});

it('applies daylight saving time to an activity from many years ago', () => {
  expect(tokyo.formatTime('2011-08-11T12:52:00Z', 'Europe/Paris')).toBe('14:52 CEST');
});

it('applies daylight saving time decades ahead', () => {
  expect(tokyo.formatTime('2060-07-03T05:00:00Z', 'Europe/Paris')).toBe('7:00 CEST');
});

it('names a zone without an abbreviation by its offset', () => {
  expect(tokyo.formatTime(SATURDAY_0700_IN_TOKYO, 'Asia/Bangkok')).toBe('5:00 GMT+07');
});

it('formats a date in Japanese', () => {
  const { formatDateTime } = createPhoneFormatters('Asia/Tokyo', 'ja');

  expect(formatDateTime(SATURDAY_0700_IN_TOKYO)).toBe('1月16日(土) 7:00');
});

it('adds the year to a date outside the current year', () => {
  expect(tokyo.formatShortDate('2026-12-20T03:00:00Z')).toBe('20 Dec 2026');
});

it('takes the month key from the local date', () => {
  expect(tokyo.getMonthKey('2027-01-31T15:00:00Z')).toBe('2027-02');
});

it('names the month of a month key west of Greenwich', () => {
  expect(createPhoneFormatters('America/Los_Angeles').formatMonth('2027-02')).toBe('February');
});

it.each([0, 7])('names day %d Sunday', dayOfWeek => {
  expect(tokyo.formatWeekday(dayOfWeek)).toBe('Sunday');
});

it('formats a past instant relative to now', () => {
  expect(tokyo.formatRelativeTime('2027-01-14T00:00:00Z')).toBe('3 hours ago');
});

it("treats an instant a few seconds ahead of the phone's clock as just now", () => {
  expect(tokyo.formatRelativeTime('2027-01-14T03:00:05Z')).toBe('just now');
});
