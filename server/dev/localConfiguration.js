import { parseConfiguration } from '../src/configuration.js';
import { getLocalDatabaseUrl } from './localDatabases.js';

/** The configuration of a server on this machine, whose entry point hands in its own mailer. */
export function createLocalConfiguration(environment) {
  return parseConfiguration({
    DATABASE_URL: getLocalDatabaseUrl(),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Ashinami <hello@ashinami.example>',
    PUBLIC_URL: `http://localhost:${environment?.PORT ?? 3000}`,
    APP_STORE_URL: 'https://example.com/app-store',
    PLAY_STORE_URL: 'https://example.com/google-play',
    // Test logins need no secret, so other machines reach this server only when HOST says so.
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
