import { ActivityFileError } from './ActivityFileError.js';

const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

/** Call this with the size that the picker reports, so that an oversized file is never read. */
export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ActivityFileError('FILE_TOO_LARGE');
  }
}
