import { Gunzip } from 'fflate';
import { runDecoder } from './ActivityFileError.js';
import { concatenateBytes } from './concatenateBytes.js';
import { assertFileSize } from './fileSize.js';
import { forEachChunk } from './forEachChunk.js';

// DEFLATE expands at most about 1,000 times, so a chunk overshoots the size limit by 4 MB at most.
const CHUNK_SIZE_BYTES = 4096;

export function isGzip(bytes) {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** Decompresses `bytes`, stopping as soon as the output exceeds the file size limit. */
export async function decompressGzip(bytes, { signal }) {
  const outputChunks = [];
  let sizeBytes = 0;
  const gunzip = new Gunzip(chunk => {
    outputChunks.push(chunk);
    sizeBytes += chunk.length;
  });
  await forEachChunk(bytes, { chunkSizeBytes: CHUNK_SIZE_BYTES, signal }, async (chunk, isLast) => {
    await runDecoder(() => gunzip.push(chunk, isLast));
    assertFileSize(sizeBytes);
  });
  return concatenateBytes(outputChunks);
}
