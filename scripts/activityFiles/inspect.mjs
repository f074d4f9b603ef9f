import { readFile } from 'node:fs/promises';
import { inspectBytes } from './inspectBytes.mjs';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s inspect:activity -- FILE...');
  process.exit(2);
}

for (const file of files) {
  try {
    console.log(JSON.stringify({ file, ...(await inspectBytes(await readFile(file))) }));
  } catch (error) {
    console.log(JSON.stringify({ file, error: error.message }));
    process.exitCode = 1;
  }
}
