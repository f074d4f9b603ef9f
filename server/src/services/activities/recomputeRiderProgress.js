import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { recomputeBattles } from '../battles/battleProgress.js';
import { recomputeChallenges } from '../challenges/evaluateChallenges.js';
import { refreshFitnessProfiles } from './refreshFitnessProfiles.js';

/**
 * Brings everything that is derived from a rider's activities up to date, and resolves to what
 * changed. Every addition and deletion of an activity ends here.
 * @param {object} transaction
 * @param {object} change
 * @param {string} change.userId
 * @param {object} change.activity The activity that was added or deleted.
 * @param {Date} change.now
 */
export async function recomputeRiderProgress(transaction, change) {
  // Without the lock, two concurrent imports would each recompute without the other's activity.
  const user = await lockProfile(transaction, change.userId);
  return {
    fitness: await recomputeFitness(transaction, change),
    challenges: await recomputeChallenges(transaction, { ...change, user }),
    battles: await recomputeBattles(transaction, change),
  };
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
