import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { signInWithCredentials } from './apiClient';
import { withBackend } from './backend';
import { DEFAULT_PROFILE, test as demoTest } from './fixtures';

const DEPLOYMENT_SCRIPTS = ['migrate', 'import:locations', 'import:routes', 'import:challenges'];

export const SMALL_TOWN = { name: 'Uchiko', lat: 33.55, lon: 132.65 };

/** Follows docs/operations.md, without the road import. */
async function deployServer(databaseUrl) {
  const options = { cwd: 'server', env: { ...process.env, DATABASE_URL: databaseUrl } };
  for (const scriptName of DEPLOYMENT_SCRIPTS) {
    await promisify(execFile)('npm', ['run', scriptName], options);
  }
  const { startServerProcess } = await import('../../server/dev/startServerProcess.js');
  return startServerProcess(databaseUrl);
}

/** The fixtures of a new deployment: the production entry point, real SMTP and no demo data. */
export const test = demoTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern
    ({}, use) => withBackend({ startApi: deployServer }, use),
    { scope: 'worker', timeout: 300_000 },
  ],

  // A phone has no same-origin policy, so the production server sends no CORS headers.
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, args: [...launchOptions.args, '--disable-web-security'] }),
    { scope: 'worker' },
  ],

  listMail: ({ backend }, use) =>
    use(email =>
      backend.apiProcess.smtpListener.receivedMail.filter(mail => mail.to.text === email),
    ),

  readMailedCode: ({ listMail }, use) =>
    use(email => listMail(email).at(-1).text.match(/\d{6}/)[0]),

  createRider: ({ backend, anonymousClient, readMailedCode }, use) =>
    use(async settings => {
      const email = `${randomUUID()}@example.com`;
      await anonymousClient.post('/v1/auth/email-codes', { email });
      const credentials = { provider: 'email', email, code: readMailedCode(email) };
      return signInWithCredentials(backend.apiUrl, credentials, {
        ...DEFAULT_PROFILE,
        ...settings,
      });
    }),
});
