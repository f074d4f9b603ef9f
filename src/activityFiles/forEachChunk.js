import { createCheckpoint } from './createCheckpoint.js';

/**
 * Passes `bytes` to `handleChunk` piece by piece, with a checkpoint before each piece.
 * @param {Uint8Array} bytes
 * @param {{chunkSizeBytes: number}} options Also takes the options of `createCheckpoint`.
 * @param {(chunk: Uint8Array, isLast: boolean) => Promise<void>} handleChunk
 */
export async function forEachChunk(bytes, { chunkSizeBytes, ...options }, handleChunk) {
  const passCheckpoint = createCheckpoint(options);
  for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
    await passCheckpoint(offset / bytes.length);
    const endOffset = offset + chunkSizeBytes;
    await handleChunk(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
}
