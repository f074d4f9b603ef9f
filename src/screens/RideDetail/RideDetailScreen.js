import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailMap } from '../../components/map/DetailMap';
import { RideOverview } from '../../components/rides/RideOverview';
import { UnsentTextCard } from '../../components/rides/UnsentTextCard';
import { MapDetailScreen } from '../../components/screen/MapDetailScreen';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { MapDetailSkeleton } from '../../components/states/MapDetailSkeleton';
import { useNavigationActions } from '../../components/useNavigationActions';
import { api } from '../../data/api';
import { isUnavailable } from '../../data/apiErrors';
import { useRideDetail } from '../../data/rides/useRideDetail';
import { useRidePolling } from '../../data/rides/useRidePolling';
import { AnnounceButton } from './AnnounceButton';
import { MissingDetail } from './MissingDetail';
import { NextRideNotice } from './NextRideNotice';
import { OrganiserCard } from './OrganiserCard';
import { RideResult } from './result/RideResult';
import { RideActionMenu } from './RideActionMenu';
import { RideFooter } from './RideFooter';
import { RideStateNotice } from './RideStateNotice';
import { SeatAlertCard } from './SeatAlertCard';
import { ShareRideButton } from './ShareRideButton';
import { WeatherCallButtons } from './WeatherCallButtons';

// The HTTP status for a malformed ride id.
const INVALID_REQUEST_STATUS = 422;

function LoadedRide({ ride, query }) {
  const navigation = useNavigation();
  useRidePolling(api.endpoints.getRide, ride);

  const meetingPoint = { lat: ride.meetLat, lon: ride.meetLon };
  const canCallWeather = ride.canManage && ride.weatherCall?.status === 'pending';

  return (
    <MapDetailScreen
      title={ride.title}
      map={
        <DetailMap
          routeId={ride.routeId}
          line={ride.route}
          meetingPoint={meetingPoint}
          stops={ride.timeline?.stops}
        />
      }
      actions={<ShareRideButton ride={ride} />}
      footer={<RideFooter ride={ride} />}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      <RideOverview
        ride={ride}
        notice={
          <>
            <RideStateNotice ride={ride} />
            {ride.participantState !== 'joined' && <UnsentTextCard rideId={ride.id} />}
          </>
        }
        weatherCallActions={canCallWeather && <WeatherCallButtons ride={ride} />}
        onImport={() => navigation.navigate('Import')}
        onOpenOrganiser={() => navigation.navigate('Rider', { userId: ride.organiserId })}
        onOpenParticipants={() => navigation.navigate('RideParticipants', { rideId: ride.id })}
        onOpenRoute={() => navigation.navigate('RouteDetail', { routeId: ride.routeId })}
      >
        {ride.isSummary && <MissingDetail query={query} />}
        <NextRideNotice ride={ride} />
        {ride.joinRefusalCode === 'RIDE_FULL' && !ride.isSummary && <SeatAlertCard ride={ride} />}
        {ride.canManage && <OrganiserCard ride={ride} />}
        {ride.canAnnounce && !ride.canManage && <AnnounceButton rideId={ride.id} />}
      </RideOverview>
      <RideActionMenu ride={ride} />
    </MapDetailScreen>
  );
}

export function RideDetailScreen({ route: { params } }) {
  const { t } = useTranslation('rides');
  const { findRide } = useNavigationActions();
  const query = useRideDetail(params.rideId);

  const isMissing = isUnavailable(query.error) || query.error?.status === INVALID_REQUEST_STATUS;

  if (query.currentData && !isMissing) {
    const ride = query.currentData;
    return ride.hasResult && !params.showsPlan ? (
      <RideResult ride={ride} />
    ) : (
      <LoadedRide ride={ride} query={query} />
    );
  }
  if (!query.error || query.isFetching) {
    return <MapDetailSkeleton hasScore />;
  }
  return (
    <StackScreen title={t('title')}>
      {isMissing && <UnsentTextCard rideId={params.rideId} />}
      {isMissing ? (
        <EmptyState
          illustration="search"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={findRide}
        />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </StackScreen>
  );
}
