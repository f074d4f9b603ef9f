import { uniqWith } from 'es-toolkit';
import {
  getPreviousMonth,
  hasSameGoal,
  isDuplicateChallenge,
  listLiveMonths,
  MAX_CHALLENGES_PER_MONTH,
} from '../../domain/challengeRules.js';
import {
  listMonthChallenges,
  listRepeatingChallenges,
  lockChallengePlanning,
} from '../../repositories/challengePlanningRepository.js';
import { listAdminChallengeRows } from '../../repositories/challengeRepository.js';
import { addChallenge } from './addChallenge.js';
import { findChallengeRoute } from './challengeTerms.js';

export async function copyPreviousMonth(transaction, { month, now }) {
  await lockChallengePlanning(transaction);
  const sources = await listAdminChallengeRows(transaction, getPreviousMonth(month));
  const copiedCount = await copyChallenges(transaction, { sources, month, now });
  return { copiedCount, skippedCount: sources.length - copiedCount };
}

/** Copies each challenge that repeats monthly into the live months that lack it. */
export async function repeatChallenges(transaction, { now }) {
  await lockChallengePlanning(transaction);
  for (const month of listLiveMonths(now)) {
    const sources = await listRepeatingChallenges(transaction, { beforeMonth: month });
    await copyChallenges(transaction, { sources, month, now });
  }
}

/**
 * Resolves to the number of `sources` copied into `month`. It skips duplicates, routes that can no
 * longer carry a challenge, and sources over the month's limit. The caller holds the planning lock.
 */
export async function copyChallenges(transaction, { sources, month, now }) {
  const storedChallenges = await listMonthChallenges(transaction, month);
  // Two sources can share a goal: a copy that was renamed in 1.1.0 has an origin of its own.
  const newSources = uniqWith(sources, hasSameGoal).filter(
    source => !storedChallenges.some(stored => isDuplicateChallenge(source, stored)),
  );
  const listedCount = storedChallenges.filter(({ archivedAt }) => !archivedAt).length;
  let copiedCount = 0;
  for (const source of newSources) {
    const isValid = !source.routeId || (await findChallengeRoute(transaction, source.routeId));
    if (isValid && listedCount + copiedCount < MAX_CHALLENGES_PER_MONTH) {
      await addChallenge(transaction, { input: { ...source, month }, now });
      copiedCount += 1;
    }
  }
  return copiedCount;
}
