import { isEqual } from 'es-toolkit';
import { HttpError } from '../../HttpError.js';
import { findCatalogueSlug } from '../../repositories/curatedRouteRepository.js';
import { traceOverview } from '../routing/traceOverview.js';
import { readCatalogue } from './readCatalogue.js';

/**
 * Resolves to the traced line of the stored overview `route`, without storing it. A catalogue route
 * is traced with the relations and fixed points that its file declares.
 */
export async function traceCuratedRoute(
  { database, roadRouter },
  { route, distanceKm = route.distanceKm },
) {
  if (!route.isOverview) {
    throw new HttpError(409, 'ROUTE_NOT_OVERVIEW');
  }
  const slug = await findCatalogueSlug(database, route.id);
  const entry = (await readCatalogue()).find(({ content }) => content.slug === slug);
  const overview = { waypoints: route.waypoints, distanceKm, tracing: entry?.content.tracing };
  const { line, failure } = await traceOverview(roadRouter, overview);
  if (failure) {
    throw createTraceError(failure, overview);
  }
  return line;
}

function createTraceError(failure, { waypoints, distanceKm }) {
  if (failure.reason === 'wrong_distance') {
    const percent = Math.round((100 * failure.distanceKm) / distanceKm);
    return new HttpError(422, 'TRACE_WRONG_DISTANCE', { values: { percent } });
  }
  if (['no_road_data', 'outdated_road_data'].includes(failure.reason)) {
    return new HttpError(422, 'TRACE_NO_ROAD_DATA');
  }
  const number = 1 + waypoints.findIndex(waypoint => isEqual(waypoint, failure.waypoint));
  return new HttpError(422, 'TRACE_UNREACHABLE_WAYPOINT', { values: { number } });
}
