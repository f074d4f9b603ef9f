import { MS_PER_DAY, MS_PER_SECOND } from '../../domain/units.js';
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
const MAX_STOPPED_TIME_MS = 7 * MS_PER_DAY;

export async function createActivity(transaction, { user, input, track, now }) {
  const newActivity = buildActivity({ user, input, track, now });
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

/**
 * A file that joins distant days, or whose clock jumped, can span years. It counts as lasting its
 * moving time, or every ride in between would be its duplicate.
 */
function getTimeSpan({ startedAt, endedAt, movingTimeS }) {
  const startMs = startedAt.getTime();
  const nonstopEndMs = startMs + movingTimeS * MS_PER_SECOND;
  const isContinuous = endedAt - nonstopEndMs <= MAX_STOPPED_TIME_MS;
  return { startMs, endMs: isContinuous ? endedAt.getTime() : nonstopEndMs };
}

async function isDuplicateRecording(transaction, recording) {
  const { ownerId: userId, startedAt, endedAt } = recording;
  const recordings = await listOverlappingRecordings(transaction, { userId, startedAt, endedAt });
  const { startMs, endMs } = getTimeSpan(recording);
  return recordings.map(getTimeSpan).some(other => {
    const overlapMs = Math.min(endMs, other.endMs) - Math.max(startMs, other.startMs);
    const shorterDurationMs = Math.min(endMs - startMs, other.endMs - other.startMs);
    return overlapMs >= DUPLICATE_OVERLAP_RATIO * shorterDurationMs;
  });
}
