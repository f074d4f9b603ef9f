import { moment } from '../../i18n/moment';

const ISO_SATURDAY = 6;

/** Each gives the first day and the day after the last, as offsets in days from today. */
const DAY_OFFSETS = {
  today: () => [0, 1],
  tomorrow: () => [1, 2],
  thisWeekend: daysToSaturday => [daysToSaturday, daysToSaturday + 2],
  nextWeekend: daysToSaturday => [daysToSaturday + 7, daysToSaturday + 9],
  next7Days: () => [0, 7],
  next30Days: () => [0, 30],
};

export const DATE_RANGE_NAMES = Object.keys(DAY_OFFSETS);

/** Whole days in `timeZone`. On a Sunday, this weekend is the one that is ending. */
export function computeDateRange(name, { now, timeZone }) {
  const today = moment.tz(now, timeZone).startOf('day');
  const [startFrom, startBefore] = DAY_OFFSETS[name](ISO_SATURDAY - today.isoWeekday()).map(
    dayOffset => today.clone().add(dayOffset, 'days').toISOString(),
  );
  return { startFrom, startBefore };
}
