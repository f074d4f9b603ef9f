import { strFromU8 } from 'fflate';
import { ActivityFileError } from '../ActivityFileError.js';
import { assertFileSize } from '../fileSize.js';
import { listArchiveFiles } from './listArchiveFiles.js';
import { readEntryBytes } from './zipEntries.js';

const ZIP_SIGNATURE = 'PK';

/**
 * @typedef {object} ImportableFile A picked file has a `uri`; a file in an archive, a `zipEntry`.
 * @property {string} name
 * @property {number} sizeBytes
 * @property {string} [uri]
 * @property {import('./zipDirectory.js').ZipEntry} [zipEntry]
 * @property {string} [sportName] The sport that the archive declares for it.
 * @property {number} [zipDepth] The number of ZIPs that enclose it.
 * @property {object} [archiveTotals] What counts toward the limits; shared by an archive's files.
 */

/** A picked file is recognised by its content, because share sheets and mail apps rename files. */
export async function isArchive({ uri, zipEntry }, { fileSystem }) {
  if (zipEntry) {
    return /\.zip$/i.test(zipEntry.rawPath);
  }
  const bytes = await fileSystem.readRange({ uri, offset: 0, length: ZIP_SIGNATURE.length });
  return strFromU8(bytes, true) === ZIP_SIGNATURE;
}

/** Reads a file that is not an archive. An oversized one is refused unread. */
export async function readFileBytes(file, { fileSystem, signal }) {
  if (file.zipEntry) {
    return readEntryBytes(file.zipEntry, { fileSystem, signal });
  }
  assertFileSize(file.sizeBytes);
  return fileSystem.readBytes(file);
}

/** Resolves to the only activity file in an archive, or to `file` itself if it is no archive. */
export async function unwrapSingleFile(file, options) {
  if (!(await isArchive(file, options))) {
    return file;
  }
  const files = await listArchiveFiles(file, options);
  if (files.length > 1) {
    throw new ActivityFileError('SEVERAL_FILES');
  }
  return unwrapSingleFile(files[0], options);
}
