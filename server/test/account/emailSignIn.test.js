import { times } from 'es-toolkit/compat';
import sql from 'sql-template-tag';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startSmtpListener } from '../../dev/startSmtpListener.js';
import { createMailer } from '../../src/gateways/createMailer.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

const EMAIL = 'aki@example.com';
const smtpListener = await startSmtpListener();

setUpTestServer(() => ({
  mailer: createMailer({ smtpUrl: smtpListener.url, mailFrom: 'hello@ashinami.example' }),
}));

beforeEach(() => {
  smtpListener.isRefusing = false;
});

afterAll(() => smtpListener.stop());

function postEmailCode(email, options) {
  return anonymousClient.post('/v1/auth/email-codes', { email }, options);
}

async function requestCode(email = EMAIL) {
  await postEmailCode(email);
  return smtpListener.receivedMail.at(-1).text.match(/\b\d{6}\b/)[0];
}

function submitCode(code, fields = {}) {
  return anonymousClient.post('/v1/auth/sessions', {
    provider: 'email',
    email: EMAIL,
    code,
    ...fields,
  });
}

function submitWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(times(attemptCount, () => submitCode(wrongCode)));
}

describe('POST /v1/auth/email-codes', () => {
  it('mails the address over SMTP', async () => {
    await postEmailCode(EMAIL);

    expect(smtpListener.receivedMail.at(-1).to.text).toBe(EMAIL);
  });

  it('writes the mail in the request language', async () => {
    await postEmailCode(EMAIL, { headers: { 'Accept-Language': 'ja-JP' } });

    expect(smtpListener.receivedMail.at(-1).subject).toBe('Ashinamiのサインインコード');
  });

  it('answers alike whether or not the account exists', async () => {
    await submitCode(await requestCode());

    const responses = [await postEmailCode(EMAIL), await postEmailCode('nobody@example.com')];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it('does not store the code itself', async () => {
    const code = await requestCode();

    const { codeHash } = await testServer.database.queryRow(sql`SELECT code_hash FROM email_codes`);

    expect(codeHash.includes(code)).toBe(false);
  });

  it('refuses the sixth code for one address in 15 minutes', async () => {
    await Promise.all(times(5, () => postEmailCode(EMAIL)));

    const response = await postEmailCode(EMAIL);

    expect(response.body.message).toBe('Too many attempts. Try again in 15 min.');
  });

  it('refuses the 301st request from one IP address in an hour', async () => {
    await Promise.all(times(300, () => postEmailCode('not an address')));

    const response = await postEmailCode(EMAIL);

    expect(response.status).toBe(429);
  });

  it('says so when the mail cannot be sent', async () => {
    smtpListener.isRefusing = true;

    const response = await postEmailCode(EMAIL);

    expect(response.body.code).toBe('MAIL_UNAVAILABLE');
  });

  it.each([
    'aki',
    'aki@example.com, mika@example.com',
    'aki@example.com\r\nBcc: mika@example.com',
    '=?utf-8?q?mika?=@example.com',
  ])('refuses the address %j', async email => {
    expect((await postEmailCode(email)).status).toBe(422);
  });
});

describe('POST /v1/auth/sessions with an email code', () => {
  it('issues a token that reads the profile', async () => {
    const { body } = await submitCode(await requestCode());

    const response = await createApiClient(body.token).get('/v1/me');

    expect(response.body.email).toBe(EMAIL);
  });

  it('gives a new profile a neutral name', async () => {
    const { body } = await submitCode(await requestCode());

    expect(body.profile.displayName).toMatch(/^Rider \d{4}$/);
  });

  it("gives a new profile the phone's locale", async () => {
    const locale = { countryCode: 'US', units: 'imperial', timeZone: 'America/Denver' };

    const { body } = await submitCode(await requestCode(), { locale });

    expect(body.profile).toMatchObject(locale);
  });

  it('signs in although the phone reports an unsupported locale', async () => {
    const locale = { countryCode: '419', timeZone: 'GMT+09:00' };

    expect((await submitCode(await requestCode(), { locale })).status).toBe(201);
  });

  it('finds the same account when the address is typed in full-width capitals', async () => {
    const firstResponse = await submitCode(await requestCode());
    const email = ' ＡＫＩ＠Example.com ';

    const secondResponse = await submitCode(await requestCode(email), { email });

    expect(secondResponse.body.profile.id).toBe(firstResponse.body.profile.id);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all(times(3, () => submitCode(code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
  });

  it('accepts a code after the next one could not be sent', async () => {
    const code = await requestCode();
    smtpListener.isRefusing = true;
    await postEmailCode(EMAIL);

    expect((await submitCode(code)).status).toBe(201);
  });

  it("refuses another address's code", async () => {
    const code = await requestCode('mika@example.com');

    expect((await submitCode(code)).body.code).toBe('INVALID_CODE');
  });

  it.each([
    [599, 201],
    [600, 401],
  ])('answers a code that is %i s old with %i', async (seconds, expectedStatus) => {
    const code = await requestCode();
    advanceTime({ seconds });

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 201],
    [5, 401],
  ])('answers the right code after %i wrong ones with %i', async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await submitWrongCodes(code, attemptCount);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });
});
