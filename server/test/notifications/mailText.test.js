import { afterAll, describe, expect, it } from 'vitest';
import { startSmtpListener } from '../../dev/startSmtpListener.js';
import { createMailer } from '../../src/gateways/createMailer.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';

const smtpListener = await startSmtpListener();

setUpTestServer(() => ({
  mailer: createMailer({ smtpUrl: smtpListener.url, mailFrom: 'hello@ashinami.example' }),
}));
afterAll(smtpListener.stop);

/** Resolves to an invitation as the invitee's mail client parses it. */
async function receiveInvitation({ title = 'Coast loop', displayName = 'Kenji' }) {
  const organiser = await createRider({ displayName });
  const invitee = await createRider();
  await createRide({ organiser, title, inviteeIds: [invitee.id] });
  await runDueJobs();
  return smtpListener.receivedMail.at(-1);
}

describe.each([
  '=?utf-8?Q?a?=',
  '=?utf-8?B?QmNjOiB4?= =?utf-8?Q?=0D=0A?=',
  'しまなみ海道 🚲 =?utf-8?Q?a?=',
  '{{body}} $t(mail.settingsHint) $& <b>',
])('the ride title %s', title => {
  it('is unchanged in the subject', async () => {
    const { subject } = await receiveInvitation({ title });

    expect(subject).toBe(`Kenji invited you to ${title}`);
  });

  it('is unchanged in the text', async () => {
    const { text } = await receiveInvitation({ title });

    expect(text.split('\n')[0]).toBe(`Kenji invited you to ${title}`);
  });
});

it('a display name with the form of a placeholder is unchanged in the subject', async () => {
  const { subject } = await receiveInvitation({ displayName: '{{rideTitle}}' });

  expect(subject).toBe('{{rideTitle}} invited you to Coast loop');
});

it.each(['subject', 'text'])('direction overrides are removed from the %s', async part => {
  const mail = await receiveInvitation({ displayName: 'Ken\u202Eji', title: '\u2067Coast loop' });

  expect(mail[part]).toContain('Kenji invited you to Coast loop');
});
