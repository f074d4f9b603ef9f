import { range } from 'd3-array';
import { METRES_PER_DEGREE } from '../../src/domain/geometry.js';
import {
  buildOverviewLine,
  buildRouteLine,
  estimateDifficulty,
} from '../../src/domain/routeLine.js';
import { insertRoute } from '../../src/repositories/routeRepository.js';
import { insertCuratedRoute } from '../../src/services/routes/routeCuration.js';
import { testServer } from '../support/testServer.js';

const TOKYO = { lat: 35.68, lon: 139.77 };
const STEP_COUNT = 100;

/** 101 evenly spaced points due north of `start`. With `elevationGainM`, they climb steadily. */
export function buildNorthboundCoordinates({
  distanceKm = 40,
  elevationGainM,
  start = TOKYO,
} = {}) {
  return range(STEP_COUNT + 1).map(index => ({
    lat: start.lat + ((index / STEP_COUNT) * distanceKm * 1000) / METRES_PER_DEGREE,
    lon: start.lon,
    ...(Number.isFinite(elevationGainM) && { elevationM: (index / STEP_COUNT) * elevationGainM }),
  }));
}

/** A northbound line whose totals are exactly the given ones. */
function buildLine({ distanceKm = 40, elevationGainM = 200, start, isOverview = false }) {
  const points = buildNorthboundCoordinates({ distanceKm, elevationGainM, start });
  const line = isOverview
    ? buildOverviewLine([
        { ...points[0], names: { en: 'South Bridge', ja: '南橋' } },
        { ...points.at(-1), names: { en: 'North Pass', ja: '北峠' } },
      ])
    : buildRouteLine([{ points, isStraight: false }]);
  return { waypoints: [], ...line, isOverview, distanceKm, elevationGainM };
}

/** Saves a route of `rider`: by default 40 km with 200 m of climbing, from central Tokyo. */
export function createRoute(rider, { name = 'River road', ...lineFields } = {}) {
  const line = buildLine(lineFields);
  return insertRoute(testServer.database, {
    ...line,
    ownerId: rider.id,
    curated: false,
    name,
    difficulty: estimateDifficulty(line),
    regionCountry: rider.countryCode,
    createdAt: new Date(),
  });
}

export function buildCuratedTexts(name = 'Lake loop') {
  const emptyTexts = { regionLabel: '', tagline: '', description: '', trainAccess: '' };
  return {
    en: { ...emptyTexts, name, safetyNotes: 'Bring lights.' },
    ja: { ...emptyTexts, name: '湖一周', safetyNotes: 'ライトを忘れずに。' },
  };
}

/** Creates a published exact track. `fields` are those of `createRoute` and of the Admin API. */
export function createCuratedRoute({ name, ...fields } = {}) {
  const line = buildLine(fields);
  const content = {
    texts: buildCuratedTexts(name),
    difficulty: 2,
    isPublished: true,
    isEdited: true,
    distanceKm: line.distanceKm,
    elevationGainM: line.elevationGainM,
    ...fields,
  };
  return insertCuratedRoute(testServer.database, { content, line, now: new Date() });
}
