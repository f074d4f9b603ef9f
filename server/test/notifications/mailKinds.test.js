import { readdirSync, readFileSync } from 'node:fs';
import { flattenObject } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startSmtpListener } from '../../dev/startSmtpListener.js';
import { createMailer } from '../../src/gateways/createMailer.js';
import * as rideNotifications from '../../src/services/rides/rideNotifications.js';
import { createRider } from '../factories/riders.js';
import { anonymousClient } from '../support/apiClient.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';
import { getPage, postForm } from '../support/webPages.js';
import { MAIL_CASES } from './mailCases.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);
const JAPANESE_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;
const UNRESOLVED_TEXT_PATTERN =
  /\{\{|undefined|null|NaN|Invalid Date|\.(title|body|subject|text)\b/;

const smtpListener = await startSmtpListener();

setUpTestServer(() => ({
  mailer: createMailer({ smtpUrl: smtpListener.url, mailFrom: 'hello@ashinami.example' }),
}));
beforeEach(() => {
  smtpListener.receivedMail.length = 0;
});
afterAll(smtpListener.stop);

function readSource(path) {
  return readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8');
}

function listSourcePaths(pathPattern) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(path => pathPattern.test(path));
}

/** The mailed notifications, and every text in the locale files that has a `subject`. */
function listMailKinds() {
  const rideKinds = Object.values(rideNotifications).filter(kind => kind.isMailed);
  const decisions = JSON.parse(readSource('i18n/locales/en/moderation.json')).notifications;
  const otherKindNames = listSourcePaths(/locales\/en\/.*\.json$/)
    .flatMap(path => Object.keys(flattenObject(JSON.parse(readSource(path)))))
    .flatMap(key => key.match(/\w+(?=\.subject(_\w+)?$)/)?.[0] ?? []);
  return [...rideKinds.map(kind => kind.name), ...Object.keys(decisions), ...otherKindNames];
}

/** Resolves to the last mail to a new rider, as parsed from SMTP, and to the ride that it is about. */
async function receiveMail(kindName, language = 'en') {
  const { createRecipient = createRider, causeMail } = MAIL_CASES[kindName];
  const rider = await createRecipient({ language });
  const ride = await causeMail(rider);
  await runDueJobs();
  const mail = smtpListener.receivedMail.findLast(({ to }) => to.text === rider.email);
  return { mail, ride };
}

async function receiveCode(kindName) {
  const { mail } = await receiveMail(kindName);
  return { email: mail.to.text, code: mail.text.match(/\d{6}/)[0] };
}

function followLinks(mail) {
  return Promise.all((mail.text.match(/https?:\/\/\S+/g) ?? []).map(url => getPage(url)));
}

it('has a case for every kind of mail', () => {
  expect(new Set(Object.keys(MAIL_CASES))).toEqual(new Set(listMailKinds()));
});

it('defines and sends mail only in the modules that listMailKinds covers', () => {
  const paths = listSourcePaths(/\.js$/).filter(path =>
    /isMailed: true|await (mailer\.sendMail|sendQueuedMail)\(/.test(readSource(path)),
  );

  expect(paths.sort()).toEqual([
    'services/auth/emailCodes.js',
    'services/matching/mailRideMatches.js',
    'services/moderation/notifyOfDecision.js',
    'services/moderation/reportMail.js',
    'services/notifications/mailNotification.js',
    'services/rides/rideNotifications.js',
  ]);
});

describe.each(Object.entries(MAIL_CASES))('the mail %s', (kindName, { subject, linkCount }) => {
  it('arrives with its subject, and links that open', async () => {
    const { mail } = await receiveMail(kindName);

    expect(mail.subject).toContain(subject);
    expect(mail.subject + mail.text).not.toMatch(UNRESOLVED_TEXT_PATTERN);
    expect(await followLinks(mail)).toMatchObject(Array(linkCount).fill({ status: 200 }));
  });

  it('arrives in Japanese, with links that open', async () => {
    const { mail } = await receiveMail(kindName, 'ja');

    expect(mail.subject).toMatch(JAPANESE_PATTERN);
    expect(mail.subject + mail.text).not.toMatch(UNRESOLVED_TEXT_PATTERN);
    expect(await followLinks(mail)).toMatchObject(Array(linkCount).fill({ status: 200 }));
  });
});

it.each(['ride_invitation', 'series_next_ride', 'matchMail'])(
  'the link in %s leads to its ride in the app',
  async kindName => {
    const { mail, ride } = await receiveMail(kindName);

    const [page] = await followLinks(mail);

    expect(page.text).toContain(`href="ashinami://rides/${ride.id}"`);
  },
);

it('the mailed sign-in code signs in', async () => {
  const credentials = { provider: 'email', ...(await receiveCode('signInCode')) };

  expect((await anonymousClient.post('/v1/auth/sessions', credentials)).status).toBe(201);
});

it('the mailed deletion code deletes the account', async () => {
  const page = await postForm('/delete-account/confirmation', await receiveCode('deletionCode'));

  expect(page.text).toContain('Your account is deleted');
});
