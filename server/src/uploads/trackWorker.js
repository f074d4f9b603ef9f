// Each export is a task of the pool in createTrackPool.js.
import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import { brotliDecompressSync, gunzipSync, inflateSync } from 'node:zlib';
import { identity } from 'es-toolkit';
import { HttpError } from '../HttpError.js';
import { parseInputAsync } from '../schemas/parseInput.js';
import { assertBodyComplexity } from './assertBodyComplexity.js';
import { MAX_UPLOAD_BYTES, UPLOAD_SCHEMAS } from './uploadSchemas.js';

export { buildRouteFromActivity } from '../domain/trackRoute.js';

const DECODERS = { identity, gzip: gunzipSync, deflate: inflateSync, br: brotliDecompressSync };

function decodeJson(bytes, encoding) {
  try {
    const jsonBytes = DECODERS[encoding](bytes, { maxOutputLength: MAX_UPLOAD_BYTES });
    assertBodyComplexity(jsonBytes);
    const json = JSON.parse(new TextDecoder().decode(jsonBytes));
    assert(json instanceof Object, 'As with express.json, a body must be an object or an array');
    return json;
  } catch (error) {
    throw ['ERR_BUFFER_TOO_LARGE', 'BODY_TOO_LARGE'].includes(error.code)
      ? new HttpError(413, 'BODY_TOO_LARGE')
      : new HttpError(400, 'MALFORMED_REQUEST');
  }
}

/** Resolves to `{body}` or `{refusal}`: a thrown HttpError would lose its fields between threads. */
export async function parseUpload({ schemaIndex, bytes, filePath, encoding }) {
  try {
    const json = decodeJson(bytes ?? readFileSync(filePath), encoding);
    return { body: await parseInputAsync(UPLOAD_SCHEMAS[schemaIndex], json) };
  } catch (error) {
    if (error instanceof HttpError) {
      return { refusal: { ...error } };
    }
    throw error;
  }
}
