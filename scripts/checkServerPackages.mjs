import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error('server/node_modules is missing. Run `npm ci --prefix server` first.');
  process.exitCode = 1;
}
