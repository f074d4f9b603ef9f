import { compareWithForecast } from '../../domain/forecastComparison.js';
import { getPaceRatingRefusalCode } from '../../domain/paceRatings.js';
import { getAttendance } from '../../domain/rideDay.js';
import { isOrganiser } from '../../domain/rideRoles.js';
import { findPaceRatingTotals } from '../../repositories/organiserRepository.js';
import { listCompanionRows, listRideAnswers } from '../../repositories/rideResultRepository.js';
import { presentRider } from '../friends/presentRider.js';
import { estimatePaceAtStart } from '../rides/expectedPaces.js';
import { listNextRides } from '../rides/listNextRides.js';
import { loadFinishedRide } from './finishedRides.js';

export async function getRideResult(database, { rideId, user, language, now }) {
  const userId = user.id;
  const ride = await loadFinishedRide(database, { rideId, userId, now });
  const { organiserId, seriesId } = ride;
  const [[answers], companions, [nextRide = null], ownTotals] = await Promise.all([
    listRideAnswers(database, { userId, rides: [ride] }),
    listCompanions(database, { ride, userId, language, now }),
    listNextRides(database, { organiserId, seriesId, user, rowCount: 1, now }),
    isOrganiser(ride, userId) ? findPaceRatingTotals(database, userId) : null,
  ]);
  const { activity, hasRatedPace } = answers;
  // None is stored for a ride published by 1.1.0, or until `storeExpectedPaces` has run.
  const expectedPace =
    answers.expectedPace ?? (await estimatePaceAtStart(database, { ride, userId }));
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

async function listCompanions(database, { ride, userId, language, now }) {
  const rows = await listCompanionRows(database, { ride, userId });
  return rows.map(row => ({
    ...presentRider(row, { userId, language, now }),
    isOrganiser: isOrganiser(ride, row.userId),
    commonRideCount: row.commonRideCount,
  }));
}
