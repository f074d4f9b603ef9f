import { Tinypool } from 'tinypool';
import { HttpError } from '../HttpError.js';

// Uploads scale with the number of server processes.
const WORKER_COUNT = 1;
const WORKER_IDLE_TIMEOUT_MS = 60_000;
// A task that exceeds these fails, and the pool replaces its worker.
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 12 };
const MAX_QUEUED_TASK_COUNT = 100;

/**
 * Computes long tracks in a worker thread, so that they do not block the event loop. Photos share
 * its queue, so that only one upload of either kind is decoded at a time.
 */
export function createTrackPool() {
  const workers = new Tinypool({
    filename: new URL('trackWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: WORKER_HEAP_LIMITS,
  });

  async function runTask(name, input) {
    if (workers.queueSize >= MAX_QUEUED_TASK_COUNT) {
      throw new HttpError(503, 'SERVICE_UNAVAILABLE');
    }
    return workers.run(input, { name });
  }

  /** Resolves to the parsed body of the JSON in `task.bytes` or `task.filePath`, coded by `task.encoding`. */
  async function parseUpload(task) {
    const { body, refusal } = await runTask('parseUpload', task);
    if (refusal) {
      throw new HttpError(refusal.status, refusal.code, refusal);
    }
    return body;
  }

  return {
    parseUpload,
    buildRouteFromActivity: input => runTask('buildRouteFromActivity', input),
    close: () => workers.destroy(),
  };
}
