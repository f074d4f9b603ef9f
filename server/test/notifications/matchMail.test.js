import supertest from 'supertest';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startSmtpListener } from '../../dev/startSmtpListener.js';
import { createMailer } from '../../src/gateways/createMailer.js';
import { createLogger } from '../../src/logger.js';
import { mailRideMatches } from '../../src/services/matching/mailRideMatches.js';
import { createBlock } from '../factories/relationships.js';
import { createRider } from '../factories/riders.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { hashTables } from '../support/hashTables.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { retryFailedJobs, runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { extractPageText, getPage, postForm } from '../support/webPages.js';

const SETTINGS_PATH = '/v1/me/notification-settings';
const ONE_CLICK_FIELDS = { 'List-Unsubscribe': 'One-Click' };

const smtpListener = await startSmtpListener();
const { receivedMail } = smtpListener;

setUpTestServer(() => ({
  mailer: createMailer({ smtpUrl: smtpListener.url, mailFrom: 'hello@ashinami.example' }),
  logger: createLogger('silent'),
}));
beforeEach(() => {
  receivedMail.length = 0;
  smtpListener.isRefusing = false;
});
afterAll(smtpListener.stop);

async function getSettings(rider) {
  return (await rider.get(SETTINGS_PATH)).body;
}

async function createSubscriber(options) {
  const rider = await createActiveRider(options);
  await rider.patch(SETTINGS_PATH, { rideMatchMail: true });
  return rider;
}

async function publishAndRunJobs(fields) {
  const ride = await createRide(fields);
  await runDueJobs();
  return ride;
}

async function runJobsAfter(duration) {
  advanceTime(duration);
  await runDueJobs();
}

/** A subscriber who has just received a mail, and the path in its List-Unsubscribe header. */
async function createMailedSubscriber(options) {
  const rider = await createSubscriber(options);
  await publishAndRunJobs({ title: 'First loop' });
  const { pathname, search } = new URL(receivedMail[0].headers.get('list').unsubscribe.url);
  return { rider, unsubscribePath: pathname + search };
}

describe('the rideMatchMail setting', () => {
  it('is off by default', async () => {
    const rider = await createActiveRider();

    await publishAndRunJobs();

    expect(await getSettings(rider)).toMatchObject({ rideMatchMail: false });
    expect(receivedMail).toEqual([]);
  });

  it('enables rideMatches', async () => {
    const rider = await createRider();
    await rider.patch(SETTINGS_PATH, { rideMatches: false });

    const { body } = await rider.patch(SETTINGS_PATH, { rideMatchMail: true });

    expect(body).toMatchObject({ rideMatches: true, rideMatchMail: true });
  });

  it('is disabled with rideMatches', async () => {
    const rider = await createSubscriber();

    const { body } = await rider.patch(SETTINGS_PATH, { rideMatches: false });

    expect(body).toMatchObject({ rideMatches: false, rideMatchMail: false });
  });

  it('is unaffected by another category', async () => {
    const rider = await createSubscriber();

    const { body } = await rider.patch(SETTINGS_PATH, { chat: false });

    expect(body.rideMatchMail).toBe(true);
  });

  it('is deleted with the account', async () => {
    const rider = await createSubscriber();

    await rider.delete('/v1/me');

    expect(await listTablesContaining(rider.id)).not.toContain('match_mail_subscriptions');
  });
});

describe('the match mail', () => {
  it.each([
    [{}, /Sat,? 16 Jan, 0?7:00 · Tokyo Station\n50 km at 23–27 km\/h/],
    [{ units: 'imperial' }, /31\.1 mi at 14–17 mph/],
    [{ language: 'ja' }, /1月16日\(土\) 7:00出発・Tokyo Station/],
  ])('describes the ride for the settings %j', async (settings, expectedPattern) => {
    await createMailedSubscriber({ settings });

    expect(receivedMail[0].text).toMatch(expectedPattern);
  });

  it('links to the ride', async () => {
    await createSubscriber();

    const ride = await publishAndRunJobs();

    expect(receivedMail[0].text).toContain(`/rides/${ride.id}`);
  });

  it('is not sent for a ride that does not fit', async () => {
    await createSubscriber({ speedKmh: 16 });

    await publishAndRunJobs();

    expect(receivedMail).toEqual([]);
  });

  it('is sent by the retry after an SMTP failure', async () => {
    await createSubscriber();
    smtpListener.isRefusing = true;
    await publishAndRunJobs();
    smtpListener.isRefusing = false;

    await retryFailedJobs();

    expect(receivedMail.map(mail => mail.subject)).toEqual(['A new ride on your pace']);
  });
});

describe('a second match mail', () => {
  it('is not sent within 24 hours, even after subscribing again', async () => {
    const { rider } = await createMailedSubscriber();
    await rider.patch(SETTINGS_PATH, { rideMatchMail: false });
    await rider.patch(SETTINGS_PATH, { rideMatchMail: true });

    await publishAndRunJobs();
    await runJobsAfter({ hours: 23, minutes: 59 });

    expect(receivedMail).toHaveLength(1);
  });

  it('lists only the later rides after 24 hours', async () => {
    await createMailedSubscriber();
    await publishAndRunJobs({ title: 'Second loop' });
    await publishAndRunJobs({ title: 'Third loop' });

    await runJobsAfter({ hours: 24 });

    expect(receivedMail.map(mail => mail.text.match(/\w+ loop/g))).toEqual([
      ['First loop'],
      ['Second loop', 'Third loop'],
    ]);
  });

  it('is sent once by concurrent jobs', async () => {
    const { rider } = await createMailedSubscriber();
    await publishAndRunJobs();
    advanceTime({ hours: 24 });
    const context = { ...testServer.dependencies, payload: { userId: rider.id }, now: new Date() };

    await Promise.all([mailRideMatches(context), mailRideMatches(context)]);

    expect(receivedMail).toHaveLength(2);
  });

  it.each([
    ['the ride is cancelled', ({ ride }) => ride.organiser.post(`/v1/rides/${ride.id}/cancel`, {})],
    [
      'the ride is full',
      async ({ ride }) => (await createRider()).post(`/v1/rides/${ride.id}/join`),
    ],
    ['the ride has started', () => advanceTime({ hours: 20 })],
    ['the rider has joined', ({ ride, rider }) => rider.post(`/v1/rides/${ride.id}/join`)],
    [
      'the organiser has blocked the rider',
      ({ ride, rider }) => createBlock(ride.organiser, rider),
    ],
    ['the rider has unsubscribed', ({ unsubscribePath }) => postForm(unsubscribePath, {})],
  ])('is not sent once %s', async (_description, applyChange) => {
    const subscriber = await createMailedSubscriber();
    const ride = await publishAndRunJobs({ capacity: 2 });

    await applyChange({ ...subscriber, ride });
    await runJobsAfter({ hours: 24 });

    expect(receivedMail).toHaveLength(1);
  });
});

describe('the unsubscribe link', () => {
  it('is declared as one-click', async () => {
    await createMailedSubscriber();

    expect(receivedMail[0].headerLines.map(header => header.line)).toContain(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
  });

  it('is also in the text', async () => {
    const { unsubscribePath } = await createMailedSubscriber();

    expect(receivedMail[0].text).toContain(unsubscribePath);
  });

  it('shows a form and changes nothing on GET', async () => {
    const { unsubscribePath } = await createMailedSubscriber();
    const initialHashes = await hashTables();

    const response = await getPage(unsubscribePath);

    expect(extractPageText(response)).toContain('Stop emails about new rides?');
    expect(await hashTables()).toEqual(initialHashes);
  });

  it.each([
    ['URL-encoded', path => postForm(path, ONE_CLICK_FIELDS)],
    ['multipart', path => supertest(testServer.url).post(path).field(ONE_CLICK_FIELDS)],
  ])('disables only the mail on a %s POST', async (_encoding, sendPost) => {
    const { rider, unsubscribePath } = await createMailedSubscriber();

    const response = await sendPost(unsubscribePath);

    expect(response.status).toBe(200);
    expect(await getSettings(rider)).toMatchObject({ rideMatchMail: false, rideMatches: true });
  });

  it("confirms an earlier unsubscription, in the mail's language", async () => {
    const { unsubscribePath } = await createMailedSubscriber({ settings: { language: 'ja' } });
    await postForm(unsubscribePath, {});

    expect(extractPageText(await getPage(unsubscribePath))).toContain('配信を停止しました');
  });

  it.each(['', '1234', '%00', '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d'])(
    'answers 404 for the token "%s"',
    async token => {
      await createSubscriber();

      expect((await postForm(`/unsubscribe?token=${token}`, {})).status).toBe(404);
    },
  );
});
