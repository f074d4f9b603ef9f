import { expect, it } from 'vitest';
import { createBlock, createFriendship } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createRide, createRiders } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function listCandidates(organiser, previousRide) {
  const { id: routeId } = await createRoute(organiser);
  const query = { ...buildRideBody({ routeId }), previousRideId: previousRide.id };
  return (await organiser.get('/v1/ride-plans/invitees', query)).body.items;
}

it("lists the previous ride's joined riders before friends, and not its invitees", async () => {
  const [participant, invitee, friend] = await createRiders(3);
  const ride = await createRide({ participants: [participant], inviteeIds: [invitee.id] });
  await createFriendship(ride.organiser, friend);

  expect(await listCandidates(ride.organiser, ride)).toMatchObject([
    { userId: participant.id, isPreviousRider: true, isFriend: false },
    { userId: friend.id, isPreviousRider: false },
  ]);
});

it('lists a friend who joined the previous ride once', async () => {
  const friend = await createRider();
  const ride = await createRide({ participants: [friend] });
  await createFriendship(ride.organiser, friend);

  expect(await listCandidates(ride.organiser, ride)).toMatchObject([
    { isPreviousRider: true, isFriend: true },
  ]);
});

it('leaves out a rider who has blocked the organiser since', async () => {
  const participant = await createRider();
  const ride = await createRide({ participants: [participant] });
  await createBlock(participant, ride.organiser);

  expect(await listCandidates(ride.organiser, ride)).toEqual([]);
});

it('lists no rider of a ride that the organiser may not see', async () => {
  const ride = await createRide({ visibility: 'friends' });

  expect(await listCandidates(await createRider(), ride)).toEqual([]);
});
