import { importLocations } from '../src/services/locations/importLocations.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async database => {
  const { townCount, municipalityCount, meetingPointCount } =
    await database.runTransaction(importLocations);
  console.log(
    `Imported ${townCount} towns, ${municipalityCount} Japanese municipalities ` +
      `and ${meetingPointCount} meeting points.`,
  );
});
