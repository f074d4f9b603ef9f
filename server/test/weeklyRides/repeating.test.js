import { omit, pick } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { rideChangesSchema } from '../../src/schemas/rideSchemas.js';
import { continueSeries } from '../../src/services/rides/continueSeries.js';
import { createRider } from '../factories/riders.js';
import { buildStop, createActiveRider, createRide } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { setTime } from '../support/clock.js';
import { listNotifications } from '../support/listNotifications.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';
import {
  advanceToNextRide,
  convertFromTokyoTime,
  createWeeklyRide,
  listUpcomingRides,
} from './weeklyRides.js';

const SAN_FRANCISCO = { meetLat: 37.77, meetLon: -122.42 };

setUpTestServer();

function runSeriesJob({ id: rideId }) {
  return testServer.database.runTransaction(transaction =>
    continueSeries(transaction, { rideId, now: new Date() }),
  );
}

describe('the next weekly ride', () => {
  it("is published at the previous one's start, for a week later", async () => {
    const nextRide = await advanceToNextRide(await createWeeklyRide());

    expect(nextRide).toMatchObject({
      startAt: convertFromTokyoTime('2027-01-23T07:00'),
      isWeekly: true,
    });
  });

  it("is not published before the previous one's start", async () => {
    const ride = await createWeeklyRide();

    await runSeriesJob(ride);

    expect(await listUpcomingRides(ride.organiser)).toMatchObject([{ id: ride.id }]);
  });

  it('does not follow a plain ride', async () => {
    expect(await advanceToNextRide(await createRide())).toBeNull();
  });

  it('has every editable field of the previous one', async () => {
    const ride = await createWeeklyRide({
      description: 'Steady',
      visibility: 'friends',
      stops: [buildStop()],
      tags: ['no_drop'],
      bring: ['lights'],
      weatherCallLeadMinutes: 660,
    });
    const fieldNames = Object.keys(omit(rideChangesSchema.shape, ['startAt', 'routeId']));

    const nextRide = await advanceToNextRide(ride);

    expect(pick(nextRide, fieldNames)).toEqual(pick(ride, fieldNames));
  });

  it('keeps the line of a route that was deleted since', async () => {
    const organiser = await createRider();
    const route = await createRoute(organiser, { elevationGainM: 640 });
    const ride = await createWeeklyRide({ organiser, routeId: route.id });
    await organiser.delete(`/v1/routes/${route.id}`);

    const nextRide = await advanceToNextRide(ride);

    expect(nextRide.route).toMatchObject({ polyline: route.polyline, elevationGainM: 640 });
  });

  it('has its own pending weather call', async () => {
    const ride = await createWeeklyRide({ weatherCallLeadMinutes: 660 });

    const nextRide = await advanceToNextRide(ride);

    expect(nextRide.weatherCall).toMatchObject({
      status: 'pending',
      dueAt: convertFromTokyoTime('2027-01-22T20:00'),
    });
  });

  it('has its own link', async () => {
    const ride = await createWeeklyRide();

    const { shareUrl } = await advanceToNextRide(ride);

    expect([null, ride.shareUrl]).not.toContain(shareUrl);
  });

  it('is recommended to matching riders', async () => {
    const ride = await createWeeklyRide();
    await runDueJobs();
    const rider = await createActiveRider();

    const nextRide = await advanceToNextRide(ride);

    expect(await listNotifications(rider, 'ride_match')).toMatchObject([
      { subjectId: nextRide.id },
    ]);
  });

  it('follows a cancelled ride, at its scheduled start', async () => {
    const ride = await createWeeklyRide();
    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`);

    const nextRide = await advanceToNextRide(ride);

    expect(nextRide).toMatchObject({
      status: 'open',
      startAt: convertFromTokyoTime('2027-01-23T07:00'),
    });
  });

  it("has its start in a cancelled ride's detail", async () => {
    const ride = await createWeeklyRide();

    const response = await ride.organiser.post(`/v1/rides/${ride.id}/cancel`);

    expect(response.body.nextStartAt).toBe(convertFromTokyoTime('2027-01-23T07:00'));
  });

  it('is published once by a job that runs again, or twice at once', async () => {
    const ride = await createWeeklyRide();
    setTime(ride.startAt);

    await Promise.all([runSeriesJob(ride), runSeriesJob(ride)]);
    await runDueJobs();

    expect(await listUpcomingRides(ride.organiser)).toHaveLength(1);
  });

  it.each([
    { restartAt: '2027-01-17T15:00', expectedStart: '2027-01-23T07:00' },
    { restartAt: '2027-02-16T15:00', expectedStart: '2027-02-20T07:00' },
  ])(
    'starts on $expectedStart when the server was down until $restartAt',
    async ({ restartAt, expectedStart }) => {
      const ride = await createWeeklyRide();

      const nextRide = await advanceToNextRide(ride, convertFromTokyoTime(restartAt));

      expect(nextRide.startAt).toBe(convertFromTokyoTime(expectedStart));
    },
  );
});

describe('a weekly ride under daylight saving', () => {
  it.each([
    { startAt: '2027-03-13T08:00-08:00', expectedStart: '2027-03-20T08:00-07:00' },
    { startAt: '2027-11-06T08:00-07:00', expectedStart: '2027-11-13T08:00-08:00' },
  ])('at $startAt is followed by $expectedStart', async ({ startAt, expectedStart }) => {
    setTime(startAt.replace('08:00-', '07:00-'));
    const ride = await createWeeklyRide({ ...SAN_FRANCISCO, startAt: new Date(startAt) });

    const nextRide = await advanceToNextRide(ride);

    expect(new Date(nextRide.startAt)).toEqual(new Date(expectedStart));
  });

  it('returns to its local time after a week on which that time does not exist', async () => {
    const startAt = new Date('2027-03-07T02:30-08:00');
    const ride = await createWeeklyRide({ ...SAN_FRANCISCO, startAt });

    const thirdRide = await advanceToNextRide(await advanceToNextRide(ride));

    expect(new Date(thirdRide.startAt)).toEqual(new Date('2027-03-21T02:30-07:00'));
  });
});
