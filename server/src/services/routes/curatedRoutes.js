import { pick, round } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { getHomeCenter, listAreas } from '../../geodata/regions.js';
import { HttpError } from '../../HttpError.js';
import {
  listCuratedRouteRows,
  listPublishedAreas,
} from '../../repositories/curatedRouteRepository.js';
import { estimateRoutePaces } from '../activities/paceEstimators.js';
import { assertCuratedRegion, CURATED_COUNTRY_CODE } from '../curatedRegion.js';
import { presentListedRoute } from './presentCuratedRoute.js';
import { getRoute } from './routeAccess.js';

export async function listCuratedRoutes(database, { user, language, query, now }) {
  assertCuratedRegion(user);
  const origin = query.sort === 'nearest' ? getOrigin(user, query) : null;
  const filters = { ...query, isPublished: true };
  const [page, areas] = await Promise.all([
    loadRoutePage(database, { ...query, filters, origin }),
    listRouteAreas(database, language),
  ]);
  const paces = await estimateRoutePaces(database, { userId: user.id, routes: page.items, now });
  const items = page.items.map((row, index) => ({
    ...presentListedRoute(row, language),
    expectedPace: paces[index],
    distanceFromRiderKm: origin && round(row.sortValue, 1),
  }));
  return { ...page, items, areas };
}

export async function getCuratedRoute(database, { routeId, user, language, now }) {
  assertCuratedRegion(user);
  const route = await getRoute(database, { routeId, user, language, now });
  if (!route.curated) {
    throw new HttpError(404, 'ROUTE_NOT_FOUND');
  }
  return route;
}

/** Lists drafts too, and applies no region rule. */
export async function listAdminRoutes(database, { language, query }) {
  const page = await loadRoutePage(database, { ...query, filters: {} });
  const items = page.items.map(row => ({
    ...presentListedRoute(row, language),
    isPublished: row.isPublished,
  }));
  return { ...page, items };
}

function getOrigin(user, { lat, lon }) {
  return lat === undefined ? getHomeCenter(user) : { lat, lon };
}

async function loadRoutePage(database, { filters, origin, cursor, limit }) {
  const rowCount = limit + 1;
  const rows = await listCuratedRouteRows(database, { filters, origin, cursor, rowCount });
  return buildPage(rows, { limit, getCursor: row => pick(row, ['sortValue', 'id']) });
}

async function listRouteAreas(database, language) {
  const publishedAreas = await listPublishedAreas(database);
  const areas = await listAreas(CURATED_COUNTRY_CODE, language);
  return areas
    .filter(({ area }) => publishedAreas.includes(area))
    .map(({ area, name }) => ({ area, name }));
}
