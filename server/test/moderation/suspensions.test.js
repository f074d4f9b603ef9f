import { describe, expect, it } from 'vitest';
import { createPendingBattle, createRiderWithPoints } from '../factories/battles.js';
import { createChat } from '../factories/chats.js';
import { createFriendship } from '../factories/relationships.js';
import { listReports, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider, getPointsBalance } from '../factories/riders.js';
import { createRiders } from '../factories/rides.js';
import { anonymousClient } from '../support/apiClient.js';
import { openChatSocket } from '../support/sockets.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function suspendRider(rider) {
  return resolveNewReport(await createRider(), 'rider', rider, 'suspended');
}

async function liftSuspension(rider) {
  const curator = await createCurator();
  return curator.delete(`/v1/admin/suspended-riders/${rider.id}`);
}

async function signInByEmail({ email }) {
  await anonymousClient.post('/v1/auth/email-codes', { email });
  const [code] = testServer.sentMail.at(-1).text.match(/\b\d{6}\b/);
  return anonymousClient.post('/v1/auth/sessions', { provider: 'email', email, code });
}

async function createSuspendedRider() {
  const rider = await createRiderWithPoints('Mika', 50);
  await suspendRider(rider);
  return rider;
}

async function listLeaderboardPoints() {
  const viewer = await createRider();
  const { body } = await viewer.get('/v1/leaderboard', { scope: 'all', period: 'all' });
  return body.items.map(row => row.points);
}

describe('suspending', () => {
  it("ends the rider's tokens", async () => {
    const rider = await createSuspendedRider();

    expect((await rider.get('/v1/me')).status).toBe(401);
  });

  it("closes the rider's sockets", async () => {
    const { ride, participant } = await createChat();
    const { waitForClose } = await openChatSocket(participant, ride);

    await suspendRider(participant);

    expect(await waitForClose()).toBe(4401);
  });

  it('refuses sign-in with the reason', async () => {
    const response = await signInByEmail(await createSuspendedRider());

    expect(response.status).toBe(403);
    expect(response.body.message).toContain('This account is suspended');
  });

  it("keeps the rider's name", async () => {
    const rider = await createSuspendedRider();

    await liftSuspension(rider);

    expect((await signInByEmail(rider)).body.profile.displayName).toBe('Mika');
  });

  it('mails the rider about the suspension alone', async () => {
    const rider = await createSuspendedRider();

    await runDueJobs();

    expect(testServer.sentMail).toMatchObject([
      { to: rider.email, subject: 'Your account was suspended' },
    ]);
  });

  it('does not point the rider to an app that they cannot open', async () => {
    await createSuspendedRider();

    await runDueJobs();

    const { text } = testServer.sentMail.find(
      mail => mail.subject === 'Your account was suspended',
    );
    expect(text).toMatch(/until the suspension is lifted\.$/);
  });

  it("cancels the rider's future rides", async () => {
    const { ride, organiser, participant } = await createChat();

    await suspendRider(organiser);

    expect((await participant.get(`/v1/rides/${ride.id}`)).body.status).toBe('cancelled');
  });

  it("frees the rider's seats", async () => {
    const { ride, organiser, participant } = await createChat();

    await suspendRider(participant);

    expect((await organiser.get(`/v1/rides/${ride.id}`)).body.joinedCount).toBe(1);
  });

  it('releases the stake of a battle that awaits the rider', async () => {
    const { creator, opponent } = await createPendingBattle();

    await suspendRider(opponent);

    expect(await getPointsBalance(creator)).toBe(50);
  });

  it('hides the rider from friends', async () => {
    const [rider, friend] = await createRiders(2);
    await createFriendship(rider, friend);

    await suspendRider(rider);

    expect((await friend.get('/v1/friends')).body.items).toEqual([]);
  });

  it('takes the rider off the leaderboard', async () => {
    await createSuspendedRider();

    expect(await listLeaderboardPoints()).toEqual([]);
  });

  it('lists the account for curators under its reported name', async () => {
    const rider = await createSuspendedRider();
    const curator = await createCurator();

    const { body } = await curator.get('/v1/admin/suspended-riders');

    expect(body.items).toMatchObject([{ userId: rider.id, displayName: 'Mika' }]);
  });

  it("refuses a curator's account, and leaves the report open", async () => {
    const response = await suspendRider(await createCurator());

    expect(response.body.code).toBe('CANNOT_SUSPEND_CURATOR');
    expect(await listReports()).toMatchObject([{ canSuspend: false }]);
  });
});

describe('lifting a suspension', () => {
  it('lets the rider sign in', async () => {
    const rider = await createSuspendedRider();

    await liftSuspension(rider);

    expect((await signInByEmail(rider)).body.profile.id).toBe(rider.id);
  });

  it('does not revive an earlier token', async () => {
    const rider = await createSuspendedRider();

    await liftSuspension(rider);

    expect((await rider.get('/v1/me')).status).toBe(401);
  });

  it('returns the rider to the leaderboard', async () => {
    await liftSuspension(await createSuspendedRider());

    expect(await listLeaderboardPoints()).toEqual([50]);
  });
});
