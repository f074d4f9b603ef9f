import { promisify } from 'node:util';
import { Semaphore } from 'async-mutex';
import express from 'express';
import { HttpError } from '../HttpError.js';
import { parseInput } from '../schemas/parseInput.js';
import { parseUploadBody, UPLOAD_BODIES } from '../uploads/uploadBodies.js';

// A manual entry or a drawn route is smaller, and so never queues behind long tracks.
const MAX_INLINE_UPLOAD_BYTES = 32 * 1024;
// Bounds the memory of buffered bodies. Further large uploads wait unread; smaller ones never wait.
const LARGE_UPLOAD_BYTES = 1024 * 1024;
const MAX_LARGE_UPLOAD_COUNT = 4;

const largeUploadSemaphore = new Semaphore(MAX_LARGE_UPLOAD_COUNT);

/** Resolves to the body that Express's `parser` middleware reads. */
async function runParser(parser, request) {
  await promisify(parser)(request, request.res);
  // Express skips the body of a client that has disconnected, as if it had sent none.
  if (request.readableAborted) {
    throw new HttpError(400, 'MALFORMED_REQUEST');
  }
  return request.body ?? {};
}

/** Returns a function of the request that resolves to `{body}`, or as `parseUploadBody`. */
export function createBodyReader({ operationId, body: schema, maxBodyBytes }, { trackPool }) {
  // By default, a body of another media type would be ignored and the write applied without it.
  const parserOptions = { limit: maxBodyBytes, type: () => true };
  const jsonParser = express.json(parserOptions);
  const rawParser = express.raw(parserOptions);

  async function readUpload(request, declaredByteCount) {
    const encoding = request.get('Content-Encoding')?.toLowerCase() ?? 'identity';
    const byteCount = request.get('Transfer-Encoding') ? maxBodyBytes : declaredByteCount;
    const isCompressed = encoding !== 'identity' || 'buildPhoto' in UPLOAD_BODIES[operationId];
    if (!isCompressed && byteCount <= MAX_INLINE_UPLOAD_BYTES) {
      return parseUploadBody(operationId, await runParser(jsonParser, request));
    }
    // Keeps Express from decompressing: a queued body could expand a thousandfold.
    delete request.headers['content-encoding'];
    const parseInPool = async () =>
      trackPool.parseUpload({ operationId, encoding, bytes: await runParser(rawParser, request) });
    return byteCount > LARGE_UPLOAD_BYTES
      ? largeUploadSemaphore.runExclusive(parseInPool)
      : parseInPool();
  }

  return async function readBody(request) {
    const declaredByteCount = Number(request.get('Content-Length') ?? 0);
    // Express would receive the whole body before refusing it.
    if (declaredByteCount > maxBodyBytes) {
      throw new HttpError(413, 'BODY_TOO_LARGE');
    }
    return operationId in UPLOAD_BODIES
      ? readUpload(request, declaredByteCount)
      : { body: parseInput(schema, await runParser(jsonParser, request)) };
  };
}
