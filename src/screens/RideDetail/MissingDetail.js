import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { Skeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../data/useIsOffline';

/** Shown while only the ride's summary is loaded. */
export function MissingDetail({ query }) {
  const { t } = useTranslation('rides');
  const isOffline = useIsOffline();

  if (isOffline) {
    return <Text variant="secondary">{t('detail.summaryOnly')}</Text>;
  }
  if (query.error && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton height={28} />;
}
