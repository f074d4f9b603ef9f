import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DetailMap } from '../../components/map/DetailMap';
import { buildHighlightMarkers } from '../../components/routes/buildHighlightMarkers';
import { ExpectedPaceCard } from '../../components/routes/ExpectedPaceCard';
import { RouteLineNotice } from '../../components/routes/RouteLineNotice';
import { MapDetailScreen } from '../../components/screen/MapDetailScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { isUnavailable } from '../../components/states/isUnavailable';
import { MapDetailSkeleton } from '../../components/states/MapDetailSkeleton';
import { api, useGetRouteQuery } from '../../data/api';
import { useFileExport } from '../../data/useFileExport';
import { OwnRouteActions } from './OwnRouteActions';
import { RouteFacts } from './RouteFacts';
import { RouteGuide } from './RouteGuide';
import { UpcomingRides } from './UpcomingRides';

function LoadedRoute({ route, query }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { exportFile, isExporting } = useFileExport(api.endpoints.exportRouteGpx);

  const routeId = route.id;
  const map = <DetailMap routeId={routeId} line={route} markers={buildHighlightMarkers(route)} />;
  const actions = (
    <IconButton
      icon={Share}
      label={t('detail.exportGpx')}
      isBusy={isExporting}
      onPress={() => exportFile({ id: routeId })}
    />
  );
  const footer = (
    <Button
      label={t('detail.useForRide')}
      onPress={() => navigation.navigate('RideWizard', { routeId })}
    />
  );
  return (
    <MapDetailScreen
      title={route.name}
      map={map}
      actions={actions}
      footer={footer}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      <RouteFacts route={route} />
      <ExpectedPaceCard expectedPace={route.expectedPace} />
      {route.guide && <RouteGuide guide={route.guide} safetyNotes={route.notes} />}
      <RouteLineNotice route={route} />
      <UpcomingRides routeId={routeId} />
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
