import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { hashFiles } from './hashFiles';

const OUTPUT_DIRECTORY = 'dist/preview';
const INPUT_PATHS = ['src', 'dev', 'babel.config.js', 'metro.config.js', 'package-lock.json'];

/** Returns the path of the preview's bundle, which is rebuilt only when its inputs have changed. */
export function buildPreviewBundle() {
  const bundleFile = path.resolve(OUTPUT_DIRECTORY, `${hashFiles(INPUT_PATHS)}.js`);
  if (existsSync(bundleFile)) {
    return bundleFile;
  }
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const options = [
    '--config=dev/metro.config.js',
    '--platform=web',
    '--minify=false',
    `--out=${bundleFile}`,
  ];
  execFileSync('npx', ['metro', 'build', 'dev/main.js', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return bundleFile;
}
