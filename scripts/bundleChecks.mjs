import { readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_SIZE_BYTES = 7_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];
const LICENSES_FILE = 'src/screens/Licenses/generated/licenses.json';

export function assertNoDevelopmentModules(sourceFiles) {
  const developmentFiles = sourceFiles.filter(file =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      path.resolve(file).startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (developmentFiles.length > 0) {
    throw new Error(`The bundle contains development modules:\n${developmentFiles.join('\n')}`);
  }
}

export function assertPackagesCredited(sourceFiles) {
  const creditedNames = JSON.parse(readFileSync(LICENSES_FILE, 'utf8')).map(({ name }) => name);
  const uncreditedName = sourceFiles
    .map(file => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1])
    .find(name => name && !creditedNames.includes(name));
  if (uncreditedName) {
    throw new Error(`${LICENSES_FILE} lacks ${uncreditedName}: run "npm run generate:licenses".`);
  }
}

export function assertBytecodeSize(sizeBytes) {
  if (sizeBytes >= MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(
      `The bytecode is ${sizeBytes} bytes; it must be under ${MAX_BYTECODE_SIZE_BYTES}.`,
    );
  }
}
