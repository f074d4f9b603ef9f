import { describe, expect, it } from 'vitest';
import { buildRideBody, createRide, createRiders } from '../factories/rides.js';
import { createFriendship } from '../factories/relationships.js';
import { listNotifications } from '../support/listNotifications.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** The first of `inviteeCount` invitees declines. */
async function declineInvitation(inviteeCount = 1) {
  const invitees = await createRiders(inviteeCount);
  const [invitee] = invitees;
  const ride = await createRide({ inviteeIds: invitees.map(({ id }) => id) });
  const path = `/v1/rides/${ride.id}`;
  await invitee.post(`${path}/decline`);
  const inviteAgain = () => ride.organiser.post(`${path}/invite`, { inviteeIds: [invitee.id] });
  return { ride, path, invitee, inviteAgain };
}

describe('an invitee who declined', () => {
  it('is shown to the organiser as declined', async () => {
    const { ride, path, invitee } = await declineInvitation();

    const { items } = (await ride.organiser.get(`${path}/participants`)).body;

    expect(items[1]).toMatchObject({
      userId: invitee.id,
      state: 'declined',
      canInviteAgain: true,
      canRemove: false,
    });
  });

  it('is shown to nobody else', async () => {
    const { path, invitee } = await declineInvitation();

    const { items } = (await invitee.get(`${path}/participants`)).body;

    expect(items).toMatchObject([{ isOrganiser: true }]);
  });

  it('is a candidate again, marked as declined', async () => {
    const { ride, invitee } = await declineInvitation();
    await createFriendship(ride.organiser, invitee);
    const query = { ...buildRideBody({ routeId: ride.routeId }), rideId: ride.id };

    const { items } = (await ride.organiser.get('/v1/ride-plans/invitees', query)).body;

    expect(items).toMatchObject([{ userId: invitee.id, hasDeclined: true }]);
  });

  it('can be invited once more, also as one of 20 invitees', async () => {
    const { path, invitee, inviteAgain } = await declineInvitation(20);

    await inviteAgain();

    expect((await invitee.get(path)).body.participantState).toBe('invited');
  });

  it('gets no third invitation', async () => {
    const { path, invitee, inviteAgain } = await declineInvitation();
    await inviteAgain();
    await invitee.post(`${path}/decline`);

    await inviteAgain();

    expect(await listNotifications(invitee, 'ride_invitation')).toHaveLength(2);
  });
});
