import { computeDistanceM } from '../../domain/geometry.js';
import { isSamePoint } from './roadPath.js';
import { getArcPoints } from './roadTile.js';
import { listAccessLabels } from './snapToRoad.js';

function collectPathPoints(lastLabel, goal) {
  const sections = [goal.points.toReversed().slice(1)];
  let label = lastLabel;
  while (label.previous) {
    sections.push(getArcPoints(label.previous.tile, label.arc).slice(1));
    label = label.previous;
  }
  return [label.points, ...sections.reverse()].flat();
}

/**
 * Resolves to the points of the cheapest path from any of the `origins` labels to `destination`, or
 * to null when there is none within the graph's memory limit.
 * @param {import('./RoadGraph.js').RoadGraph} graph
 * @param {import('./snapToRoad.js').RoadPosition} options.destination
 * @param {?{cost: number, points: object[]}} [options.knownPath] Used unless a cheaper one is found.
 */
export async function searchPath(
  graph,
  { origins, destination, heuristicWeight = 1, getCostFactor, knownPath },
) {
  const estimateCost = point => heuristicWeight * computeDistanceM(point, destination.point);
  const goals = listAccessLabels(destination, { isReversed: true });

  let bestPath = knownPath ?? { cost: Infinity };
  for await (const label of graph.expandVertices(origins, { estimateCost, getCostFactor })) {
    if (label.priority >= bestPath.cost || graph.isOverMemoryLimit()) {
      break;
    }
    for (const goal of goals) {
      if (isSamePoint(label.point, goal.point) && label.cost + goal.cost < bestPath.cost) {
        bestPath = { cost: label.cost + goal.cost, points: collectPathPoints(label, goal) };
      }
    }
  }
  return bestPath.cost < Infinity ? bestPath.points : null;
}
