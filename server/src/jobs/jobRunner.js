import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { attemptAsync, noop, partition } from 'es-toolkit';
import { parseCronItems, run } from 'graphile-worker';
import { buildWorkerOptions } from './buildWorkerOptions.js';
import { jobs } from './jobs.js';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;

function startWorkers(dependencies, jobGroup) {
  const cronItems = jobGroup
    .filter(job => job.schedule)
    .map(job => ({ task: job.name, match: job.schedule }));
  return run({
    ...buildWorkerOptions(dependencies, jobGroup),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Resolves when `signal` has stopped the workers, or when they have stopped by themselves. */
async function runWorkers(dependencies, jobGroup, signal) {
  const runner = await startWorkers(dependencies, jobGroup);
  // `stop` rejects when the workers are stopping already.
  const stopWorkers = () => runner.stop().catch(noop);
  // Workers whose very first query failed keep that failure cached, and never fetch a job.
  runner.events.once('worker:getJob:error', () => setTimeout(RESTART_DELAY_MS).then(stopWorkers));
  const abortListener = addAbortListener(signal, stopWorkers);
  await runner.promise.finally(abortListener[Symbol.dispose]);
}

/** graphile-worker stops when it cannot record a job's result, as during a database outage. */
async function superviseWorkers(dependencies, jobGroup, signal) {
  while (!signal.aborted) {
    const [error] = await attemptAsync(() => runWorkers(dependencies, jobGroup, signal));
    if (error) {
      dependencies.logger.warn({ err: error }, 'Job workers failed');
    }
    await setTimeout(RESTART_DELAY_MS, null, { signal }).catch(noop);
  }
}

/** Returns a runner whose `stop` lets running jobs finish. */
export function startJobRunner(dependencies) {
  const abortController = new AbortController();
  // Each group has its own workers, so that an unresponsive SMTP server delays no internal job.
  const completions = partition(jobs, job => job.isExternal).map(jobGroup =>
    superviseWorkers(dependencies, jobGroup, abortController.signal),
  );

  async function stopJobRunner() {
    abortController.abort();
    await Promise.all(completions);
  }

  return { stop: stopJobRunner };
}
