import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serialize } from 'node:v8';
import { union } from 'es-toolkit';
import { openSrtmTiles } from '../../geodata/elevation/srtmTiles.js';
import { OsmExtractor } from '../../geodata/osm/OsmExtractor.js';
import { readCycleRoutes } from '../../geodata/osm/readCycleRoutes.js';
import { readOsmBatches } from '../../geodata/osm/readOsmBatches.js';
import { buildRoadTile } from '../../geodata/roads/buildRoadTile.js';
import {
  assignNearbyTowns,
  insertLocations,
  optimizeLocationIndexes,
} from '../../repositories/locationRepository.js';
import * as roadRepository from '../../repositories/roadRepository.js';
import { StartupError } from '../../StartupError.js';

async function* readElements(filePath, { stage, onProgress }) {
  const { size: fileByteCount } = await stat(filePath);
  for await (const { elements, readByteCount } of readOsmBatches(filePath)) {
    yield elements;
    onProgress({ stage, ratio: readByteCount / fileByteCount });
  }
}

async function storeElements(transaction, { regionId, filePath, extractor, onProgress }) {
  let roadPieceCount = 0;
  let locationCount = 0;
  for await (const elements of readElements(filePath, {
    stage: 'Reading the extract',
    onProgress,
  })) {
    const { roadPieces, locations } = extractor.extractBatch(elements);
    roadPieceCount += await roadRepository.insertRoadPieces(transaction, {
      regionId,
      pieces: roadPieces,
    });
    locationCount += await insertLocations(transaction, { regionId, records: locations });
  }
  if (roadPieceCount === 0) {
    throw new StartupError(`${filePath} holds no road that bicycles may use: check the extract.`);
  }
  return { roadPieceCount, locationCount };
}

async function compileTiles(transaction, { tileIds, onProgress }) {
  await roadRepository.analyzeRoadPieces(transaction);
  for (const [index, tileId] of tileIds.entries()) {
    const pieces = await roadRepository.listTilePieces(transaction, tileId);
    if (pieces.length > 0) {
      const bytes = serialize(buildRoadTile(tileId, pieces));
      await roadRepository.saveRoadTile(transaction, { tileId, bytes });
    } else {
      await roadRepository.deleteRoadTile(transaction, tileId);
    }
    onProgress({ stage: 'Compiling road tiles', ratio: (index + 1) / tileIds.length });
  }
}

async function replaceRegion(transaction, { filePath, extractor, onProgress }) {
  const regionName = path.basename(filePath);
  await roadRepository.lockOsmRegions(transaction);
  const previousTileIds = await roadRepository.listRegionTileIds(transaction, regionName);
  const regionId = await roadRepository.replaceOsmRegion(transaction, regionName);

  const counts = await storeElements(transaction, { regionId, filePath, extractor, onProgress });
  await assignNearbyTowns(transaction, regionId);
  await optimizeLocationIndexes(transaction);

  const currentTileIds = await roadRepository.listRegionTileIds(transaction, regionName);
  await compileTiles(transaction, { tileIds: union(previousTileIds, currentTileIds), onProgress });
  return { ...counts, tileCount: currentTileIds.length };
}

/**
 * Imports the roads and locations of an `.osm.pbf` file in one transaction. The file's name
 * identifies the region: a known name replaces that region, and a new one adds to the others.
 * @param {object} options
 * @param {string} options.filePath
 * @param {string} [options.elevationDirectory] Holds SRTM `.hgt` files.
 * @param {(progress: {stage: string, ratio: number}) => void} [options.onProgress]
 */
export async function importOsm(database, { filePath, elevationDirectory, onProgress = () => {} }) {
  const srtmTiles = elevationDirectory ? openSrtmTiles(elevationDirectory) : null;
  // Relations come last in the file, after the ways that they list, so they need their own pass.
  const relationIdsByWayId = await readCycleRoutes(
    readElements(filePath, { stage: 'Finding cycle routes', onProgress }),
  );
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'ashinami-osm-'));
  const extractor = new OsmExtractor({ temporaryDirectory, srtmTiles, relationIdsByWayId });
  // The extractor's open files stay readable, and an interrupted import leaves none behind.
  await rm(temporaryDirectory, { recursive: true });
  try {
    return await database.runTransaction(transaction =>
      replaceRegion(transaction, { filePath, extractor, onProgress }),
    );
  } finally {
    extractor.close();
    srtmTiles?.close();
  }
}
