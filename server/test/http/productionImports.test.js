import { readdirSync, readFileSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);
const PACKAGE_IMPORT_PATTERN = /from '(?!\.|node:)((?:@[^/]+\/)?[^/']+)/g;

function readServerFile(path) {
  return readFileSync(new URL(path, SERVER_DIRECTORY), 'utf8');
}

function listImportedPackages(directory) {
  return readdirSync(new URL(directory, SERVER_DIRECTORY), { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(path => [...readServerFile(`${directory}/${path}`).matchAll(PACKAGE_IMPORT_PATTERN)])
    .map(([, packageName]) => packageName);
}

it('src/ and scripts/ import only packages that "npm ci --omit=dev" installs', () => {
  const { dependencies } = JSON.parse(readServerFile('package.json'));

  const packageNames = uniq(['src', 'scripts'].flatMap(listImportedPackages));

  expect(packageNames).toContain('express');
  expect(difference(packageNames, Object.keys(dependencies))).toEqual([]);
});
