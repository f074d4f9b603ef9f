import { computeDistanceM } from '../../domain/geometry.js';
import { getArcPoints } from './roadTile.js';
import {
  computePartialArcCost,
  listAccessLabels,
  loadNearbyTiles,
  snapToRoad,
} from './snapToRoad.js';

const MAX_LEG_DISTANCE_M = 80_000;
// Bounds the memory and time of one search.
const MAX_SEARCH_BYTE_COUNT = 20 * 1024 * 1024;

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

function collectPathPoints(lastLabel, goal) {
  const sections = [goal.points.toReversed().slice(1)];
  let label = lastLabel;
  while (label.previous) {
    sections.push(getArcPoints(label.previous.tile, label.arc).slice(1));
    label = label.previous;
  }
  return [label.points, ...sections.reverse()].flat();
}

function isAtGoal({ point }, goal) {
  return point.lat === goal.point.lat && point.lon === goal.point.lon;
}

async function searchPath(graph, { origin, destination, heuristicWeight }) {
  const estimateCost = point => heuristicWeight * computeDistanceM(point, destination.point);
  const origins = listAccessLabels(origin, { isReversed: false });
  const goals = listAccessLabels(destination, { isReversed: true });

  let bestPath = findPathWithinEdge(origin, destination) ?? { cost: Infinity };
  for await (const label of graph.expandVertices(origins, { estimateCost })) {
    if (label.priority >= bestPath.cost || graph.loadedByteCount > MAX_SEARCH_BYTE_COUNT) {
      break;
    }
    for (const goal of goals) {
      if (isAtGoal(label, goal) && label.cost + goal.cost < bestPath.cost) {
        bestPath = { cost: label.cost + goal.cost, points: collectPathPoints(label, goal) };
      }
    }
  }
  return bestPath.cost < Infinity ? bestPath.points : null;
}

/** A search that reaches the memory limit is repeated with a higher weight. */
async function findPathPoints(graph, origin, destination) {
  const distanceM = computeDistanceM(origin.point, destination.point);
  const initialWeight = Math.min(MAX_INITIAL_WEIGHT, 1 + INITIAL_WEIGHT_PER_M * distanceM);
  for (const heuristicWeight of [initialWeight, ...RETRY_WEIGHTS]) {
    const points = await searchPath(graph, { origin, destination, heuristicWeight });
    if (points || graph.loadedByteCount <= MAX_SEARCH_BYTE_COUNT) {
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
  const positions = [];
  for (const waypoint of [from, to]) {
    const position = await snapToRoad(graph, waypoint);
    if (!position) {
      const nearbyTiles = await loadNearbyTiles(graph, waypoint);
      return { straightReason: nearbyTiles.length > 0 ? 'no_road_nearby' : 'no_road_data' };
    }
    positions.push(position);
  }
  if (computeDistanceM(from, to) > MAX_LEG_DISTANCE_M) {
    return { straightReason: 'too_long' };
  }
  const points = await findPathPoints(graph, ...positions);
  return points ? { points } : { straightReason: 'not_connected' };
}
