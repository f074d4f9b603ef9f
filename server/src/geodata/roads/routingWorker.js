import { LRUCache } from 'lru-cache';
import { createDatabase } from '../../database/createDatabase.js';
import { findRoadTileBytes } from '../../repositories/roadRepository.js';
import { findHintedLeg } from './findHintedLeg.js';
import { findRoadLeg } from './findRoadLeg.js';
import { RoadGraph } from './RoadGraph.js';

const TILE_CACHE_BYTE_COUNT = 8 * 1024 * 1024;

// A lost connection fails the leg that needed it, and the request handler logs that error.
const database = createDatabase({ databaseUrl: process.env.DATABASE_URL, logger: { warn() {} } });
const tileCache = new LRUCache({
  maxSize: TILE_CACHE_BYTE_COUNT,
  sizeCalculation: bytes => bytes.length,
});

async function loadTileBytes(tileId, dataVersion) {
  const key = `${dataVersion}:${tileId}`;
  const bytes = tileCache.get(key) ?? (await findRoadTileBytes(database, tileId));
  if (bytes) {
    tileCache.set(key, bytes);
  }
  return bytes;
}

function createGraph(dataVersion) {
  return new RoadGraph(tileId => loadTileBytes(tileId, dataVersion));
}

export function routeLeg({ from, to, dataVersion }) {
  return findRoadLeg(createGraph(dataVersion), from, to);
}

export function routeHintedLeg({ waypoints, relationIds, dataVersion }) {
  return findHintedLeg(createGraph(dataVersion), { waypoints, relationIds });
}
