import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ErrorNotice } from '../../components/states/ErrorNotice';

/** Says why the map shows no pins, or not all of them. */
export function PinsNotice({ query }) {
  const { t } = useTranslation('rides');
  const { currentData: pins, error, isFetching, refetch } = query;

  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  if (pins?.isTruncated) {
    return <Notice message={t('discover.truncated')} />;
  }
  return pins?.items.length === 0 ? <Notice message={t('discover.noPins')} /> : null;
}
