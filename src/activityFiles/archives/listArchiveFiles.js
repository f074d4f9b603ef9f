import { strFromU8, strToU8 } from 'fflate';
import { ActivityFileError } from '../ActivityFileError.js';
import { parseStravaIndex } from './stravaIndex.js';
import { locateDirectory, readDirectory } from './zipDirectory.js';
import { openNestedZip, readEntryBytes } from './zipEntries.js';

const MAX_ARCHIVE_SIZE_BYTES = 2 * 1024 ** 3;
const MAX_DIRECTORY_SIZE_BYTES = 32 * 1024 ** 2;
const MAX_ZIP_DEPTH = 3;
// These two apply to an archive together with the ZIPs inside it.
const MAX_ENTRY_COUNT = 200_000;
const MAX_INFLATED_SIZE_BYTES = 8 * 1024 ** 3;

const IMPORTABLE_PATH_PATTERN = /\.((gpx|fit|tcx)(\.gz)?|zip)$/i;
const MACOS_METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const STRAVA_INDEX_NAME = 'activities.csv';
const MAX_NUMBER_LENGTH = 20;

/**
 * Lists the activity files and the ZIPs in a ZIP, newest first. It reads none of them.
 * @param {import('./importableFiles.js').ImportableFile} file
 * @param {{fileSystem: object}} options Also takes the options of `createCheckpoint`.
 * @returns {Promise<import('./importableFiles.js').ImportableFile[]>}
 * @throws {ActivityFileError}
 */
export async function listArchiveFiles(file, options) {
  const { zipEntry, zipDepth = 0, archiveTotals = { entryCount: 0, sizeBytes: 0 } } = file;
  refuseIf(file.sizeBytes > MAX_ARCHIVE_SIZE_BYTES, 'ARCHIVE_TOO_LARGE');
  refuseIf(zipDepth >= MAX_ZIP_DEPTH, 'ARCHIVE_TOO_DEEP');
  const zip = zipEntry
    ? await openNestedZip(zipEntry, options)
    : { uri: file.uri, offset: 0, sizeBytes: file.sizeBytes };

  const directory = await locateDirectory(zip, options.fileSystem);
  const entryCount = archiveTotals.entryCount + directory.entryCount;
  refuseIf(entryCount > MAX_ENTRY_COUNT, 'TOO_MANY_ENTRIES');
  refuseIf(directory.length > MAX_DIRECTORY_SIZE_BYTES, 'TOO_MANY_ENTRIES');

  const entries = await readDirectory(zip, directory, options.fileSystem);
  const files = await selectImportableFiles(entries, options);
  const sizeBytes = files.reduce((sum, member) => sum + member.sizeBytes, archiveTotals.sizeBytes);
  const isEncrypted = files.every(member => member.zipEntry.isEncrypted);
  refuseIf(files.length === 0, 'NO_ACTIVITY_FILES');
  refuseIf(isEncrypted, 'ENCRYPTED_ARCHIVE');
  refuseIf(sizeBytes > MAX_INFLATED_SIZE_BYTES, 'INFLATED_TOO_LARGE');

  Object.assign(archiveTotals, { entryCount, sizeBytes });
  return files
    .sort(compareNewestFirst)
    .map(member => ({ ...member, zipDepth: zipDepth + 1, archiveTotals }));
}

function refuseIf(isRefused, errorCode) {
  if (isRefused) {
    throw new ActivityFileError(errorCode);
  }
}

async function selectImportableFiles(entries, options) {
  const importableEntries = entries.filter(
    ({ rawPath }) =>
      IMPORTABLE_PATH_PATTERN.test(rawPath) && !MACOS_METADATA_PATH_PATTERN.test(rawPath),
  );
  const indexEntry = entries.find(({ rawPath }) => getBaseName(rawPath) === STRAVA_INDEX_NAME);
  if (!indexEntry) {
    return importableEntries.map(entry => describeEntry(entry));
  }

  // An export that was unzipped and zipped again lies in a directory of its own.
  const rootPath = indexEntry.rawPath.slice(0, -STRAVA_INDEX_NAME.length);
  const rowsByPath = parseStravaIndex(await readEntryBytes(indexEntry, options));
  return importableEntries
    .filter(({ rawPath }) => !rawPath.startsWith(`${rootPath}routes/`))
    .map(entry => describeEntry(entry, rowsByPath.get(entry.rawPath.slice(rootPath.length))));
}

function describeEntry(zipEntry, { activityId, sportName } = {}) {
  const name = strFromU8(strToU8(getBaseName(zipEntry.rawPath), true));
  const sortKey = buildSortKey(activityId ?? name);
  return { name, sizeBytes: zipEntry.sizeBytes, sportName, sortKey, zipEntry };
}

function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Services and devices name files by a rising id or by the date, so the numbers give the order. */
function buildSortKey(text) {
  return (text.match(/\d+/g) ?? []).map(digits => digits.padStart(MAX_NUMBER_LENGTH, '0')).join('');
}

function compareNewestFirst(first, second) {
  if (first.sortKey === second.sortKey) {
    return second.zipEntry.dosModifiedTime - first.zipEntry.dosModifiedTime;
  }
  return first.sortKey > second.sortKey ? -1 : 1;
}
