import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { decodePolyline } from '../../src/domain/geometry.js';
import { buildRoad, importRoads, parsePoints, previewMapRoute } from '../factories/osmExtracts.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('road legs', () => {
  it('follows the bends of a road between the points nearest to the waypoints', async () => {
    await importRoads(buildRoad('0,0 1000,0 1000,1000'));

    const { polyline } = await previewMapRoute('900,-30 1040,100');

    const expectedPoints = parsePoints('900,0 1000,0 1000,100').map(({ lat, lon }) => ({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    }));
    expect(decodePolyline(polyline)).toEqual(expectedPoints);
  });

  it('finds a detour through tiles far from both waypoints', async () => {
    await importRoads(buildRoad('0,0 0,9000 500,9000 500,0'));

    expect((await previewMapRoute('0,0 500,0')).distanceKm).toBeCloseTo(18.5);
  });

  it('does not turn where two roads cross without a junction', async () => {
    await importRoads(buildRoad('0,0 1000,0 1000,-500 500,-500'), buildRoad('500,-500 500,500'));

    expect((await previewMapRoute('0,0 500,500')).distanceKm).toBeCloseTo(3);
  });

  it('snaps past a disconnected fragment to the road network', async () => {
    await importRoads(buildRoad('0,0 12000,0'), buildRoad('900,100 1100,100'));

    const { legs } = await previewMapRoute('0,0 1000,90');

    expect(legs[0]).toMatchObject({ followsRoads: true, distanceKm: expect.closeTo(1) });
  });

  it('does not snap into a tunnel beneath the waypoint', async () => {
    await importRoads(buildRoad('0,0 0,200 1000,200'), buildRoad('0,0 1000,0', { tunnel: 'yes' }));

    expect((await previewMapRoute('0,0 800,0')).distanceKm).toBeCloseTo(0.2 + 0.8);
  });

  it('gives one leg for each pair of waypoints, a repeated waypoint included', async () => {
    await importRoads(buildRoad('0,0 1000,0'));

    const { legs } = await previewMapRoute('0,0 700,0 700,0 200,0');

    expect(legs.map(leg => leg.distanceKm)).toEqual([0.7, 0, 0.5]);
  });
});

describe('straight legs', () => {
  it('draws a straight line of unknown climbing before any import', async () => {
    const preview = await previewMapRoute('0,0 3000,4000');

    expect(preview).toMatchObject({
      distanceKm: expect.closeTo(5),
      elevationGainM: null,
      elevationProfile: null,
      legs: [{ followsRoads: false, straightReason: 'no_road_data' }],
    });
  });

  it.each([
    ['no_road_data', '0,0 0,30000'],
    ['no_road_nearby', '0,0 0,1200'],
    ['too_long', '0,0 85000,0'],
  ])('reports %s for the waypoints %s', async (straightReason, points) => {
    await importRoads(buildRoad('0,0 90000,0'));

    const { legs } = await previewMapRoute(points);

    expect(legs[0].straightReason).toBe(straightReason);
  });

  it('starts a straight leg where the road leg before it ends', async () => {
    await importRoads(buildRoad('0,0 1000,0'));

    const { legs } = await previewMapRoute('0,0 1000,300 1000,9000');

    expect(legs[1].distanceKm).toBeCloseTo(9);
  });
});

describe('limits', () => {
  it('refuses a route of over 60,000 road points', async () => {
    await importRoads(
      buildRoad(
        range(1001)
          .map(x => `${x},0`)
          .join(' '),
      ),
    );

    const error = await previewMapRoute(Array(31).fill('0,0 1000,0').join(' '));

    expect(error.code).toBe('TOO_MANY_ROAD_POINTS');
  });

  it.each([1, 101])('refuses %d waypoints', async waypointCount => {
    const rider = await createRider();
    const waypoints = Array(waypointCount).fill({ lat: 35, lon: 139 });

    const response = await rider.post('/v1/route-previews', { waypoints });

    expect(response.status).toBe(422);
  });
});
