import { moment } from '../../src/i18n/moment';

/** A 200 km rally of the current month in Tokyo. `value` and `completedAt` are its progress. */
export function buildChallenge({ value = 0, completedAt = null, ...fields } = {}) {
  return { ...buildChallengeSummary(fields), progress: { value, completedAt } };
}

export function buildAdminChallenge(fields) {
  return buildChallengeSummary({ basePoints: 50, ...fields });
}

export function buildRouteChallenge(fields) {
  const routeFields = { routeId: crypto.randomUUID(), routeName: 'Minoh Hills' };
  return buildChallenge({
    title: 'Forest climb',
    kind: 'route',
    target: 90,
    ...routeFields,
    ...fields,
  });
}

function buildChallengeSummary(fields) {
  return {
    id: crypto.randomUUID(),
    title: 'New Year 200',
    kind: 'rally',
    month: moment.tz('Asia/Tokyo').format('YYYY-MM'),
    metric: 'distance',
    target: 200,
    points: 50,
    difficulty: 1,
    ...fields,
  };
}
