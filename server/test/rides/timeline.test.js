import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildRideBody, buildStop, createRide } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { buildSlopedCoordinates } from '../factories/slopes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

function parseTime(time) {
  return new Date(`2027-01-16T${time}:00Z`);
}

// At 22 km/h, with 10% for traffic lights, a flat kilometre takes 3 minutes.
const SCHEDULE = { startAt: parseTime('07:00'), paceMinKmh: 20, paceMaxKmh: 24 };

async function createTimeline(fields) {
  return (await createRide({ ...SCHEDULE, distanceKm: 50, ...fields })).timeline;
}

describe("a ride's timeline", () => {
  it('meets 10 minutes before the start', async () => {
    expect((await createTimeline()).meetAt).toEqual(parseTime('06:50'));
  });

  it('adds 10% to the moving time at the middle of the band', async () => {
    expect((await createTimeline()).finishAt).toEqual(parseTime('09:30'));
  });

  it('takes the range of the finish from the ends of the band, to 5 minutes', async () => {
    // 110 minutes at 24 km/h, and 132 at 20.
    expect(await createTimeline({ distanceKm: 40 })).toMatchObject({
      earliestFinishAt: parseTime('08:50'),
      latestFinishAt: parseTime('09:10'),
    });
  });

  it('delays the finish by every stop', async () => {
    const stops = [buildStop({ durationMinutes: 45 }), buildStop({ durationMinutes: 10 })];

    expect((await createTimeline({ stops })).finishAt).toEqual(parseTime('10:25'));
  });

  it('delays a stop by the stops before it, in whatever order they were sent', async () => {
    const stops = [
      buildStop({ distanceKm: 40 }),
      buildStop({ distanceKm: 20, durationMinutes: 15 }),
    ];

    expect((await createTimeline({ stops })).stops).toMatchObject([
      { distanceKm: 20, arrivalAt: parseTime('08:00') },
      { distanceKm: 40, arrivalAt: parseTime('09:15') },
    ]);
  });

  it('reaches the top of a hill after three quarters of the hour over it', async () => {
    const organiser = await createRider();
    const coordinates = buildSlopedCoordinates([
      [10, 6],
      [10, -6],
    ]);
    const { body: route } = await organiser.post('/v1/routes', { name: 'Pass', coordinates });

    const stops = [buildStop({ distanceKm: 10 })];
    const timeline = await createTimeline({ organiser, routeId: route.id, stops });

    expect(timeline.stops[0].arrivalAt).toEqual(parseTime('07:45'));
  });

  it('labels a finish away from the meeting point', async () => {
    // Without a gazetteer, a label holds coordinates. 50 km is 0.45 degrees of latitude.
    expect((await createTimeline()).finishLabel).toMatch(/^36\.129\d+, 139\.77/);
  });

  it('has no label for a finish at the meeting point', async () => {
    expect((await createTimeline({ meetLat: 36.13 })).finishLabel).toBeNull();
  });

  it('follows an edit of the start', async () => {
    const { id, organiser } = await createRide({
      ...SCHEDULE,
      stops: [buildStop({ distanceKm: 20 })],
    });

    const { body } = await organiser.patch(`/v1/rides/${id}`, { startAt: parseTime('09:00') });

    expect(body.timeline.stops[0].arrivalAt).toBe('2027-01-16T10:00:00.000Z');
  });
});

it('a ride clashes with a joined one that reaches it only by its stops', async () => {
  const rider = await createRider();
  const stops = [buildStop({ durationMinutes: 60 })];
  const joinedRide = await createRide({ ...SCHEDULE, stops, participants: [rider] });
  const { id } = await createRide({ startAt: parseTime('10:30') });

  expect((await rider.get(`/v1/rides/${id}`)).body.clash.rideId).toBe(joinedRide.id);
});

it('POST /v1/ride-plans/times gives the finish of an unpublished ride', async () => {
  const organiser = await createRider();
  const { id: routeId } = await createRoute(organiser, { distanceKm: 40 });
  const body = buildRideBody({ ...SCHEDULE, routeId, stops: [buildStop({ durationMinutes: 30 })] });

  const response = await organiser.post('/v1/ride-plans/times', body);

  expect(response.body.finishAt).toBe('2027-01-16T09:30:00.000Z');
});
