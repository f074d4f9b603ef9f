// Usage: node buildTiles.mjs OUTPUT_DIRECTORY
// Cuts the world's land, lakes and towns into vector tiles named <zoom>-<x>-<y>.pbf.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { loadLakes, loadLand } from './loadShapes.mjs';
import { loadTowns } from './loadTowns.mjs';

// A tile unit at this zoom is about 30 m, finer than the data, so closer views scale these tiles.
const MAX_ZOOM = 7;
const MIN_OVERVIEW_POPULATION = 100_000;
const TILE_OPTIONS = { version: 2, extent: 8192, maxZoom: MAX_ZOOM, tolerance: 6 };

const [outputDirectory] = process.argv.slice(2);
const landIndex = new GeoJSONVT(loadLand(), TILE_OPTIONS);
const lakeIndex = new GeoJSONVT(loadLakes(), TILE_OPTIONS);
const townIndex = new GeoJSONVT({ type: 'FeatureCollection', features: loadTowns() }, TILE_OPTIONS);

function selectTowns(zoom, x, y) {
  const towns = townIndex.getTile(zoom, x, y)?.features ?? [];
  return towns.filter(town => zoom === MAX_ZOOM || town.tags.population >= MIN_OVERVIEW_POPULATION);
}

function writeTileTree(zoom, x, y) {
  const land = landIndex.getTile(zoom, x, y);
  if (!land?.features.length) {
    return;
  }
  const lakes = lakeIndex.getTile(zoom, x, y) ?? { features: [] };
  const towns = { features: selectTowns(zoom, x, y) };
  const tile = fromGeojsonVt({ land, lakes, towns }, TILE_OPTIONS);
  writeFileSync(path.join(outputDirectory, `${zoom}-${x}-${y}.pbf`), tile);
  if (zoom < MAX_ZOOM) {
    writeTileTree(zoom + 1, 2 * x, 2 * y);
    writeTileTree(zoom + 1, 2 * x + 1, 2 * y);
    writeTileTree(zoom + 1, 2 * x, 2 * y + 1);
    writeTileTree(zoom + 1, 2 * x + 1, 2 * y + 1);
  }
}

writeTileTree(0, 0, 0);
