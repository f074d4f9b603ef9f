import pino from 'pino';
import { pinoHttp } from 'pino-http';
import { LINK_PATHS } from './domain/links.js';

const SHARE_TOKEN_PATTERN = new RegExp(`(?<=${LINK_PATHS.sharedRide}/)[^/]+`, 'i');

/** Omits an error's other properties: PostgreSQL's `detail`, for one, quotes whole rows. */
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

/** Headers hold tokens, and query strings hold tokens, positions and search text. */
function serializeRequest({ id, method, url }) {
  return { id, method, path: url.split('?')[0].replace(SHARE_TOKEN_PATTERN, ':token') };
}

const LOG_SERIALIZERS = {
  err: serializeError,
  req: serializeRequest,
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
