import moment from 'moment-timezone';

/** The "YYYY-MM" of `instant` in `timeZone`. */
export function getMonthKey(instant, timeZone) {
  return moment.tz(instant, timeZone).format('YYYY-MM');
}
