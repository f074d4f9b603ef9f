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

/** Sets the response's status for `error`, and returns it as an HttpError. */
export function applyErrorStatus(response, error) {
  const httpError = convertToHttpError(error);
  if (httpError.status >= 500) {
    // pino-http logs this with the request.
    response.err = error;
  }
  response.status(httpError.status);
  return httpError;
}

export function handleError(error, request, response, _next) {
  const { code, values, field, details, conflictingId } = applyErrorStatus(response, error);
  const message = translateText(getRequestLanguage(request), `errors.${code}`, values);
  response.json({
    code,
    message,
    details: field ? [{ path: field, message }] : details,
    conflictingId,
  });
}
