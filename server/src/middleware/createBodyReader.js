import { promisify } from 'node:util';
import express from 'express';
import { HttpError } from '../HttpError.js';
import { parseInput } from '../schemas/parseInput.js';
import { photoUploadSchema } from '../schemas/photoSchemas.js';
import { runWithBodyFile } from '../uploads/runWithBodyFile.js';
import { UPLOAD_SCHEMAS } from '../uploads/uploadSchemas.js';

// A manual entry or a drawn route is smaller, and so never queues behind long tracks.
const MAX_INLINE_UPLOAD_BYTES = 32 * 1024;
// A larger body is received into a file, so that any number can arrive at once in bounded memory.
const MAX_BUFFERED_UPLOAD_BYTES = 1024 * 1024;

/** Resolves to the body that Express's `parser` middleware reads. */
async function runParser(parser, request) {
  await promisify(parser)(request, request.res);
  // Express skips the body of a client that has disconnected, as if it had sent none.
  if (request.readableAborted) {
    throw new HttpError(400, 'MALFORMED_REQUEST');
  }
  return request.body ?? {};
}

/** Returns a function of the request that resolves to its body, as `schema` parses it. */
export function createBodyReader({ body: schema, maxBodyBytes }, { trackPool }) {
  // By default, a body of another media type would be ignored and the write applied without it.
  const parserOptions = { limit: maxBodyBytes, type: () => true };
  const jsonParser = express.json(parserOptions);
  const rawParser = express.raw(parserOptions);

  async function parseInPool(request, { encoding, byteCount }) {
    const task = { schemaIndex: UPLOAD_SCHEMAS.indexOf(schema), encoding };
    if (byteCount > MAX_BUFFERED_UPLOAD_BYTES) {
      const parseFile = filePath => trackPool.parseUpload({ ...task, filePath });
      return runWithBodyFile(request, maxBodyBytes, parseFile);
    }
    // Keeps Express from decompressing: a queued body could expand a thousandfold.
    delete request.headers['content-encoding'];
    return trackPool.parseUpload({ ...task, bytes: await runParser(rawParser, request) });
  }

  return async function readBody(request) {
    const encoding = request.get('Content-Encoding')?.toLowerCase() ?? 'identity';
    const declaredByteCount = Number(request.get('Content-Length') ?? 0);
    const byteCount = request.get('Transfer-Encoding') ? maxBodyBytes : declaredByteCount;
    // Express would receive the whole body before refusing it.
    if (byteCount > maxBodyBytes) {
      throw new HttpError(413, 'BODY_TOO_LARGE');
    }
    const isCompressed = encoding !== 'identity' || schema === photoUploadSchema;
    if (UPLOAD_SCHEMAS.includes(schema) && (isCompressed || byteCount > MAX_INLINE_UPLOAD_BYTES)) {
      return parseInPool(request, { encoding, byteCount });
    }
    return parseInput(schema, await runParser(jsonParser, request));
  };
}
