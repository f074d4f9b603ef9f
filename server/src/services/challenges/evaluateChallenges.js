import { partition } from 'es-toolkit';
import {
  computeChallengeValue,
  getSubmissionDeadline,
  listContributions,
} from '../../domain/challengeRules.js';
import { getMonthKey } from '../../domain/monthKey.js';
import { defineNotificationKind } from '../../domain/notificationKinds.js';
import { listMonthActivities } from '../../repositories/challengeActivityRepository.js';
import {
  listRiderChallengesById,
  markProgressStale,
  upsertChallengeProgress,
} from '../../repositories/challengeProgressRepository.js';
import { shareLockChallenges } from '../../repositories/challengeRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { isCuratedRegion } from '../curatedRegion.js';
import { awardChallengePoints } from '../ledger.js';
import { createNotification } from '../notifications/createNotification.js';
import { presentChallenge } from './presentChallenge.js';
import { measureRouteCoverages } from './routeAttempts.js';

const CHALLENGE_COMPLETED = defineNotificationKind({
  name: 'challenge_completed',
  category: 'challenges',
  subjectType: 'challenge',
});

export function isChallengeAvailable(challenge, user) {
  return challenge.kind !== 'route' || isCuratedRegion(user);
}

/** The rider's activities of `month` that were saved before its deadline, oldest first. */
export async function listEligibleActivities(database, { userId, month }) {
  const activities = await listMonthActivities(database, { userId, month });
  return activities.filter(activity => activity.createdAt < getSubmissionDeadline(activity));
}

/** Resolves to the challenges that `activity` advanced or completed. */
export async function recomputeChallenges(transaction, { user, activity, now }) {
  const { startedAt, timeZone } = activity;
  const month = getMonthKey(startedAt, timeZone);
  // An activity that was saved in time can still be edited or replaced after the deadline.
  const isLate = now >= getSubmissionDeadline({ month, timeZone });
  const challenges = await evaluateChallenges(transaction, { user, month, isLate, now });
  return challenges.flatMap(challenge => {
    const { contributions, value, completedAt, isNewlyCompleted } = challenge;
    const otherContributions = contributions.filter(({ id }) => id !== activity.id);
    const previousValue = computeChallengeValue(challenge, otherContributions);
    const hasAdvanced = completedAt === null && value > previousValue;
    return hasAdvanced || isNewlyCompleted
      ? { ...presentChallenge(challenge, user.language), previousValue, isNewlyCompleted }
      : [];
  });
}

/** `evaluateChallenges` in a transaction of its own. */
export function refreshRiderChallenges(database, { userId, month, now }) {
  return database.runTransaction(async transaction => {
    const user = await lockProfile(transaction, userId);
    return user.deletedAt ? [] : evaluateChallenges(transaction, { user, month, now });
  });
}

/**
 * Recomputes the rider's progress in the challenges of `month`, awards the completed ones, and
 * resolves to those available to the rider. The caller holds the lock on the rider's profile.
 */
async function evaluateChallenges(transaction, { user, month, isLate, now }) {
  const userId = user.id;
  const challenges = await lockAvailableChallenges(transaction, { user, month });
  if (challenges.length === 0) {
    return [];
  }
  const activities = await listEligibleActivities(transaction, { userId, month });
  const measuredChallenges = [];
  for (const challenge of challenges) {
    measuredChallenges.push(await measureProgress(transaction, { userId, challenge, activities }));
  }
  return saveProgress(transaction, { userId, challenges: measuredChallenges, isLate, now });
}

async function lockAvailableChallenges(transaction, { user, month }) {
  // Without the lock, an edit could change the terms while the first award is being paid.
  const challengeIds = await shareLockChallenges(transaction, month);
  const [availableChallenges, unavailableChallenges] = partition(
    await listRiderChallengesById(transaction, { userId: user.id, challengeIds }),
    challenge => isChallengeAvailable(challenge, user),
  );
  // These miss the current change, and must be evaluated if the rider's country becomes JP again.
  const staleIds = unavailableChallenges.filter(row => row.evaluatedRevision).map(row => row.id);
  if (staleIds.length > 0) {
    await markProgressStale(transaction, { userId: user.id, challengeIds: staleIds });
  }
  return availableChallenges;
}

/** Resolves to `challenge` with the `contributions`, `value` and `routeCoverages` of `activities`. */
export async function measureProgress(database, { userId, challenge, activities }) {
  const routeCoverages =
    challenge.kind === 'route'
      ? await measureRouteCoverages(database, { userId, challenge, activities })
      : {};
  const contributions = listContributions(challenge, activities, routeCoverages);
  const value = computeChallengeValue(challenge, contributions);
  return { ...challenge, contributions, value, routeCoverages };
}

/** Stores the results of `measureProgress` and, unless `isLate`, awards each reached target. */
export async function saveProgress(transaction, { userId, challenges, isLate = false, now }) {
  const results = challenges.map(challenge => {
    const isNewlyCompleted =
      !isLate && !challenge.completedAt && challenge.value >= challenge.target;
    const completedAt = isNewlyCompleted ? now : challenge.completedAt;
    return { ...challenge, completedAt, isNewlyCompleted };
  });
  await upsertChallengeProgress(transaction, { userId, challenges: results });
  for (const challenge of results.filter(result => result.isNewlyCompleted)) {
    await awardChallenge(transaction, { userId, challenge, now });
  }
  return results;
}

async function awardChallenge(transaction, { userId, challenge, now }) {
  const { id: challengeId, title, titleJa, points, month } = challenge;
  await awardChallengePoints(transaction, { userId, challengeId, points, month, now });
  await createNotification(transaction, {
    userId,
    kind: CHALLENGE_COMPLETED,
    subjectId: challengeId,
    values: { title, titleJa: titleJa ?? title, count: points },
    now,
  });
}
