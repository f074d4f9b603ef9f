import { createApp } from './app.js';
import { parseConfiguration, readEnvironment } from './configuration.js';
import { assertDatabaseMigrated } from './database/migrations.js';
import { createDependencies } from './dependencies.js';
import { runServer } from './runServer.js';
import { runEntryPoint } from './StartupError.js';

await runEntryPoint(async () => {
  const configuration = parseConfiguration(readEnvironment());
  const dependencies = await createDependencies({ configuration });
  await assertDatabaseMigrated(dependencies.database);
  await runServer(createApp(dependencies), dependencies);
});
