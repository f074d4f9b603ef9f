import { importStarterChallenges } from '../src/services/challenges/starterChallenges.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async database => {
  const { addedCount, skippedCount } = await database.runTransaction(transaction =>
    importStarterChallenges(transaction, new Date()),
  );
  console.log(`Starter challenges: ${addedCount} added, ${skippedCount} already present.`);
});
