import { maxBy, omit } from 'es-toolkit';
import {
  computeChallengeValue,
  countDaysLeft,
  getPreviousMonth,
  getSubmissionDeadline,
  listContributions,
} from '../../domain/challengeRules.js';
import { getMonthKey } from '../../domain/monthKey.js';
import { buildPage } from '../../domain/page.js';
import { HttpError } from '../../HttpError.js';
import {
  listBadgeRows,
  listRiderChallenges,
  listRiderChallengesById,
  sumBadges,
} from '../../repositories/challengeProgressRepository.js';
import { assertCuratedRegion } from '../curatedRegion.js';
import {
  isChallengeAvailable,
  listEligibleActivities,
  refreshRiderChallenges,
} from './evaluateChallenges.js';
import { presentChallenge } from './presentChallenge.js';
import { describeRouteAttempt } from './routeAttempts.js';

// A read evaluates stale progress itself, so it never waits for the job that follows an edit.
function isProgressStale(challenge) {
  return !challenge.archivedAt && challenge.evaluatedRevision !== challenge.revision;
}

function describeLateEntry({ timeZone, now }) {
  const month = getPreviousMonth(getMonthKey(now, timeZone));
  const closesAt = getSubmissionDeadline({ month, timeZone });
  return now < closesAt ? { month, closesAt } : null;
}

export async function listChallenges(database, { user, language, period, now }) {
  const { id: userId, timeZone } = user;
  const currentMonth = getMonthKey(now, timeZone);
  const month = period === 'previous' ? getPreviousMonth(currentMonth) : currentMonth;
  const rows = await listRiderChallenges(database, { userId, month });
  const storedChallenges = rows.filter(challenge => isChallengeAvailable(challenge, user));
  const challenges = storedChallenges.some(isProgressStale)
    ? await refreshRiderChallenges(database, { userId, month, now })
    : storedChallenges;
  return {
    items: challenges.map(challenge => presentChallenge(challenge, language)),
    nextCursor: null,
    month: currentMonth,
    daysLeft: countDaysLeft({ month: currentMonth, timeZone, now }),
    lateEntry: describeLateEntry({ timeZone, now }),
  };
}

/** An archived challenge is visible only to awarded riders, and a planned one from its month on. */
function isChallengeVisible(challenge, { user, now }) {
  if (challenge.archivedAt) {
    return challenge.completedAt !== null;
  }
  // An activity's time zone can put it in a month that has not begun in the profile's time zone.
  return challenge.month <= getMonthKey(now, user.timeZone) || challenge.evaluatedRevision !== null;
}

async function loadVisibleChallenge(database, { challengeId, user, now }) {
  const [challenge] = await listRiderChallengesById(database, {
    userId: user.id,
    challengeIds: [challengeId],
  });
  if (!challenge || !isChallengeVisible(challenge, { user, now })) {
    throw new HttpError(404, 'CHALLENGE_NOT_FOUND');
  }
  if (challenge.kind === 'route' && !challenge.completedAt) {
    assertCuratedRegion(user);
  }
  return challenge;
}

export async function getChallenge(database, { challengeId, user, language, now }) {
  const { id: userId, timeZone } = user;
  let challenge = await loadVisibleChallenge(database, { challengeId, user, now });
  const { month } = challenge;
  if (isProgressStale(challenge)) {
    await refreshRiderChallenges(database, { userId, month, now });
    challenge = await loadVisibleChallenge(database, { challengeId, user, now });
  }
  const activities = await listEligibleActivities(database, { userId, month });
  const contributions = listContributions(challenge, activities, challenge.routeCoverages);
  const bestActivityId = maxBy(contributions, contribution => contribution.value)?.id ?? null;
  // The stored value is not updated for an archived challenge, or for a route outside its region.
  const value = computeChallengeValue(challenge, contributions);
  const lateEntry = describeLateEntry({ timeZone, now });
  return {
    ...presentChallenge({ ...challenge, value }, language),
    basePoints: challenge.basePoints,
    daysLeft: countDaysLeft({ month, timeZone, now }),
    lateEntry: lateEntry?.month === month ? lateEntry : null,
    activities: contributions.map(activity => omit(activity, ['source', 'month', 'createdAt'])),
    route:
      challenge.kind === 'route'
        ? await describeRouteAttempt(database, { user, challenge, activityId: bestActivityId })
        : null,
  };
}

export async function listBadges(database, { userId, language, query: { cursor, limit } }) {
  const [rows, totals] = await Promise.all([
    listBadgeRows(database, { userId, cursor, rowCount: limit + 1 }),
    sumBadges(database, userId),
  ]);
  const page = buildPage(rows, {
    limit,
    getCursor: ({ month, sortIndex }) => ({ month, sortIndex }),
    presentRow: row => presentChallenge(row, language),
  });
  return { ...totals, ...page };
}
