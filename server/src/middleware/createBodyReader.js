import { promisify } from 'node:util';
import express from 'express';
import { HttpError } from '../HttpError.js';
import { parseInput } from '../schemas/parseInput.js';
import { assertBodyComplexity } from '../uploads/assertBodyComplexity.js';
import { readUploadFromStdin } from '../uploads/readUploadFromStdin.js';
import { runInTrackProcess } from '../uploads/runInTrackProcess.js';
import { parseUploadBody, UPLOAD_BODIES } from '../uploads/uploadBodies.js';

/** Infinity for a compressed or chunked body, whose size is known only once it has been read. */
function getDeclaredByteCount(request) {
  const isEncoded = request.get('Content-Encoding') || request.get('Transfer-Encoding');
  return isEncoded ? Infinity : Number(request.get('Content-Length') ?? 0);
}

/** Returns a function of the request and the response that resolves to the validated body. */
export function createBodyReader({ operationId, body: schema, maxBodyBytes }) {
  const upload = UPLOAD_BODIES[operationId];
  const parseJson = promisify(
    express.json({
      limit: maxBodyBytes,
      // By default, a body of another media type would be ignored and the write applied without it.
      type: () => true,
      verify: (_request, _response, bytes) => assertBodyComplexity(bytes),
    }),
  );

  return async function readBody(request, response) {
    if (upload && getDeclaredByteCount(request) > upload.maxInlineBytes) {
      const encoding = request.get('Content-Encoding')?.toLowerCase();
      return runInTrackProcess(readUploadFromStdin, { operationId, encoding }, request);
    }
    await parseJson(request, response);
    // Express skips the body of a client that has disconnected, as if it had sent none.
    if (request.readableAborted) {
      throw new HttpError(400, 'MALFORMED_REQUEST');
    }
    const json = request.body ?? {};
    return upload ? parseUploadBody(operationId, json) : parseInput(schema, json);
  };
}
