import { enqueueJob } from '../../database/jobQueue.js';
import { createPaceEstimator } from '../../domain/expectedPace.js';
import { findRouteCellIds } from '../../repositories/cellIdRepository.js';
import { listForecastActivitiesAt } from '../../repositories/forecastInputRepository.js';
import { listJoinedParticipantIds } from '../../repositories/rideParticipantRepository.js';
import { lockRide } from '../../repositories/rideRepository.js';
import { updateExpectedPace } from '../../repositories/rideResultRepository.js';

/** Queues `storeExpectedPaces` for the ride's start, replacing a queued job. */
export function scheduleExpectedPaces(transaction, ride) {
  return enqueueJob(transaction, {
    name: 'storeExpectedPaces',
    payload: { rideId: ride.id },
    runAt: ride.startAt,
    jobKey: `storeExpectedPaces:${ride.id}`,
  });
}

/** Stores each joined rider's forecast, so that editing or deleting an activity cannot change it. */
export async function storeExpectedPaces(transaction, { rideId }) {
  const ride = await lockRide(transaction, rideId);
  if (!ride || ride.cancelledAt) {
    return;
  }
  for (const userId of await listJoinedParticipantIds(transaction, rideId)) {
    const expectedPace = await estimatePaceAtStart(transaction, { ride, userId });
    await updateExpectedPace(transaction, { rideId, userId, expectedPace });
  }
}

/** The forecast as of the ride's start, so that the ride's own activity has no part in it. */
export async function estimatePaceAtStart(database, { ride, userId }) {
  const activities = await listForecastActivitiesAt(database, { userId, instant: ride.startAt });
  const cellIdsByRouteId = await findRouteCellIds(database, [ride.routeId]);
  const estimatePace = createPaceEstimator({ activities, now: ride.startAt });
  return estimatePace({ ...ride, cellIds: cellIdsByRouteId.get(ride.routeId) });
}
