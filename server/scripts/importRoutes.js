import { importCatalogue } from '../src/services/routes/importCatalogue.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async database => {
  const { added, refreshed, kept } = await database.runTransaction(transaction =>
    importCatalogue(transaction, new Date()),
  );
  console.log(
    `Curated routes: ${added} added, ${refreshed} refreshed, ${kept} kept as a curator left them.`,
  );
});
