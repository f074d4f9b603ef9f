import { HttpError } from '../../HttpError.js';
import { insertActivity } from '../../repositories/activityRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { buildActivity } from './buildActivity.js';
import { presentActivity } from './presentActivity.js';
import { recomputeRiderProgress } from './recomputeRiderProgress.js';
import { listRecordingsOfRide, reconcileRecording } from './reconcileRecording.js';
import { replaceActivities } from './replaceActivities.js';

export async function createActivity(transaction, request) {
  const { user, input, now } = request;
  // Taken before the duplicate check, so that of two concurrent uploads one sees the other.
  const { deletedAt } = await lockProfile(transaction, user.id);
  if (deletedAt) {
    throw new HttpError(401, 'UNAUTHENTICATED');
  }
  const { newActivity, outcome, replacedActivities } =
    input.source === 'manual'
      ? { newActivity: buildActivity(request), outcome: 'created', replacedActivities: [] }
      : await prepareRecording(transaction, request);
  const activity =
    replacedActivities.length > 0
      ? await replaceActivities(transaction, { newActivity, replacedActivities })
      : await addActivity(transaction, newActivity);
  const change = { userId: user.id, activity, replacedActivities, now };
  const progress = await recomputeRiderProgress(transaction, change);
  return { ...presentActivity(activity), outcome, progress };
}

async function prepareRecording(transaction, request) {
  const { onManualMatch = 'keep', ...input } = request.input;
  const storedRecordings = await listRecordingsOfRide(transaction, buildActivity(request));
  // A stored ride type may have come from an archive's index, which the file alone lacks.
  const { rideType } = [input, ...storedRecordings].find(hasSpecialRideType) ?? input;
  const recording = buildActivity({ ...request, input: { ...input, rideType } });
  return {
    newActivity: recording,
    ...(await reconcileRecording(transaction, { recording, storedRecordings, onManualMatch })),
  };
}

function hasSpecialRideType({ rideType }) {
  return rideType !== 'standard';
}

async function addActivity(transaction, newActivity) {
  await assertWithinQuota(transaction, QUOTAS.activities, { userId: newActivity.ownerId });
  return insertActivity(transaction, newActivity);
}
