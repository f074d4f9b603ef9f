import { parseDatabaseUrl, readEnvironment } from '../src/configuration.js';
import { connectDatabase } from '../src/database/createDatabase.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint } from '../src/StartupError.js';

/** Runs the operator command `main(database, {databaseUrl, logger})` against DATABASE_URL. */
export function runDatabaseScript(main) {
  return runEntryPoint(async () => {
    const databaseUrl = parseDatabaseUrl(readEnvironment());
    const connectionOptions = { databaseUrl, logger: createLogger('warn') };
    const database = await connectDatabase(connectionOptions);
    await main(database, connectionOptions);
    await database.close();
  });
}
