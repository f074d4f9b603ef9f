import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRidesEmptyState } from '../../components/activities/AddRidesEmptyState';
import { AddRideSheet } from '../../components/activities/AddRideSheet';
import { DeleteActivitySheet } from '../../components/activities/DeleteActivitySheet';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/screen/StackScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { PagedList } from '../../components/states/PagedList';
import { useActivityList } from '../../data/activityQueries';
import { useActivityQueue } from '../../data/activityQueue';
import { useFormatters } from '../../i18n/useFormatters';
import { ActivityListSkeleton } from './ActivityListSkeleton';
import { QueuedActivityCard } from './QueuedActivityCard';
import { SwipeableActivityCard } from './SwipeableActivityCard';

// Each row holds a gesture handler and an SVG line, so only two screens each way stay mounted.
const MOUNTED_SCREEN_COUNT = 5;

export function ActivitiesScreen() {
  const { t } = useTranslation('activities');
  const { formatMonth, getMonthKey } = useFormatters();
  const query = useActivityList();
  const { entries: queuedEntries, removeEntry } = useActivityQueue();
  const [isAddMenuVisible, setIsAddMenuVisible] = useState(false);
  const [activityToDelete, setActivityToDelete] = useState(null);

  const hasQueuedEntries = queuedEntries.length > 0;
  const queueSection = (
    <>
      <SectionHeader title={t('queue.title')} />
      {queuedEntries.map(entry => (
        <QueuedActivityCard key={entry.id} entry={entry} onDiscard={removeEntry} />
      ))}
    </>
  );
  const emptyState = (
    <AddRidesEmptyState title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
  );

  return (
    <StackScreen
      title={t('list.title')}
      isScrollable={false}
      actions={
        <IconButton
          variant="inverse"
          icon={Plus}
          label={t('list.add')}
          onPress={() => setIsAddMenuVisible(true)}
        />
      }
    >
      <PagedList
        testID="activity-list"
        query={query}
        header={hasQueuedEntries ? queueSection : null}
        empty={hasQueuedEntries ? null : emptyState}
        skeleton={<ActivityListSkeleton />}
        getSectionTitle={activity =>
          formatMonth(getMonthKey(activity.startedAt, activity.timeZone))
        }
        renderItem={({ item }) => (
          <SwipeableActivityCard activity={item} onDelete={setActivityToDelete} />
        )}
        windowSize={MOUNTED_SCREEN_COUNT}
      />
      <AddRideSheet isVisible={isAddMenuVisible} onClose={() => setIsAddMenuVisible(false)} />
      {activityToDelete && (
        <DeleteActivitySheet
          activity={activityToDelete}
          onClose={() => setActivityToDelete(null)}
        />
      )}
    </StackScreen>
  );
}
