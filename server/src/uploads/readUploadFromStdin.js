import inflate from 'inflation';
import getRawBody from 'raw-body';
import { HttpError } from '../HttpError.js';
import { assertBodyComplexity } from './assertBodyComplexity.js';
import { MAX_UPLOAD_BYTES, parseUploadBody } from './uploadBodies.js';

async function readJson(encoding) {
  try {
    const stream = inflate(process.stdin, { encoding });
    const bytes = await getRawBody(stream, { limit: MAX_UPLOAD_BYTES });
    assertBodyComplexity(bytes);
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw error.status === 413
      ? new HttpError(413, 'BODY_TOO_LARGE')
      : new HttpError(400, 'MALFORMED_REQUEST');
  }
}

/** As `parseUploadBody`, for JSON that arrives in the HTTP content coding `encoding`. */
export async function readUploadFromStdin({ operationId, encoding }) {
  return parseUploadBody(operationId, await readJson(encoding));
}
