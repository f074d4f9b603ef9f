import { byteLength, toByteArray } from 'base64-js';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from 'react-native-fs';
import { v4 as generateUuid } from 'uuid';

// react-native-share's Android file provider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const IMPORT_DIRECTORY = `${CachesDirectoryPath}/imports`;
// A multiple of 4, so that each slice is valid base64.
const BASE64_SLICE_LENGTH = 256 * 1024;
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
    bytes.set(toByteArray(base64.slice(offset, offset + BASE64_SLICE_LENGTH)), (offset / 4) * 3);
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  return bytes;
}

async function deleteDirectory(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** A file that cannot be moved keeps its `uri`, so that it fails alone when it is read. */
async function moveFileToImportDirectory(file) {
  const path = `${IMPORT_DIRECTORY}/${generateUuid()}`;
  try {
    await moveFile(convertToPath(file.uri), path);
    return { ...file, uri: convertToUri(path) };
  } catch {
    return file;
  }
}

/** Replaces the previous selection in the cache directory. Gives `files` with their new `uri`. */
export async function cachePickedFiles(files) {
  await deleteDirectory(IMPORT_DIRECTORY);
  await mkdir(IMPORT_DIRECTORY);
  return Promise.all(files.map(moveFileToImportDirectory));
}

export const fileSystem = {
  async readBytes({ uri }) {
    // The library's ranged `read` declares NSInteger pointers, which the New Architecture cannot
    // pass on iOS. `readFile` runs on a native thread, so only the decoding needs slicing.
    return decodeBase64InSlices(await readFile(convertToPath(uri), 'base64'));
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
    await Promise.all([EXPORT_DIRECTORY, IMPORT_DIRECTORY].map(deleteDirectory));
  },
};
