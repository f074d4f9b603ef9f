export const ODD_TEXTS = [
  'Tokyo',
  'Mika',
  '渋谷駅',
  '150-0002',
  '👨‍👩‍👧‍👦🚴🏽‍♀️',
  '𠮷野家',
  'ｶﾞｰﾃﾞﾝ　１２３',
  'e\u0301\u0301\u0301',
  '\u202Eabc\u200B\uFEFF',
  '\uFFFE\uFFFF\u2028x',
  // NFKC expands this character to 18, and lower-casing expands the next to 2.
  '\uFDFA',
  'İ',
  "'; DROP TABLE profiles; --",
  '%_\\',
  '{"a",NULL}',
  '<![CDATA[&]]><a>',
  '$t(errors.NOT_FOUND) {{count}} $&',
  '../../a',
  '__proto__',
  'constructor',
  '...',
];

export const INVALID_TEXTS = ['', ' ', 'a\u0000b', 'ab\uD800', 'a\r\nBcc: x', 'a'.repeat(3000)];

/** Both ends of the accepted range, and instants around the test clock's START_TIME. */
export const BOUNDARY_INSTANTS = [
  '1970-01-01T00:00:00Z',
  '2026-12-31T23:59:59.999+09:00',
  '2027-01-14T03:00:00Z',
  '2027-01-14T03:00:00.001Z',
  '2027-01-16T07:00:00+09:00',
  '2027-03-14T02:30:00-08:00',
  '2028-01-15T03:00:00Z',
  '2028-02-29T23:59:59.999999999-23:59',
  '2038-01-19T03:14:08Z',
  '2200-01-01T00:00:00Z',
];

export const INVALID_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '9999-12-31T23:59:59Z',
];

export const BOUNDARY_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  Number.MIN_VALUE,
  1e-200,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
  Number.MAX_VALUE,
];

/** Each is a list of [lat, lon]. */
// prettier-ignore
export const EXTREME_LINES = [
  [[35.68, 139.77], [35.7, 139.77], [35.77, 139.77]],
  [[89.98, 0], [90, 0], [90, 180], [89.98, 180]],
  [[-90, -180], [-89.98, 90], [-89.96, 90]],
  [[-16.8, 179.98], [-16.8, 180], [-16.8, -180], [-16.8, -179.98]],
  [[65, -179.97], [65, 179.97], [65.02, -179.97]],
  [[-0.02, 0], [0, 0], [1e-200, 1e-200], [0.02, 0]],
  [[0, 0], [0, 0], [0, 0.02]],
  [[35.68, 139.77], [35.68, 139.77]],
  [[35.68, 139.77], [35.681, 139.77]],
  [[35.68, 139.77], [35.7, 139.77], [35.68, 139.77]],
  [[26, 127], [43.9, 127]],
  [[35.68, 139.77], [-35.68, -40.23]],
];
