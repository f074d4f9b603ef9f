import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { RiderList } from './RiderList';

export function SearchResults({ name }) {
  const { t } = useTranslation('friends');
  const query = usePagedQuery(api.endpoints.searchRiders, { query: name });

  return (
    <RiderList
      query={query}
      header={query.firstPage?.isTruncated && <Notice message={t('search.truncated')} />}
      getSectionTitle={rider => t(rider.relationship === 'friends' ? 'title' : 'search.riders')}
      empty={
        <EmptyState
          illustration="search"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      }
    />
  );
}
