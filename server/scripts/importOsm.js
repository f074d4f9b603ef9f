import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { importOsm } from '../src/services/routing/importOsm.js';
import { StartupError } from '../src/StartupError.js';
import { runDatabaseScript } from './runDatabaseScript.js';

const USAGE = 'Usage: npm run import:osm -- FILE.osm.pbf [--elevation DIRECTORY]';
const PROGRESS_STEP_PERCENT = 5;

// npm changes to the package's directory, and keeps the operator's in INIT_CWD.
function resolveExistingPath(argument) {
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!existsSync(absolutePath)) {
    throw new StartupError(`${absolutePath} does not exist. ${USAGE}`);
  }
  return absolutePath;
}

function parseArguments() {
  const options = { elevation: { type: 'string' } };
  const { positionals, values } = parseArgs({ options, strict: false });
  const { elevation, ...unknownOptions } = values;
  if (positionals.length !== 1 || elevation === true || Object.keys(unknownOptions).length > 0) {
    throw new StartupError(USAGE);
  }
  return {
    filePath: resolveExistingPath(positionals[0]),
    elevationDirectory: elevation && resolveExistingPath(elevation),
  };
}

function createProgressPrinter() {
  let lastLine;
  return function printProgress({ stage, ratio }) {
    const percent = Math.floor((100 * ratio) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${stage}: ${percent}%`;
    if (line !== lastLine) {
      console.log(line);
      lastLine = line;
    }
  };
}

await runDatabaseScript(async database => {
  const { roadPieceCount, tileCount, locationCount } = await importOsm(database, {
    ...parseArguments(),
    onProgress: createProgressPrinter(),
  });
  console.log(
    `Imported ${roadPieceCount} road pieces in ${tileCount} tiles, and ${locationCount} locations.`,
  );
  console.log(`Peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
});
