import { group } from 'd3-array';
import { uniq } from 'es-toolkit';
import { createPaceEstimator } from '../../domain/expectedPace.js';
import { listForecastActivities } from '../../repositories/activityRepository.js';

/** Resolves to a Map from each of `userIds` to that rider's `estimatePace(route)`. */
export async function loadPaceEstimators(database, { userIds, now }) {
  const uniqueUserIds = uniq(userIds);
  const rows = await listForecastActivities(database, uniqueUserIds);
  const activitiesByUserId = group(rows, row => row.ownerId);
  return new Map(
    uniqueUserIds.map(userId => [
      userId,
      createPaceEstimator({ activities: activitiesByUserId.get(userId) ?? [], now }),
    ]),
  );
}

export async function loadPaceEstimator(database, { userId, now }) {
  const estimatorsByUserId = await loadPaceEstimators(database, { userIds: [userId], now });
  return estimatorsByUserId.get(userId);
}
