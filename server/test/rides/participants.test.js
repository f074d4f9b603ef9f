import { describe, expect, it } from 'vitest';
import { createBlock } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { setUpTestServer } from '../support/testServer.js';
import { listTitles } from './listTitles.js';

setUpTestServer();

function inviteRiders(ride, riders) {
  const inviteeIds = riders.map(rider => rider.id);
  return ride.organiser.post(`/v1/rides/${ride.id}/invite`, { inviteeIds });
}

function listInvitations(rider) {
  return listTitles(rider, '/v1/me/rides', { section: 'invited' });
}

describe('invitations', () => {
  it('reach the invitee once, however often they are sent', async () => {
    const organiser = await createRider({ displayName: 'Kenji' });
    const ride = await createRide({ organiser, title: 'Miura' });
    const invitee = await createRider();

    await inviteRiders(ride, [invitee, invitee]);
    await inviteRiders(ride, [invitee]);

    expect(await listInvitations(invitee)).toEqual(['Miura']);
    expect(await listTitles(invitee, '/v1/notifications')).toEqual(['Kenji invited you to Miura']);
  });

  it('stop at 20, even after one is declined', async () => {
    const [lastRider, ...riders] = await createRiders(21);
    const ride = await createRide({ inviteeIds: riders.map(rider => rider.id) });
    await riders[0].post(`/v1/rides/${ride.id}/decline`);

    const response = await inviteRiders(ride, [lastRider]);

    expect(response.body.message).toBe('You can invite up to 20 riders to a ride.');
  });

  it('reserve no seat', async () => {
    const [invitee, rider] = await createRiders(2);
    const ride = await createRide({ capacity: 2, inviteeIds: [invitee.id], participants: [rider] });

    const response = await invitee.post(`/v1/rides/${ride.id}/join`);

    expect(response.body.code).toBe('RIDE_FULL');
  });

  it('leave a joined rider joined', async () => {
    const rider = await createRider();
    const ride = await createRide({ participants: [rider] });

    await inviteRiders(ride, [rider]);

    expect((await rider.get(`/v1/rides/${ride.id}`)).body.participantState).toBe('joined');
  });

  it('are all refused when one invitee has blocked the organiser', async () => {
    const [rider, blocker] = await createRiders(2);
    const ride = await createRide();
    await createBlock(blocker, ride.organiser);

    const response = await inviteRiders(ride, [rider, blocker]);

    expect(response.body.code).toBe('INVITEE_UNAVAILABLE');
    expect(await listInvitations(rider)).toEqual([]);
  });

  it('can be declined, which leaves the ride open to join', async () => {
    const invitee = await createRider();
    const ride = await createRide({ visibility: 'friends', inviteeIds: [invitee.id] });

    await invitee.post(`/v1/rides/${ride.id}/decline`);

    expect(await listInvitations(invitee)).toEqual([]);
    expect((await invitee.post(`/v1/rides/${ride.id}/join`)).status).toBe(200);
  });
});

describe('GET /v1/rides/{id}/participants', () => {
  it('shows the organiser joined and invited riders, with public pace ranges', async () => {
    const rider = await createActiveRider({ speedKmh: 25 });
    const invitee = await createRider();
    const ride = await createRide({ participants: [rider], inviteeIds: [invitee.id] });

    const response = await ride.organiser.get(`/v1/rides/${ride.id}/participants`);

    expect(response.body.items).toMatchObject([
      { userId: ride.organiserId, isOrganiser: true, canRemove: false },
      { userId: rider.id, state: 'joined', paceRange: { minKmh: 24, maxKmh: 27 }, canRemove: true },
      { userId: invitee.id, state: 'invited', paceRange: null },
    ]);
  });

  it('hides invitees from everyone else', async () => {
    const [rider, invitee] = await createRiders(2);
    const ride = await createRide({ inviteeIds: [invitee.id] });

    const response = await rider.get(`/v1/rides/${ride.id}/participants`);

    expect(response.body.items).toMatchObject([{ userId: ride.organiserId }]);
  });
});

describe('a removed participant', () => {
  async function removeRider(rideFields) {
    const rider = await createRider();
    const ride = await createRide({ participants: [rider], inviteeIds: [rider.id], ...rideFields });
    await ride.organiser.delete(`/v1/rides/${ride.id}/participants/${rider.id}`);
    return { rider, ride };
  }

  it('frees a seat', async () => {
    const { ride } = await removeRider({ capacity: 2 });

    expect((await ride.organiser.get(`/v1/rides/${ride.id}`)).body.status).toBe('open');
  });

  it('is notified', async () => {
    const { rider } = await removeRider({ title: 'Miura' });

    expect(await listTitles(rider, '/v1/notifications')).toContain("You're no longer on Miura");
  });

  it('cannot join again', async () => {
    const { rider, ride } = await removeRider();

    expect((await rider.post(`/v1/rides/${ride.id}/join`)).body.code).toBe('REMOVED_FROM_RIDE');
  });

  it('no longer sees a friends-only ride through their invitation', async () => {
    const { rider, ride } = await removeRider({ visibility: 'friends' });

    expect((await rider.get(`/v1/rides/${ride.id}`)).status).toBe(404);
  });
});
