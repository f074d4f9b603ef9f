import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

export function buildWorkerOptions(dependencies, jobs) {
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
    // Unbatched, nothing awaits the write of a job's result: workers stop before it commits, and
    // its failure is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
