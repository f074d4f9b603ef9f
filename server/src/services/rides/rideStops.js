import { locateStops, suggestStops } from '../../domain/rideStops.js';
import { measureHighlights } from '../../domain/routeHighlights.js';
import { HttpError } from '../../HttpError.js';
import { findPublishedRoute } from '../../repositories/curatedRouteRepository.js';
import { isCuratedRegion } from '../curatedRegion.js';
import { presentCuratedRoute } from '../routes/presentCuratedRoute.js';
import { loadTerrain, loadVisibleRoute } from '../routes/routeAccess.js';

/** Resolves to `stops` as a ride on `route` stores them. */
export async function resolveStops(database, stops, route) {
  if (stops.length === 0) {
    return [];
  }
  if (stops.some(stop => stop.distanceKm > route.distanceKm)) {
    throw new HttpError(422, 'STOP_BEYOND_ROUTE', { field: 'stops' });
  }
  return locateStops(stops, { route, terrain: await loadTerrain(database, route) });
}

export async function listStopSuggestions(database, { routeId, user, language }) {
  const route = await loadVisibleRoute(database, { routeId, user, language });
  const highlights =
    route.guide?.highlights ?? (await listSourceHighlights(database, { route, user, language }));
  const terrain = await loadTerrain(database, route);
  return { items: suggestStops({ route, terrain, highlights }) };
}

/** The highlights of the curated route that `route` is a copy or a variant of, measured along it. */
async function listSourceHighlights(database, { route, user, language }) {
  const source = route.sourceRouteId && (await findPublishedRoute(database, route.sourceRouteId));
  if (!source || !isCuratedRegion(user)) {
    return [];
  }
  // `route` may be reversed, so its midpoint replaces the distances along the source.
  const distanceKm = route.distanceKm / 2;
  const { highlights } = presentCuratedRoute(source, language).guide;
  return measureHighlights(
    highlights.map(({ name, lat, lon }) => ({ name, position: { lat, lon }, distanceKm })),
    route,
  );
}
