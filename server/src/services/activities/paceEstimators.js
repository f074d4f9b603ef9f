import { createPaceEstimator } from '../../domain/expectedPace.js';
import { findForecastActivities } from '../../repositories/forecastInputRepository.js';

/** Resolves to a Map from each of `userIds` to that rider's `estimatePace(route)`. */
export async function loadPaceEstimators(database, { userIds, now }) {
  const activitiesByUserId = await findForecastActivities(database, userIds);
  return new Map(
    userIds.map(userId => [
      userId,
      createPaceEstimator({ activities: activitiesByUserId.get(userId) ?? [], now }),
    ]),
  );
}

export async function loadPaceEstimator(database, { userId, now }) {
  const estimatorsByUserId = await loadPaceEstimators(database, { userIds: [userId], now });
  return estimatorsByUserId.get(userId);
}
