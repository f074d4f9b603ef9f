import { createPaceEstimator } from '../../domain/expectedPace.js';
import { compareWithForecast } from '../../domain/forecastComparison.js';
import { getPaceRatingRefusalCode } from '../../domain/paceRatings.js';
import { getAttendance } from '../../domain/rideDay.js';
import { isOrganiser } from '../../domain/rideRoles.js';
import { findRouteCellIds } from '../../repositories/cellIdRepository.js';
import { listForecastActivitiesAt } from '../../repositories/forecastInputRepository.js';
import { findPaceRatingTotals } from '../../repositories/organiserRepository.js';
import { listCompanionRows, listRideAnswers } from '../../repositories/rideResultRepository.js';
import { presentRider } from '../friends/presentRider.js';
import { listNextRides } from '../rides/listNextRides.js';
import { loadFinishedRide } from './finishedRides.js';

export async function getRideResult(database, { rideId, user, language, now }) {
  const userId = user.id;
  const ride = await loadFinishedRide(database, { rideId, userId, now });
  const { organiserId, seriesId } = ride;
  const [[answers], expectedPace, companions, [nextRide = null], ownTotals] = await Promise.all([
    listRideAnswers(database, { userId, rides: [ride] }),
    estimatePaceAtStart(database, { ride, userId }),
    listCompanions(database, { ride, userId, language, now }),
    listNextRides(database, { organiserId, seriesId, user, rowCount: 1, now }),
    isOrganiser(ride, userId) ? findPaceRatingTotals(database, userId) : null,
  ]);
  const { activity, hasRatedPace } = answers;
  return {
    attendance: getAttendance(answers),
    activity,
    expectedPace,
    comparison: activity && expectedPace && compareWithForecast(activity.avgSpeedKmh, expectedPace),
    canRatePace: getPaceRatingRefusalCode({ ride, userId, answers }) === null,
    hasRatedPace,
    paceRatingCounts: ownTotals?.publishedCounts ?? null,
    companions,
    nextRide,
  };
}

/** The forecast as of the ride's start, so that the ride's own activity has no part in it. */
async function estimatePaceAtStart(database, { ride, userId }) {
  const activities = await listForecastActivitiesAt(database, { userId, instant: ride.startAt });
  const cellIdsByRouteId = await findRouteCellIds(database, [ride.routeId]);
  const estimatePace = createPaceEstimator({ activities, now: ride.startAt });
  return estimatePace({ ...ride, cellIds: cellIdsByRouteId.get(ride.routeId) });
}

async function listCompanions(database, { ride, userId, language, now }) {
  const rows = await listCompanionRows(database, { ride, userId });
  return rows.map(row => ({
    ...presentRider(row, { userId, language, now }),
    isOrganiser: isOrganiser(ride, row.userId),
    commonRideCount: row.commonRideCount,
  }));
}
