import { useTranslation } from 'react-i18next';
import { NoPointsState } from '../../components/battles/NoPointsState';
import { Column } from '../../components/Column';
import { StackScreen } from '../../components/screen/StackScreen';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Skeleton } from '../../components/states/Skeleton';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/dimensions';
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
        skeleton={
          <Column>
            <Skeleton height={218} radius={radii.hero} />
            <RowSkeleton isSeparated />
          </Column>
        }
        empty={<NoPointsState title={t('history.emptyTitle')} />}
      />
    </StackScreen>
  );
}
