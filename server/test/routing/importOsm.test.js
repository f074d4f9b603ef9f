import { stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { writeOsmPbf } from '../../dev/writeOsmPbf.js';
import { importOsm } from '../../src/services/routing/importOsm.js';
import {
  buildRoad,
  importMap,
  importRoads,
  previewMapRoute,
  writeExtract,
  writeTerrain,
} from '../factories/osmExtracts.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const MAP = {
  ways: [buildRoad('0,0 3000,0 3000,1000')],
  tagsByPoint: { '10,10': { amenity: 'cafe', name: 'Cafe Wa' } },
};

function readStoredData() {
  return testServer.database.queryRow(sql`
    SELECT
      (SELECT array_agg(md5(graph) ORDER BY id) FROM road_tiles) AS tile_hashes,
      (SELECT count(*) FROM road_pieces) AS piece_count,
      (SELECT array_agg(id ORDER BY id) FROM locations) AS location_ids
  `);
}

function importFile(filePath) {
  return importOsm(testServer.database, { filePath });
}

describe('importOsm', () => {
  it('changes nothing when repeated', async () => {
    await importMap(MAP);
    const expectedData = await readStoredData();

    await importMap(MAP);

    expect(await readStoredData()).toEqual(expectedData);
  });

  it('keeps the previous data when the file is truncated', async () => {
    await importMap(MAP);
    const expectedData = await readStoredData();
    const filePath = await writeExtract({ ways: [buildRoad('0,0 0,500')] });
    await truncate(filePath, (await stat(filePath)).size - 5);

    await expect(importFile(filePath)).rejects.toThrow('not a complete .osm.pbf file');

    expect(await readStoredData()).toEqual(expectedData);
  });

  it('joins a second region to the middle of a road of the first', async () => {
    await importMap({ name: 'south', ways: [buildRoad('0,0 500,0 1000,0')] });
    await importMap({ name: 'north', ways: [buildRoad('500,0 500,700')] });

    expect((await previewMapRoute('0,0 500,700')).distanceKm).toBeCloseTo(1.2);
  });

  it('routes on the new roads as soon as a region is replaced', async () => {
    await importRoads(buildRoad('0,0 6000,0'));
    await previewMapRoute('0,0 6000,0');

    await importRoads(buildRoad('0,0 0,3000 6000,3000 6000,0'));

    expect((await previewMapRoute('0,0 6000,0')).distanceKm).toBeCloseTo(12);
  });

  it('finds the nodes of a way that spans several pages of the node file', async () => {
    const points = range(1001).map(index => `${10 * index},0`);
    await importRoads(buildRoad(points.join(' ')));

    const { legs } = await previewMapRoute('0,0 10000,0');

    expect(legs[0]).toMatchObject({ followsRoads: true, distanceKm: expect.closeTo(10) });
  });

  it('reports the completion of each stage', async () => {
    const reports = [];
    const onProgress = report => reports.push(report);

    await importOsm(testServer.database, { filePath: await writeExtract(MAP), onProgress });

    const completedStages = reports.filter(({ ratio }) => ratio === 1).map(({ stage }) => stage);
    expect(new Set(completedStages)).toEqual(
      new Set(['Finding cycle routes', 'Reading the extract', 'Compiling road tiles']),
    );
  });

  it.each(['', '<?xml version="1.0"?><osm/>'])('refuses a file that holds "%s"', async text => {
    const filePath = await writeExtract(MAP);
    await writeFile(filePath, text);

    await expect(importFile(filePath)).rejects.toThrow('not a complete .osm.pbf file');
  });

  it('refuses an unsorted extract', async () => {
    const filePath = await writeExtract(MAP);
    await writeOsmPbf(filePath, [[2, 1].map(id => ({ type: 'node', id, lat: 35, lon: 139 }))]);

    await expect(importFile(filePath)).rejects.toThrow('osmium sort');
  });

  it('refuses an extract without roads', async () => {
    await expect(importMap({ ...MAP, ways: [] })).rejects.toThrow('holds no road');
  });

  it('refuses a truncated elevation tile', async () => {
    const elevationDirectory = await writeTerrain(() => 0);
    await truncate(path.join(elevationDirectory, 'N35E139.hgt'), 1000);

    await expect(importMap({ ...MAP, elevationDirectory })).rejects.toThrow('has 1000 bytes');
  });
});
