import { clamp, range } from 'es-toolkit';
import {
  computeBoundingBox,
  computeLineLengthM,
  interpolateTrackpoint,
  METRES_PER_DEGREE,
} from '../../domain/geometry.js';
import { getArcPoints, getForwardArc, getOppositeArc, toDegrees } from './roadTile.js';
import { listTileIds } from './tileGrid.js';

const SNAP_RADIUS_M = 1000;
// Towards a pole, the snap radius spans thousands of tiles.
const MAX_LATITUDE = 80;
const MAX_CANDIDATE_COUNT = 100;
// A connected component under this size is a fragment, such as a fenced car park.
const MIN_NETWORK_VERTEX_COUNT = 200;
const MIN_NETWORK_COST = 10_000;
// This close to a junction, the direction of a one-way edge does not matter.
export const JUNCTION_TOLERANCE_M = 1;

/**
 * A point on an edge. `branches` lead from it along each of the edge's two arcs to a vertex.
 * @typedef {object} RoadPosition
 * @property {import('./roadTile.js').RoadTile} tile
 * @property {number} edge
 * @property {object} point
 * @property {Array<{arc: number, points: object[], lengthM: number}>} branches
 */

/** Finds the point of `edge` nearest to `waypoint`. It runs for every edge of a tile. */
function projectOntoEdge(tile, edge, waypoint) {
  const lonScale = Math.cos((waypoint.lat * Math.PI) / 180);
  const getX = index => (toDegrees(tile.pointLons[index]) - waypoint.lon) * lonScale;
  const getY = index => toDegrees(tile.pointLats[index]) - waypoint.lat;
  const firstIndex = tile.edgePointOffsets[edge];

  let nearest = null;
  for (let index = firstIndex; index < tile.edgePointOffsets[edge + 1] - 1; index += 1) {
    const x = getX(index);
    const y = getY(index);
    const deltaX = getX(index + 1) - x;
    const deltaY = getY(index + 1) - y;
    const ratio = clamp(-(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
    const distanceM =
      METRES_PER_DEGREE * Math.sqrt((x + ratio * deltaX) ** 2 + (y + ratio * deltaY) ** 2);
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = { tile, edge, segmentIndex: index - firstIndex, ratio, distanceM };
    }
  }
  return nearest;
}

// Excludes tunnels, so that a waypoint above one snaps to a surface road.
function listProjections(tile, waypoint) {
  return range(tile.edgeTunnelFlags.length)
    .filter(edge => !tile.edgeTunnelFlags[edge])
    .map(edge => projectOntoEdge(tile, edge, waypoint))
    .filter(projection => projection.distanceM <= SNAP_RADIUS_M);
}

function createRoadPosition({ tile, edge, segmentIndex, ratio }) {
  const forwardArc = getForwardArc(edge);
  const edgePoints = getArcPoints(tile, forwardArc);
  const pointsAhead = edgePoints.slice(segmentIndex + 1);
  const pointsBehind = edgePoints.slice(0, segmentIndex + 1).reverse();
  const point = {
    ...pointsAhead[0],
    ...interpolateTrackpoint(pointsBehind[0], pointsAhead[0], ratio),
  };
  const branches = [
    { arc: forwardArc, points: [point, ...pointsAhead] },
    { arc: getOppositeArc(forwardArc), points: [point, ...pointsBehind] },
  ].map(branch => ({ ...branch, lengthM: computeLineLengthM(branch.points) }));
  return { tile, edge, point, branches };
}

/** Returns the cost of riding `lengthM` along `arc`, one of the arcs of the position's edge. */
export function computePartialArcCost({ tile, branches }, arc, lengthM) {
  if (lengthM < JUNCTION_TOLERANCE_M) {
    return 0;
  }
  return (tile.arcCosts[arc] * lengthM) / (branches[0].lengthM + branches[1].lengthM);
}

/**
 * Lists the vertices through which a rider can leave `position`, or reach it when `isReversed`.
 * Each is a search label, with the `points` from the position to the vertex.
 */
export function listAccessLabels(position, { isReversed }) {
  return position.branches
    .map(({ arc, points, lengthM }) => ({
      tile: position.tile,
      vertex: position.tile.arcTargets[arc],
      point: points.at(-1),
      cost: computePartialArcCost(position, isReversed ? getOppositeArc(arc) : arc, lengthM),
      points,
    }))
    .filter(label => label.cost < Infinity);
}

async function isConnectedToNetwork(graph, position, { isReversed }) {
  const origins = listAccessLabels(position, { isReversed });
  let vertexCount = 0;
  for await (const label of graph.expandVertices(origins, { isReversed })) {
    vertexCount += 1;
    if (vertexCount >= MIN_NETWORK_VERTEX_COUNT || label.cost >= MIN_NETWORK_COST) {
      return true;
    }
  }
  return false;
}

async function loadNearbyTiles(graph, waypoint) {
  if (Math.abs(waypoint.lat) > MAX_LATITUDE) {
    return [];
  }
  const tiles = [];
  for (const tileId of listTileIds(computeBoundingBox(waypoint, SNAP_RADIUS_M))) {
    tiles.push(await graph.getTile(tileId));
  }
  return tiles.filter(Boolean);
}

/**
 * Finds the nearest position on a road, skipping fragments while a connected road is in range.
 * The result depends on `waypoint` alone, so consecutive legs meet.
 * @returns {Promise<?RoadPosition>}
 */
async function snapToRoad(graph, waypoint) {
  const tiles = await loadNearbyTiles(graph, waypoint);
  const projections = tiles.flatMap(tile => listProjections(tile, waypoint));
  const candidates = projections
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_CANDIDATE_COUNT);

  for (const candidate of candidates) {
    const position = createRoadPosition(candidate);
    if (
      (await isConnectedToNetwork(graph, position, { isReversed: false })) &&
      (await isConnectedToNetwork(graph, position, { isReversed: true }))
    ) {
      return position;
    }
  }
  return candidates.length > 0 ? createRoadPosition(candidates[0]) : null;
}

/** Resolves to the RoadPositions `{origin, destination}`, or to `{straightReason, waypoint}`. */
export async function snapLegEnds(graph, from, to) {
  const positions = [];
  for (const waypoint of [from, to]) {
    const position = await snapToRoad(graph, waypoint);
    if (!position) {
      const nearbyTiles = await loadNearbyTiles(graph, waypoint);
      const straightReason = nearbyTiles.length > 0 ? 'no_road_nearby' : 'no_road_data';
      return { straightReason, waypoint };
    }
    positions.push(position);
  }
  return { origin: positions[0], destination: positions[1] };
}
