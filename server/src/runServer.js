import { once } from 'es-toolkit';
import { closeDependencies } from './dependencies.js';
import { startHttpServer } from './httpServer.js';
import { startJobRunner } from './jobs/jobRunner.js';

/** Serves `app` and runs jobs until SIGINT or SIGTERM. Resolves to the port, once it listens. */
export async function runServer(app, dependencies) {
  const httpServer = await startHttpServer(app, dependencies);
  const jobRunner = startJobRunner(dependencies);

  const shutDown = once(async signal => {
    dependencies.logger.info({ signal }, 'Shutting down');
    await Promise.all([httpServer.stop(), jobRunner.stop()]);
    await closeDependencies(dependencies);
  });
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);

  dependencies.logger.info({ port: httpServer.port }, 'Listening');
  return httpServer.port;
}
