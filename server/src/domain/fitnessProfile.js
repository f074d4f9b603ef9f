import { max, median, min, mode, quantile, rollups, sort, sum } from 'd3-array';
import { computeTypicalClimbing } from './activityClimbing.js';
import { computeAgeDays, MS_PER_DAY } from './units.js';

export const FITNESS_WINDOW_DAYS = 90;
export const RECENT_WINDOW_DAYS = 28;
const SPEED_QUANTILE = 0.75;
const BREAK_SPEED_FACTOR = 0.85;
const PREFERRED_DAY_MIN_PERCENT = 10;

/**
 * @param {object} input
 * @param {object[]} input.activities The activities that count for matching, in any order.
 * @param {Date} input.now
 * @returns The fitness profile, or null without activities. In `preferredDays`, 0 is Sunday.
 */
export function computeFitnessProfile({ activities, now }) {
  if (activities.length === 0) {
    return null;
  }
  const windowActivities = selectWindowActivities({ activities, now });
  const ridesLast28d = selectWithinDays(activities, now, RECENT_WINDOW_DAYS).length;
  const speedKmh = quantile(windowActivities, SPEED_QUANTILE, activity => activity.avgSpeedKmh);
  return {
    ftpProxySpeedKmh: ridesLast28d === 0 ? speedKmh * BREAK_SPEED_FACTOR : speedKmh,
    typicalDistanceKm: median(windowActivities, activity => activity.distanceKm),
    ...computeTypicalClimbing(windowActivities),
    preferredDays: selectPreferredDays(windowActivities),
    // The mode, because the median of 06:00 and 18:00 starts is an hour that is never ridden.
    preferredStartHour: mode(sort(windowActivities.map(activity => activity.startHour))),
    ridesLast28d,
  };
}

/** The speed proxy before it was eased, or null when it was not. */
export function getSpeedBeforeBreakKmh({ ftpProxySpeedKmh, ridesLast28d }) {
  return ridesLast28d === 0 ? ftpProxySpeedKmh / BREAK_SPEED_FACTOR : null;
}

/** When the profile next changes without a new activity; null when it never will. */
export function computeNextChangeAt({ activities, now }) {
  const windowExitTimesMs = activities.flatMap(({ startedAt }) =>
    [RECENT_WINDOW_DAYS, FITNESS_WINDOW_DAYS].map(
      dayCount => startedAt.getTime() + dayCount * MS_PER_DAY,
    ),
  );
  const nextTimeMs = min(windowExitTimesMs.filter(timeMs => timeMs > now.getTime()));
  return nextTimeMs ? new Date(nextTimeMs) : null;
}

/** The last 90 days or, when those are empty, the 90 days that end at the latest activity. */
function selectWindowActivities({ activities, now }) {
  const currentActivities = selectWithinDays(activities, now, FITNESS_WINDOW_DAYS);
  if (currentActivities.length > 0) {
    return currentActivities;
  }
  const latestStartedAt = max(activities, activity => activity.startedAt);
  return selectWithinDays(activities, latestStartedAt, FITNESS_WINDOW_DAYS);
}

function selectWithinDays(activities, endDate, dayCount) {
  return activities.filter(activity => computeAgeDays(activity.startedAt, endDate) < dayCount);
}

function selectPreferredDays(activities) {
  const sumMovingTimeS = group => sum(group, activity => activity.movingTimeS);
  const totalTimeS = sumMovingTimeS(activities);
  return sort(
    rollups(activities, sumMovingTimeS, activity => activity.dayOfWeek)
      .filter(([, dayTimeS]) => dayTimeS * 100 >= totalTimeS * PREFERRED_DAY_MIN_PERCENT)
      .map(([dayOfWeek]) => dayOfWeek),
  );
}
