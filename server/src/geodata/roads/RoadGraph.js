import { deserialize } from 'node:v8';
import FlatQueue from 'flatqueue';
import { findVertex, getOppositeArc, getVertexPoint } from './roadTile.js';
import { getTileId } from './tileGrid.js';

/**
 * A vertex reached by a search, with the path to it.
 * @typedef {object} Label
 * @property {import('./roadTile.js').RoadTile} tile
 * @property {number} vertex
 * @property {number} cost
 * @property {Label} [previous]
 * @property {number} [arc] The arc of `previous.tile` that leads here.
 */

/** The part of the road graph that one leg needs. A tile is loaded when it is first reached. */
export class RoadGraph {
  loadedByteCount = 0;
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
      this.loadedByteCount += bytes?.length ?? 0;
      this.#tilesById.set(tileId, bytes && deserialize(bytes));
    }
    return this.#tilesById.get(tileId);
  }

  /**
   * Yields each reachable vertex once, as a label in the tile that contains it, in order of cost
   * plus `estimateCost(point)`: A*, or Dijkstra's algorithm without an estimate.
   * @param {Label[]} origins
   * @param {boolean} [options.isReversed] Follows arcs backwards, to find what reaches `origins`.
   */
  async *expandVertices(origins, { estimateCost = () => 0, isReversed = false }) {
    const queue = new FlatQueue();
    const enqueueLabel = label =>
      queue.push(label, label.cost + estimateCost(getVertexPoint(label.tile, label.vertex)));
    const settledFlagsByTile = new Map();
    origins.forEach(enqueueLabel);

    while (queue.length > 0) {
      const label = queue.pop();
      const point = getVertexPoint(label.tile, label.vertex);
      if (getTileId(point) !== label.tile.id) {
        label.tile = await this.getTile(getTileId(point));
        label.vertex = findVertex(label.tile, point);
      }

      const { tile, vertex } = label;
      if (!settledFlagsByTile.has(tile)) {
        settledFlagsByTile.set(tile, new Uint8Array(tile.vertexLats.length));
      }
      const settledFlags = settledFlagsByTile.get(tile);
      if (settledFlags[vertex]) {
        continue;
      }
      settledFlags[vertex] = 1;
      yield label;

      const endIndex = tile.vertexArcOffsets[vertex + 1];
      for (let index = tile.vertexArcOffsets[vertex]; index < endIndex; index += 1) {
        const arc = tile.outgoingArcs[index];
        const target = tile.arcTargets[arc];
        const cost = label.cost + tile.arcCosts[isReversed ? getOppositeArc(arc) : arc];
        if (cost < Infinity && !settledFlags[target]) {
          enqueueLabel({ tile, vertex: target, cost, previous: label, arc });
        }
      }
    }
  }
}
