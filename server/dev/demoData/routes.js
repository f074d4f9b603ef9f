import {
  findCuratedRoute,
  lockCatalogueEntry,
} from '../../src/repositories/curatedRouteRepository.js';
import { importCatalogue } from '../../src/services/routes/importCatalogue.js';
import { createCuratedRoute } from '../../src/services/routes/routeCuration.js';
import { saveRoute } from '../../src/services/routes/savedRoutes.js';
import { buildRouteTrack } from '../../src/uploads/uploadBodies.js';
import { getDemoRoute } from './demoRoutes.js';

export const EXACT_CURATED_ROUTE_KEY = 'onekan';
const REGULAR_RIDER_ROUTE_KEYS = ['shonan', 'okutama', 'yamanote'];

const EXACT_ROUTE_CONTENT = {
  slug: EXACT_CURATED_ROUTE_KEY,
  isPublished: true,
  difficulty: 2,
  areas: ['Tokyo'],
  tags: ['climb', 'river'],
  bestMonths: [3, 4, 5, 10, 11, 12],
  texts: {
    en: {
      name: 'Tama Hills Loop',
      regionLabel: 'Tokyo',
      tagline: 'Out along the ridge, home along the river.',
      description:
        'Short climbs come one after another along the ridge, and the river gives you a flat way back. It fits into a morning.',
      safetyNotes: 'This is a demo route: its line is generated, and does not follow real roads.',
      trainAccess: 'Start and finish at Yanokuchi on the JR Nambu Line.',
    },
    ja: {
      name: '多摩丘陵一周',
      regionLabel: '東京',
      tagline: '行きは尾根、帰りは川沿い。',
      description: '尾根沿いは短い上りの連続、帰りは平坦な川沿いです。午前中で走り切れます。',
      safetyNotes: 'デモ用のルートです。軌跡は自動生成で、実際の道路には沿っていません。',
      trainAccess: 'JR南武線の矢野口駅が発着点です。',
    },
  },
  highlights: [
    {
      distanceKm: 11,
      en: { name: 'The ridge', description: 'The Tanzawa mountains come into view.' },
      ja: { name: '尾根の上', description: '丹沢の山並みが見えてきます。' },
    },
  ],
};

export async function seedRoutes(transaction, { riders, now }) {
  const findRider = key => riders.find(rider => rider.key === key);
  await importCatalogue(transaction, now);

  const line = { coordinates: getDemoRoute(EXACT_CURATED_ROUTE_KEY).coordinates };
  await createCuratedRoute(
    { transaction },
    {
      user: findRider('curator'),
      body: { ...EXACT_ROUTE_CONTENT, line },
      track: buildRouteTrack(line),
      now,
    },
  );

  for (const { name, coordinates } of REGULAR_RIDER_ROUTE_KEYS.map(getDemoRoute)) {
    const body = { name, coordinates };
    const track = buildRouteTrack(body);
    await saveRoute({ transaction }, { user: findRider('regular'), body, track, now });
  }
}

/** The only curated route of the demo data that can carry a route challenge. */
export async function findExactCuratedRoute(transaction) {
  const { routeId } = await lockCatalogueEntry(transaction, EXACT_CURATED_ROUTE_KEY);
  return findCuratedRoute(transaction, routeId);
}
