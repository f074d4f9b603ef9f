import {
  findCuratedRoute,
  lockCatalogueEntry,
} from '../../src/repositories/curatedRouteRepository.js';
import { newRouteSchema, routeSourceSchema } from '../../src/schemas/routeSchemas.js';
import { importCatalogue } from '../../src/services/routes/importCatalogue.js';
import { bookmarkRoute } from '../../src/services/routes/routeBookmarks.js';
import { createCuratedRoute } from '../../src/services/routes/routeCuration.js';
import { saveRoute } from '../../src/services/routes/savedRoutes.js';
import { DEMO_CURATED_ROUTES } from './demoCuratedRoutes.js';
import { getDemoRoute } from './demoRoutes.js';

const DEFAULT_EXACT_ROUTE_KEY = 'onekan';
const REGULAR_RIDER_ROUTE_KEYS = ['shonan', 'okutama', 'yamanote'];
const BOOKMARKED_ROUTE_SLUG = 'biwaichi';

export async function seedRoutes(transaction, { riders, now }) {
  const findRider = key => riders.find(rider => rider.key === key);
  await importCatalogue(transaction, now);

  for (const content of DEMO_CURATED_ROUTES) {
    const line = routeSourceSchema.parse({ coordinates: getDemoRoute(content.slug).coordinates });
    await createCuratedRoute(
      { transaction },
      { user: findRider('curator'), body: { ...content, line }, now },
    );
  }

  const { routeId } = await lockCatalogueEntry(transaction, BOOKMARKED_ROUTE_SLUG);
  await bookmarkRoute(transaction, { routeId, user: findRider('regular'), now });

  for (const { name, coordinates } of REGULAR_RIDER_ROUTE_KEYS.map(getDemoRoute)) {
    const body = newRouteSchema.parse({ name, coordinates });
    await saveRoute({ transaction }, { user: findRider('regular'), body, now });
  }
}

/** The curated route whose line is the demo route `key`, or undefined. */
export async function findExactCuratedRoute(transaction, key = DEFAULT_EXACT_ROUTE_KEY) {
  if (!DEMO_CURATED_ROUTES.some(({ slug }) => slug === key)) {
    return undefined;
  }
  const { routeId } = await lockCatalogueEntry(transaction, key);
  return findCuratedRoute(transaction, routeId);
}
