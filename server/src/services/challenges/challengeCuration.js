import { omit } from 'es-toolkit';
import { getPreviousMonth } from '../../domain/challengeRules.js';
import { HttpError } from '../../HttpError.js';
import {
  archiveChallenge,
  deleteChallengeRow,
  findAdminChallenge,
  insertChallenge,
  listAdminChallengeRows,
  lockChallenge,
  lockChallengePlanning,
  updateChallengeRow,
} from '../../repositories/challengeRepository.js';
import { deleteRoute } from '../../repositories/routeRepository.js';
import { enqueueChallengeBackfill } from './challengeBackfill.js';
import { findChallengeRoute, resolveChallengeTerms } from './challengeTerms.js';
import { presentAdminChallenge } from './presentChallenge.js';

// A month's challenges are listed on one page, and all are evaluated for every saved activity.
const MAX_CHALLENGES_PER_MONTH = 100;
const FROZEN_FIELDS = ['kind', 'month', 'metric', 'target', 'routeId', 'basePoints', 'difficulty'];

export async function listAdminChallenges(database, month) {
  const challenges = await listAdminChallengeRows(database, month);
  return { items: challenges.map(presentAdminChallenge), nextCursor: null };
}

export async function getAdminChallenge(database, challengeId) {
  return presentAdminChallenge(await loadChallenge(database, challengeId));
}

export async function createChallenge(transaction, { input, now }) {
  await lockChallengePlanning(transaction);
  await assertMonthBelowLimit(transaction, input.month);
  const terms = await resolveChallengeTerms(transaction, { input, now });
  const { id: challengeId } = await insertChallenge(transaction, { ...input, ...terms });
  return publishRevision(transaction, { challengeId, now });
}

export async function editChallenge(transaction, { challengeId, changes, now }) {
  await lockChallengePlanning(transaction);
  await lockChallenge(transaction, challengeId);
  const challenge = await loadChallenge(transaction, challengeId);
  if (challenge.awardCount > 0) {
    assertTermsUnchanged(challenge, changes);
    await updateChallengeRow(transaction, { ...challenge, ...changes });
  } else {
    await replaceTerms(transaction, { challenge, changes, now });
  }
  return publishRevision(transaction, { challengeId, now });
}

/** An awarded challenge is archived, because badges and the ledger refer to it. */
export async function deleteChallenge(transaction, { challengeId, now }) {
  await lockChallenge(transaction, challengeId);
  const challenge = await loadChallenge(transaction, challengeId);
  if (challenge.awardCount > 0) {
    await archiveChallenge(transaction, { challengeId, now });
    return;
  }
  await deleteChallengeRow(transaction, challengeId);
  await deleteRoute(transaction, challenge.routeCopyId);
}

/** Skips a title that `month` already has, and a route that can no longer carry a challenge. */
export async function copyPreviousMonth(transaction, { month, now }) {
  await lockChallengePlanning(transaction);
  const sources = await listAdminChallengeRows(transaction, getPreviousMonth(month));
  const existingChallenges = await listAdminChallengeRows(transaction, month);
  let copiedCount = 0;
  for (const source of sources) {
    const isDuplicate = existingChallenges.some(({ title }) => title === source.title);
    const isValid = !source.routeId || (await findChallengeRoute(transaction, source.routeId));
    if (isValid && !isDuplicate) {
      await createChallenge(transaction, { input: { ...source, month }, now });
      copiedCount += 1;
    }
  }
  return { copiedCount, skippedCount: sources.length - copiedCount };
}

async function loadChallenge(database, challengeId) {
  const challenge = await findAdminChallenge(database, challengeId);
  if (!challenge) {
    throw new HttpError(404, 'CHALLENGE_NOT_FOUND');
  }
  return challenge;
}

async function publishRevision(transaction, { challengeId, now }) {
  const challenge = await loadChallenge(transaction, challengeId);
  await enqueueChallengeBackfill(transaction, { challenge, now });
  return presentAdminChallenge(challenge);
}

async function replaceTerms(transaction, { challenge, changes, now }) {
  // A route challenge's target is a percentage, which must not become a distance.
  const derivedFields = challenge.kind === 'route' ? ['metric', 'target', 'difficulty'] : [];
  const input = { ...omit(challenge, derivedFields), ...changes };
  if (input.month !== challenge.month) {
    await assertMonthBelowLimit(transaction, input.month);
  }
  const terms = await resolveChallengeTerms(transaction, { input, now });
  await updateChallengeRow(transaction, { ...input, ...terms });
  await deleteRoute(transaction, challenge.routeCopyId);
}

function assertTermsUnchanged(challenge, changes) {
  const field = FROZEN_FIELDS.find(name => name in changes && changes[name] !== challenge[name]);
  if (field) {
    throw new HttpError(409, 'CHALLENGE_FROZEN', { field });
  }
}

async function assertMonthBelowLimit(transaction, month) {
  const challenges = await listAdminChallengeRows(transaction, month);
  if (challenges.length >= MAX_CHALLENGES_PER_MONTH) {
    throw new HttpError(409, 'TOO_MANY_CHALLENGES', {
      values: { maxCount: MAX_CHALLENGES_PER_MONTH },
      field: 'month',
    });
  }
}
