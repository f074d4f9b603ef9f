import { connectDatabase } from './database/createDatabase.js';
import { createAppleTokenClient } from './gateways/createAppleTokenClient.js';
import { createMailer } from './gateways/createMailer.js';
import { createSocialVerifier } from './gateways/createSocialVerifier.js';
import { createRoadRouter } from './geodata/roads/createRoadRouter.js';
import { createLogger } from './logger.js';
import { createRateLimiter } from './services/createRateLimiter.js';
import { createTrackPool } from './uploads/createTrackPool.js';

// A network partition reports no error, and would otherwise hold connections and locks for hours.
const DATABASE_TIMEOUT_MS = 120_000;

/** Builds the dependencies of operations and jobs. An entry point may inject its own gateways. */
export async function createDependencies({
  configuration,
  logger = createLogger(configuration.logLevel),
  mailer = createMailer(configuration),
  socialVerifier = createSocialVerifier(configuration),
  appleTokenClient = createAppleTokenClient(configuration),
}) {
  const database = await connectDatabase({
    databaseUrl: configuration.databaseUrl,
    logger,
    timeoutMs: DATABASE_TIMEOUT_MS,
  });
  return {
    configuration,
    logger,
    mailer,
    socialVerifier,
    appleTokenClient,
    database,
    rateLimiter: createRateLimiter(database),
    roadRouter: createRoadRouter({ databaseUrl: configuration.databaseUrl, logger }),
    trackPool: createTrackPool(),
  };
}

export async function closeDependencies({ database, roadRouter, trackPool }) {
  await trackPool.close();
  await roadRouter.close();
  await database.close();
}
