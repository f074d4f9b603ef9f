import { cumsum, max, pairs, range } from 'd3-array';
import { computeDistanceM, decodePolyline } from './geometry.js';
import { interpolateKnots } from './interpolation.js';

export const ROUTE_SHAPES = ['loop', 'one_way', 'out_and_back'];

// Trimming leaves the ends of a recorded loop up to 1 km apart.
export const MAX_END_DISTANCE_M = 1200;
const MAX_END_DISTANCE_RATIO = 0.15;
// A prime, so that the samples do not coincide on a route of several laps.
const INTERVAL_COUNT = 23;
// Relative to the farthest distance from the start.
const MAX_RETURN_OFFSET_RATIO = 0.12;

/** Reads the thumbnail, which every list already holds. */
export function classifyShape({ thumbnailPolyline }) {
  const points = decodePolyline(thumbnailPolyline);
  const distancesM = cumsum([0, ...pairs(points, computeDistanceM)]);
  const maxEndDistanceM = Math.min(MAX_END_DISTANCE_M, MAX_END_DISTANCE_RATIO * distancesM.at(-1));
  if (computeDistanceM(points[0], points.at(-1)) > maxEndDistanceM) {
    return 'one_way';
  }
  const samples = sampleEvenly(points, distancesM);
  const reachM = max(samples, sample => computeDistanceM(samples[0], sample));
  const returnOffsetM = max(samples, (sample, index) =>
    computeDistanceM(sample, samples.at(-1 - index)),
  );
  return returnOffsetM <= MAX_RETURN_OFFSET_RATIO * reachM ? 'out_and_back' : 'loop';
}

function sampleEvenly(points, distancesM) {
  const latKnots = { inputs: distancesM, outputs: points.map(point => point.lat) };
  const lonKnots = { inputs: distancesM, outputs: points.map(point => point.lon) };
  return range(INTERVAL_COUNT + 1).map(index => {
    const distanceM = (distancesM.at(-1) * index) / INTERVAL_COUNT;
    return {
      lat: interpolateKnots(latKnots, distanceM),
      lon: interpolateKnots(lonKnots, distanceM),
    };
  });
}
