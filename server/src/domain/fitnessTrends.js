import { median, range, rollup, rollups, sort, sum } from 'd3-array';
import { round } from 'es-toolkit';
import moment from 'moment-timezone';
import { fillUnknownClimbing } from './activityClimbing.js';
import { computeFlatSpeedKmh } from './paceForecast.js';

const WEEK_COUNT = 12;
const MONTH_COUNT = 12;

/** The earliest instant that the charts cover. */
export function getTrendStart({ now, timeZone }) {
  return moment
    .tz(now, timeZone)
    .startOf('month')
    .subtract(MONTH_COUNT - 1, 'months')
    .toDate();
}

/**
 * Distance in each of the last 12 weeks, oldest first. An activity's own time zone selects its
 * week.
 */
export function computeWeeklyDistances({ activities, now, timeZone }) {
  const distanceKmByStartDate = rollup(
    activities,
    weekActivities => sum(weekActivities, activity => activity.distanceKm),
    activity => formatWeekStart(moment.tz(activity.startedAt, activity.timeZone)),
  );
  return range(1 - WEEK_COUNT, 1).map(weekOffset => {
    const startDate = formatWeekStart(moment.tz(now, timeZone).add(weekOffset, 'weeks'));
    return { startDate, distanceKm: round(distanceKmByStartDate.get(startDate) ?? 0, 1) };
  });
}

/** Each month's median flat speed, which is comparable between months of different climbing. */
export function computePaceTrend(activities) {
  const monthlySpeeds = rollups(
    fillUnknownClimbing(activities.filter(activity => !activity.isExcludedFromMatching)),
    monthActivities => round(median(monthActivities, computeFlatSpeedKmh), 1),
    activity => activity.month,
  ).map(([month, flatSpeedKmh]) => ({ month, flatSpeedKmh }));
  return sort(monthlySpeeds, entry => entry.month);
}

function formatWeekStart(localTime) {
  return localTime.startOf('isoWeek').format('YYYY-MM-DD');
}
