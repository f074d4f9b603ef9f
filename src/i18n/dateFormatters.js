import { moment } from './moment';

const MINUTE_MS = 60_000;

/** "JST" where the zone has an abbreviation, otherwise its offset: "GMT+07". */
function getZoneName(localMoment) {
  const abbreviation = localMoment.zoneAbbr();
  return /^[+-]/.test(abbreviation) ? `GMT${abbreviation}` : abbreviation;
}

/**
 * Most formatters take `(instant, timeZone)`, where `instant` is an ISO string, a Date or epoch
 * milliseconds, and `timeZone` defaults to `phoneTimeZone`.
 */
export function createDateFormatters({ language, phoneTimeZone, t }) {
  function createLocalMoment(instant, timeZone) {
    return moment.tz(instant, timeZone ?? phoneTimeZone).locale(language);
  }

  function formatPattern(patternName, instant, timeZone) {
    const localMoment = createLocalMoment(instant, timeZone);
    const context = localMoment.isSame(Date.now(), 'year') ? undefined : 'withYear';
    return localMoment.format(t(`datePatterns.${patternName}`, { context }));
  }

  function formatPatternWithZone(patternName, instant, timeZone) {
    const time = formatPattern(patternName, instant, timeZone);
    const localMoment = createLocalMoment(instant, timeZone);
    if (localMoment.utcOffset() === createLocalMoment(instant).utcOffset()) {
      return time;
    }
    return `${time} ${getZoneName(localMoment)}`;
  }

  function formatRelativeTime(instant) {
    const localMoment = createLocalMoment(instant);
    return Math.abs(localMoment.diff(Date.now())) < MINUTE_MS
      ? t('justNow')
      : localMoment.fromNow();
  }

  return {
    formatDate: (instant, timeZone) => formatPattern('date', instant, timeZone),
    formatShortDate: (instant, timeZone) => formatPattern('shortDate', instant, timeZone),
    formatDayAndMonth: (instant, timeZone) =>
      createLocalMoment(instant, timeZone).format(t('datePatterns.shortDate')),
    formatLongDate: (instant, timeZone) => formatPattern('longDate', instant, timeZone),
    formatTime: (instant, timeZone) => formatPatternWithZone('time', instant, timeZone),
    formatTimeWithoutZone: (instant, timeZone) => formatPattern('time', instant, timeZone),
    formatDateTime: (instant, timeZone) => formatPatternWithZone('dateTime', instant, timeZone),
    formatMonth: monthKey => formatPattern('month', `${monthKey}-01`),
    formatShortMonthName: month => moment.localeData(language).monthsShort()[month - 1],
    formatWeekday: dayOfWeek => moment.localeData(language).weekdays()[dayOfWeek % 7],
    formatShortWeekday: dayOfWeek => moment.localeData(language).weekdaysShort()[dayOfWeek % 7],
    formatRelativeTime,
    getDateKey: (instant, timeZone) => createLocalMoment(instant, timeZone).format('YYYY-MM-DD'),
    getMonthKey: (instant, timeZone) => createLocalMoment(instant, timeZone).format('YYYY-MM'),
  };
}
