import { getFileErrorCode } from '../../activityFiles/ActivityFileError';
import { isArchive, readFileBytes } from '../../activityFiles/archives/importableFiles';
import { listArchiveFiles } from '../../activityFiles/archives/listArchiveFiles';
import { decodeActivityFile } from '../../activityFiles/decodeActivityFile';
import { isRetryable } from '../apiErrors';

/**
 * @typedef {object} ImportResult
 * @property {string} status `imported`, `duplicate`, `manualMatch` (awaits the rider's choice),
 *   `plannedRoute`, `skipped`, `failed`, `unsent` (can be sent again), `cancelled` or `archive`.
 * @property {object} [activity] The saved activity.
 * @property {string} [conflictingId] The stored activity that it matched.
 * @property {string} [fileErrorCode] Why the file gave no ride.
 * @property {object} [apiError] Any other reason for which the server did not save it.
 * @property {object[]} [files] The files in an archive.
 */

const FILE_ERROR_CODES_BY_API_CODE = {
  BODY_TOO_LARGE: 'FILE_TOO_LARGE',
  NO_MOVEMENT: 'NO_MOVEMENT',
  TOO_FEW_TIMED_POINTS: 'TOO_FEW_TIMED_POINTS',
  // The decoder's output can break no rule of the schema but its limits on points and segments.
  VALIDATION_FAILED: 'TOO_MANY_POINTS',
};
const STATUSES_BY_CONFLICT_CODE = {
  DUPLICATE_ACTIVITY: 'duplicate',
  MANUAL_ENTRY_MATCH: 'manualMatch',
};
const STATUSES_BY_FILE_ERROR_CODE = {
  CANCELLED: 'cancelled',
  NOT_AN_ACTIVITY: 'skipped',
  PLANNED_ROUTE: 'plannedRoute',
  UNSUPPORTED_SPORT: 'skipped',
};
// An account's archive normally holds workouts without a track, and ZIPs of other data.
const CODES_SKIPPED_IN_ARCHIVE = ['NO_ACTIVITY_FILES', 'NO_MOVEMENT', 'TOO_FEW_TIMED_POINTS'];

function convertFileError(fileErrorCode, file) {
  if (file.zipEntry && CODES_SKIPPED_IN_ARCHIVE.includes(fileErrorCode)) {
    return { status: 'skipped', fileErrorCode };
  }
  return { status: STATUSES_BY_FILE_ERROR_CODE[fileErrorCode] ?? 'failed', fileErrorCode };
}

function convertApiError(apiError, file) {
  const { code, conflictingId } = apiError;
  if (code in STATUSES_BY_CONFLICT_CODE) {
    return { status: STATUSES_BY_CONFLICT_CODE[code], conflictingId };
  }
  if (code in FILE_ERROR_CODES_BY_API_CODE) {
    return convertFileError(FILE_ERROR_CODES_BY_API_CODE[code], file);
  }
  return { status: isRetryable(apiError) ? 'unsent' : 'failed', apiError };
}

async function uploadFile({ id, file, onManualMatch = 'ask' }, options) {
  const { uploadActivity, signal, onProgress } = options;
  const bytes = await readFileBytes(file, options);
  const body = await decodeActivityFile(bytes, { sportName: file.sportName, signal, onProgress });
  if (signal.aborted) {
    return { status: 'cancelled' };
  }
  const { data, error } = await uploadActivity({
    body: { ...body, onManualMatch },
    idempotencyKey: `${id}-${onManualMatch}`,
  });
  if (error) {
    return convertApiError(error, file);
  }
  // Thousands of results stay in memory, and a row shows neither of these.
  const { trackPolyline, elevationProfile, ...activity } = data;
  return { status: 'imported', activity };
}

/**
 * Uploads the file of an import's entry or, if it is an archive, lists its files. It never
 * rejects, so one file cannot stop the rest.
 * @returns {Promise<ImportResult>}
 */
export async function importFile(entry, options) {
  try {
    return (await isArchive(entry.file, options))
      ? { status: 'archive', files: await listArchiveFiles(entry.file, options) }
      : await uploadFile(entry, options);
  } catch (error) {
    return convertFileError(getFileErrorCode(error), entry.file);
  }
}
