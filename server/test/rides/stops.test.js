import { describe, expect, it } from 'vitest';
import { postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { buildStop, createRide } from '../factories/rides.js';
import { createCuratedRoute, createRoute } from '../factories/routes.js';
import { buildSlopedCoordinates } from '../factories/slopes.js';
import { listNotifications } from '../support/listNotifications.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

function editRide({ id, organiser }, changes) {
  return organiser.patch(`/v1/rides/${id}`, changes);
}

describe('editing a ride', () => {
  it.each([
    [8, 200],
    [9, 422],
  ])('with %i stops answers %i', async (stopCount, status) => {
    const stops = Array(stopCount).fill(buildStop());

    expect((await editRide(await createRide(), { stops })).status).toBe(status);
  });

  it('refuses a stop past the end of the route', async () => {
    const ride = await createRide({ distanceKm: 50 });

    const response = await editRide(ride, { stops: [buildStop({ distanceKm: 50.1 })] });

    expect(response.body.code).toBe('STOP_BEYOND_ROUTE');
  });

  it('keeps the stops, tags and items that the request leaves out', async () => {
    const plan = { stops: [buildStop()], tags: ['no_drop'], bring: ['lights'] };

    const response = await editRide(await createRide(plan), { title: 'Renamed' });

    expect(response.body).toMatchObject(plan);
  });

  it('notifies a joined rider of a longer stop', async () => {
    const rider = await createRider();
    const ride = await createRide({ stops: [buildStop()], participants: [rider] });

    await editRide(ride, { stops: [buildStop({ durationMinutes: 90 })] });

    expect(await listNotifications(rider, 'ride_changed')).toMatchObject([
      { body: expect.stringContaining('changed the stops.') },
    ]);
  });

  it('notifies nobody when the same stops are sent again', async () => {
    const rider = await createRider();
    const ride = await createRide({ stops: [buildStop()], participants: [rider] });

    await editRide(ride, { routeId: ride.route.sourceRouteId, stops: ride.stops });

    expect(await listNotifications(rider, 'ride_changed')).toEqual([]);
  });

  it('refuses another route when the request leaves out the stops', async () => {
    const ride = await createRide({ stops: [buildStop()] });
    const { id: routeId } = await createRoute(ride.organiser, { distanceKm: 30 });

    expect((await editRide(ride, { routeId })).body.code).toBe('STOPS_NOT_PLACED');
  });

  it('locates the stops on another route', async () => {
    const ride = await createRide({ stops: [buildStop()] });
    const { id: routeId } = await createRoute(ride.organiser, { start: { lat: 35, lon: 138 } });

    const response = await editRide(ride, { routeId, stops: ride.stops });

    expect(response.body.timeline.stops[0].lon).toBe(138);
  });
});

describe("a stop's name", () => {
  const stops = [buildStop({ name: 'Zephyrine Bakery' })];

  it('is in the report of its ride', async () => {
    await postReport(await createRider(), 'ride', await createRide({ stops }));

    const response = await (await createCurator()).get('/v1/admin/reports');

    expect(response.text).toContain('Zephyrine Bakery');
  });

  it('is erased when a curator removes the ride', async () => {
    const ride = await createRide({ stops });

    await resolveNewReport(await createRider(), 'ride', ride, 'content_removed');

    expect((await ride.organiser.get(`/v1/rides/${ride.id}`)).body.stops).toEqual([]);
  });

  it("is erased with the organiser's account", async () => {
    const { organiser } = await createRide({ stops, participants: [await createRider()] });

    await organiser.delete('/v1/me');

    expect(await listTablesContaining('Zephyrine')).toEqual([]);
  });
});

describe('GET /v1/ride-plans/stops', () => {
  const SHRINE = {
    distanceKm: 10,
    en: { name: 'Shrine', description: '' },
    ja: { name: '神社', description: '' },
  };

  async function listSuggestions(rider, { id: routeId }) {
    return (await rider.get('/v1/ride-plans/stops', { routeId })).body.items;
  }

  it('suggests a regroup at the top of a climb of 180 m, and none for one of 60 m', async () => {
    const rider = await createRider();
    const coordinates = buildSlopedCoordinates([
      [1, 6],
      [4, -1],
      [3, 6],
      [2, -6],
    ]);
    const { body: route } = await rider.post('/v1/routes', { name: 'Hills', coordinates });

    expect(await listSuggestions(rider, route)).toEqual([
      { kind: 'regroup', name: null, distanceKm: 8 },
    ]);
  });

  it("suggests a curated route's highlights", async () => {
    const route = await createCuratedRoute({ highlights: [SHRINE] });

    expect(await listSuggestions(await createRider(), route)).toEqual([
      { kind: 'sight', name: 'Shrine', distanceKm: 10 },
    ]);
  });

  it('measures a highlight from the other end of a reversed route', async () => {
    const rider = await createRider();
    const { id } = await createCuratedRoute({ distanceKm: 40, highlights: [SHRINE] });
    const options = { isReversed: true, isOutAndBack: false };
    const { body: variant } = await rider.post(`/v1/routes/${id}/variants`, options);

    expect(await listSuggestions(rider, variant)).toMatchObject([{ distanceKm: 30 }]);
  });
});
