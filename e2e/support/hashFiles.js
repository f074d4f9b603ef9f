import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

function listFiles(filePath) {
  if (!statSync(filePath).isDirectory()) {
    return [filePath];
  }
  return readdirSync(filePath).flatMap(name => listFiles(path.join(filePath, name)));
}

/** Hashes the names and contents of the files at or under `paths`, apart from tests. */
export function hashFiles(paths) {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(listFiles).filter(name => !name.endsWith('.test.js'))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}
