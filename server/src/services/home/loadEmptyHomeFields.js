import { listExclusionReasons } from '../activities/getFitnessProfile.js';
import { isCuratedRegion } from '../curatedRegion.js';
import { isMatchMailEnabled } from '../notifications/notificationSettings.js';
import { listCuratedRoutes } from '../routes/curatedRoutes.js';

const NEAREST_ROUTES_QUERY = { sort: 'nearest', limit: 2 };

/** The fields that Home shows in place of a hero. With a hero, this runs no statement. */
export async function loadEmptyHomeFields(database, { recommendations, user, language, now }) {
  if (recommendations.hero) {
    return { nearbyRoutes: [], rideMatchMail: null, exclusionReasons: [] };
  }
  const [routePage, rideMatchMail, exclusionReasons] = await Promise.all([
    isCuratedRegion(user)
      ? listCuratedRoutes(database, { user, language, query: NEAREST_ROUTES_QUERY, now })
      : { items: [] },
    user.email && isMatchMailEnabled(database, user.id),
    recommendations.emptyReason === 'no_activities' ? listExclusionReasons(database, user.id) : [],
  ]);
  return { nearbyRoutes: routePage.items, rideMatchMail, exclusionReasons };
}
