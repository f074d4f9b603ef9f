/** A file that cannot be imported. `code` is CANCELLED, or a key of `fileErrors` in fileImport.json. */
export class ActivityFileError extends Error {
  constructor(code, options) {
    super(`Activity file rejected with code ${code}`, options);
    this.name = 'ActivityFileError';
    this.code = code;
  }
}

/** Any other error comes from the file system. */
export function getFileErrorCode(error) {
  return error instanceof ActivityFileError ? error.code : 'FILE_UNAVAILABLE';
}

/** Calls a decoding library, reporting whatever it throws as MALFORMED_FILE. */
export async function runDecoder(decode) {
  try {
    return await decode();
  } catch (cause) {
    throw new ActivityFileError('MALFORMED_FILE', { cause });
  }
}
