import { ActivityFileError } from '../../activityFiles/ActivityFileError';
import { decodeActivityFile } from '../../activityFiles/decodeActivityFile';
import { assertFileSize } from '../../activityFiles/fileSize';
import { isRetryable } from '../../data/activityQueue';

/**
 * @typedef {object} ImportResult
 * @property {'imported' | 'duplicate' | 'failed' | 'pending'} status A pending file was cancelled
 *   or did not get through to the server, and can be tried again.
 * @property {object} [activity] The created activity.
 * @property {string} [fileErrorCode] Why the file could not be read.
 * @property {object} [apiError] Any other reason for which the server did not save it.
 */

const FILE_ERROR_CODES_BY_API_CODE = {
  BODY_TOO_LARGE: 'FILE_TOO_LARGE',
  NO_MOVEMENT: 'NO_MOVEMENT',
  TOO_FEW_TIMED_POINTS: 'TOO_FEW_TIMED_POINTS',
  // The decoder's output can break no rule of the schema but its limits on points and segments.
  VALIDATION_FAILED: 'TOO_MANY_POINTS',
};

function convertApiError(apiError) {
  if (apiError.code === 'DUPLICATE_ACTIVITY') {
    return { status: 'duplicate' };
  }
  const fileErrorCode = FILE_ERROR_CODES_BY_API_CODE[apiError.code];
  return { status: isRetryable(apiError) ? 'pending' : 'failed', fileErrorCode, apiError };
}

/**
 * Reads, decodes and uploads one picked file. It never rejects, so one file cannot stop the rest.
 * @returns {Promise<ImportResult>}
 */
export async function importFile({ file, fileSystem, uploadActivity, signal, onProgress }) {
  try {
    assertFileSize(file.sizeBytes);
    const body = await decodeActivityFile(await fileSystem.readBytes(file), { signal, onProgress });
    if (signal.aborted) {
      return { status: 'pending' };
    }
    const { data, error } = await uploadActivity(body);
    return error ? convertApiError(error) : { status: 'imported', activity: data };
  } catch (error) {
    const fileErrorCode = error instanceof ActivityFileError ? error.code : 'FILE_UNAVAILABLE';
    return fileErrorCode === 'CANCELLED'
      ? { status: 'pending' }
      : { status: 'failed', fileErrorCode };
  }
}
