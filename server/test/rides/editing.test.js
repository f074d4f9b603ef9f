import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createActiveRider, createRide, createRiders } from '../factories/rides.js';
import { createRoute } from '../factories/routes.js';
import { getTimeFromNow, setTime } from '../support/clock.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { listTitles } from './listTitles.js';

setUpTestServer();

function patchRide(ride, changes) {
  return ride.organiser.patch(`/v1/rides/${ride.id}`, changes);
}

describe('PATCH /v1/rides/{id}', () => {
  it('changes the given fields and keeps the others', async () => {
    const ride = await createRide({ description: 'Coffee stop at 30 km' });

    const response = await patchRide(ride, { title: 'Coffee ride' });

    expect(response.body).toMatchObject({
      title: 'Coffee ride',
      description: 'Coffee stop at 30 km',
    });
  });

  it('scores the ride on its new route and day', async () => {
    const ride = await createRide({ organiser: await createActiveRider() });
    const route = await createRoute(ride.organiser, { distanceKm: 125 });

    const response = await patchRide(ride, {
      routeId: route.id,
      startAt: '2027-01-17T07:00:00+09:00',
    });

    // 25 * 75 / 125 for the distance, and 15 for a Sunday.
    expect(response.body).toMatchObject({ distanceKm: 125, fitScore: 70 });
  });

  it('tells participants what changed, by inbox and mail', async () => {
    const organiser = await createRider({ displayName: 'Kenji' });
    const rider = await createRider();
    const ride = await createRide({ organiser, participants: [rider] });

    await patchRide(ride, { startAt: getTimeFromNow({ days: 3 }), meetLat: 35.7, paceMaxKmh: 28 });
    await runDueJobs();

    const text = expect.stringContaining('Kenji changed the start time, meeting point and pace.');
    expect((await rider.get('/v1/notifications')).body.items).toMatchObject([{ body: text }]);
    expect(testServer.sentMail).toMatchObject([{ to: rider.email, text }]);
  });

  it('notifies nobody when only the title differs in a resent form', async () => {
    const rider = await createRider();
    const ride = await createRide({ participants: [rider] });

    await patchRide(ride, buildRideBody({ routeId: ride.route.sourceRouteId, title: 'Renamed' }));

    expect(await listTitles(rider, '/v1/me/rides')).toEqual(['Renamed']);
    expect(await listTitles(rider, '/v1/notifications')).toEqual([]);
  });

  it('refuses a capacity under the joined count', async () => {
    const ride = await createRide({ participants: await createRiders(2) });

    const response = await patchRide(ride, { capacity: 2 });

    expect(response.body).toMatchObject({
      code: 'CAPACITY_UNDER_JOINED_COUNT',
      details: [{ path: 'capacity' }],
    });
  });

  it('opens a full ride when its capacity grows', async () => {
    const ride = await createRide({ capacity: 2, participants: await createRiders(1) });

    const response = await patchRide(ride, { capacity: 3 });

    expect(response.body.status).toBe('open');
  });

  it('checks a new minimum pace against the stored maximum', async () => {
    const response = await patchRide(await createRide({ paceMaxKmh: 27 }), { paceMinKmh: 28 });

    expect(response.body.code).toBe('PACE_BAND_INVERTED');
  });

  it('refuses once the ride has started', async () => {
    const ride = await createRide();
    setTime(ride.startAt);

    const response = await patchRide(ride, { startAt: getTimeFromNow({ days: 1 }) });

    expect(response.body.code).toBe('RIDE_STARTED');
  });
});

describe('POST /v1/rides/{id}/cancel', () => {
  it('sets the status and keeps the reason', async () => {
    const ride = await createRide();

    const response = await ride.organiser.post(`/v1/rides/${ride.id}/cancel`, { reason: 'Ice' });

    expect(response.body).toMatchObject({ status: 'cancelled', cancellationReason: 'Ice' });
  });

  it('mails the reason to participants, as plain text in their language', async () => {
    const rider = await createRider({ language: 'ja' });
    const ride = await createRide({ title: 'Miura', participants: [rider] });
    const reason = '<b>{{rideTitle}}</b> $t(errors.NOT_FOUND)';

    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`, { reason });
    await runDueJobs();

    expect(testServer.sentMail).toMatchObject([
      {
        to: rider.email,
        subject: '「Miura」は中止になりました',
        text: expect.stringContaining(reason),
      },
    ]);
  });

  it("replaces an invitee's invitation with the cancellation", async () => {
    const invitee = await createRider();
    const ride = await createRide({ title: 'Miura', inviteeIds: [invitee.id] });

    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`);

    expect(await listTitles(invitee, '/v1/notifications')).toEqual(['Miura is cancelled']);
  });
});

describe('a participant who is not the organiser', () => {
  it.each([
    ['edit', (rider, path) => rider.patch(path, { title: 'Mine now' })],
    ['cancel', (rider, path) => rider.post(`${path}/cancel`)],
    ['invite', (rider, path) => rider.post(`${path}/invite`, { inviteeIds: [rider.id] })],
    ['remove', (rider, path) => rider.delete(`${path}/participants/${rider.id}`)],
  ])('cannot %s', async (_action, sendRequest) => {
    const rider = await createRider();
    const ride = await createRide({ participants: [rider] });

    const response = await sendRequest(rider, `/v1/rides/${ride.id}`);

    expect(response.status).toBe(403);
  });
});
