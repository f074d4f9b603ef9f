import { moment } from '../../../i18n/moment';

const DAYS_PER_WEEK = 7;
const SATURDAY = 6;
const SUNDAY = 0;
const DEFAULT_TIME = { hour: 7, minute: 30 };

/** The instants at `time` on each of the `dayCount` days after today, all read in `timeZone`. */
function listComingDays({ now, timeZone, time, dayCount }) {
  const today = moment.tz(now, timeZone).startOf('day');
  return Array.from({ length: dayCount }, (_, index) =>
    today
      .clone()
      .add(index + 1, 'days')
      .set(time),
  );
}

export function getTimeOfDay(startAt, timeZone) {
  const start = moment.tz(startAt, timeZone);
  return { hour: start.hour(), minute: start.minute() };
}

export function setTimeOfDay(startAt, timeZone, time) {
  return moment.tz(startAt, timeZone).set(time).startOf('minute').toISOString();
}

/** The next four Saturdays and Sundays at `time`, as ISO timestamps. */
export function listWeekendStarts({ now, timeZone, time = DEFAULT_TIME }) {
  return listComingDays({ now, timeZone, time, dayCount: 2 * DAYS_PER_WEEK })
    .filter(start => [SATURDAY, SUNDAY].includes(start.day()))
    .map(start => start.toISOString());
}

/**
 * The next start on the same local weekday and time of day as a ride. A weekly ride's series has
 * that start, so it takes the next Saturday or Sunday that is not the series' weekday.
 */
export function computeRepeatStart({ startAt, timeZone, isWeekly }, now) {
  const time = getTimeOfDay(startAt, timeZone);
  const rideWeekday = moment.tz(startAt, timeZone).day();
  const weekdays = isWeekly ? [SATURDAY, SUNDAY].filter(day => day !== rideWeekday) : [rideWeekday];
  return listComingDays({ now, timeZone, time, dayCount: DAYS_PER_WEEK })
    .find(start => weekdays.includes(start.day()))
    .toISOString();
}

/** The instant that has in `nextTimeZone` the date and time that `startAt` has in `timeZone`. */
export function keepLocalTime({ startAt, timeZone }, nextTimeZone) {
  return moment.tz(startAt, timeZone).tz(nextTimeZone, true).toISOString();
}
