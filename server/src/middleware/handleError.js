import { isDatabaseUnavailableError } from '../database/databaseErrors.js';
import { HttpError } from '../HttpError.js';
import { translateText } from '../i18n/translate.js';
import { getRequestLanguage } from './getRequestLanguage.js';

export function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  // Express and its body parser mark an unreadable request with a 4xx status.
  if (error.status === 413) {
    return new HttpError(413, 'BODY_TOO_LARGE');
  }
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(400, 'MALFORMED_REQUEST');
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'SERVICE_UNAVAILABLE');
  }
  return new HttpError(500, 'INTERNAL_ERROR');
}

export function handleError(error, request, response, _next) {
  const { status, code, values, field, details, conflictingId } = convertToHttpError(error);
  if (status >= 500) {
    // pino-http logs this with the request.
    response.err = error;
  }
  const message = translateText(getRequestLanguage(request), `errors.${code}`, values);
  response
    .status(status)
    .json({ code, message, details: field ? [{ path: field, message }] : details, conflictingId });
}
