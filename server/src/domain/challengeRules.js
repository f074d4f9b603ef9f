import { max, sum } from 'd3-array';
import { round, uniq } from 'es-toolkit';
import moment from 'moment-timezone';
import { METRIC_GETTERS } from './activityMetrics.js';
import { getMonthKey } from './monthKey.js';

export const CHALLENGE_KINDS = ['sprint', 'rally', 'route'];
export const CHALLENGE_METRICS = Object.keys(METRIC_GETTERS);
export const REQUIRED_COVERAGE_PERCENT = 90;
// Values and targets are rounded, because 60.3 + 70.1 + 69.6 is under 200 in floating point.
export const VALUE_DECIMAL_COUNT = 6;
// A month's challenges are listed on one page, and all are evaluated for every saved activity.
export const MAX_CHALLENGES_PER_MONTH = 100;
const LATE_ACTIVITY_DAYS = 7;
// Time zones span UTC-12 to UTC+14. The upper offset adds 10 hours for a delayed job.
const LIVE_OFFSETS_HOURS = [-12, 24];

export function getPreviousMonth(month) {
  return moment.utc(month).subtract(1, 'month').format('YYYY-MM');
}

/** The one or two months that are current in some time zone or about to be, earliest first. */
export function listLiveMonths(now) {
  return uniq(LIVE_OFFSETS_HOURS.map(hours => getMonthKey(moment.utc(now).add({ hours }), 'UTC')));
}

export function hasSameGoal(first, second) {
  const fields = first.kind === 'route' ? ['routeId'] : ['kind', 'metric', 'target'];
  return fields.every(field => first[field] === second[field]);
}

/** Whether a copy of `source` would repeat `stored`, a challenge of the destination month. */
export function isDuplicateChallenge(source, stored) {
  const isSimilar = source.title === stored.title || hasSameGoal(source, stored);
  const isDiscarded = stored.archivedAt !== null && !stored.hasAwards;
  return source.originId === stored.originId || (isSimilar && !isDiscarded);
}

/** The first instant at which a newly saved activity of `month` no longer counts. */
export function getSubmissionDeadline({ month, timeZone }) {
  return moment.tz(month, timeZone).add({ months: 1, days: LATE_ACTIVITY_DAYS }).toDate();
}

/** The days of `month` that follow today: 0 on its last day, and null once it has ended. */
export function countDaysLeft({ month, timeZone, now }) {
  const today = moment.utc(moment.tz(now, timeZone).format('YYYY-MM-DD'));
  const daysLeft = moment.utc(month).add(1, 'month').diff(today, 'days') - 1;
  return daysLeft < 0 ? null : daysLeft;
}

/**
 * The activities that count toward `challenge`, each with the `value` that it contributes.
 * @param {object} challenge
 * @param {object[]} activities Of the challenge's month.
 * @param {Record<string, number>} [routeCoverages] For a route challenge, percentages by activity id.
 */
export function listContributions(challenge, activities, routeCoverages) {
  const getValue =
    challenge.kind === 'route'
      ? activity => routeCoverages[activity.id] ?? 0
      : METRIC_GETTERS[challenge.metric];
  return activities
    .map(activity => ({ ...activity, value: getValue(activity) }))
    .filter(contribution => contribution.value > 0);
}

/** A rally sums its contributions; a sprint and a route challenge take the best one. */
export function computeChallengeValue(challenge, contributions) {
  const aggregate = challenge.kind === 'rally' ? sum : max;
  const value = aggregate(contributions, contribution => contribution.value) ?? 0;
  return round(value, VALUE_DECIMAL_COUNT);
}
