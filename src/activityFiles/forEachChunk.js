import { ActivityFileError } from './ActivityFileError.js';

// A timer takes up to a frame on a phone, so yielding after every chunk would mostly wait.
const YIELD_INTERVAL_MS = 30;

/**
 * Passes `bytes` to `handleChunk` piece by piece, yielding to the event loop so that the screen
 * stays responsive.
 * @param {Uint8Array} bytes
 * @param {{chunkSizeBytes: number, signal?: AbortSignal, onProgress?: (fraction: number) => void}} options
 * @param {(chunk: Uint8Array, isLast: boolean) => Promise<void>} handleChunk
 */
export async function forEachChunk(bytes, { chunkSizeBytes, signal, onProgress }, handleChunk) {
  let yieldedAtMs = -Infinity;
  for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
    if (Date.now() - yieldedAtMs >= YIELD_INTERVAL_MS) {
      onProgress?.(offset / bytes.length);
      await new Promise(resolve => setTimeout(resolve, 0));
      yieldedAtMs = Date.now();
    }
    if (signal?.aborted) {
      throw new ActivityFileError('CANCELLED');
    }
    const endOffset = offset + chunkSizeBytes;
    await handleChunk(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
}
