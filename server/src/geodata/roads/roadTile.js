import { range } from 'd3-array';

/**
 * One tile of the road graph. An edge is the road between two vertices. Edge `e` has two arcs:
 * `2e` follows the order of its points and `2e + 1` opposes it.
 *
 * @typedef {object} RoadTile
 * @property {number} id
 * @property {Int32Array} pointLats The points of all edges in order, in coordinate units.
 * @property {Int32Array} pointLons
 * @property {Float32Array} pointElevationsM NaN where unknown.
 * @property {Uint32Array} edgePointOffsets Index of each edge's first point, then the point count.
 * @property {Uint8Array} edgeTunnelFlags
 * @property {Map<number, Set<number>>} [edgesByRelationId] The edges of each signed cycle route.
 *   Absent from a tile that 1.1.0 compiled.
 * @property {Float32Array} arcCosts Infinity where riding is forbidden.
 * @property {Uint32Array} arcTargets The vertex that each arc leads to.
 * @property {Uint32Array} outgoingArcs Arcs grouped by the vertex that they leave.
 * @property {Uint32Array} vertexArcOffsets Index of each vertex's group, then the arc count.
 * @property {Int32Array} vertexLats In coordinate units. Border edges end outside the tile.
 * @property {Int32Array} vertexLons
 */

// OpenStreetMap's own precision.
const COORDINATE_UNITS_PER_DEGREE = 1e7;

export const toCoordinateUnits = degrees => Math.round(degrees * COORDINATE_UNITS_PER_DEGREE);
export const toDegrees = coordinateUnits => coordinateUnits / COORDINATE_UNITS_PER_DEGREE;

export const getForwardArc = edge => 2 * edge;
const getArcEdge = arc => Math.floor(arc / 2);
export const getOppositeArc = arc => arc ^ 1;

function getPoint(tile, index, isOneWay) {
  const elevationM = tile.pointElevationsM[index];
  return {
    lat: toDegrees(tile.pointLats[index]),
    lon: toDegrees(tile.pointLons[index]),
    elevationM: Number.isNaN(elevationM) ? null : elevationM,
    isOneWay,
  };
}

/** Returns the points of the arc's edge in riding order. */
export function getArcPoints(tile, arc) {
  const edge = getArcEdge(arc);
  const isOneWay = tile.arcCosts[arc] + tile.arcCosts[getOppositeArc(arc)] === Infinity;
  const pointIndexes = range(tile.edgePointOffsets[edge], tile.edgePointOffsets[edge + 1]);
  const points = pointIndexes.map(index => getPoint(tile, index, isOneWay));
  return arc === getForwardArc(edge) ? points : points.reverse();
}

export function isArcInRelation(tile, arc, relationId) {
  return tile.edgesByRelationId?.get(relationId)?.has(getArcEdge(arc)) ?? false;
}

export function getVertexPoint(tile, vertex) {
  return { lat: toDegrees(tile.vertexLats[vertex]), lon: toDegrees(tile.vertexLons[vertex]) };
}

/** Returns the vertex at `point`, or -1. */
export function findVertex(tile, point) {
  const lat = toCoordinateUnits(point.lat);
  const lon = toCoordinateUnits(point.lon);
  let vertex = tile.vertexLats.indexOf(lat);
  while (vertex !== -1 && tile.vertexLons[vertex] !== lon) {
    vertex = tile.vertexLats.indexOf(lat, vertex + 1);
  }
  return vertex;
}
