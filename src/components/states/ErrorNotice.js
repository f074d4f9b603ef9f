import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Notice } from '../Notice';
import { isRefusal } from '../../data/sendRequest';

/** Shows a failed request beside content that stays on screen. Renders nothing without `error`. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();

  if (!error) {
    return null;
  }
  const canRetry = onRetry && !isRefusal(error);
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={canRetry && { label: t('actions.retry'), onPress: () => onRetry() }}
    />
  );
}
