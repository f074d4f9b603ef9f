import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { writeOsmPbf } from '../../dev/writeOsmPbf.js';
import { importOsm } from '../../src/services/routing/importOsm.js';
import { testServer } from '../support/testServer.js';
import { createRider } from './riders.js';

// Test maps are drawn in metres east and north of this origin, as [x, y].
const ORIGIN = { lat: 35.505, lon: 139.505 };
const METRES_PER_DEGREE_OF_LATITUDE = 111_195;
const METRES_PER_DEGREE_OF_LONGITUDE = 90_520;
const SRTM_SIDE_CELL_COUNT = 1201;

function getMapPosition([x, y]) {
  return {
    lat: ORIGIN.lat + y / METRES_PER_DEGREE_OF_LATITUDE,
    lon: ORIGIN.lon + x / METRES_PER_DEGREE_OF_LONGITUDE,
  };
}

/** Parses map points written as in SVG: "0,0 1000,0". */
export function parsePoints(text) {
  return text.split(' ').map(point => getMapPosition(point.split(',').map(Number)));
}

/** The inverse of `parsePoints`. */
export function formatPoints(positions) {
  const formatPoint = ({ lat, lon }) => [
    (lon - ORIGIN.lon) * METRES_PER_DEGREE_OF_LONGITUDE,
    (lat - ORIGIN.lat) * METRES_PER_DEGREE_OF_LATITUDE,
  ];
  return positions.map(formatPoint).join(' ');
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'ashinami-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** A residential street through `points`, unless `tags` say otherwise. */
export function buildRoad(points, tags) {
  return { points, tags: { highway: 'residential', ...tags } };
}

/**
 * Writes an extract and resolves to its path. Ways share a node where they list the same point.
 * @param {object} map
 * @param {Array<{points: string, tags?: object}>} map.ways Their ids count from 1.
 * @param {Record<string, object>} [map.tagsByPoint]
 * @param {Array<{wayIds: number[], tags: object}>} [map.relations]
 */
export async function writeExtract({ ways, tagsByPoint = {}, relations = [], name = 'region' }) {
  const wayPoints = ways.map(way => way.points.split(' '));
  const points = [...new Set([...wayPoints.flat(), ...Object.keys(tagsByPoint)])];
  const addIds = (type, elements) =>
    elements.map((element, index) => ({ type, id: index + 1, ...element }));
  const nodes = points.map(point => ({ ...parsePoints(point)[0], tags: tagsByPoint[point] }));
  const linkedWays = ways.map(({ tags }, index) => ({
    tags,
    refs: wayPoints[index].map(point => points.indexOf(point) + 1),
  }));

  const filePath = path.join(await createTemporaryDirectory(), `${name}.osm.pbf`);
  await writeOsmPbf(filePath, [
    addIds('node', nodes),
    addIds('way', linkedWays),
    addIds('relation', relations),
  ]);
  return filePath;
}

/** Writes the SRTM tile under the test maps from `getElevationM(x)`, and resolves to its directory. */
export async function writeTerrain(getElevationM) {
  const row = Buffer.alloc(2 * SRTM_SIDE_CELL_COUNT);
  for (let column = 0; column < SRTM_SIDE_CELL_COUNT; column += 1) {
    const lon = 139 + column / (SRTM_SIDE_CELL_COUNT - 1);
    const x = (lon - ORIGIN.lon) * METRES_PER_DEGREE_OF_LONGITUDE;
    row.writeInt16BE(Math.round(getElevationM(x)), 2 * column);
  }
  const directory = await createTemporaryDirectory();
  const tile = Buffer.concat(Array(SRTM_SIDE_CELL_COUNT).fill(row));
  await writeFile(path.join(directory, 'N35E139.hgt'), tile);
  return directory;
}

export async function importMap({ elevationDirectory, ...map }) {
  return importOsm(testServer.database, { filePath: await writeExtract(map), elevationDirectory });
}

export function importRoads(...ways) {
  return importMap({ ways });
}

/** Resolves to the body of a route preview through map points. */
export async function previewMapRoute(points) {
  const rider = await createRider();
  const response = await rider.post('/v1/route-previews', { waypoints: parsePoints(points) });
  return response.body;
}
