import { randomUUID } from 'node:crypto';
import { insertChallenge } from '../../repositories/challengeRepository.js';
import { enqueueChallengeBackfill } from './challengeBackfill.js';
import { resolveChallengeTerms } from './challengeTerms.js';

/** Stores a challenge, or with `input.originId` a copy of one, and resolves to its id. */
export async function addChallenge(transaction, { input, now }) {
  const { originId = randomUUID(), repeatsMonthly = false } = input;
  const terms = await resolveChallengeTerms(transaction, { input, now });
  const challenge = await insertChallenge(transaction, {
    ...input,
    ...terms,
    originId,
    repeatsMonthly,
  });
  await enqueueChallengeBackfill(transaction, { challenge, now });
  return challenge.id;
}
