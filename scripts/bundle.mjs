import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  assertBytecodeSize,
  assertNoDevelopmentModules,
  assertPackagesCredited,
} from './bundleChecks.mjs';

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

function compileBytecode(bundleFile) {
  const bytecodeFile = `${bundleFile}.hbc`;
  const options = ['-emit-binary', '-O', '-w', '-output-source-map', `-out=${bytecodeFile}`];
  execFileSync(HERMESC_FILE, [...options, bundleFile], { stdio: 'inherit' });

  const { size } = statSync(bytecodeFile);
  assertBytecodeSize(size);
  console.log(`${bytecodeFile}: ${(size / 1e6).toFixed(2)} MB`);
}

for (const platform of ['android', 'ios']) {
  const bundleFile = `dist/${platform}/index.bundle`;
  buildBundle(platform, bundleFile);
  const sourceFiles = listSourceFiles(bundleFile);
  assertNoDevelopmentModules(sourceFiles);
  assertPackagesCredited(sourceFiles);
  compileBytecode(bundleFile);
}
