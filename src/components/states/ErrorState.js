import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';
import { isUnavailable } from './isUnavailable';

function describeError(error) {
  if (error.code === 'NETWORK_UNREACHABLE') {
    return { illustration: 'offline', titleKey: 'errors.unreachableTitle' };
  }
  return {
    illustration: 'error',
    titleKey: isUnavailable(error) ? 'errors.unavailableTitle' : 'errors.title',
  };
}

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry, variant }) {
  const { t } = useTranslation();
  const { illustration, titleKey } = describeError(error);

  return (
    <EmptyState
      variant={variant}
      illustration={illustration}
      title={t(titleKey)}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), icon: RotateCw, onPress: () => onRetry() }}
    />
  );
}
