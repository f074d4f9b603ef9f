import { describe, expect, it } from 'vitest';
import { buildStop, createRide } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';
import { advanceToNextRide, convertFromTokyoTime, createWeeklyRide } from './weeklyRides.js';

setUpTestServer();

async function editRide({ id, organiser }, changes) {
  const response = await organiser.patch(`/v1/rides/${id}`, changes);
  expect(response.status).toBe(200);
  return { ...response.body, organiser };
}

async function buildPlanChanges({ organiser }) {
  const route = await createRoute(organiser, { distanceKm: 80 });
  return { title: 'Long way round', routeId: route.id, stops: [buildStop({ distanceKm: 70 })] };
}

describe('an edit of one weekly ride', () => {
  it('leaves the plan of the next unchanged', async () => {
    const ride = await createWeeklyRide();

    const nextRide = await advanceToNextRide(await editRide(ride, await buildPlanChanges(ride)));

    expect(nextRide).toMatchObject({ title: 'Saturday spin', distanceKm: 50, stops: [] });
  });

  it.each([
    { movedStart: '2027-01-15T18:00', expectedStart: '2027-01-23T07:00' },
    { movedStart: '2027-01-17T09:00', expectedStart: '2027-01-23T07:00' },
    { movedStart: '2027-01-24T09:00', expectedStart: '2027-01-30T07:00' },
  ])(
    'to $movedStart is followed by a ride on $expectedStart',
    async ({ movedStart, expectedStart }) => {
      const ride = await editRide(await createWeeklyRide(), {
        startAt: convertFromTokyoTime(movedStart),
      });

      const nextRide = await advanceToNextRide(ride);

      expect(nextRide.startAt).toBe(convertFromTokyoTime(expectedStart));
    },
  );
});

describe('an edit of a weekly ride and those after', () => {
  it('changes the plan of every later ride', async () => {
    const ride = await createWeeklyRide();
    await editRide(ride, { ...(await buildPlanChanges(ride)), scope: 'series' });

    const thirdRide = await advanceToNextRide(await advanceToNextRide(ride));

    expect(thirdRide).toMatchObject({
      title: 'Long way round',
      distanceKm: 80,
      stops: [{ distanceKm: 70 }],
    });
  });

  it('moves the weekday and time', async () => {
    const startAt = convertFromTokyoTime('2027-01-17T09:00');
    const ride = await editRide(await createWeeklyRide(), { startAt, scope: 'series' });

    const nextRide = await advanceToNextRide(ride);

    expect(nextRide.startAt).toBe(convertFromTokyoTime('2027-01-24T09:00'));
  });

  it('does not repeat an earlier edit of that ride alone', async () => {
    const startAt = convertFromTokyoTime('2027-01-17T09:00');
    const ride = await editRide(await createWeeklyRide(), { startAt, title: 'Rain date' });
    await editRide(ride, { capacity: 20, scope: 'series' });

    expect(await advanceToNextRide(ride)).toMatchObject({
      capacity: 20,
      title: 'Saturday spin',
      startAt: convertFromTokyoTime('2027-01-23T07:00'),
    });
  });

  it('keeps its stops on the route that they were placed on', async () => {
    const ride = await createWeeklyRide();
    await editRide(ride, await buildPlanChanges(ride));
    await editRide(ride, { stops: [buildStop({ distanceKm: 75 })], scope: 'series' });

    expect(await advanceToNextRide(ride)).toMatchObject({
      distanceKm: 80,
      stops: [{ distanceKm: 75 }],
    });
  });
});

describe('editing isWeekly', () => {
  it('makes a plain ride repeat', async () => {
    const ride = await editRide(await createRide(), { isWeekly: true });

    expect(await advanceToNextRide(ride)).toMatchObject({ title: 'Saturday spin' });
  });

  it('ends a series', async () => {
    const ride = await editRide(await createWeeklyRide(), { isWeekly: false });

    expect(await advanceToNextRide(ride)).toBeNull();
  });
});
