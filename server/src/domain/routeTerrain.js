import { cumsum, mean, pairs, range } from 'd3-array';
import { computeDistanceM, decodeTrackpoints } from './geometry.js';
import { interpolateKnots } from './interpolation.js';
import { splitAtGaps } from './routeGaps.js';

/**
 * A route as steps of equal length, about 100 m each.
 * @typedef {object} Terrain
 * @property {number} stepKm
 * @property {number[]} risesM
 * @property {number[]} gradientsPercent Each is smoothed with those of its two neighbours.
 */

const STEP_M = 100;
// A step's end takes the mean of the elevations at these offsets, in steps.
const AVERAGED_OFFSETS = [-0.4, -0.2, 0, 0.2, 0.4];
// The time that a step takes relative to a flat one, by its gradient in percent.
const COST_KNOTS = {
  inputs: [-12, -6, -3, 0, 3, 6, 9, 15],
  outputs: [0.8, 0.62, 0.76, 1, 1.35, 1.9, 2.45, 3.4],
};

/**
 * An overview, or a line without elevations, has unknown gradients and is one flat step.
 * @param {object} route A RouteDetail.
 * @param {?number[]} elevationsM The result of `findRouteElevations`.
 * @returns {Terrain}
 */
export function buildTerrain(route, elevationsM) {
  if (route.isOverview || !elevationsM.some(Number.isFinite)) {
    return { stepKm: route.distanceKm, risesM: [0], gradientsPercent: [0] };
  }
  const { lengthM, ...heightKnots } = measureHeights(route, elevationsM);
  const stepCount = Math.max(1, Math.round(lengthM / STEP_M));
  const stepM = lengthM / stepCount;
  const heightsM = range(stepCount + 1).map(index =>
    mean(AVERAGED_OFFSETS, offset => interpolateKnots(heightKnots, (index + offset) * stepM)),
  );
  const risesM = pairs(heightsM, (fromM, toM) => toM - fromM);
  const gradientsPercent = risesM.map((riseM, index) => {
    const smoothedM = ((risesM[index - 1] ?? riseM) + 2 * riseM + (risesM[index + 1] ?? riseM)) / 4;
    return (100 * smoothedM) / stepM;
  });
  return { stepKm: route.distanceKm / stepCount, risesM, gradientsPercent };
}

/**
 * @param {Terrain} terrain
 * @returns A function from a distance in km to the share of the route's moving time, from 0 to 1,
 *   that has passed there.
 */
export function createTimeShareEstimator({ stepKm, gradientsPercent }) {
  const costs = gradientsPercent.map(gradient => interpolateKnots(COST_KNOTS, gradient));
  const outputs = cumsum([0, ...costs]);
  const inputs = range(outputs.length).map(index => index * stepKm);
  return distanceKm => interpolateKnots({ inputs, outputs }, distanceKm) / outputs.at(-1);
}

/** Knots from ridden distance to height above the start. A gap adds to neither. */
function measureHeights({ polyline, straightRanges }, elevationsM) {
  const inputs = [];
  const risesM = [];
  let lengthM = 0;
  for (const line of splitAtGaps(decodeTrackpoints(polyline, elevationsM), straightRanges)) {
    let previousElevationM;
    line.forEach((point, index) => {
      lengthM += computeDistanceM(line[index - 1] ?? point, point);
      if (Number.isFinite(point.elevationM)) {
        inputs.push(lengthM);
        risesM.push(point.elevationM - (previousElevationM ?? point.elevationM));
        previousElevationM = point.elevationM;
      }
    });
  }
  return { inputs, outputs: cumsum(risesM), lengthM };
}
