import { Logger, parseCronItems, run } from 'graphile-worker';
import { jobs } from './jobs.js';

const JOB_CONCURRENCY = 3;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

export function buildWorkerOptions(dependencies) {
  const { database, logger } = dependencies;
  const tasks = jobs.map(job => [
    job.name,
    async payload => {
      await job.run({ ...dependencies, payload, now: new Date() });
    },
  ]);
  return {
    pgPool: database.pool,
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    // A job compares deadlines with this process's clock, so the queue must use the same one.
    useNodeTime: true,
    noHandleSignals: true,
  };
}

/** Resolves to a runner whose `stop` lets running jobs finish. */
export function startJobRunner(dependencies) {
  const cronItems = jobs
    .filter(job => job.schedule)
    .map(job => ({ task: job.name, match: job.schedule }));
  return run({
    ...buildWorkerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
