import { useTranslation } from 'react-i18next';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { AvatarStack } from '../AvatarStack';
import { Card } from '../Card';
import { ElevationProfile } from '../charts/ElevationProfile';
import { Column } from '../Column';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { EffortNotice } from './EffortNotice';
import { isRideOver } from './isRideOver';
import { RideHeadline } from './RideHeadline';
import { RideMeetingRows } from './RideMeetingRows';
import { RidePaceCard } from './RidePaceCard';
import { RideRouteCard } from './RideRouteCard';
import { RideStatistics } from './RideStatistics';
import { useFitScoreSheet } from './useFitScoreSheet';

/**
 * Everything below the map of a ride detail, published or previewed. It makes no request.
 * `notice` follows the title, and `children` follow the elevation profile.
 */
export function RideOverview({ ride, notice, onOpenParticipants, onOpenRoute, children }) {
  const { t } = useTranslation('rides');
  const { scoreSheet, openScoreSheet } = useFitScoreSheet(ride);
  const isCompactWidth = useIsCompactWidth();

  const { route, joinedCount, capacity } = ride;

  return (
    <Column>
      <RideHeadline ride={ride} onScorePress={openScoreSheet} />
      {notice}
      <RideStatistics ride={ride} />
      {route.elevationProfile && <ElevationProfile line={route} height={48} />}
      {children}
      {!isRideOver(ride) && (
        <>
          <RidePaceCard ride={ride} />
          <EffortNotice recentRides={ride.recentRides} />
        </>
      )}
      <RowGroup>
        <ListRow
          leading={<AvatarStack riders={ride.participants} maxCount={isCompactWidth ? 3 : 4} />}
          title={t('riderCount', { joinedCount, capacity })}
          subtitle={t('ledBy', { name: ride.organiserName })}
          onPress={onOpenParticipants}
        />
      </RowGroup>
      <RideMeetingRows ride={ride} />
      {Boolean(ride.description) && (
        <Card>
          <Text variant="overline" role="heading">
            {t('about')}
          </Text>
          <Text selectable>{ride.description}</Text>
        </Card>
      )}
      {!ride.isSummary && <RideRouteCard route={route} onPress={onOpenRoute} />}
      {scoreSheet}
    </Column>
  );
}
