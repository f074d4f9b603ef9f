// Prints one line of JSON for each activity file. For a file in a ZIP, `entry` is its path there.
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ActivityFileError } from '../../src/activityFiles/ActivityFileError.js';
import { isArchive, readFileBytes } from '../../src/activityFiles/archives/importableFiles.js';
import { listArchiveFiles } from '../../src/activityFiles/archives/listArchiveFiles.js';
import { inspectBytes } from './inspectBytes.mjs';
import { createNodeFileSystem } from './nodeFileSystem.mjs';

async function inspectFile(file, labels, options) {
  const printResult = result => console.log(JSON.stringify({ ...labels, ...result }));
  try {
    if (await isArchive(file, options)) {
      for (const member of await listArchiveFiles(file, options)) {
        const entry = join(
          labels.entry ?? '',
          Buffer.from(member.zipEntry.rawPath, 'latin1').toString(),
        );
        await inspectFile(member, { ...labels, entry }, options);
      }
    } else {
      const bytes = await readFileBytes(file, options);
      printResult(await inspectBytes(bytes, { sportName: file.sportName }));
    }
  } catch (error) {
    if (!(error instanceof ActivityFileError)) {
      throw error;
    }
    printResult({ error: error.code });
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s inspect:activity -- FILE...');
  process.exit(2);
}

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'ashinami-inspect-'));
const fileSystem = createNodeFileSystem(temporaryDirectory);
for (const filePath of filePaths) {
  try {
    const { size } = await stat(filePath);
    await inspectFile({ uri: filePath, sizeBytes: size }, { file: filePath }, { fileSystem });
  } catch (error) {
    console.log(JSON.stringify({ file: filePath, error: error.message }));
    process.exitCode = 1;
  }
}
await rm(temporaryDirectory, { recursive: true });
