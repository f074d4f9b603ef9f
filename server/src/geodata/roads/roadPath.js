import { pairs } from 'd3-array';
import { computeDistanceM } from '../../domain/geometry.js';
import { JUNCTION_TOLERANCE_M } from './snapToRoad.js';

const isSamePoint = (first, second) => computeDistanceM(first, second) < JUNCTION_TOLERANCE_M;

/** A point's `isOneWay` describes the segment that leads to it. */
export function containsOneWayRoad(points) {
  return pairs(points).some(([from, to]) => to.isOneWay && !isSamePoint(from, to));
}
