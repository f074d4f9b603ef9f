import { importCatalogue } from '../src/services/routes/importCatalogue.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async database => {
  const { inserted, updated, skipped } = await database.runTransaction(transaction =>
    importCatalogue(transaction, new Date()),
  );
  console.log(
    `Curated routes: ${inserted} added, ${updated} refreshed, ${skipped} kept as a curator left them.`,
  );
});
