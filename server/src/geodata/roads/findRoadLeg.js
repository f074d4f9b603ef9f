import { computeDistanceM } from '../../domain/geometry.js';
import { getArcPoints, getVertexPoint } from './roadTile.js';
import {
  computePartialArcCost,
  listAccessLabels,
  loadNearbyTiles,
  snapToRoad,
} from './snapToRoad.js';

const MAX_LEG_DISTANCE_M = 80_000;
// Bounds the memory and time of a search for a destination that cannot be reached.
const MAX_SEARCH_BYTE_COUNT = 24 * 1024 * 1024;

// No road costs under 1 a metre, so a weight of 1 gives the cheapest path. A weight of w gives one
// at most w times as costly, and keeps the search for a long leg in a corridor.
const MAX_HEURISTIC_WEIGHT = 1.5;
const HEURISTIC_WEIGHT_PER_M = 0.000_015;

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

function isAtGoal(label, goal) {
  const point = getVertexPoint(label.tile, label.vertex);
  const goalPoint = goal.points.at(-1);
  return point.lat === goalPoint.lat && point.lon === goalPoint.lon;
}

async function findPathPoints(graph, origin, destination) {
  const distanceM = computeDistanceM(origin.point, destination.point);
  const weight = Math.min(MAX_HEURISTIC_WEIGHT, 1 + HEURISTIC_WEIGHT_PER_M * distanceM);
  const estimateCost = point => weight * computeDistanceM(point, destination.point);
  const origins = listAccessLabels(origin, { isReversed: false });
  const goals = listAccessLabels(destination, { isReversed: true });

  let bestPath = findPathWithinEdge(origin, destination) ?? { cost: Infinity };
  for await (const label of graph.expandVertices(origins, { estimateCost })) {
    const estimatedCost = label.cost + estimateCost(getVertexPoint(label.tile, label.vertex));
    if (estimatedCost >= bestPath.cost || graph.loadedByteCount > MAX_SEARCH_BYTE_COUNT) {
      break;
    }
    for (const goal of goals) {
      if (label.cost + goal.cost < bestPath.cost && isAtGoal(label, goal)) {
        bestPath = { cost: label.cost + goal.cost, points: collectPathPoints(label, goal) };
      }
    }
  }
  return bestPath.cost < Infinity ? bestPath.points : null;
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
