import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ElevationProfile } from '../../components/charts/ElevationProfile';
import { DetailMap } from '../../components/map/DetailMap';
import { ExpectedPaceCard } from '../../components/routes/ExpectedPaceCard';
import { RouteLineNotice } from '../../components/routes/RouteLineNotice';
import { MapDetailScreen } from '../../components/screen/MapDetailScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { MapDetailSkeleton } from '../../components/states/MapDetailSkeleton';
import { useGetRouteQuery } from '../../data/api';
import { isUnavailable } from '../../data/apiErrors';
import { BookmarkButton } from './BookmarkButton';
import { ClimbList } from './ClimbList';
import { HeaderCover } from './HeaderCover';
import { OwnRouteActions } from './OwnRouteActions';
import { RouteActions } from './RouteActions';
import { RouteFacts } from './RouteFacts';
import { RouteGuide } from './RouteGuide';
import { UpcomingRides } from './UpcomingRides';

function LoadedRoute({ route, query }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();

  const { id: routeId, cover } = route;
  const isRideCopy = !route.curated && !route.canEdit;

  const map = <DetailMap routeId={routeId} line={route} isCard={Boolean(cover)} />;
  const footer = (
    <Button
      label={t('detail.useForRide')}
      onPress={() => navigation.navigate('RideWizard', { routeId })}
    />
  );
  return (
    <MapDetailScreen
      title={route.name}
      map={cover ? <HeaderCover cover={cover} /> : map}
      actions={route.curated && <BookmarkButton routeId={routeId} />}
      footer={footer}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      <RouteFacts route={route} />
      {cover && map}
      {route.elevationProfile && (
        <Card>
          <ElevationProfile line={route} />
        </Card>
      )}
      <ClimbList climbs={route.climbs} />
      <RouteActions route={route} />
      <RouteLineNotice route={route} />
      <ExpectedPaceCard expectedPace={route.expectedPace} />
      <RouteGuide guide={route.guide} advice={route.advice} />
      {!isRideCopy && <UpcomingRides routeId={routeId} />}
      {route.canEdit && <OwnRouteActions route={route} />}
    </MapDetailScreen>
  );
}

export function RouteDetailScreen({ route: { params } }) {
  const { t } = useTranslation('routes');
  const query = useGetRouteQuery({ id: params.routeId });

  if (query.currentData && !isUnavailable(query.error)) {
    return <LoadedRoute route={query.currentData} query={query} />;
  }
  if (!query.error || query.isFetching) {
    return <MapDetailSkeleton />;
  }
  return <DetailErrorScreen title={t('detail.title')} query={query} />;
}
