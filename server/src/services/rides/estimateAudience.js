import { summarizeAudience } from '../../domain/rideAudience.js';
import { coarsenRide } from '../../domain/ridePlan.js';
import { sampleNearbyPaceRanges } from '../../repositories/matchingRiderRepository.js';
import { lockRide, updateNotifiedCount } from '../../repositories/rideRepository.js';

const FIRST_SAMPLE_WEIGHT = 1024;
const MAX_SAMPLE_GROWTH = 64;
const MIN_SAMPLE_RIDER_COUNT = 400;
const TARGET_SAMPLE_RIDER_COUNT = 550;

/**
 * Resolves to `{bins, matchCount}`. An organiser can vary the ride and compare results, so they
 * must depend on no rider's exact home, forecast or score.
 */
export async function estimateAudience(database, ride) {
  const coarseRide = coarsenRide(ride);
  return summarizeAudience(await drawSample(database, coarseRide, FIRST_SAMPLE_WEIGHT), coarseRide);
}

/** Stores the estimate as `notifiedCount`. The number sent depends on exact homes and forecasts. */
export async function storeNotifiedCount(transaction, ride) {
  const { matchCount } = await estimateAudience(transaction, ride);
  await updateNotifiedCount(transaction, { rideId: ride.id, notifiedCount: matchCount ?? 0 });
}

/** Estimates again, unless a null `notifiedCount` shows that the matching job is still to run. */
export async function refreshNotifiedCount(transaction, { rideId }) {
  const ride = await lockRide(transaction, rideId);
  if (ride && ride.notifiedCount !== null) {
    await storeNotifiedCount(transaction, ride);
  }
}

/** Samples one in `weight` nearby riders. Too small a sample gives the weight for the next. */
async function drawSample(database, ride, weight) {
  const paceRanges = await sampleNearbyPaceRanges(database, { ride, weight });
  if (paceRanges.length >= MIN_SAMPLE_RIDER_COUNT || weight === 1) {
    return { paceRanges, weight };
  }
  const growth = Math.min(MAX_SAMPLE_GROWTH, TARGET_SAMPLE_RIDER_COUNT / paceRanges.length);
  return drawSample(database, ride, Math.max(1, Math.floor(weight / growth)));
}
