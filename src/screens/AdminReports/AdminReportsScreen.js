import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestrictedRiderCard } from '../../components/riders/RestrictedRiderCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { ReportCard } from './ReportCard';
import { ReportSkeleton } from './ReportSkeleton';

function renderReport({ item: report }) {
  return <ReportCard report={report} />;
}

function renderSuspension({ item: rider }) {
  return (
    <RestrictedRiderCard
      rider={rider}
      restrictedAt={rider.suspendedAt}
      liftEndpoint={api.endpoints.liftSuspension}
      textKey="moderation:lift"
    />
  );
}

const { listReports, listSuspensions } = api.endpoints;
const SECTIONS = {
  open: { endpoint: listReports, args: { status: 'open' }, renderItem: renderReport },
  resolved: { endpoint: listReports, args: { status: 'resolved' }, renderItem: renderReport },
  suspended: { endpoint: listSuspensions, renderItem: renderSuspension },
};

function QueueSection({ section }) {
  const { t } = useTranslation('moderation', { keyPrefix: `queue.${section}` });
  const { endpoint, args, renderItem } = SECTIONS[section];
  const query = usePagedQuery(endpoint, args);

  return (
    <PagedList
      query={query}
      keyExtractor={item => item.id ?? item.userId}
      renderItem={renderItem}
      skeleton={section === 'suspended' ? <RowSkeleton isSeparated /> : <ReportSkeleton />}
      empty={
        <EmptyState illustration="shield" title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}

export function AdminReportsScreen() {
  const { t } = useTranslation('moderation');
  const [section, setSection] = useState('open');

  const tabs = Object.keys(SECTIONS).map(value => ({ value, label: t(`queue.${value}.tab`) }));

  return (
    <StackScreen
      title={t('queue.title')}
      toolbar={<UnderlineTabs options={tabs} value={section} onChange={setSection} />}
      isScrollable={false}
    >
      <QueueSection key={section} section={section} />
    </StackScreen>
  );
}
