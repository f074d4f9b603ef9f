import { findObjectionableWord } from '../../domain/objectionableWords.js';
import { computeMaxGainM, isClimbingFromRoads } from '../../domain/routeClimbing.js';
import { forecastClimbs } from '../../domain/routeClimbs.js';
import { buildTerrain } from '../../domain/routeTerrain.js';
import { requireRecord } from '../../HttpError.js';
import { findPublishedRoute } from '../../repositories/curatedRouteRepository.js';
import {
  clearRouteDraftFlag,
  findRiderRoute,
  findRouteElevations,
  insertRouteCopy,
} from '../../repositories/routeRepository.js';
import { estimateRoutePaces } from '../activities/paceEstimators.js';
import { assertCuratedRegion } from '../curatedRegion.js';
import { describeRoute } from './describeRoute.js';
import { presentCuratedRoute } from './presentCuratedRoute.js';

/**
 * Loads a route that the rider may see, export and ride: their own, the copy of a ride that they
 * may see, or a published curated one.
 * @returns A RouteDetail with `canEdit`, `variant` and `guide`.
 */
export async function loadVisibleRoute(database, { routeId, user, language = user.language }) {
  const riderRoute = await findRiderRoute(database, { routeId, userId: user.id });
  if (riderRoute) {
    return { ...riderRoute, guide: null };
  }
  const curatedRoute = await findPublishedRoute(database, routeId);
  requireRecord(curatedRoute, 'ROUTE_NOT_FOUND');
  assertCuratedRegion(user);
  return { ...presentCuratedRoute(curatedRoute, language), canEdit: false, variant: null };
}

export async function getRoute(database, { routeId, user, language, now }) {
  const route = await loadVisibleRoute(database, { routeId, user, language });
  const [expectedPace] = await estimateRoutePaces(database, {
    userId: user.id,
    routes: [route],
    now,
  });
  return {
    ...(await describeRoute(database, route, language)),
    expectedPace,
    climbs: forecastClimbs(await loadTerrain(database, route), expectedPace),
    canEditClimbing: route.canEdit && !isClimbingFromRoads(route),
    maxElevationGainM: computeMaxGainM(route),
  };
}

export async function loadTerrain(database, route) {
  return buildTerrain(route, await findRouteElevations(database, route.id));
}

/** A draft's name is unchecked and cannot be edited, so `title` replaces an objectionable name. */
export async function copyRouteForRide(transaction, { ride: { routeId, title }, user, now }) {
  const route = await loadVisibleRoute(transaction, { routeId, user });
  await clearRouteDraftFlag(transaction, route.sourceRouteId ?? routeId);
  const name = findObjectionableWord(route.name) ? title : route.name;
  return insertRouteCopy(transaction, { route: { ...route, name }, ownerId: user.id, now });
}
