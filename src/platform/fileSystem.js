import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { FileSystem as FileAccess } from 'react-native-file-access';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from 'react-native-fs';
import { v4 as generateUuid } from 'uuid';

// react-native-share's Android file provider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const IMPORT_DIRECTORY = `${CachesDirectoryPath}/imports`;
// Outside backups, because a draft's file can show where the rider lives.
const DRAFT_DIRECTORY = `${CachesDirectoryPath}/drafts`;
// A multiple of 4, so that each slice is valid base64.
const BASE64_SLICE_LENGTH = 256 * 1024;
// Above a mail attachment's size. A larger archive is a stored file, which is seekable.
const MAX_COPIED_ARCHIVE_BYTES = 100 * 1024 ** 2;
// react-native-fs parses a path as a URI on Android, so # and % are unsafe too.
const UNSAFE_FILE_NAME_PATTERN = /[/\\:*?"<>|#%]/g;

/** react-native-fs opens a content:// URI as it stands, but does not decode a file:// URI. */
function convertToPath(uri) {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

function convertToUri(path) {
  return `file://${encodeURI(path)}`;
}

async function decodeBase64InSlices(base64) {
  const bytes = new Uint8Array(byteLength(base64));
  for (let offset = 0; offset < base64.length; offset += BASE64_SLICE_LENGTH) {
    if (offset > 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
    bytes.set(toByteArray(base64.slice(offset, offset + BASE64_SLICE_LENGTH)), (offset / 4) * 3);
  }
  return bytes;
}

async function deleteIfExists(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function createImportPath() {
  await mkdir(IMPORT_DIRECTORY);
  return `${IMPORT_DIRECTORY}/${generateUuid()}`;
}

/** Gives `{uri, name, sizeBytes}`. Where the file's provider does not tell, they are '' and 0. */
export async function describeFile(uri) {
  // react-native-fs's `stat` fails for a content:// URI.
  const metadata = await FileAccess.stat(convertToPath(uri)).catch(() => null);
  return { uri, name: metadata?.filename ?? '', sizeBytes: metadata?.size ?? 0 };
}

/**
 * A ZIP is read in ranges, which need its size. Android's providers can also serve a pipe, where
 * `readFileChunk` pads a short read with zeros.
 */
function isReadableInPlace({ name, sizeBytes }) {
  return sizeBytes > (/\.zip$/i.test(name) ? MAX_COPIED_ARCHIVE_BYTES : 0);
}

/**
 * Makes a picked or opened file readable for the length of an import, and gives it with its new
 * `uri`. On a failure it gives `file` unchanged, so that the file fails alone when it is read.
 */
export async function prepareImportFile(file) {
  if (Platform.OS === 'android' && isReadableInPlace(file)) {
    return file;
  }
  try {
    const path = await createImportPath();
    // iOS deletes its copy of a picked file after about a minute.
    const transferFile = Platform.OS === 'ios' ? moveFile : FileAccess.cp;
    await transferFile(convertToPath(file.uri), path);
    return { ...(await describeFile(convertToUri(path))), name: file.name };
  } catch {
    return file;
  }
}

export const fileSystem = {
  async readBytes({ uri }) {
    // `readFile` runs on a native thread, so only the decoding needs slicing.
    return decodeBase64InSlices(await readFile(convertToPath(uri), 'base64'));
  },
  async readRange({ uri, offset, length }) {
    // react-native-fs's ranged `read` declares NSInteger pointers, which the New Architecture
    // cannot pass on iOS, and it never closes the file on Android.
    return decodeBase64InSlices(
      await FileAccess.readFileChunk(convertToPath(uri), offset, length, 'base64'),
    );
  },
  /** Calls `writeContent(appendBytes)` to fill a new file, and resolves to its uri. */
  async writeImportCopy(writeContent) {
    const path = await createImportPath();
    await writeContent(bytes => appendFile(path, fromByteArray(bytes), 'base64'));
    return convertToUri(path);
  },
  /** Deletes the files of `prepareImportFile` and `writeImportCopy`, except `keptFiles`. */
  async deleteImportCopies({ keptFiles }) {
    const keptPaths = keptFiles.map(file => convertToPath(file.uri));
    // The directory or a file may be absent, as the end of a session deletes them too.
    const copies = await readDir(IMPORT_DIRECTORY).catch(() => []);
    const unusedCopies = copies.filter(({ path }) => !keptPaths.includes(path));
    await Promise.allSettled(unusedCopies.map(({ path }) => unlink(path)));
  },
  async writeTemporaryFile({ fileName, text }) {
    const path = `${EXPORT_DIRECTORY}/${fileName.replace(UNSAFE_FILE_NAME_PATTERN, '_')}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, text, 'utf8');
    return convertToUri(path);
  },
  /** Resolves to the uri of the longer file. */
  async appendToFile({ uri, text }) {
    await appendFile(convertToPath(uri), text, 'utf8');
    return uri;
  },
  async deleteTemporaryFiles() {
    await Promise.all([EXPORT_DIRECTORY, IMPORT_DIRECTORY].map(deleteIfExists));
  },
  /** A draft's file survives a restart, but the system may delete it when storage is low. */
  async writeDraftFile({ draftId, text }) {
    await mkdir(DRAFT_DIRECTORY);
    await writeFile(`${DRAFT_DIRECTORY}/${draftId}`, text, 'utf8');
  },
  readDraftFile: draftId => readFile(`${DRAFT_DIRECTORY}/${draftId}`, 'utf8'),
  deleteDraftFile: draftId => deleteIfExists(`${DRAFT_DIRECTORY}/${draftId}`),
};
