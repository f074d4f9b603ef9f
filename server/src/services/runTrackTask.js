import { Piscina } from 'piscina';
import { HttpError } from '../HttpError.js';

// A shorter track takes less time than starting a worker, and does not queue behind a long one.
const MAX_INLINE_POINT_COUNT = 20_000;

// The thread exits when its queue is empty, which frees its memory and leaves nothing to close.
const workers = new Piscina({
  filename: new URL('../domain/trackTasks.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 0,
  resourceLimits: { maxYoungGenerationSizeMb: 8 },
});

/**
 * Resolves to `task(input)`, computed in a worker thread when the track is long enough to delay
 * other requests. `task` is an export of domain/trackTasks.js. Its `errorCode` becomes a 422.
 */
export async function runTrackTask(task, input, pointCount) {
  const result =
    pointCount > MAX_INLINE_POINT_COUNT
      ? await workers.run(input, { name: task.name })
      : task(input);
  if (result.errorCode) {
    throw new HttpError(422, result.errorCode);
  }
  return result;
}
