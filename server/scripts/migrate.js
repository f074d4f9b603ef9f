import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async database => {
  const names = await migrateDatabase(database);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The schema is up to date.');
});
