/**
 * A file that cannot be imported. `code` is MALFORMED_FILE, TOO_FEW_TIMED_POINTS, TOO_FEW_POINTS,
 * TOO_MANY_POINTS, UNSUPPORTED_SPORT, PLANNED_ROUTE, NOT_AN_ACTIVITY,
 * FILE_TOO_LARGE, ZIP_ARCHIVE or CANCELLED.
 */
export class ActivityFileError extends Error {
  constructor(code, options) {
    super(`Activity file rejected with code ${code}`, options);
    this.name = 'ActivityFileError';
    this.code = code;
  }
}

/** Calls a decoding library, reporting whatever it throws as MALFORMED_FILE. */
export async function runDecoder(decode) {
  try {
    return await decode();
  } catch (cause) {
    throw new ActivityFileError('MALFORMED_FILE', { cause });
  }
}
