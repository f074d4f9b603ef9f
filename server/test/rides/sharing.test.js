import { describe, expect, it } from 'vitest';
import { updateShareToken } from '../../src/repositories/sharedRideRepository.js';
import { createBlock } from '../factories/relationships.js';
import { resolveNewReport } from '../factories/reports.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { getPage } from '../support/webPages.js';

const REVOKED_PAGE = { status: 404, text: expect.stringContaining('This link no longer works') };

setUpTestServer();

async function editRide(ride, changes) {
  return (await ride.organiser.patch(`/v1/rides/${ride.id}`, changes)).body;
}

function postShare(rider, ride) {
  return rider.post(`/v1/rides/${ride.id}/share`);
}

function resolveShareUrl(rider, shareUrl) {
  return rider.get('/v1/shared-ride', { token: shareUrl.split('/').at(-1) });
}

describe('shareUrl', () => {
  it('has a 128-bit token for a public ride', async () => {
    expect((await createRide()).shareUrl).toMatch(/^http:\/\/localhost:0\/r\/[0-9a-f]{32}$/);
  });

  it('is null for a friends-only ride', async () => {
    expect((await createRide({ visibility: 'friends' })).shareUrl).toBeNull();
  });

  it('cannot be created for a friends-only ride', async () => {
    const ride = await createRide({ visibility: 'friends' });

    expect((await postShare(ride.organiser, ride)).body.code).toBe('RIDE_NOT_PUBLIC');
  });

  it('is kept by an edit', async () => {
    const ride = await createRide();

    const { shareUrl } = await editRide(ride, { title: 'Changed', visibility: 'public' });

    expect(shareUrl).toBe(ride.shareUrl);
  });

  it('is kept by sharing again', async () => {
    const ride = await createRide();

    expect((await postShare(ride.organiser, ride)).body.shareUrl).toBe(ride.shareUrl);
  });

  it('is created when the ride becomes public', async () => {
    const ride = await createRide({ visibility: 'friends' });

    const { shareUrl } = await editRide(ride, { visibility: 'public' });

    expect((await getPage(shareUrl)).status).toBe(200);
  });
});

describe('a link is revoked', () => {
  it('with its image when the ride becomes friends-only', async () => {
    const ride = await createRide();

    await editRide(ride, { visibility: 'friends' });

    expect(await getPage(ride.shareUrl)).toMatchObject(REVOKED_PAGE);
    expect((await getPage(`${ride.shareUrl}/route.png`)).status).toBe(404);
  });

  it('permanently, also when the ride becomes public again', async () => {
    const ride = await createRide();

    await editRide(ride, { visibility: 'friends' });
    await editRide(ride, { visibility: 'public' });

    expect(await getPage(ride.shareUrl)).toMatchObject(REVOKED_PAGE);
  });

  it('when the organiser is deleted', async () => {
    const ride = await createRide({ participants: [await createRider()] });

    await ride.organiser.delete('/v1/me');

    expect(await getPage(ride.shareUrl)).toMatchObject(REVOKED_PAGE);
  });

  it('while the organiser is suspended', async () => {
    const ride = await createRide();

    await resolveNewReport(await createRider(), 'rider', ride.organiser, 'suspended');

    expect(await getPage(ride.shareUrl)).toMatchObject(REVOKED_PAGE);
  });
});

describe('a public ride from an earlier release', () => {
  async function createRideWithoutToken() {
    const ride = await createRide();
    await updateShareToken(testServer.database, { rideId: ride.id, shareToken: null });
    return ride;
  }

  it('gets no page from an edit', async () => {
    const ride = await createRideWithoutToken();

    expect((await editRide(ride, { title: 'Changed' })).shareUrl).toBeNull();
  });

  it('cannot be given a page by another rider', async () => {
    const ride = await createRideWithoutToken();

    expect((await postShare(await createRider(), ride)).body.code).toBe('ORGANISER_ONLY');
  });

  it('gets a page when its organiser shares it', async () => {
    const ride = await createRideWithoutToken();

    const { body } = await postShare(ride.organiser, ride);

    expect((await getPage(body.shareUrl)).status).toBe(200);
  });
});

describe('resolving a token', () => {
  it("gives the ride's id", async () => {
    const ride = await createRide();

    const response = await resolveShareUrl(await createRider(), ride.shareUrl);

    expect(response.body).toEqual({ rideId: ride.id });
  });

  it('answers 404 to a rider whom the organiser blocked', async () => {
    const ride = await createRide();
    const rider = await createRider();
    await createBlock(ride.organiser, rider);

    expect((await resolveShareUrl(rider, ride.shareUrl)).status).toBe(404);
  });
});

it('the link in a mail about a friends-only ride opens it in the app', async () => {
  const invitee = await createRider();
  const ride = await createRide({ visibility: 'friends', inviteeIds: [invitee.id] });
  await runDueJobs();

  const [url] = testServer.sentMail[0].text.match(/^http\S+$/m);

  expect((await getPage(url)).text).toContain(`href="ashinami://rides/${ride.id}"`);
});
