import { omit, pick } from 'es-toolkit';
import { MAX_CHALLENGES_PER_MONTH } from '../../domain/challengeRules.js';
import { HttpError, requireRecord } from '../../HttpError.js';
import {
  listMonthChallenges,
  lockChallengePlanning,
  updateRepetition,
} from '../../repositories/challengePlanningRepository.js';
import {
  archiveChallenge,
  findAdminChallenge,
  listAdminChallengeRows,
  lockChallenge,
  updateChallengeRow,
} from '../../repositories/challengeRepository.js';
import { deleteRoute } from '../../repositories/routeRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { addChallenge } from './addChallenge.js';
import { enqueueChallengeBackfill } from './challengeBackfill.js';
import { repeatChallenges } from './challengeCopies.js';
import { findChallengeRoute, resolveChallengeTerms } from './challengeTerms.js';
import { presentAdminChallenge } from './presentChallenge.js';

const TITLE_FIELDS = ['title', 'titleJa'];
const ROUTE_DERIVED_FIELDS = ['metric', 'target', 'difficulty'];
const FROZEN_FIELDS = ['kind', 'month', 'metric', 'target', 'routeId', 'basePoints', 'difficulty'];

export async function listAdminChallenges(database, month) {
  const challenges = await listAdminChallengeRows(database, month);
  return { items: challenges.map(presentAdminChallenge), nextCursor: null };
}

export async function getAdminChallenge(database, challengeId) {
  return presentAdminChallenge(await loadChallenge(database, challengeId));
}

export async function createChallenge(transaction, { input, now }) {
  assertAcceptableText(pick(input, TITLE_FIELDS));
  await lockChallengePlanning(transaction);
  await assertMonthBelowLimit(transaction, input.month);
  const challengeId = await addChallenge(transaction, { input, now });
  await repeatChallenges(transaction, { now });
  return getAdminChallenge(transaction, challengeId);
}

export async function editChallenge(transaction, { challengeId, changes, now }) {
  const challenge = await loadLockedChallenge(transaction, challengeId);
  assertAcceptableText(pick(changes, TITLE_FIELDS), pick(challenge, TITLE_FIELDS));
  if (challenge.awardCount > 0) {
    assertTermsUnchanged(challenge, changes);
    await updateChallengeRow(transaction, { ...challenge, ...changes });
  } else {
    await replaceTerms(transaction, { challenge, changes, now });
  }
  await updateRepetition(transaction, { ...challenge, ...changes });
  await repeatChallenges(transaction, { now });
  const editedChallenge = await loadChallenge(transaction, challengeId);
  await enqueueChallengeBackfill(transaction, { challenge: editedChallenge, now });
  return presentAdminChallenge(editedChallenge);
}

/** The row is archived: badges and the ledger refer to it, and it prevents a second copy. */
export async function deleteChallenge(transaction, { challengeId, now }) {
  const { originId } = await loadLockedChallenge(transaction, challengeId);
  await archiveChallenge(transaction, { challengeId, now });
  await updateRepetition(transaction, { originId, repeatsMonthly: false });
}

async function loadChallenge(database, challengeId) {
  return requireRecord(await findAdminChallenge(database, challengeId), 'CHALLENGE_NOT_FOUND');
}

async function loadLockedChallenge(transaction, challengeId) {
  await lockChallengePlanning(transaction);
  await lockChallenge(transaction, challengeId);
  return loadChallenge(transaction, challengeId);
}

async function replaceTerms(transaction, { challenge, changes, now }) {
  // A route challenge's target is a percentage, which must not become a distance.
  const derivedFields = challenge.kind === 'route' ? ROUTE_DERIVED_FIELDS : [];
  const input = { ...omit(challenge, derivedFields), ...changes };
  if (input.month !== challenge.month) {
    await assertMonthBelowLimit(transaction, input.month);
    await assertNoCopyInMonth(transaction, input);
  }
  if (await shouldKeepRouteCopy(transaction, { challenge, changes })) {
    await updateChallengeRow(transaction, { ...challenge, ...omit(changes, derivedFields) });
    return;
  }
  const terms = await resolveChallengeTerms(transaction, { input, now });
  await updateChallengeRow(transaction, { ...input, ...terms });
  await deleteRoute(transaction, challenge.routeCopyId);
}

/** Sending the unchanged `routeId` renews the copy, unless that route cannot carry a challenge. */
async function shouldKeepRouteCopy(transaction, { challenge, changes }) {
  const { kind, routeId } = { ...challenge, ...changes };
  if (challenge.kind !== 'route' || kind !== 'route' || routeId !== challenge.routeId) {
    return false;
  }
  return !changes.routeId || !(await findChallengeRoute(transaction, routeId));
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

async function assertNoCopyInMonth(transaction, { originId, month }) {
  const challenges = await listMonthChallenges(transaction, month);
  if (challenges.some(challenge => challenge.originId === originId)) {
    throw new HttpError(409, 'CHALLENGE_ALREADY_IN_MONTH', { field: 'month' });
  }
}
