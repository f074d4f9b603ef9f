import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** 50 km from 27.5 km/h, so it lasts two hours with traffic lights. */
function createRideAt(time, fields) {
  const startAt = new Date(`2027-01-16T${time}:00Z`);
  return createRide({ startAt, paceMinKmh: 27.5, paceMaxKmh: 30, ...fields });
}

async function viewRide(rider, { id }, query) {
  return (await rider.get(`/v1/rides/${id}`, query)).body;
}

it('a ride is expected to end after its distance at the bottom of its band', async () => {
  expect((await createRideAt('07:00')).expectedEndAt).toEqual(new Date('2027-01-16T09:00:00Z'));
});

describe('the clash of a ride', () => {
  it.each([
    ['05:00', false],
    ['05:01', true],
    ['08:59', true],
    ['09:00', false],
  ])('at %s with a joined ride at 07:00 is %s', async (time, isClash) => {
    const rider = await createRider();
    const { id: rideId } = await createRideAt('07:00', { title: 'Joined', participants: [rider] });

    const ride = await viewRide(rider, await createRideAt(time));

    expect(ride.clash).toEqual(isClash ? { rideId, title: 'Joined' } : null);
  });

  it('is never the ride itself', async () => {
    expect((await createRideAt('07:00')).clash).toBeNull();
  });

  it('is not an open invitation', async () => {
    const rider = await createRider();
    await createRideAt('07:00', { inviteeIds: [rider.id] });

    expect((await viewRide(rider, await createRideAt('07:00'))).clash).toBeNull();
  });

  it('is not a cancelled ride', async () => {
    const { id, organiser } = await createRideAt('07:00');
    await organiser.post(`/v1/rides/${id}/cancel`);

    expect((await viewRide(organiser, await createRideAt('07:00'))).clash).toBeNull();
  });
});

describe('the distance to a ride', () => {
  // A tenth of a degree of latitude from the meeting point.
  const NORTH = { lat: 35.78, lon: 139.77 };

  // Tokyo's center is 35.69, 139.69, and Japan's is 36, 138.
  it.each([
    ['position', { area: 'Osaka' }, NORTH, 11],
    ['home_town', { homeTown: { name: 'Home', ...NORTH } }, {}, 11],
    ['area', { area: 'Tokyo' }, {}, 7],
    ['country', { area: null }, {}, 163],
  ])('is measured from the %s', async (expectedOrigin, settings, query, expectedKm) => {
    const ride = await viewRide(await createRider(settings), await createRide(), query);

    expect([ride.distanceOrigin, Math.floor(ride.distanceFromRiderKm)]).toEqual([
      expectedOrigin,
      expectedKm,
    ]);
  });
});
