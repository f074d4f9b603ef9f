import { deserialize } from 'node:v8';
import { memoize } from 'es-toolkit';
import FlatQueue from 'flatqueue';
import { findVertex, getOppositeArc, getVertexPoint } from './roadTile.js';
import { getTileId } from './tileGrid.js';

/**
 * A vertex reached by a search, with the path to it.
 * @typedef {object} Label
 * @property {import('./roadTile.js').RoadTile} tile
 * @property {number} vertex
 * @property {{lat: number, lon: number}} point
 * @property {number} cost
 * @property {number} [priority] The cost plus the estimate of what remains.
 * @property {Label} [previous]
 * @property {number} [arc] The arc of `previous.tile` that leads here.
 */

// Bounds the memory and time of one search.
const MAX_LOADED_BYTE_COUNT = 20 * 1024 * 1024;
// Lower than any cost, so that no later label replaces a settled vertex's.
const SETTLED = -Infinity;

/** Returns `getCosts(tile)`, which gives the lowest cost so far of each vertex of the tile. */
function createCostTable() {
  const createCosts = tile => new Float64Array(tile.vertexLats.length).fill(Infinity);
  return memoize(createCosts, { getCacheKey: tile => tile.id });
}

function visitNeighbours(label, { isReversed, getCostFactor }, visitLabel) {
  const { tile } = label;
  const endIndex = tile.vertexArcOffsets[label.vertex + 1];
  for (let index = tile.vertexArcOffsets[label.vertex]; index < endIndex; index += 1) {
    const arc = tile.outgoingArcs[index];
    const vertex = tile.arcTargets[arc];
    const arcCost = tile.arcCosts[isReversed ? getOppositeArc(arc) : arc];
    const cost = label.cost + arcCost * getCostFactor(tile, arc);
    visitLabel({ tile, vertex, point: getVertexPoint(tile, vertex), cost, previous: label, arc });
  }
}

/** The part of the road graph that one leg needs. A tile is loaded when it is first reached. */
export class RoadGraph {
  #loadedByteCount = 0;
  #tilesById = new Map();
  #loadTileBytes;

  /** @param {(tileId: number) => Promise<?Buffer>} loadTileBytes */
  constructor(loadTileBytes) {
    this.#loadTileBytes = loadTileBytes;
  }

  /** Resolves to null for a tile without roads. */
  async getTile(tileId) {
    if (!this.#tilesById.has(tileId)) {
      const bytes = await this.#loadTileBytes(tileId);
      this.#loadedByteCount += bytes?.length ?? 0;
      this.#tilesById.set(tileId, bytes && deserialize(bytes));
    }
    return this.#tilesById.get(tileId);
  }

  isOverMemoryLimit() {
    return this.#loadedByteCount > MAX_LOADED_BYTE_COUNT;
  }

  releaseTiles() {
    this.#tilesById.clear();
    this.#loadedByteCount = 0;
  }

  /**
   * Yields each reachable vertex once, as a label in the tile that contains it, in order of cost
   * plus `estimateCost(point)`: A*, or Dijkstra's algorithm without an estimate.
   * @param {Label[]} origins
   * @param {boolean} [options.isReversed] Follows arcs backwards, to find what reaches `origins`.
   * @param {(tile, arc) => number} [options.getCostFactor] Multiplies an arc's cost; at least 1.
   */
  async *expandVertices(
    origins,
    { estimateCost = () => 0, getCostFactor = () => 1, isReversed = false },
  ) {
    const queue = new FlatQueue();
    const getCosts = createCostTable();
    function enqueueLabel(label) {
      const costs = getCosts(label.tile);
      if (label.cost < costs[label.vertex]) {
        costs[label.vertex] = label.cost;
        label.priority = label.cost + estimateCost(label.point);
        queue.push(label, label.priority);
      }
    }
    origins.forEach(enqueueLabel);

    while (queue.length > 0) {
      const label = queue.pop();
      const tileId = getTileId(label.point);
      if (tileId !== label.tile.id) {
        label.tile = await this.getTile(tileId);
        label.vertex = findVertex(label.tile, label.point);
      }
      const costs = getCosts(label.tile);
      if (costs[label.vertex] !== SETTLED) {
        costs[label.vertex] = SETTLED;
        yield label;
        visitNeighbours(label, { isReversed, getCostFactor }, enqueueLabel);
      }
    }
  }
}
