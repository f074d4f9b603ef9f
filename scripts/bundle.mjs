import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_SIZE_BYTES = 7_000_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];
const LICENSES_FILE = 'src/screens/Licenses/generated/licenses.json';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_FILE = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform, bundleFile) {
  mkdirSync(path.dirname(bundleFile), { recursive: true });
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode release builds, hermesc optimizes instead of a minifier.
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
    `--assets-dest=${path.dirname(bundleFile)}`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...options], { stdio: 'inherit' });
}

function listSourceFiles(bundleFile) {
  return JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')).sources;
}

function assertNoForbiddenModules(bundleFile) {
  const forbiddenSources = listSourceFiles(bundleFile).filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundleFile} contains development modules:\n${forbiddenSources.join('\n')}`);
  }
}

function assertPackagesCredited(bundleFile) {
  const creditedNames = JSON.parse(readFileSync(LICENSES_FILE, 'utf8')).map(({ name }) => name);
  const uncreditedName = listSourceFiles(bundleFile)
    .map(source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1])
    .find(name => name && !creditedNames.includes(name));
  if (uncreditedName) {
    throw new Error(`${LICENSES_FILE} lacks ${uncreditedName}: run "npm run generate:licenses".`);
  }
}

function compileBytecode(bundleFile) {
  const bytecodeFile = `${bundleFile}.hbc`;
  const options = ['-emit-binary', '-O', '-w', '-output-source-map', `-out=${bytecodeFile}`];
  execFileSync(HERMESC_FILE, [...options, bundleFile], { stdio: 'inherit' });

  const { size } = statSync(bytecodeFile);
  if (size >= MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(
      `${bytecodeFile} is ${size} bytes; it must be under ${MAX_BYTECODE_SIZE_BYTES}.`,
    );
  }
  console.log(`${bytecodeFile}: ${(size / 1e6).toFixed(2)} MB`);
}

for (const platform of ['android', 'ios']) {
  const bundleFile = `dist/${platform}/index.bundle`;
  buildBundle(platform, bundleFile);
  assertNoForbiddenModules(bundleFile);
  assertPackagesCredited(bundleFile);
  compileBytecode(bundleFile);
}
