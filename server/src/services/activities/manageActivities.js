import { buildPage } from '../../domain/page.js';
import { findTrackGaps } from '../../domain/routeGaps.js';
import { HttpError, requireRecord } from '../../HttpError.js';
import {
  deleteActivityRow,
  findActivity,
  findManualEntry,
  listActivityRows,
  updateActivityExclusion,
} from '../../repositories/activityRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { buildActivity } from './buildActivity.js';
import { presentActivity } from './presentActivity.js';
import { recomputeRiderProgress } from './recomputeRiderProgress.js';
import { refreshFitnessProfiles } from './refreshFitnessProfiles.js';
import { replaceActivities } from './replaceActivities.js';

export async function listActivities(database, { userId, kind, cursor, limit }) {
  const rows = await listActivityRows(database, { userId, kind, cursor, rowCount: limit + 1 });
  return buildPage(rows.map(presentActivity), {
    limit,
    getCursor: ({ startedAt, id }) => ({ startedAt, id }),
  });
}

/** Throws 404 unless the rider owns the activity. */
export async function getActivity(database, { activityId, userId }) {
  const row = await findActivity(database, { activityId, userId });
  const { riddenPolylines, ...activity } = requireRecord(row, 'ACTIVITY_NOT_FOUND');
  const straightRanges = riddenPolylines ? findTrackGaps({ ...activity, riddenPolylines }) : [];
  return { ...presentActivity(activity), straightRanges };
}

export async function updateActivity(transaction, { activityId, userId, changes, now }) {
  const { isExcludedFromMatching, ...entryChanges } = changes;
  await lockProfile(transaction, userId);
  if (isExcludedFromMatching !== undefined) {
    // An activity that is left out of matching still counts for challenges and battles.
    await updateActivityExclusion(transaction, { activityId, userId, isExcludedFromMatching });
    await refreshFitnessProfiles(transaction, { userIds: [userId], now });
  }
  const activity = await getActivity(transaction, { activityId, userId });
  if (Object.keys(entryChanges).length === 0) {
    return activity;
  }
  const edit = { activityId, userId, changes: entryChanges, now };
  return { ...activity, ...(await editManualEntry(transaction, edit)) };
}

async function editManualEntry(transaction, { activityId, userId, changes, now }) {
  const entry = await findManualEntry(transaction, { activityId, userId });
  if (!entry) {
    throw new HttpError(409, 'RECORDING_NOT_EDITABLE');
  }
  const newActivity = buildActivity({
    user: { id: userId, timeZone: entry.timeZone },
    input: { ...entry, ...changes },
    now,
  });
  const replacedActivities = [entry];
  const activity = await replaceActivities(transaction, { newActivity, replacedActivities });
  const change = { userId, activity, replacedActivities, now };
  return { ...activity, progress: await recomputeRiderProgress(transaction, change) };
}

export async function deleteActivity(transaction, { activityId, userId, now }) {
  const activity = await deleteActivityRow(transaction, { activityId, userId });
  requireRecord(activity, 'ACTIVITY_NOT_FOUND');
  await recomputeRiderProgress(transaction, { userId, activity, now });
}
