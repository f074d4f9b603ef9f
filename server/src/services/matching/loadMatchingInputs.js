import { createPaceEstimator } from '../../domain/expectedPace.js';
import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { findForecastActivities } from '../../repositories/forecastInputRepository.js';

/** What the score and the forecast need. `fitness` is null for a rider without activities. */
export async function loadMatchingInputs(database, { userId, now }) {
  const [fitness, activitiesByUserId] = await Promise.all([
    findFitnessProfile(database, userId),
    findForecastActivities(database, [userId]),
  ]);
  const activities = activitiesByUserId.get(userId) ?? [];
  return { fitness, activities, estimatePace: createPaceEstimator({ activities, now }) };
}
