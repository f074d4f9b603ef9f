import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { isUnavailable } from '../../data/apiErrors';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. Pass either `onRetry` or another `action`. */
export function ErrorState({ error, onRetry, action }) {
  const { t } = useTranslation();

  const retryAction = { label: t('actions.retry'), icon: RotateCw, onPress: () => onRetry() };

  return (
    <EmptyState
      illustration={error.code === 'NETWORK_UNREACHABLE' ? 'offline' : 'error'}
      title={t(isUnavailable(error) ? 'errors.unavailableTitle' : 'errors.title')}
      message={getErrorMessage(error)}
      action={onRetry ? retryAction : action}
    />
  );
}
