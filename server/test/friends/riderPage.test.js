import { expect, it } from 'vitest';
import { awardPoints } from '../factories/battles.js';
import { createCurator } from '../factories/riders.js';
import { createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it('shows only the public facts, even to a curator', async () => {
  const homeTown = { name: 'Setagaya', lat: 35.646, lon: 139.653 };
  const mika = await createActiveRider({
    settings: { displayName: 'Mika', introduction: 'Coast roads', homeTown },
    speedKmh: 25,
  });
  await awardPoints(mika, 40);
  const curator = await createCurator();

  const { body } = await curator.get(`/v1/riders/${mika.id}`);

  expect(body).toEqual({
    userId: mika.id,
    displayName: 'Mika',
    photoId: null,
    introduction: 'Coast roads',
    memberSince: '2027-01',
    organiserRecord: { ledRideCount: 0, asAdvertisedShare: null },
    nextRides: [],
    areaName: 'Tokyo',
    paceRange: { minKmh: 24, maxKmh: 27 },
    pointsEarnedTotal: 40,
    relationship: 'none',
    friendshipId: null,
    isViewer: false,
    viewerPaceRange: null,
    commonRideCount: 0,
    commonRides: [],
  });
});

it('lists the rides that both riders joined, unless cancelled', async () => {
  const [aki, mika] = await createRiders(2);
  await createRide({ title: 'Together', participants: [aki, mika] });
  await createRide({ title: 'Without Aki', participants: [mika], inviteeIds: [aki.id] });
  const cancelledRide = await createRide({ organiser: aki, participants: [mika] });
  await aki.post(`/v1/rides/${cancelledRide.id}/cancel`);

  const { body } = await aki.get(`/v1/riders/${mika.id}`);

  expect(body).toMatchObject({ commonRideCount: 1, commonRides: [{ title: 'Together' }] });
});

it('lists the three soonest rides that the rider leads', async () => {
  const [aki, mika] = await createRiders(2);
  for (const days of [4, 2, 3, 1]) {
    await createRide({ organiser: mika, title: `Day ${days}`, startAt: getTimeFromNow({ days }) });
  }

  const { body } = await aki.get(`/v1/riders/${mika.id}`);

  expect(body.nextRides.map(ride => ride.title)).toEqual(['Day 1', 'Day 2', 'Day 3']);
});

it('omits a friends-only ride for a non-friend', async () => {
  const [aki, mika] = await createRiders(2);
  await createRide({ organiser: mika, visibility: 'friends' });

  expect((await aki.get(`/v1/riders/${mika.id}`)).body.nextRides).toEqual([]);
});

it('moves a ride from nextRides to ledRideCount once it has started', async () => {
  const [aki, mika] = await createRiders(2);
  await createRide({ organiser: mika, participants: [aki] });
  advanceTime({ days: 2 });

  const { body } = await aki.get(`/v1/riders/${mika.id}`);

  expect(body).toMatchObject({ nextRides: [], organiserRecord: { ledRideCount: 1 } });
});
