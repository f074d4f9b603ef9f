import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { HttpError } from './HttpError.js';
import { createRequestLogger } from './logger.js';
import { createAccessGuard } from './middleware/createAccessGuard.js';
import { createOperationHandler } from './middleware/createOperationHandler.js';
import { handleError } from './middleware/handleError.js';
import { createAssetRouter } from './pages/createAssetRouter.js';
import { createPageRouter } from './pages/createPageRouter.js';
import { operations } from './routes/operations.js';

// Half the CPU time of the default level, for a tenth more bytes.
const GZIP_LEVEL = 3;

function convertToExpressPath(openApiPath) {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

// Responses are personal, and the phone's HTTP cache would keep them after signing out.
function preventCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function rejectUnknownPath() {
  throw new HttpError(404, 'NOT_FOUND');
}

export function createApp(dependencies) {
  const { configuration, logger } = dependencies;
  const app = express();
  app.set('trust proxy', configuration.trustedProxyCount);
  app.set('etag', false);
  app.locals.storeLinks = configuration.storeLinks;
  app.use(createRequestLogger(logger));
  app.use(helmet(), compression({ level: GZIP_LEVEL }));
  app.use('/assets', createAssetRouter());
  app.use(preventCaching);

  for (const operation of operations) {
    app[operation.method](
      convertToExpressPath(operation.path),
      createAccessGuard(operation, dependencies),
      createOperationHandler(operation, dependencies),
    );
  }

  app.use(createPageRouter(dependencies), rejectUnknownPath, handleError);
  return app;
}
