import { listBattles } from '../battles/readBattles.js';
import { listChallenges } from '../challenges/readChallenges.js';
import { listSimilarRiders } from '../friends/listSimilarRiders.js';
import { listRecommendations } from '../matching/listRecommendations.js';
import { findRecentFinishedRide } from '../rideResults/finishedRides.js';
import { listMyRides } from '../rides/listMyRides.js';
import { loadViewer } from '../rides/loadViewer.js';
import { findRideDay } from './findRideDay.js';
import { loadEmptyHomeFields } from './loadEmptyHomeFields.js';

const RECOMMENDATION_COUNT = 10;
const BATTLE_COUNT = 20;
const OWN_RIDE_COUNT = 50;
const SIMILAR_RIDER_COUNT = 2;

/** The first page of each list on Home. The ride lists share one viewer, and so one forecast. */
export async function getHome(database, { user, language, publicUrl, now }) {
  const viewer = await loadViewer(database, { user, now });
  const [recommendations, upcomingRides, invitedRides, pendingBattles, challenges, similarRiders] =
    await Promise.all([
      listRecommendations(database, {
        viewer,
        query: { sort: 'verdict', limit: RECOMMENDATION_COUNT },
      }),
      listMyRides(database, { viewer, query: { section: 'upcoming', limit: OWN_RIDE_COUNT } }),
      listMyRides(database, { viewer, query: { section: 'invited', limit: OWN_RIDE_COUNT } }),
      listBattles(database, { user, query: { section: 'pending', limit: BATTLE_COUNT }, now }),
      listChallenges(database, { user, language, now }),
      listSimilarRiders(
        database,
        { user, limit: SIMILAR_RIDER_COUNT },
        { userId: user.id, language, now },
      ),
    ]);
  return {
    rideDay: await findRideDay(database, { viewer, publicUrl }),
    finishedRide: await findRecentFinishedRide(database, viewer),
    recommendations,
    upcomingRides,
    invitedRides,
    pendingBattles,
    challenges,
    similarRiders,
    ...(await loadEmptyHomeFields(database, { recommendations, user, language, now })),
  };
}
