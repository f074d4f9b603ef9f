import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../data/apiErrors';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Notice } from '../Notice';
import { useErrorAnnouncement } from '../useErrorAnnouncement';

/** Shows a failed request beside content that stays on screen. Renders nothing without `error`. */
export function ErrorNotice({ error, title, onRetry }) {
  const { t } = useTranslation();
  const message = error && getErrorMessage(error);
  useErrorAnnouncement(message);

  if (!error) {
    return null;
  }
  const canRetry = onRetry && !isRefusal(error);
  return (
    <Notice
      tone="danger"
      title={title}
      message={message}
      action={canRetry && { label: t('actions.retry'), onPress: () => onRetry() }}
    />
  );
}
