import { moment } from '../../i18n/moment';

/** For each day of the challenge's month, the values of that day's activities. */
function groupValuesByDay({ month, activities }) {
  const valuesByDay = Array.from({ length: moment(month).daysInMonth() }, () => []);
  for (const { startedAt, timeZone, value } of activities) {
    valuesByDay[moment.tz(startedAt, timeZone).date() - 1].push(value);
  }
  return valuesByDay;
}

export function listDailyMaximums(challenge) {
  return groupValuesByDay(challenge).map(values => Math.max(0, ...values));
}

export function listCumulativeTotals(challenge) {
  let total = 0;
  return groupValuesByDay(challenge).map(values => {
    total = values.reduce((sum, value) => sum + value, total);
    return total;
  });
}
