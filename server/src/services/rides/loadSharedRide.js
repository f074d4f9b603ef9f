import { findRouteDetail } from '../../repositories/routeRepository.js';
import { findSharedRide } from '../../repositories/sharedRideRepository.js';
import { loadTimeline } from './rideTimeline.js';

/** Resolves to the ride of a web page, with its `route` and `timeline`, or to null. */
export async function loadSharedRide(database, { shareToken, language }) {
  const ride = await findSharedRide(database, shareToken);
  if (!ride) {
    return null;
  }
  const route = await findRouteDetail(database, ride.routeId);
  const pageLanguage = language ?? ride.organiserLanguage;
  const timeline = await loadTimeline(database, { ride, route, language: pageLanguage });
  return { ...ride, route, timeline, pageLanguage };
}
