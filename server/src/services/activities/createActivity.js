import { HttpError } from '../../HttpError.js';
import {
  insertActivity,
  listOverlappingRecordings,
} from '../../repositories/activityRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { buildActivity } from './buildActivity.js';
import { recomputeRiderProgress } from './recomputeRiderProgress.js';

const DUPLICATE_OVERLAP_RATIO = 0.8;

export async function createActivity(transaction, { user, input, now }) {
  const newActivity = buildActivity({ user, input, now });
  // Taken before the duplicate check, so that of two concurrent uploads one sees the other.
  const { deletedAt } = await lockProfile(transaction, user.id);
  if (deletedAt) {
    throw new HttpError(401, 'UNAUTHENTICATED');
  }
  if (input.source !== 'manual' && (await isDuplicateRecording(transaction, newActivity))) {
    throw new HttpError(409, 'DUPLICATE_ACTIVITY');
  }
  await assertWithinQuota(transaction, QUOTAS.activities, { userId: user.id });
  const activity = await insertActivity(transaction, newActivity);
  const progress = await recomputeRiderProgress(transaction, { userId: user.id, activity, now });
  return { ...activity, progress };
}

async function isDuplicateRecording(transaction, { ownerId, startedAt, endedAt }) {
  const recordings = await listOverlappingRecordings(transaction, {
    userId: ownerId,
    startedAt,
    endedAt,
  });
  return recordings.some(other => {
    const overlapMs = Math.min(endedAt, other.endedAt) - Math.max(startedAt, other.startedAt);
    const shorterDurationMs = Math.min(endedAt - startedAt, other.endedAt - other.startedAt);
    return overlapMs >= DUPLICATE_OVERLAP_RATIO * shorterDurationMs;
  });
}
