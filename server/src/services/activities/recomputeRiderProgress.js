import { greatest } from 'd3-array';
import { uniqBy } from 'es-toolkit';
import { getMonthKey } from '../../domain/monthKey.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { recomputeBattles } from '../battles/battleProgress.js';
import { recomputeChallenges } from '../challenges/evaluateChallenges.js';
import { refreshFitnessProfiles } from './refreshFitnessProfiles.js';

/**
 * Recomputes everything that is derived from a rider's activities, and resolves to the changes.
 * Call it after every insertion, update and deletion of an activity.
 * @param {object} transaction
 * @param {object} change
 * @param {string} change.userId
 * @param {object} change.activity The activity that was added, changed or deleted.
 * @param {object[]} [change.replacedActivities] The stored rows that `activity` replaced.
 * @param {Date} change.now
 */
export async function recomputeRiderProgress(transaction, change) {
  const { userId, activity, replacedActivities = [], now } = change;
  // Without the lock, two concurrent imports would each recompute without the other's activity.
  const user = await lockProfile(transaction, userId);
  const fitness = await recomputeFitness(transaction, change);

  const activities = [activity, ...replacedActivities];
  const challenges = [];
  for (const monthActivity of uniqBy(activities, getActivityMonth)) {
    challenges.push(
      ...(await recomputeChallenges(transaction, { user, activity: monthActivity, now })),
    );
  }
  // Each open battle that holds one of the activities had begun by the latest one's start.
  const latestActivity = greatest(activities, ({ startedAt }) => startedAt);
  const battles = await recomputeBattles(transaction, { userId, activity: latestActivity, now });
  return { fitness, challenges, battles };
}

function getActivityMonth({ startedAt, timeZone }) {
  return getMonthKey(startedAt, timeZone);
}

async function recomputeFitness(transaction, { userId, now }) {
  const previousProfile = await findFitnessProfile(transaction, userId);
  await refreshFitnessProfiles(transaction, { userIds: [userId], now });
  const profile = await findFitnessProfile(transaction, userId);
  return {
    previousSpeedKmh: previousProfile?.ftpProxySpeedKmh ?? null,
    speedKmh: profile?.ftpProxySpeedKmh ?? null,
  };
}
