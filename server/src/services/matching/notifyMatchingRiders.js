import { chunk } from 'es-toolkit';
import { MIN_MATCH_SCORE } from '../../domain/fitBounds.js';
import { isForecastInBand } from '../../domain/rideFit.js';
import { getJoinRefusalCode } from '../../domain/rideStatus.js';
import { MS_PER_DAY } from '../../domain/units.js';
import {
  listNotifiableRiders,
  lockRidersUnderQuota,
} from '../../repositories/matchingRiderRepository.js';
import { findRide, lockRide, updateNotifiedCount } from '../../repositories/rideRepository.js';
import { loadPaceEstimators } from '../activities/paceEstimators.js';
import { notifyRiders, RIDE_MATCH } from '../rides/rideNotifications.js';
import { lowerScoreUntilFull } from './lowerScoreUntilFull.js';

const MAX_NOTIFIED_RIDER_COUNT = 200;
const MAX_DAILY_NOTIFICATION_COUNT = 3;
const FORECAST_BATCH_SIZE = 100;

// The stored flat speed only approximates the forecast, so the first passes allow it a margin.
// On a steep ride, thousands of high scores may lie in that margin and miss the band. The last
// pass therefore takes only riders whose approximate speed is inside it.
const SEARCH_PASSES = [
  { speedMargin: 0.25, rowCount: 500 },
  { speedMargin: 0.25, rowCount: 500 },
  { speedMargin: 0, rowCount: 2000 },
];

/** Notifies the riders whom a newly published ride suits best. A second run does nothing. */
export async function notifyMatchingRiders(transaction, { rideId, now }) {
  const ride = await findRide(transaction, rideId);
  if (!ride || ride.notifiedCount !== null) {
    return;
  }
  const isJoinable = getJoinRefusalCode(ride, now) === null;
  const matchingIds = isJoinable ? await findRidersToNotify(transaction, { ride, now }) : [];
  // The organiser may have deleted their account, and with it the ride, during the search.
  if (!(await lockRide(transaction, rideId))) {
    return;
  }
  // Another ride's job may have notified some of them during the search.
  const userIds = await lockRidersUnderQuota(transaction, matchingIds, buildQuota(now));
  const notifiedIds = await notifyRiders(transaction, { ride, userIds, kind: RIDE_MATCH, now });
  // Among a few friends, a count would tell the organiser whose forecast and home suit the ride.
  const notifiedCount = ride.visibility === 'friends' ? 0 : notifiedIds.length;
  await updateNotifiedCount(transaction, { rideId, notifiedCount });
}

/** Resolves to the ids of the best-scoring riders whose forecast is inside the ride's band. */
export async function findRidersToNotify(database, { ride, now }) {
  const matchingIds = [];
  for await (const userIds of generateCandidateBatches(database, { ride, now })) {
    const estimators = await loadPaceEstimators(database, { userIds, now });
    matchingIds.push(...userIds.filter(userId => isForecastInBand(estimators.get(userId), ride)));
    if (matchingIds.length >= MAX_NOTIFIED_RIDER_COUNT) {
      break;
    }
  }
  return matchingIds.slice(0, MAX_NOTIFIED_RIDER_COUNT);
}

async function* generateCandidateBatches(database, { ride, now }) {
  let cursor;
  for (const pass of SEARCH_PASSES) {
    const search = { ...pass, ride, cursor, quota: buildQuota(now) };
    const riders = await lowerScoreUntilFull({
      minScore: MIN_MATCH_SCORE,
      maxScore: cursor?.fitScore,
      rowCount: pass.rowCount,
      listRows: scoreRange => listNotifiableRiders(database, { ...search, ...scoreRange }),
    });
    const userIds = riders.map(rider => rider.id);
    yield* chunk(userIds, FORECAST_BATCH_SIZE);
    if (riders.length < pass.rowCount) {
      return;
    }
    cursor = riders.at(-1);
  }
}

function buildQuota(now) {
  const since = new Date(now - MS_PER_DAY);
  return { kind: RIDE_MATCH, maxCount: MAX_DAILY_NOTIFICATION_COUNT, since };
}
