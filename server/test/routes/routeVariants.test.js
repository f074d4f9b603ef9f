import { describe, expect, it } from 'vitest';
import { decodePolyline } from '../../src/domain/geometry.js';
import { createRider } from '../factories/riders.js';
import { buildRideBody } from '../factories/rides.js';
import { createCuratedRoute, createRoute } from '../factories/routes.js';
import { buildSlopedCoordinates } from '../factories/slopes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const REVERSED = { isReversed: true, isOutAndBack: false };
const OUT_AND_BACK = { isReversed: false, isOutAndBack: true };

function postVariant(rider, route, options) {
  return rider.post(`/v1/routes/${route.id}/variants`, options);
}

/** Resolves to the variant as `getRoute` gives it. */
async function createVariant(rider, route, options) {
  const { body } = await postVariant(rider, route, options);
  return (await rider.get(`/v1/routes/${body.id}`)).body;
}

async function createVariantOfFile(coordinates, options) {
  const rider = await createRider();
  const { body: route } = await rider.post('/v1/routes', { name: 'Pass', coordinates });
  return createVariant(rider, route, options);
}

// Up 500 m, then down 200 m.
const PASS_COORDINATES = buildSlopedCoordinates([
  [10, 5],
  [2, -10],
]);

describe('a reversed route', () => {
  it('starts at the finish', async () => {
    const variant = await createVariantOfFile(PASS_COORDINATES, REVERSED);

    expect(decodePolyline(variant.polyline)[0].lat).toBeCloseTo(PASS_COORDINATES.at(-1).lat, 4);
  });

  it('climbs what the route descends', async () => {
    const variant = await createVariantOfFile(PASS_COORDINATES, REVERSED);

    expect(variant).toMatchObject({ elevationGainM: 200, climbs: [{ startKm: 0, lengthKm: 2 }] });
  });

  it('has unknown climbing when that of a one-way route was entered', async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { elevationGainM: null });
    await rider.patch(`/v1/routes/${route.id}`, { elevationGainM: 500 });

    expect((await createVariant(rider, route, REVERSED)).elevationGainM).toBeNull();
  });

  it('may oppose one-way roads when they are unknown', async () => {
    expect((await createVariantOfFile(PASS_COORDINATES, REVERSED)).mayOpposeOneWayRoads).toBe(true);
  });
});

describe('an out-and-back route', () => {
  it('adds the distance and the climbing of the return', async () => {
    const variant = await createVariantOfFile(PASS_COORDINATES, OUT_AND_BACK);

    expect(variant).toMatchObject({
      shape: 'out_and_back',
      distanceKm: expect.closeTo(24, 1),
      elevationGainM: 700,
    });
  });

  it('counts a gap in neither direction', async () => {
    const points = buildSlopedCoordinates([[10, 0]]);
    const coordinates = [
      points[0],
      points[10],
      { ...points[90], isSegmentStart: true },
      points[100],
    ];

    expect((await createVariantOfFile(coordinates, OUT_AND_BACK)).distanceKm).toBeCloseTo(4, 1);
  });

  it('returns through the waypoints of an overview', async () => {
    const route = await createCuratedRoute({ isOverview: true });

    const { waypoints } = await createVariant(await createRider(), route, OUT_AND_BACK);

    const names = waypoints.map(waypoint => waypoint.names.en);
    expect(names).toEqual(['South Bridge', 'North Pass', 'South Bridge']);
  });

  it('is refused beyond 2,000 km', async () => {
    const rider = await createRider();
    const route = await createRoute(rider, { distanceKm: 1100 });

    expect((await postVariant(rider, route, OUT_AND_BACK)).body.code).toBe('ROUTE_TOO_LONG');
  });
});

describe('a variant of a curated route', () => {
  async function publishVariantRide() {
    const rider = await createRider();
    const route = await createCuratedRoute();
    const variant = await createVariant(rider, route, REVERSED);
    const { body: ride } = await rider.post('/v1/rides', buildRideBody({ routeId: variant.id }));
    return { rider, route, variant, ride };
  }

  it("lists its ride among that route's rides", async () => {
    const { rider, route, ride } = await publishVariantRide();

    const { body } = await rider.get('/v1/rides', { routeId: route.id });

    expect(body.items).toMatchObject([{ id: ride.id }]);
  });

  it('passes its warning of one-way roads to the ride', async () => {
    expect((await publishVariantRide()).ride.route.mayOpposeOneWayRoads).toBe(true);
  });

  it("does not join the rider's own routes", async () => {
    const { rider } = await publishVariantRide();

    expect((await rider.get('/v1/routes')).body.items).toEqual([]);
  });

  it('is hidden from other riders', async () => {
    const { variant } = await publishVariantRide();

    expect((await (await createRider()).get(`/v1/routes/${variant.id}`)).status).toBe(404);
  });

  it('is refused outside JP', async () => {
    const rider = await createRider({ countryCode: 'US' });

    expect((await postVariant(rider, await createCuratedRoute(), REVERSED)).status).toBe(403);
  });
});
