import { parseDatabaseUrl, readEnvironment } from '../src/configuration.js';
import { connectDatabase } from '../src/database/createDatabase.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint } from '../src/StartupError.js';

/** Runs the operator command `main(database)` against DATABASE_URL. */
export function runDatabaseScript(main) {
  return runEntryPoint(async () => {
    const databaseUrl = parseDatabaseUrl(readEnvironment());
    const database = await connectDatabase({ databaseUrl, logger: createLogger('warn') });
    await main(database);
    await database.close();
  });
}
