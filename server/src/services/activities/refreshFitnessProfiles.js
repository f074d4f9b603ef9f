import { group } from 'd3-array';
import { computeFitnessProfile, computeNextChangeAt } from '../../domain/fitnessProfile.js';
import { listFitnessActivities } from '../../repositories/activityRepository.js';
import {
  deleteFitnessProfiles,
  lockRidersDueForRefresh,
  upsertFitnessProfiles,
} from '../../repositories/fitnessProfileRepository.js';
import { refreshForecastInputs } from '../../repositories/forecastInputRepository.js';
import { refreshSuggestibleRiders } from '../../repositories/similarRiderRepository.js';
import { loadPaceEstimators } from './paceEstimators.js';

// A batch holds its riders' locks, and occupies the event loop while it computes.
const BATCH_RIDER_COUNT = 100;

/** Stores the current fitness profile of each of `userIds`. The caller holds their profile locks. */
export async function refreshFitnessProfiles(transaction, { userIds, now }) {
  const rows = await listFitnessActivities(transaction, userIds);
  const activitiesByUserId = group(rows, row => row.ownerId);
  await refreshForecastInputs(transaction, userIds);
  const estimatorsByUserId = await loadPaceEstimators(transaction, { userIds, now });

  const profiles = [...activitiesByUserId].map(([ownerId, activities]) => {
    const profile = computeFitnessProfile({ activities, now });
    const estimatePace = estimatorsByUserId.get(ownerId);
    const flatRoute = { distanceKm: profile.typicalDistanceKm, elevationGainM: 0 };
    return {
      ...profile,
      ownerId,
      flatSpeedKmh: estimatePace(flatRoute).speedKmh,
      refreshAt: computeNextChangeAt({ activities, now }),
      updatedAt: now,
    };
  });
  await upsertFitnessProfiles(transaction, profiles);
  await deleteFitnessProfiles(
    transaction,
    userIds.filter(userId => !activitiesByUserId.has(userId)),
  );
  await refreshSuggestibleRiders(transaction, userIds);
}

/** Refreshes only the profiles whose `refreshAt` has passed. */
export async function refreshDueFitnessProfiles({ database, now }) {
  let refreshedCount;
  do {
    refreshedCount = await database.runTransaction(transaction => refreshBatch(transaction, now));
  } while (refreshedCount === BATCH_RIDER_COUNT);
}

async function refreshBatch(transaction, now) {
  const userIds = await lockRidersDueForRefresh(transaction, { now, rowCount: BATCH_RIDER_COUNT });
  await refreshFitnessProfiles(transaction, { userIds, now });
  return userIds.length;
}
