import pino from 'pino';
import { pinoHttp } from 'pino-http';

/** Omits an error's other properties: PostgreSQL's `detail`, for one, quotes whole rows. */
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

const LOG_SERIALIZERS = {
  err: serializeError,
  // Headers hold tokens, and query strings hold positions and search text.
  req: request => ({ id: request.id, method: request.method, path: request.url.split('?')[0] }),
  res: response => ({ status: response.statusCode }),
};

export function createLogger(level, destination) {
  return pino({ level, serializers: LOG_SERIALIZERS }, destination);
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: LOG_SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
