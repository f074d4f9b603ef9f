// Checks every file that a directory's expected.json lists, as saved and in its common re-encodings.
// An entry is `{error}`, or any of `{startedAt, distanceKm, movingTimeS, elevationGainM}`;
// `isDeviceTotal` marks figures that came from the recording device's own sensors.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { inspectBytes } from './inspectBytes.mjs';

const TRACK_TOLERANCES = {
  distanceKm: { ratio: 0.01, minimum: 0.01 },
  movingTimeS: { ratio: 0.01, minimum: 2 },
  elevationGainM: { ratio: 0.02, minimum: 2 },
};
const DEVICE_TOLERANCES = {
  distanceKm: { ratio: 0.04, minimum: 0 },
  elevationGainM: { ratio: 0.2, minimum: 0 },
};
const UTF8_BOM = Buffer.from([0xef, 0xbb, 0xbf]);

function createVariants(fileName, bytes) {
  const variants = { original: bytes, gzip: gzipSync(bytes) };
  if (/\.(gpx|tcx)$/i.test(fileName)) {
    variants.crlf = Buffer.from(bytes.toString('latin1').replace(/\r?\n/g, '\r\n'), 'latin1');
    variants.bom = Buffer.concat([UTF8_BOM, bytes]);
  }
  return variants;
}

function isExpectedResult(actual, { isDeviceTotal, ...expected }) {
  const tolerances = isDeviceTotal ? DEVICE_TOLERANCES : TRACK_TOLERANCES;
  return Object.entries(expected).every(([field, expectedValue]) => {
    if (!tolerances[field]) {
      return actual[field] === expectedValue;
    }
    const { ratio, minimum } = tolerances[field];
    return Math.abs(actual[field] - expectedValue) <= Math.max(ratio * expectedValue, minimum);
  });
}

async function checkDirectory(directory) {
  const expectedByFileName = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
  const counts = { passed: 0, failed: 0 };
  for (const [fileName, expected] of Object.entries(expectedByFileName)) {
    const variants = createVariants(fileName, readFileSync(join(directory, fileName)));
    for (const [variantName, bytes] of Object.entries(variants)) {
      const actual = await inspectBytes(bytes);
      if (isExpectedResult(actual, expected)) {
        counts.passed += 1;
      } else {
        counts.failed += 1;
        console.error(`${fileName} (${variantName}):`, JSON.stringify({ expected, actual }));
      }
    }
  }
  return counts;
}

const directories = process.argv.slice(2);
const hasExpectedFile = directory => existsSync(join(directory, 'expected.json'));
if (directories.length === 0 || !directories.every(hasExpectedFile)) {
  console.error('Usage: npm run check:activities -- DIRECTORY... (each holding an expected.json)');
  process.exit(2);
}

for (const directory of directories) {
  const { passed, failed } = await checkDirectory(directory);
  console.log(`${directory}: ${passed} passed, ${failed} failed`);
  if (failed > 0) {
    process.exitCode = 1;
  }
}
