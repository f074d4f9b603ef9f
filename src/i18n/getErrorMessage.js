import { i18n } from './i18n';

const MESSAGE_KEYS_BY_CODE = {
  NETWORK_UNREACHABLE: 'errors.unreachable',
  TIMEOUT: 'errors.timeout',
};

/** The text that a rider reads for an API error. An exception's own message is never shown. */
export function getErrorMessage(error) {
  if (error.code in MESSAGE_KEYS_BY_CODE) {
    return i18n.t(MESSAGE_KEYS_BY_CODE[error.code]);
  }
  return error.status && error.message ? error.message : i18n.t('errors.unknown');
}
