import { useTranslation } from 'react-i18next';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { AvatarStack } from '../AvatarStack';
import { Card } from '../Card';
import { ElevationProfile } from '../charts/ElevationProfile';
import { Column } from '../Column';
import { ListRow } from '../ListRow';
import { AnnouncementCard } from '../rideDay/AnnouncementCard';
import { hasWeatherNews, WeatherCallNotice } from '../rideDay/WeatherCallNotice';
import { RowGroup } from '../RowGroup';
import { BringCard } from './BringCard';
import { EffortCard } from './EffortCard';
import { EffortNotice } from './EffortNotice';
import { isRideOver } from './isRideOver';
import { LeaderCard } from './LeaderCard';
import { RideHeadline } from './RideHeadline';
import { RideMeetingRows } from './RideMeetingRows';
import { RidePaceCard } from './RidePaceCard';
import { RideRouteCard } from './RideRouteCard';
import { RideStatistics } from './RideStatistics';
import { RideTags } from './RideTags';
import { RideTimeline } from './RideTimeline';
import { useFitScoreSheet } from './useFitScoreSheet';

function RiderPace({ ride, onImport }) {
  if (!ride.expectedPace) {
    return <EffortCard effort={ride.effort} onImport={onImport} />;
  }
  return (
    <>
      <RidePaceCard ride={ride} />
      <EffortNotice recentRides={ride.recentRides} />
    </>
  );
}

/**
 * Everything below the map of a ride detail, published or previewed. It makes no request.
 * `notice` follows the title, and `children` follow the statistics. A preview has no callbacks.
 */
export function RideOverview({
  ride,
  notice,
  weatherCallActions,
  onImport,
  onOpenOrganiser,
  onOpenParticipants,
  onOpenRoute,
  children,
}) {
  const { t } = useTranslation('rides');
  const { scoreSheet, openScoreSheet } = useFitScoreSheet(ride);
  const isCompactWidth = useIsCompactWidth();

  const { route, joinedCount, capacity, isSummary } = ride;
  const weatherCall = (
    <>
      <WeatherCallNotice ride={ride} />
      {weatherCallActions}
    </>
  );
  const isWeatherFirst = hasWeatherNews(ride);

  return (
    <Column>
      <RideHeadline ride={ride} onScorePress={openScoreSheet} />
      {notice}
      {isWeatherFirst && weatherCall}
      <AnnouncementCard ride={ride} />
      <RideStatistics ride={ride} />
      {children}
      {!isRideOver(ride) && <RiderPace ride={ride} onImport={onImport} />}
      <RideTags ride={ride} />
      <LeaderCard ride={ride} onPress={onOpenOrganiser} />
      {isSummary ? (
        <RideMeetingRows ride={ride} />
      ) : (
        <>
          <RideTimeline ride={ride} />
          {!isWeatherFirst && weatherCall}
          <BringCard items={ride.bring} />
        </>
      )}
      <RowGroup>
        <ListRow
          leading={<AvatarStack riders={ride.participants} maxCount={isCompactWidth ? 3 : 4} />}
          title={t('riderCount', { joinedCount, capacity })}
          onPress={onOpenParticipants}
        />
      </RowGroup>
      {route.elevationProfile && (
        <Card>
          <ElevationProfile line={route} />
        </Card>
      )}
      {!isSummary && <RideRouteCard route={route} onPress={onOpenRoute} />}
      {scoreSheet}
    </Column>
  );
}
