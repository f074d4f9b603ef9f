import { findFitnessProfile } from '../../repositories/fitnessProfileRepository.js';
import { loadPaceEstimator } from '../activities/paceEstimators.js';

/** What the score and the forecast need. `fitness` is null for a rider without activities. */
export async function loadMatchingInputs(database, { userId, now }) {
  const [fitness, estimatePace] = await Promise.all([
    findFitnessProfile(database, userId),
    loadPaceEstimator(database, { userId, now }),
  ]);
  return { fitness, estimatePace };
}
