import { max, median } from 'd3-array';
import { RELIABLE_ACTIVITY_COUNT } from './expectedPace.js';
import { FITNESS_WINDOW_DAYS, RECENT_WINDOW_DAYS } from './fitnessProfile.js';
import { computeAgeDays } from './units.js';

const MAX_EFFORT_RATIO = 1.25;
// Without it, 130 m of climbing would exceed the ratio for a rider whose maximum is 100 m.
const MIN_EXTRA_CLIMBING_M = 200;

/**
 * The distance and climbing that rides are compared with: the maximum of the 90 days that end at
 * the latest of `activities` or, after a break, their median. `activities` must not be empty.
 */
export function summarizeRecentRides({ activities, now }) {
  const latestStartedAt = max(activities, activity => activity.startedAt);
  const recentActivities = activities.filter(
    ({ startedAt }) => computeAgeDays(startedAt, latestStartedAt) <= FITNESS_WINDOW_DAYS,
  );
  const isTypical = computeAgeDays(latestStartedAt, now) >= RECENT_WINDOW_DAYS;
  const aggregate = isTypical ? median : max;
  return {
    isTypical,
    isReliable: activities.length >= RELIABLE_ACTIVITY_COUNT,
    distanceKm: aggregate(recentActivities, activity => activity.distanceKm),
    // Undefined when the climbing of every activity is unknown. No ride then exceeds it.
    elevationGainM: aggregate(recentActivities, activity => activity.elevationGainM),
  };
}

/** `recent` is a result of `summarizeRecentRides`. */
export function compareWithRecentRides(ride, recent) {
  return {
    maxDistanceKm: recent.distanceKm,
    maxElevationGainM: recent.elevationGainM ?? 0,
    isTypical: recent.isTypical,
    isDistanceWellBeyond:
      recent.isReliable && ride.distanceKm > recent.distanceKm * MAX_EFFORT_RATIO,
    isClimbingWellBeyond:
      recent.isReliable &&
      ride.elevationGainM > recent.elevationGainM * MAX_EFFORT_RATIO &&
      ride.elevationGainM > recent.elevationGainM + MIN_EXTRA_CLIMBING_M,
  };
}
