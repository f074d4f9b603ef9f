import { readFile } from 'node:fs/promises';
import { listLiveMonths } from '../../domain/challengeRules.js';
import {
  listStoredOriginIds,
  lockChallengePlanning,
} from '../../repositories/challengePlanningRepository.js';
import { copyChallenges, repeatChallenges } from './challengeCopies.js';

const STARTER_FILE = new URL('../../../data/starterChallenges.json', import.meta.url);

/** Resolves to inputs of `addChallenge`, without `month`. */
export async function readStarterChallenges() {
  const challenges = JSON.parse(await readFile(STARTER_FILE, 'utf8'));
  return challenges.map(challenge => ({ ...challenge, repeatsMonthly: true }));
}

/** Adds each starter challenge once, so that a rerun preserves a curator's edits and deletions. */
export async function importStarterChallenges(transaction, now) {
  await lockChallengePlanning(transaction);
  const starters = await readStarterChallenges();
  const storedOriginIds = await listStoredOriginIds(transaction);
  const sources = starters.filter(({ originId }) => !storedOriginIds.includes(originId));
  const [month] = listLiveMonths(now);
  const addedCount = await copyChallenges(transaction, { sources, month, now });
  await repeatChallenges(transaction, { now });
  return { addedCount, skippedCount: starters.length - addedCount };
}
