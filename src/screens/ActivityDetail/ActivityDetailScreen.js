import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { RouteMap } from '../../components/map/RouteMap';
import { Notice } from '../../components/Notice';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { MapDetailScreen } from '../../components/screen/MapDetailScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { MapDetailSkeleton } from '../../components/states/MapDetailSkeleton';
import { useActivityDetail } from '../../data/activityQueries';
import { isUnavailable } from '../../data/apiErrors';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/dimensions';
import { ActivityHeadline } from './ActivityHeadline';
import { ActivityOptions } from './ActivityOptions';
import { getTitleKey } from './getTitleKey';

const MAP_PADDING = { top: 64, right: 64, bottom: 52, left: 64 };

export function ActivityDetailScreen({ route }) {
  const { t } = useTranslation('activities');
  const { formatDistance, formatDuration } = useFormatters();
  const query = useActivityDetail(route.params.activityId);

  const activity = query.currentData;
  const screenProps = { updatedAt: query.updatedAt, onRefresh: query.refetch };

  if (!activity || isUnavailable(query.error)) {
    return !query.error || query.isFetching ? (
      <MapDetailSkeleton />
    ) : (
      <DetailErrorScreen title={t('detail.title')} query={query} />
    );
  }

  const headline = <ActivityHeadline activity={activity} />;
  const details = (
    <>
      {activity.vehicleDistanceKm > 0 && (
        <Notice
          icon={TrainFront}
          message={t('vehicle.message', { distance: formatDistance(activity.vehicleDistanceKm) })}
        />
      )}
      <Card>
        <DetailRow label={t('manual.movingTime')} value={formatDuration(activity.movingTimeS)} />
        <DetailRow label={t('detail.source')} value={t(`detail.sources.${activity.source}`)} />
        <DetailRow label={t('detail.visibility')} value={t('detail.onlyYou')} />
      </Card>
      <ActivityOptions activity={activity} />
    </>
  );

  if (!activity.trackPolyline) {
    return (
      <HeroDetailScreen title={t('detail.title')} hero={headline} {...screenProps}>
        {details}
      </HeroDetailScreen>
    );
  }
  return (
    <MapDetailScreen
      title={t(getTitleKey(activity))}
      map={
        <RouteMap
          polyline={activity.trackPolyline}
          straightRanges={activity.straightRanges}
          distanceKm={activity.distanceKm}
          padding={MAP_PADDING}
          attributionInset={radii.sheet}
          style={styles.map}
        />
      }
      {...screenProps}
    >
      {headline}
      {details}
    </MapDetailScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
