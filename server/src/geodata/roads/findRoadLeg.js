import { computeDistanceM } from '../../domain/geometry.js';
import { searchPath } from './searchPath.js';
import { computePartialArcCost, listAccessLabels, snapLegEnds } from './snapToRoad.js';

const MAX_LEG_DISTANCE_M = 80_000;

// No road costs under 1 a metre, so a heuristic weight of 1 gives the cheapest path. A weight of w
// gives one at most w times as costly, and keeps the search for a long leg in a corridor.
const MAX_INITIAL_WEIGHT = 1.5;
const INITIAL_WEIGHT_PER_M = 0.000_015;
const RETRY_WEIGHTS = [2, 4];

/** Returns the path that stays on the edge of both positions, if they share one. */
function findPathWithinEdge(origin, destination) {
  if (origin.tile !== destination.tile || origin.edge !== destination.edge) {
    return null;
  }
  const branchIndex = origin.branches[0].lengthM >= destination.branches[0].lengthM ? 0 : 1;
  const branch = origin.branches[branchIndex];
  const remainder = destination.branches[branchIndex];
  return {
    cost: computePartialArcCost(origin, branch.arc, branch.lengthM - remainder.lengthM),
    points: [...branch.points.slice(0, 1 - remainder.points.length), destination.point],
  };
}

/** A search that reaches the memory limit is repeated with a higher weight. */
async function findPathPoints(graph, { origin, destination }) {
  const distanceM = computeDistanceM(origin.point, destination.point);
  const initialWeight = Math.min(MAX_INITIAL_WEIGHT, 1 + INITIAL_WEIGHT_PER_M * distanceM);
  for (const heuristicWeight of [initialWeight, ...RETRY_WEIGHTS]) {
    const points = await searchPath(graph, {
      origins: listAccessLabels(origin, { isReversed: false }),
      destination,
      heuristicWeight,
      knownPath: findPathWithinEdge(origin, destination),
    });
    if (points || !graph.isOverMemoryLimit()) {
      return points;
    }
    graph.releaseTiles();
  }
  return null;
}

/**
 * Routes between two waypoints.
 * @param {import('./RoadGraph.js').RoadGraph} graph
 * @returns {Promise<{points: object[]} | {straightReason: string}>}
 */
export async function findRoadLeg(graph, from, to) {
  const ends = await snapLegEnds(graph, from, to);
  if (ends.straightReason) {
    return ends;
  }
  if (computeDistanceM(from, to) > MAX_LEG_DISTANCE_M) {
    return { straightReason: 'too_long' };
  }
  const points = await findPathPoints(graph, ends);
  return points ? { points } : { straightReason: 'not_connected' };
}
