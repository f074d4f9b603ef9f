import { createPrivateKey, KeyObject } from 'node:crypto';
import dotenv from 'dotenv';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { StartupError } from './StartupError.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const listSchema = z
  .string()
  .default('')
  .transform(list => list.split(/[\s,]+/).filter(Boolean));

const storeUrlSchema = z
  .url({ protocol: /^https$/, error: "the https address of the app's page in the store" })
  .optional();

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string("PostgreSQL's address, such as postgres://user:password@host:5432/ashinami")
    .regex(/^postgres(ql)?:\/\//),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "the mail server's address, such as smtps://user:password@host",
  }),
  MAIL_FROM: z.string('the sender address, such as "Ashinami <hello@example.com>"').includes('@'),
  PUBLIC_URL: z.preprocess(
    parsePublicOrigin,
    z.string("this server's https address, without a path, such as https://ashinami.example"),
  ),
  HOST: z.string().optional(),
  PORT: z.coerce.number('a port from 0 to 65535').int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number('the number of reverse proxies').int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  APPLE_CLIENT_IDS: listSchema,
  GOOGLE_CLIENT_IDS: listSchema,
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  APPLE_APP_IDS: listSchema.pipe(
    z.array(z.string('app ids such as ABCDE12345.app.ashinami').regex(/^\w{10}\.[\w.-]+$/)),
  ),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(
    z.array(
      z
        .string('SHA-256 fingerprints, each as 32 hexadecimal bytes separated by colons')
        .toUpperCase()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/),
    ),
  ),
});

const appleKeyEnvironmentSchema = z.object({
  APPLE_TEAM_ID: z
    .string('the 10-character id of the team that owns the Sign in with Apple key')
    .length(10),
  APPLE_KEY_ID: z.string('the 10-character id of the Sign in with Apple key').length(10),
  APPLE_PRIVATE_KEY: z.preprocess(
    parsePrivateKey,
    z.instanceof(KeyObject, { error: "the text of the Sign in with Apple key's .p8 file" }),
  ),
});

/** Returns null unless `pemText` is a private key. */
function parsePrivateKey(pemText) {
  const [, privateKey] = attempt(() => createPrivateKey(pemText));
  return privateKey;
}

/** Returns null unless `text` is an origin: the association files must be at the host's root. */
function parsePublicOrigin(text) {
  if (!URL.canParse(text)) {
    return null;
  }
  const { href, origin, protocol, hostname } = new URL(text);
  const protocols = LOOPBACK_HOSTNAMES.includes(hostname) ? ['http:', 'https:'] : ['https:'];
  return protocols.includes(protocol) && href === `${origin}/` ? origin : null;
}

function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new StartupError(
      `Set ${issue.path[0]}, in the environment or in server/.env, to ${issue.message}.`,
    );
  }
  return result.data;
}

/** Apple sign-in requires the key, with which account deletion revokes the rider's grant. */
function parseAppleKey(environment, appleClientIds) {
  const hasKeyVariable = Object.keys(appleKeyEnvironmentSchema.shape).some(
    name => environment[name],
  );
  if (appleClientIds.length === 0 && !hasKeyVariable) {
    return null;
  }
  const variables = parseEnvironment(appleKeyEnvironmentSchema, environment);
  return {
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY,
  };
}

/** Returns the process environment, over the values in server/.env. */
export function readEnvironment() {
  const environment = { ...process.env };
  dotenv.config({
    path: new URL('../.env', import.meta.url),
    processEnv: environment,
    quiet: true,
  });
  return environment;
}

export function parseDatabaseUrl(environment) {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfiguration(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    appleClientIds: variables.APPLE_CLIENT_IDS,
    appleKey: parseAppleKey(environment, variables.APPLE_CLIENT_IDS),
    googleClientIds: variables.GOOGLE_CLIENT_IDS,
    appleAppIds: variables.APPLE_APP_IDS,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    storeLinks: [
      { name: 'App Store', url: variables.APP_STORE_URL },
      { name: 'Google Play', url: variables.PLAY_STORE_URL },
    ].filter(link => link.url),
  };
}
