import { isExclusionOverridden } from '../../domain/activityExclusion.js';
import { deleteActivityRow, overwriteActivity } from '../../repositories/activityRepository.js';
import { deleteRouteCoverages } from '../../repositories/challengeProgressRepository.js';

/**
 * `newActivity` takes the id and the rider's matching choice of the first of `replacedActivities`.
 * It takes `createdAt` only within one month, so that it cannot enter a month that has closed.
 */
export async function replaceActivities(transaction, { newActivity, replacedActivities }) {
  const userId = newActivity.ownerId;
  const [stored, ...otherActivities] = replacedActivities;
  for (const { id } of otherActivities) {
    await deleteActivityRow(transaction, { activityId: id, userId });
  }
  await deleteRouteCoverages(transaction, { activityId: stored.id, userId });
  const { isExcludedFromMatching } = isExclusionOverridden(stored) ? stored : newActivity;
  const { createdAt } = stored.month === newActivity.month ? stored : newActivity;
  return overwriteActivity(transaction, {
    ...newActivity,
    id: stored.id,
    createdAt,
    isExcludedFromMatching,
  });
}
