import { describe, expect, it } from 'vitest';
import { buildRoad, importMap, importRoads, previewMapRoute } from '../factories/osmExtracts.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

// From 0,0 to 1200,0 the direct road makes 1.2 km, and the detour 1.3 km.
const APPROACHES = [buildRoad('0,0 100,0'), buildRoad('1100,0 1200,0')];
const DIRECT_POINTS = '100,0 600,0 1100,0';
const DETOUR_POINTS = '100,0 100,50 1100,50 1100,0';
const DIRECT_KM = 1.2;
const DETOUR_KM = 1.3;

function buildAlternatives(directTags, detourTags) {
  return [
    buildRoad(DIRECT_POINTS, directTags),
    buildRoad(DETOUR_POINTS, detourTags),
    ...APPROACHES,
  ];
}

async function getEastboundKm() {
  return (await previewMapRoute('0,0 1200,0')).distanceKm;
}

async function getWestboundKm() {
  return (await previewMapRoute('1200,0 0,0')).distanceKm;
}

describe('access', () => {
  it.each([
    { highway: 'motorway' },
    { highway: 'motorway_link', bicycle: 'yes' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'steps', bicycle: 'yes' },
    { highway: 'footway' },
    { highway: 'path' },
    { bicycle: 'no' },
    { access: 'private' },
    { vehicle: 'no' },
  ])('never uses %o, even as the only link', async tags => {
    await importRoads(buildRoad(DIRECT_POINTS, tags), ...APPROACHES);

    const { legs } = await previewMapRoute('0,0 1200,0');

    expect(legs[0]).toMatchObject({ followsRoads: false, straightReason: 'not_connected' });
  });

  it.each([
    { access: 'no', bicycle: 'yes' },
    { motor_vehicle: 'no' },
    { highway: 'footway', bicycle: 'yes' },
    { highway: 'pedestrian' },
    { highway: 'trunk' },
  ])('uses %o as the only link', async tags => {
    await importRoads(buildRoad(DIRECT_POINTS, tags), ...APPROACHES);

    const { legs } = await previewMapRoute('0,0 1200,0');

    expect(legs[0].followsRoads).toBe(true);
  });

  it.each([
    [{ highway: 'footway' }, true],
    [{ highway: 'path' }, true],
    [{ highway: 'footway', bicycle: 'no' }, false],
  ])('on a signed cycle route, admits %o: %s', async (tags, isAdmitted) => {
    const relations = [{ wayIds: [1], tags: { type: 'route', route: 'bicycle' } }];
    await importMap({ ways: [buildRoad(DIRECT_POINTS, tags), ...APPROACHES], relations });

    const { legs } = await previewMapRoute('0,0 1200,0');

    expect(legs[0].followsRoads).toBe(isAdmitted);
  });

  it('goes around a private gate', async () => {
    const tagsByPoint = { '600,0': { barrier: 'gate', access: 'private' } };
    await importMap({ ways: buildAlternatives(), tagsByPoint });

    expect(await getEastboundKm()).toBeCloseTo(DETOUR_KM);
  });
});

describe('one-way streets', () => {
  it.each([
    [{ oneway: 'yes' }, DIRECT_KM, DETOUR_KM],
    [{ oneway: '-1' }, DETOUR_KM, DIRECT_KM],
    [{ junction: 'roundabout' }, DIRECT_KM, DETOUR_KM],
    [{ 'oneway:bicycle': 'yes' }, DIRECT_KM, DETOUR_KM],
    [{ oneway: 'yes', 'oneway:bicycle': 'no' }, DIRECT_KM, DIRECT_KM],
    [{ oneway: 'yes', 'cycleway:right': 'opposite_lane' }, DIRECT_KM, DIRECT_KM],
  ])('rides %o for %d km eastbound and %d km westbound', async (tags, eastboundKm, westboundKm) => {
    await importRoads(...buildAlternatives(tags));

    expect(await getEastboundKm()).toBeCloseTo(eastboundKm);
    expect(await getWestboundKm()).toBeCloseTo(westboundKm);
  });

  it('goes round the block to reach an earlier point of a one-way street', async () => {
    await importRoads(...buildAlternatives({ oneway: 'yes' }));

    const { distanceKm } = await previewMapRoute('900,0 300,0');

    expect(distanceKm).toBeCloseTo(0.2 + 1.1 + 0.2);
  });
});

describe('preferences', () => {
  it.each([
    ['a cycleway to a street', {}, { highway: 'cycleway' }],
    ['a quiet street to a trunk road', { highway: 'trunk' }, {}],
    ['asphalt to gravel', { surface: 'gravel' }, { surface: 'asphalt' }],
    ['riding to walking', { highway: 'pedestrian' }, {}],
  ])('prefers %s', async (_preference, directTags, detourTags) => {
    await importRoads(...buildAlternatives(directTags, detourTags));

    expect(await getEastboundKm()).toBeCloseTo(DETOUR_KM);
  });

  it('prefers a signed cycle route', async () => {
    const relations = [{ wayIds: [2], tags: { type: 'route', route: 'bicycle' } }];
    await importMap({ ways: buildAlternatives(), relations });

    expect(await getEastboundKm()).toBeCloseTo(DETOUR_KM);
  });
});
