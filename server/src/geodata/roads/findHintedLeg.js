import { computeDistanceM } from '../../domain/geometry.js';
import { removeSpurs } from './roadPath.js';
import { isArcInRelation } from './roadTile.js';
import { searchPath } from './searchPath.js';
import { listAccessLabels, snapLegEnds } from './snapToRoad.js';

const HINT_RADIUS_M = 2000;
const COST_PER_MISSED_M = 4;
const OFF_RELATION_FACTOR = 4;
// A candidate that costs this much more than the cheapest one is not searched for.
const CANDIDATE_COST_MARGIN = HINT_RADIUS_M * COST_PER_MISSED_M;

/** Resolves to a label for each vertex near `hint`, with the distance to `hint` in its cost. */
async function searchCandidates(graph, { origins, hint, getCostFactor }) {
  const getMissedM = point => computeDistanceM(point, hint);
  const labels = graph.expandVertices(origins, { estimateCost: getMissedM, getCostFactor });
  const candidates = [];
  let lowestCost = Infinity;
  for await (const label of labels) {
    if (label.priority > lowestCost + CANDIDATE_COST_MARGIN || graph.isOverMemoryLimit()) {
      break;
    }
    const missedM = getMissedM(label.point);
    if (missedM <= HINT_RADIUS_M) {
      const cost = label.cost + COST_PER_MISSED_M * missedM;
      candidates.push({ ...label, cost });
      lowestCost = Math.min(lowestCost, cost);
    }
  }
  return candidates;
}

/**
 * Routes from the first of `waypoints` to the last, preferring the roads of the OpenStreetMap
 * relations `relationIds`. The other waypoints are hints, which the leg passes near and not through.
 * @param {import('./RoadGraph.js').RoadGraph} graph
 * @returns {Promise<{points: object[]} | {straightReason: string, waypoint: object}>}
 */
export async function findHintedLeg(graph, { waypoints, relationIds }) {
  const ends = await snapLegEnds(graph, waypoints[0], waypoints.at(-1));
  if (ends.straightReason) {
    return ends;
  }
  if (relationIds.length > 0 && !ends.origin.tile.edgesByRelationId) {
    return { straightReason: 'outdated_road_data', waypoint: waypoints[0] };
  }
  const getCostFactor = (tile, arc) =>
    relationIds.length === 0 || relationIds.some(id => isArcInRelation(tile, arc, id))
      ? 1
      : OFF_RELATION_FACTOR;

  let origins = listAccessLabels(ends.origin, { isReversed: false });
  for (const hint of waypoints.slice(1, -1)) {
    origins = await searchCandidates(graph, { origins, hint, getCostFactor });
    if (origins.length === 0) {
      return { straightReason: 'not_connected', waypoint: hint };
    }
    graph.releaseTiles();
  }
  const points = await searchPath(graph, { origins, destination: ends.destination, getCostFactor });
  return points
    ? { points: removeSpurs(points) }
    : { straightReason: 'not_connected', waypoint: waypoints.at(-1) };
}
