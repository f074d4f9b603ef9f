import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { ActivityCard } from '../activities/ActivityCard';
import { EmptyState } from '../states/EmptyState';
import { PagedList } from '../states/PagedList';
import { useNavigationActions } from '../useNavigationActions';

export function ActivityPicker({ onPick }) {
  const { t } = useTranslation('routeEditor');
  const { importRides } = useNavigationActions();
  const query = usePagedQuery(api.endpoints.listActivities, { kind: 'recorded' });

  const empty = (
    <EmptyState
      variant="card"
      title={t('activity.emptyTitle')}
      message={t('activity.emptyMessage')}
      action={{ ...importRides, variant: 'inverse' }}
    />
  );
  return (
    <PagedList
      query={query}
      empty={empty}
      renderItem={({ item }) => (
        <ActivityCard
          activity={item}
          onPress={() => onPick({ activityId: item.id, trimEnds: true })}
        />
      )}
    />
  );
}
