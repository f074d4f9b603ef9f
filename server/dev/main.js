import { readEnvironment } from '../src/configuration.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createDependencies } from '../src/dependencies.js';
import { runServer } from '../src/runServer.js';
import { runEntryPoint } from '../src/StartupError.js';
import { createDevApp } from './createDevApp.js';
import { createRecordingMailer } from './createRecordingMailer.js';
import { seedDemoData } from './demoData/seedDemoData.js';
import { createLocalConfiguration } from './localConfiguration.js';
import { createLocalDatabase, hasLocalDatabase } from './localDatabases.js';
import { testLoginVerifier } from './testLogins.js';

function printMail({ to, subject, text }) {
  console.log(`Mail to ${to}: ${subject}\n${text}\n`);
}

await runEntryPoint(async () => {
  const configuration = createLocalConfiguration(readEnvironment());
  const databaseName = decodeURIComponent(new URL(configuration.databaseUrl).pathname.slice(1));
  if (!(await hasLocalDatabase(databaseName))) {
    await createLocalDatabase(databaseName);
  }

  const dependencies = await createDependencies({
    configuration,
    mailer: createRecordingMailer(printMail),
    socialVerifier: testLoginVerifier,
  });
  await migrateDatabase(dependencies.database);
  await seedDemoData(dependencies.database, new Date());

  const port = await runServer(createDevApp(dependencies), dependencies);
  console.log(`API listening on http://${configuration.host}:${port}`);
});
