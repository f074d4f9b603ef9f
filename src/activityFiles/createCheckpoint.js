import { ActivityFileError } from './ActivityFileError.js';

// A timer takes up to a frame on a phone, so yielding at every checkpoint would mostly wait.
const YIELD_INTERVAL_MS = 30;

/**
 * Returns a function for a long computation to await between its steps, with the fraction that is
 * complete. It yields to the event loop, so that the screen stays responsive, and throws CANCELLED
 * once `signal` is aborted.
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} options
 */
export function createCheckpoint({ signal, onProgress }) {
  let yieldedAtMs = -Infinity;

  return async function passCheckpoint(fraction) {
    if (Date.now() - yieldedAtMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await new Promise(resolve => setTimeout(resolve, 0));
      yieldedAtMs = Date.now();
    }
    if (signal?.aborted) {
      throw new ActivityFileError('CANCELLED');
    }
  };
}
