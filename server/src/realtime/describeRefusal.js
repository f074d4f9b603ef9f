import { HttpError } from '../HttpError.js';
import { translateText } from '../i18n/translate.js';
import { convertToHttpError } from '../middleware/handleError.js';

/** Returns `{status, code, message}` for a client. An unexpected error is logged, not revealed. */
export function describeRefusal(error, { logger, language }) {
  if (!(error instanceof HttpError)) {
    logger.error({ err: error }, 'Socket request failed');
  }
  const { status, code, values } = convertToHttpError(error);
  return { status, code, message: translateText(language, `errors.${code}`, values) };
}
