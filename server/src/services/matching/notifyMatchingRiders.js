import { listScoreThresholds, MIN_MATCH_SCORE } from '../../domain/fitBounds.js';
import { isForecastInBand } from '../../domain/rideFit.js';
import { getJoinRefusalCode } from '../../domain/rideStatus.js';
import { MS_PER_DAY } from '../../domain/units.js';
import {
  listNotifiableRiders,
  lockMatchNotifications,
} from '../../repositories/matchingRiderRepository.js';
import { findRide, updateNotifiedCount } from '../../repositories/rideRepository.js';
import { loadPaceEstimators } from '../activities/paceEstimators.js';
import { notifyRiders, RIDE_MATCH } from '../rides/rideNotifications.js';
import { widenUntilFull } from './widenUntilFull.js';

const MAX_NOTIFIED_RIDER_COUNT = 200;
const MAX_DAILY_NOTIFICATION_COUNT = 3;
const BATCH_RIDER_COUNT = 250;
const MAX_BATCH_COUNT = 20;

// The stored flat speed only approximates the forecast, so the first batches allow it a margin.
// On a steep ride, thousands of high scores may lie in that margin and miss the band. The later
// batches therefore take only riders whose approximate speed is inside it.
const SPEED_MARGIN = 0.25;
const MARGIN_BATCH_COUNT = 4;

/** Notifies the riders whom a newly published ride suits best. A second run does nothing. */
export async function notifyMatchingRiders(transaction, { rideId, now }) {
  await lockMatchNotifications(transaction);
  const ride = await findRide(transaction, rideId);
  if (ride.notifiedCount !== null) {
    return;
  }
  const isJoinable = getJoinRefusalCode(ride, now) === null;
  const userIds = isJoinable ? await findRidersToNotify(transaction, { ride, now }) : [];
  const notifiedIds = await notifyRiders(transaction, { ride, userIds, kind: RIDE_MATCH, now });
  await updateNotifiedCount(transaction, { rideId, notifiedCount: notifiedIds.length });
}

/** Resolves to the ids of the best-scoring riders whose forecast is inside the ride's band. */
export async function findRidersToNotify(database, { ride, now }) {
  const matchingIds = [];
  let cursor;
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const speedMargin = batchIndex < MARGIN_BATCH_COUNT ? SPEED_MARGIN : 0;
    const riders = await listCandidates(database, { ride, speedMargin, cursor, now });
    const userIds = riders.map(rider => rider.id);
    const estimators = await loadPaceEstimators(database, { userIds, now });
    matchingIds.push(...userIds.filter(userId => isForecastInBand(estimators.get(userId), ride)));
    if (matchingIds.length >= MAX_NOTIFIED_RIDER_COUNT || riders.length < BATCH_RIDER_COUNT) {
      break;
    }
    cursor = riders.at(-1);
  }
  return matchingIds.slice(0, MAX_NOTIFIED_RIDER_COUNT);
}

function listCandidates(database, { now, ...search }) {
  const rowCount = BATCH_RIDER_COUNT;
  const since = new Date(now - MS_PER_DAY);
  const quota = { kind: RIDE_MATCH, maxCount: MAX_DAILY_NOTIFICATION_COUNT, since };
  return widenUntilFull({
    steps: listScoreThresholds({ minScore: MIN_MATCH_SCORE, maxScore: search.cursor?.fitScore }),
    rowCount,
    listRows: minScore => listNotifiableRiders(database, { ...search, minScore, quota, rowCount }),
  });
}
