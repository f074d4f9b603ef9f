import { useTranslation } from 'react-i18next';
import { NoPointsState } from '../../components/battles/NoPointsState';
import { StackScreen } from '../../components/screen/StackScreen';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { BalanceCard } from './BalanceCard';
import { PointsEntryRow } from './PointsEntryRow';

export function PointsHistoryScreen() {
  const { t } = useTranslation('battles');
  const { formatMonth, getMonthKey } = useFormatters();
  const query = usePagedQuery(api.endpoints.getPointsHistory);

  return (
    <StackScreen title={t('history.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={query.items.length > 0 && <BalanceCard summary={query.firstPage} />}
        renderItem={({ item }) => <PointsEntryRow entry={item} />}
        getSectionTitle={entry => formatMonth(getMonthKey(entry.at))}
        skeleton={<RowSkeleton />}
        empty={<NoPointsState title={t('history.emptyTitle')} />}
      />
    </StackScreen>
  );
}
