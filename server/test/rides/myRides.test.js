import { beforeEach, describe, expect, it } from 'vitest';
import { cancelFutureRides, cancelRideAsCurator } from '../../src/services/rides/cancelRide.js';
import { leaveFutureRides } from '../../src/services/rides/participation.js';
import { createRide, createRiders } from '../factories/rides.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { listTitles } from './listTitles.js';

setUpTestServer();

let organiser;
let rider;
let tomorrowRide;

function listSection(section) {
  return listTitles(rider, '/v1/me/rides', { section });
}

function runService(service, input) {
  return testServer.database.runTransaction(transaction =>
    service(transaction, { ...input, now: new Date() }),
  );
}

beforeEach(async () => {
  [organiser, rider] = await createRiders(2);
  const createJoinedRide = (title, hours) =>
    createRide({ organiser, participants: [rider], title, startAt: getTimeFromNow({ hours }) });
  await createJoinedRide('Done first', 1);
  await createJoinedRide('Done second', 2);
  await createJoinedRide('Under way', 9);
  tomorrowRide = await createJoinedRide('Tomorrow', 30);
  await createRide({ title: 'Other organiser', participants: [rider] });
  advanceTime({ hours: 10 });
});

describe('GET /v1/me/rides', () => {
  it('lists upcoming rides soonest first, until they end', async () => {
    expect(await listSection('upcoming')).toEqual(['Under way', 'Tomorrow', 'Other organiser']);
  });

  it('moves a ride to the past at its expected end, before it is done', async () => {
    // 50 km at 23 km/h take 2 hours and 25 minutes with traffic lights, of which one hour has passed.
    advanceTime({ minutes: 85 });

    expect(await listSection('upcoming')).toEqual(['Tomorrow', 'Other organiser']);
    expect(await listSection('past')).toEqual(['Under way', 'Done second', 'Done first']);
  });

  it('lists cancelled and done rides as past, latest first', async () => {
    await organiser.post(`/v1/rides/${tomorrowRide.id}/cancel`);

    expect(await listSection('past')).toEqual(['Tomorrow', 'Done second', 'Done first']);
  });

  it.each([
    ['upcoming', ['Tomorrow', 'Other organiser']],
    ['past', ['Done first']],
  ])('continues %s rides after the cursor', async (section, expectedTitles) => {
    const { nextCursor: cursor } = (await rider.get('/v1/me/rides', { section, limit: 1 })).body;

    expect(await listTitles(rider, '/v1/me/rides', { section, cursor })).toEqual(expectedTitles);
  });
});

describe('cancelFutureRides', () => {
  it("cancels, with notice, only the organiser's rides that have not started", async () => {
    await runService(cancelFutureRides, { organiserId: organiser.id });

    expect(await listTitles(rider, '/v1/notifications')).toEqual(['Tomorrow is cancelled']);
  });
});

describe('cancelRideAsCurator', () => {
  it('notifies once when it is called twice', async () => {
    await runService(cancelRideAsCurator, { rideId: tomorrowRide.id });
    await runService(cancelRideAsCurator, { rideId: tomorrowRide.id });

    expect(await listTitles(rider, '/v1/notifications')).toEqual(['Tomorrow is cancelled']);
  });
});

describe('leaveFutureRides', () => {
  it('frees the seats on every ride that has not started', async () => {
    await runService(leaveFutureRides, { userId: rider.id });

    expect(await listSection('upcoming')).toEqual(['Under way']);
    expect((await organiser.get(`/v1/rides/${tomorrowRide.id}`)).body.joinedCount).toBe(1);
  });

  it("keeps the seats on other organisers' rides when given organiserId", async () => {
    await runService(leaveFutureRides, { userId: rider.id, organiserId: organiser.id });

    expect(await listSection('upcoming')).toEqual(['Under way', 'Other organiser']);
  });
});
