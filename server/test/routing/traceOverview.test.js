import { deserialize, serialize } from 'node:v8';
import { omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { saveRoadTile } from '../../src/repositories/roadRepository.js';
import { traceOverview } from '../../src/services/routing/traceOverview.js';
import {
  buildRoad,
  importMap,
  importRoads,
  parsePoints,
  previewMapRoute,
  writeTerrain,
} from '../factories/osmExtracts.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const CYCLE_ROUTE_TAGS = { type: 'route', route: 'bicycle' };
const MAIN_ROAD = buildRoad('0,0 1000,0 5000,0 9000,0 10000,0');
const DEAD_END = buildRoad('5000,0 5000,1500');
// With it, the 10 km of the main road become 16 km.
const DETOUR = buildRoad('1000,0 1000,3000 9000,3000 9000,0');
const SIGNED_MAP = {
  ways: [MAIN_ROAD, DETOUR],
  relations: [1, 2].map(wayId => ({ wayIds: [wayId], tags: CYCLE_ROUTE_TAGS })),
};

/** Each waypoint is named after its map point. By default a trace of any length is accepted. */
function traceMapPoints(points, { distanceKm, ...tracing } = {}) {
  const names = points.split(' ');
  return traceOverview(testServer.dependencies.roadRouter, {
    waypoints: parsePoints(points).map((point, index) => ({
      ...point,
      names: { en: names[index] },
    })),
    distanceKm: distanceKm ?? 1,
    tracing: distanceKm ? tracing : { ...tracing, distanceTolerance: Infinity },
  });
}

async function getTracedKm(points, tracing) {
  return (await traceMapPoints(points, tracing)).line.distanceKm;
}

describe('traceOverview', () => {
  it('takes the road that passes near a waypoint', async () => {
    await importRoads(MAIN_ROAD, DETOUR);

    expect(await getTracedKm('0,0 5000,4200 10000,0')).toBeCloseTo(16, 1);
  });

  it('leaves out the spur to a waypoint on a dead end', async () => {
    await importRoads(MAIN_ROAD, DEAD_END);

    expect(await getTracedKm('0,0 5000,1500 10000,0')).toBeCloseTo(10, 2);
  });

  it.each(['0,0 5000,0 4900,0', '4900,0 5000,0 0,0'])(
    'leaves out the spur past an end that lies between two road points: %s',
    async points => {
      await importRoads(MAIN_ROAD, DEAD_END);

      expect(await getTracedKm(points)).toBeCloseTo(4.9, 2);
    },
  );

  it.each(['turnarounds', 'viaPoints'])('keeps the spur to one of the %s', async listName => {
    await importRoads(MAIN_ROAD, DEAD_END);
    const tracing = { [listName]: ['5000,1500'] };

    expect(await getTracedKm('0,0 5000,1500 10000,0', tracing)).toBeCloseTo(13, 1);
  });

  it('closes a loop', async () => {
    await importRoads(MAIN_ROAD, DETOUR);

    expect(await getTracedKm('5000,0 9000,1500 5000,3000 1000,1500 5000,0')).toBeCloseTo(22, 1);
  });

  it('follows its own relation where another signed route is shorter', async () => {
    await importMap(SIGNED_MAP);

    expect(await getTracedKm('0,0 10000,0', { relationIds: [2] })).toBeCloseTo(16, 1);
  });

  it('makes a ferry a gap, which adds no distance', async () => {
    await importRoads(buildRoad('0,0 2000,0'), buildRoad('5000,0 9000,0'));

    const { line } = await traceMapPoints('0,0 2000,0 5000,0 9000,0', {
      ferryArrivals: ['5000,0'],
    });

    expect(line).toMatchObject({
      distanceKm: expect.closeTo(6),
      straightRanges: [{ isGap: true }],
    });
  });

  it('measures 500 m of climbing for 10 km at 5%', async () => {
    const elevationDirectory = await writeTerrain(x => 3000 + 0.05 * x);
    await importMap({ ways: [MAIN_ROAD], elevationDirectory });

    const { line } = await traceMapPoints('0,0 10000,0');

    expect(line.elevationGainM).toBeCloseTo(500, -1);
  });

  it.each([
    ['0,0 4000,0', true],
    ['0,0 2000,0', false],
  ])('reports whether %s uses a one-way road: %s', async (points, hasOneWayRoads) => {
    await importRoads(buildRoad('2000,0 4000,0', { oneway: 'yes' }), buildRoad('0,0 2000,0'));

    expect((await traceMapPoints(points)).line.hasOneWayRoads).toBe(hasOneWayRoads);
  });

  it.each([9.2, 11])('accepts 10 km for a published %d km', async distanceKm => {
    await importRoads(MAIN_ROAD);

    expect(await getTracedKm('0,0 10000,0', { distanceKm })).toBeCloseTo(10);
  });

  it.each([9, 11.2])('refuses 10 km for a published %d km', async distanceKm => {
    await importRoads(MAIN_ROAD);

    expect(await traceMapPoints('0,0 10000,0', { distanceKm })).toEqual({
      failure: { reason: 'wrong_distance', distanceKm: expect.closeTo(10) },
    });
  });

  it.each([
    ['0,0 5000,2500 10000,0', 'not_connected', '5000,2500'],
    ['0,0 5000,1200', 'no_road_nearby', '5000,1200'],
    ['0,0 5000,30000', 'no_road_data', '5000,30000'],
  ])('fails for %s with %s at %s', async (points, reason, name) => {
    await importRoads(MAIN_ROAD);

    const { failure } = await traceMapPoints(points);

    expect(failure).toMatchObject({ reason, waypoint: { names: { en: name } } });
  });
});

describe('roads that 1.1.0 imported', () => {
  async function importWithoutRelationIds(map) {
    const { database } = testServer;
    await importMap(map);
    await database.executeStatement(sql`UPDATE road_pieces SET relation_ids = DEFAULT`);
    for (const { id, graph } of await database.queryRows(sql`SELECT id, graph FROM road_tiles`)) {
      const bytes = serialize(omit(deserialize(graph), ['edgesByRelationId']));
      await saveRoadTile(database, { tileId: id, bytes });
    }
  }

  it('still carry a drawn route', async () => {
    await importWithoutRelationIds(SIGNED_MAP);

    expect((await previewMapRoute('0,0 1000,3000')).distanceKm).toBeCloseTo(4);
  });

  it('are refused for a route that declares relations', async () => {
    await importWithoutRelationIds(SIGNED_MAP);

    const { failure } = await traceMapPoints('0,0 10000,0', { relationIds: [2] });

    expect(failure.reason).toBe('outdated_road_data');
  });

  it('gain their relations when the same file is imported again', async () => {
    await importWithoutRelationIds(SIGNED_MAP);

    await importMap(SIGNED_MAP);

    expect(await getTracedKm('0,0 10000,0', { relationIds: [2] })).toBeCloseTo(16, 1);
  });
});
