import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { RowGroup } from '../../components/RowGroup';
import { EmptyState } from '../../components/states/EmptyState';
import { StatusPill } from '../../components/StatusPill';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

/** A rally lists the newest first; a sprint and a route challenge, the best. */
export function CountingActivities({ challenge }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatDuration } = useFormatters();
  const { formatAmount } = useChallengeFormatters();
  const isCompactWidth = useIsCompactWidth();

  const isRally = challenge.kind === 'rally';
  const pillMetric = challenge.kind === 'route' ? null : challenge.metric;
  const activities = isRally
    ? [...challenge.activities].reverse()
    : [...challenge.activities].sort((first, second) => second.value - first.value);

  function renderActivity(activity, index) {
    const amount = formatAmount(challenge, activity.value);
    return (
      <ListRow
        key={activity.id}
        leading={
          !isCompactWidth && (
            <RouteThumbnail polyline={activity.thumbnailPolyline} icon={PencilLine} size={44} />
          )
        }
        title={formatDate(activity.startedAt, activity.timeZone)}
        subtitle={joinFacts([
          pillMetric !== 'distance' && formatDistance(activity.distanceKm),
          pillMetric !== 'time' && formatDuration(activity.movingTimeS),
        ])}
        trailing={
          <StatusPill
            label={isRally ? t('increase', { amount }) : amount}
            tone={isRally || index === 0 ? 'accent' : 'neutral'}
          />
        }
        onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
      />
    );
  }

  if (activities.length === 0) {
    return (
      <EmptyState
        variant="card"
        title={t('detail.noActivitiesTitle')}
        message={t('detail.noActivitiesMessage')}
      />
    );
  }
  return (
    <RowGroup title={t(isRally ? 'detail.countingRides' : 'detail.attempts')}>
      {activities.map(renderActivity)}
    </RowGroup>
  );
}
