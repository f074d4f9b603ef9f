import { randomUUID } from 'node:crypto';
import { appendFile, open, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The reading part of the app's `fileSystem` adapter. A `uri` is a path. */
export function createNodeFileSystem(temporaryDirectory) {
  return {
    readBytes: ({ uri }) => readFile(uri),
    async readRange({ uri, offset, length }) {
      const handle = await open(uri);
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    async writeImportCopy(writeContent) {
      const path = join(temporaryDirectory, randomUUID());
      await writeContent(bytes => appendFile(path, bytes));
      return path;
    },
  };
}
