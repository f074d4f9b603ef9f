import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { useActivityDetail } from '../../data/activityQueries';
import { EditEntryForm } from './EditEntryForm';
import { NewEntryForm } from './NewEntryForm';

function StoredEntry({ activityId }) {
  const { t } = useTranslation('activities');
  const query = useActivityDetail(activityId);

  if (query.currentData) {
    return <EditEntryForm activity={query.currentData} />;
  }
  return (
    <StackScreen title={t('manual.editTitle')}>
      <QueryContent query={query} />
    </StackScreen>
  );
}

/**
 * The parameter `activityId` opens a stored entry, and `queuedActivityId` a refused one.
 * `rideValues` fills a new entry from a group ride.
 */
export function ManualActivityScreen({ route }) {
  const { activityId, queuedActivityId, rideValues } = route.params ?? {};

  return activityId ? (
    <StoredEntry activityId={activityId} />
  ) : (
    <NewEntryForm queuedActivityId={queuedActivityId} rideValues={rideValues} />
  );
}
