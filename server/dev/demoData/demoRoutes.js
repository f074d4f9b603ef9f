import { pairs } from 'd3-array';
import { randomLcg, randomUniform } from 'd3-random';
import { computeDistanceM, interpolatePoint } from '../../src/domain/geometry.js';
import { computeRouteTotals } from '../../src/domain/trackTotals.js';
import { DEMO_ROUTE_OUTLINES } from './demoRouteOutlines.js';

const MAX_STEP_M = 70;
// Longer steps are displaced no further than this one, which keeps coast roads out of the sea.
const MAX_DISPLACED_STEP_M = 1100;
const MIN_BENT_STEP_M = 250;
const MIN_ELEVATION_M = 1;

/** The largest sideways and vertical displacement of a step's midpoint, relative to its length. */
const TERRAINS = {
  flat: { bendRatio: 0.17, slopeRatio: 0.003 },
  urban: { bendRatio: 0.17, slopeRatio: 0.009 },
  rolling: { bendRatio: 0.2, slopeRatio: 0.014 },
  mountain: { bendRatio: 0.3, slopeRatio: 0.012 },
};

/** The points after `from` of a winding road to `to`, by random midpoint displacement. */
function generateRoad(from, to, { terrain, drawOffset }) {
  const stepM = computeDistanceM(from, to);
  if (stepM <= MAX_STEP_M) {
    return [to];
  }
  const scaleM = Math.min(stepM, MAX_DISPLACED_STEP_M);
  const bendRatio = stepM < MIN_BENT_STEP_M ? 0 : terrain.bendRatio;
  const bend = (drawOffset() * bendRatio * scaleM) / stepM;
  const center = interpolatePoint(from, to, 0.5);
  const elevationM =
    (from.elevationM + to.elevationM) / 2 + drawOffset() * terrain.slopeRatio * scaleM;
  const midpoint = {
    lat: center.lat + bend * (to.lon - from.lon),
    lon: center.lon - bend * (to.lat - from.lat),
    elevationM: Math.max(MIN_ELEVATION_M, elevationM),
  };
  return [
    ...generateRoad(from, midpoint, { terrain, drawOffset }),
    ...generateRoad(midpoint, to, { terrain, drawOffset }),
  ];
}

function generateRoute({ waypoints, terrain, isOutAndBack, ...route }, index) {
  const options = {
    terrain: TERRAINS[terrain],
    drawOffset: randomUniform.source(randomLcg((index + 1) / 100))(-1, 1),
  };
  const points = waypoints.map(({ lat, lon, elevationM }) => ({ lat, lon, elevationM }));
  const legs = pairs(isOutAndBack ? points : [...points, points[0]]);
  const road = [points[0], ...legs.flatMap(([from, to]) => generateRoad(from, to, options))];
  const coordinates = isOutAndBack ? [...road, ...road.toReversed().slice(1)] : road;
  const { distanceKm, elevationGainM } = computeRouteTotals(coordinates);
  return { ...route, coordinates, distanceKm, elevationGainM };
}

/**
 * `{key, name, region, startLabel, coordinates, distanceKm, elevationGainM}` for each route.
 * They pass through real places, but the roads between those are generated.
 */
export const DEMO_ROUTES = DEMO_ROUTE_OUTLINES.map(generateRoute);

export function getDemoRoute(key) {
  return DEMO_ROUTES.find(route => route.key === key);
}
