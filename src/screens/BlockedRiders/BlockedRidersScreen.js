import { useTranslation } from 'react-i18next';
import { ReportRow } from '../../components/moderation/ReportRow';
import { RestrictedRiderCard } from '../../components/riders/RestrictedRiderCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';

function renderBlockedRider({ item: rider }) {
  return (
    <RestrictedRiderCard
      rider={rider}
      restrictedAt={rider.blockedAt}
      liftEndpoint={api.endpoints.unblockRider}
      textKey="friends:unblock"
    >
      <ReportRow subjectType="rider" subjectId={rider.userId} />
    </RestrictedRiderCard>
  );
}

export function BlockedRidersScreen() {
  const { t } = useTranslation('friends', { keyPrefix: 'blocked' });
  const query = usePagedQuery(api.endpoints.listBlockedRiders);

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={rider => rider.userId}
        header={query.items.length > 0 && <Text variant="secondary">{t('explanation')}</Text>}
        renderItem={renderBlockedRider}
        skeleton={<RowSkeleton isSeparated count={3} />}
        empty={
          <EmptyState illustration="shield" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </StackScreen>
  );
}
