import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_FILE = 'src/screens/Licenses/generated/licenses.json';
const FONT = { name: 'Inter', license: 'OFL-1.1', directory: 'assets/fonts' };
// Packages whose manifest names no licence, with the one that their licence file holds.
const UNDECLARED_LICENSES = { '@mapbox/polyline': 'BSD-3-Clause' };
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|ofl)/i;

// Libraries list their build tools as dependencies. scripts/bundle.mjs fails if one of these ships.
const BUILD_TOOL_PATTERNS = [
  /^@(expo|jest|jridgewell|types)\//,
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-|hermes-|metro-(?!runtime$))/,
  /^(commander|meow|react-devtools-core|tinyglobby|typescript|ws|yargs)$/,
];

const lockedPackages = JSON.parse(readFileSync('package-lock.json', 'utf8')).packages;

/** Resolves `name` as Node does: in the nearest node_modules at or above `directory`. */
function resolvePackageDirectory(name, directory) {
  const candidate = path.posix.join(directory, 'node_modules', name);
  return candidate in lockedPackages
    ? candidate
    : resolvePackageDirectory(name, path.posix.dirname(directory));
}

/** Returns the directory of each package that the app depends on at run time, by package name. */
function findShippedPackages() {
  const packageDirectories = new Map();
  const directories = new Set(['']);
  for (const directory of directories) {
    const names = Object.keys(lockedPackages[directory].dependencies ?? {}).filter(
      name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)),
    );
    for (const name of names) {
      packageDirectories.set(name, resolvePackageDirectory(name, directory));
      directories.add(packageDirectories.get(name));
    }
  }
  return packageDirectories;
}

/** Hermes stores equal strings once, so a paragraph that many licences share is shipped once. */
function readLicenseParagraphs(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap(({ name }) => readFileSync(path.join(directory, name), 'utf8').split(/\n\s*\n/))
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const directoriesByName = findShippedPackages();
const packages = [...directoriesByName.keys()].sort().map(name => {
  const directory = directoriesByName.get(name);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const license = manifest.license ?? manifest.licenses?.[0].type ?? UNDECLARED_LICENSES[name];
  return { name, license, directory };
});
const lines = [FONT, ...packages].map(({ name, license, directory }) =>
  JSON.stringify({ name, license, paragraphs: readLicenseParagraphs(directory) }),
);
mkdirSync(path.dirname(OUTPUT_FILE), { recursive: true });
writeFileSync(OUTPUT_FILE, `[\n${lines.join(',\n')}\n]\n`);
console.log(`${OUTPUT_FILE}: ${packages.length} packages`);
