import { describe, expect, it, onTestFinished } from 'vitest';
import { buildDatabaseUrl, withDatabase } from '../../dev/localDatabases.js';
import { startServerProcess } from '../../dev/startServerProcess.js';
import { parseConfiguration } from '../../src/configuration.js';
import { connectDatabase } from '../../src/database/createDatabase.js';
import { assertDatabaseMigrated } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';
import { createTestDatabase } from '../support/testDatabase.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/ashinami',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@ashinami.example',
  PUBLIC_URL: 'https://ashinami.example',
};

describe('startup', () => {
  it.each(Object.keys(ENVIRONMENT))('says to set %s when it is missing', name => {
    expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: undefined })).toThrow(
      `Set ${name}, in the environment or in server/.env, to `,
    );
  });

  it('says what a malformed value should be', () => {
    expect(() => parseConfiguration({ ...ENVIRONMENT, PORT: '70000' })).toThrow(
      'to a port from 0 to 65535.',
    );
  });

  it.each([
    ['https://ashinami.example/', 'https://ashinami.example'],
    ['http://localhost:3000', 'http://localhost:3000'],
    ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ])('reads the PUBLIC_URL %s as %s', (value, expectedUrl) => {
    expect(parseConfiguration({ ...ENVIRONMENT, PUBLIC_URL: value }).publicUrl).toBe(expectedUrl);
  });

  it.each([
    ['PUBLIC_URL', 'http://ashinami.example'],
    ['PUBLIC_URL', 'https://ashinami.example/app'],
    ['PUBLIC_URL', 'ashinami.example'],
    ['APP_STORE_URL', 'id123456'],
    ['APPLE_APP_IDS', 'app.ashinami'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ])('refuses the %s %s', (name, value) => {
    expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(`Set ${name},`);
  });

  it('says what to do when the database cannot be reached', async () => {
    const databaseUrl = buildDatabaseUrl('ashinami_missing_database');

    const connection = connectDatabase({ databaseUrl, logger: createLogger('silent') });

    await expect(connection).rejects.toThrow('start it, or correct DATABASE_URL.');
  });

  it('says to migrate a database that has no schema', async () => {
    await expect(withDatabase('postgres', assertDatabaseMigrated)).rejects.toThrow(
      'npm run migrate',
    );
  });
});

describe('shutdown', () => {
  it('exits with code 0 on SIGTERM', async () => {
    const { databaseUrl, drop } = await createTestDatabase();
    onTestFinished(drop);
    const serverProcess = await startServerProcess(databaseUrl);
    await fetch(`${serverProcess.url}/health`);

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });
});
