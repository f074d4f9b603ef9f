import { enqueueJob } from '../../database/jobQueue.js';
import { listCandidateRiderIds } from '../../repositories/challengeActivityRepository.js';
import { findAdminChallenge } from '../../repositories/challengeRepository.js';
import { refreshRiderChallenges } from './evaluateChallenges.js';

export const BACKFILL_BATCH_SIZE = 100;

/** Queues the evaluation of a new or edited challenge for riders who already meet its target. */
export function enqueueChallengeBackfill(database, { challenge, afterUserId = null, now }) {
  const { id: challengeId, revision } = challenge;
  return enqueueJob(database, {
    name: 'backfillChallenge',
    payload: { challengeId, revision, afterUserId },
    jobKey: `backfillChallenge:${challengeId}:${revision}:${afterUserId}`,
    runAt: now,
  });
}

/** Evaluates one batch of riders and queues the next, so that other jobs run in between. */
export async function backfillChallenge(database, { challengeId, revision, afterUserId, now }) {
  const challenge = await findAdminChallenge(database, challengeId);
  // A later revision has its own backfill job.
  if (challenge?.revision !== revision) {
    return;
  }
  const userIds = await listCandidateRiderIds(database, {
    challenge,
    afterUserId,
    rowCount: BACKFILL_BATCH_SIZE,
  });
  for (const userId of userIds) {
    await refreshRiderChallenges(database, { userId, month: challenge.month, now });
  }
  if (userIds.length === BACKFILL_BATCH_SIZE) {
    await enqueueChallengeBackfill(database, { challenge, afterUserId: userIds.at(-1), now });
  }
}
