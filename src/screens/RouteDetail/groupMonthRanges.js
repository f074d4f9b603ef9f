const MONTHS_PER_YEAR = 12;

const getNextMonth = month => (month % MONTHS_PER_YEAR) + 1;

/**
 * Groups months (1 is January) into `{first, last}` runs. A run may cross the new year.
 * All twelve months have no first one, and give no run.
 */
export function groupMonthRanges(months) {
  const findLastMonth = month =>
    months.includes(getNextMonth(month)) ? findLastMonth(getNextMonth(month)) : month;

  return months
    .filter(month => !months.map(getNextMonth).includes(month))
    .sort((first, second) => first - second)
    .map(first => ({ first, last: findLastMonth(first) }));
}
