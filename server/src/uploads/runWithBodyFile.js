import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HttpError } from '../HttpError.js';

const OWNER_ONLY_MODE = 0o600;

/** Discards the chunks over `maxByteCount`, because leaving the loop would destroy the socket. */
async function* readChunks(request, maxByteCount) {
  let byteCount = 0;
  try {
    for await (const chunk of request) {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) {
        yield chunk;
      }
    }
  } catch {
    throw new HttpError(400, 'MALFORMED_REQUEST');
  }
  if (byteCount > maxByteCount) {
    throw new HttpError(413, 'BODY_TOO_LARGE');
  }
}

/** Writes the body of `request` to a temporary file, which exists until `callback(filePath)` settles. */
export async function runWithBodyFile(request, maxByteCount, callback) {
  const filePath = path.join(tmpdir(), `ashinami-upload-${randomUUID()}`);
  try {
    await writeFile(filePath, readChunks(request, maxByteCount), { mode: OWNER_ONLY_MODE });
    return await callback(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
