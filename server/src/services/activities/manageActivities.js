import { buildPage } from '../../domain/page.js';
import { HttpError } from '../../HttpError.js';
import {
  deleteActivityRow,
  findActivity,
  listActivityRows,
  updateActivityExclusion,
} from '../../repositories/activityRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { recomputeRiderProgress } from './recomputeRiderProgress.js';
import { refreshFitnessProfiles } from './refreshFitnessProfiles.js';

export async function listActivities(database, { userId, kind, cursor, limit }) {
  const rows = await listActivityRows(database, { userId, kind, cursor, rowCount: limit + 1 });
  return buildPage(rows, { limit, getCursor: ({ startedAt, id }) => ({ startedAt, id }) });
}

/** An activity is visible to its owner only; for anyone else it does not exist. */
export async function getActivity(database, { activityId, userId }) {
  return requireActivity(await findActivity(database, { activityId, userId }));
}

export async function updateActivity(transaction, { activityId, userId, changes, now }) {
  const activity = requireActivity(
    await updateActivityExclusion(transaction, { activityId, userId, ...changes }),
  );
  // An activity that is left out of matching still counts for challenges and battles.
  await lockProfile(transaction, userId);
  await refreshFitnessProfiles(transaction, { userIds: [userId], now });
  return activity;
}

export async function deleteActivity(transaction, { activityId, userId, now }) {
  const activity = requireActivity(await deleteActivityRow(transaction, { activityId, userId }));
  await recomputeRiderProgress(transaction, { userId, activity, now });
}

function requireActivity(activity) {
  if (!activity) {
    throw new HttpError(404, 'ACTIVITY_NOT_FOUND');
  }
  return activity;
}
