import { describe, expect, it } from 'vitest';
import { findProfile } from '../../src/repositories/profileRepository.js';
import { createProfileIfMissing } from '../../src/services/profile/createProfileIfMissing.js';
import { resolveNewReport } from '../factories/reports.js';
import { createRider } from '../factories/riders.js';
import { anonymousClient } from '../support/apiClient.js';
import { advanceTime } from '../support/clock.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';
import { postForm } from '../support/webPages.js';

const EMAIL = 'kenji@example.com';

setUpTestServer();

function readMailedCode() {
  return testServer.sentMail.at(-1).text.match(/\d{6}/)[0];
}

async function requestCode(email) {
  await postForm('/delete-account', { email });
  return readMailedCode();
}

function confirmDeletion(email, code) {
  return postForm('/delete-account/confirmation', { email, code });
}

async function deleteByAddress(email) {
  return confirmDeletion(email, await requestCode(email));
}

function createAccount(provider) {
  return createProfileIfMissing(testServer.database, {
    authSubject: `${provider}:subject`,
    email: EMAIL,
    language: 'en',
    now: new Date(),
  });
}

async function isDeleted({ id }) {
  return (await findProfile(testServer.database, id)).deletedAt !== null;
}

describe('the mailed code', () => {
  it('deletes the account, and leaves its address in no table', async () => {
    const rider = await createRider();

    const response = await deleteByAddress(rider.email);

    expect(response.text).toContain('Your account is deleted');
    expect(await listTablesContaining(rider.email)).toEqual([]);
  });

  it("deletes the address's Apple and Google accounts, and no other", async () => {
    const accounts = [
      await createAccount('apple'),
      await createAccount('google'),
      await createRider(),
    ];

    await deleteByAddress(EMAIL);

    expect(await Promise.all(accounts.map(isDeleted))).toEqual([true, true, false]);
  });

  it('deletes a suspended account', async () => {
    const rider = await createRider();
    await resolveNewReport(await createRider(), 'rider', rider, 'suspended');

    await deleteByAddress(rider.email);

    expect(await isDeleted(rider)).toBe(true);
  });

  it('works for an address typed with capitals and full-width letters', async () => {
    const account = await createAccount('email');

    await deleteByAddress(' Ｋｅｎｊｉ@Example.com ');

    expect(await isDeleted(account)).toBe(true);
  });

  it('tells its recipient when the address has no account', async () => {
    expect((await deleteByAddress(EMAIL)).text).toContain(`No account uses ${EMAIL}`);
  });

  it("is mailed in the page's language", async () => {
    await postForm('/delete-account?lang=ja', { email: EMAIL });

    expect(testServer.sentMail[0].subject).toBe('Ashinamiのアカウント削除コード');
  });

  it('does not sign in', async () => {
    const credentials = { provider: 'email', email: EMAIL, code: await requestCode(EMAIL) };

    const response = await anonymousClient.post('/v1/auth/sessions', credentials);

    expect(response.body.code).toBe('INVALID_CODE');
  });
});

describe('a repeated confirmation', () => {
  async function deleteNewAccount() {
    await createAccount('email');
    await deleteByAddress(EMAIL);
    return readMailedCode();
  }

  it('reports the deletion again', async () => {
    const code = await deleteNewAccount();

    expect((await confirmDeletion(EMAIL, code)).text).toContain('Your account is deleted');
  });

  it('reports the deletion when it is concurrent with the first', async () => {
    await createAccount('email');
    const code = await requestCode(EMAIL);

    const pages = await Promise.all([confirmDeletion(EMAIL, code), confirmDeletion(EMAIL, code)]);

    expect(pages.map(page => page.text.includes('Your account is deleted'))).toEqual([true, true]);
  });

  it('keeps an account that was created since', async () => {
    const code = await deleteNewAccount();
    const newAccount = await createAccount('email');

    await confirmDeletion(EMAIL, code);

    expect(await isDeleted(newAccount)).toBe(false);
  });

  it('is refused once its record has expired', async () => {
    const code = await deleteNewAccount();
    advanceTime({ minutes: 10 });
    await runScheduledJob('deleteExpiredRecords');

    expect((await confirmDeletion(EMAIL, code)).status).toBe(401);
  });
});

describe('nothing is deleted', () => {
  it('with a sign-in code', async () => {
    const account = await createAccount('email');
    await anonymousClient.post('/v1/auth/email-codes', { email: EMAIL });

    await confirmDeletion(EMAIL, readMailedCode());

    expect(await isDeleted(account)).toBe(false);
  });

  it('after five wrong codes', async () => {
    const account = await createAccount('email');
    const code = await requestCode(EMAIL);
    await repeatSequentially(5, () => confirmDeletion(EMAIL, 'wrong'));

    await confirmDeletion(EMAIL, code);

    expect(await isDeleted(account)).toBe(false);
  });
});

describe('the form is shown again with the cause', () => {
  it('for a malformed address, which it keeps', async () => {
    const { text } = await postForm('/delete-account', { email: 'kenji@' });

    expect(text).toMatch(/value="kenji@".*Enter an email address/s);
  });

  it('for a wrong code', async () => {
    await requestCode(EMAIL);

    expect((await confirmDeletion(EMAIL, '12345')).text).toMatch(
      /name="code".*That code is wrong/s,
    );
  });

  it('for the sixth code in 15 minutes', async () => {
    await repeatSequentially(5, () => requestCode(EMAIL));

    const { text } = await postForm('/delete-account', { email: EMAIL });

    expect(text).toMatch(/name="email".*Too many attempts/s);
  });
});

it.each(['/delete-account', '/delete-account/confirmation'])(
  'without the code, %s answers the same whether or not the address has an account',
  async path => {
    const { status, text } = await postForm(path, { email: EMAIL, code: 'wrong' });

    await createAccount('email');

    expect(await postForm(path, { email: EMAIL, code: 'wrong' })).toMatchObject({ status, text });
  },
);
