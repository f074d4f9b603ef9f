import { createPaceEstimator } from '../../domain/expectedPace.js';
import { findRouteCellIds } from '../../repositories/cellIdRepository.js';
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

/** Resolves to the rider's expected pace on each of the stored `routes`, in their order. */
export async function estimateRoutePaces(database, { userId, routes, now }) {
  const estimatorsByUserId = await loadPaceEstimators(database, { userIds: [userId], now });
  const estimatePace = estimatorsByUserId.get(userId);
  const routeIds = routes.map(route => route.id);
  const cellIdsByRouteId = await findRouteCellIds(database, routeIds);
  return routes.map(route => estimatePace({ ...route, cellIds: cellIdsByRouteId.get(route.id) }));
}
