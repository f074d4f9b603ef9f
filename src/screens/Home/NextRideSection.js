import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { RowGroup } from '../../components/RowGroup';
import { TextAction } from '../../components/TextAction';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

export function NextRideSection({ ride }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isCompactWidth = useIsCompactWidth();

  const myRidesButton = (
    <TextAction label={t('allRides')} onPress={() => navigation.navigate('MyRides')} />
  );
  return (
    <RowGroup>
      <ListRow
        leading={
          !isCompactWidth && (
            <RouteThumbnail cover={ride.cover} polyline={ride.thumbnailPolyline} size={40} />
          )
        }
        title={ride.title}
        facts={[t('nextRide'), formatDateTime(ride.startAt, ride.timeZone)]}
        trailing={myRidesButton}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      />
    </RowGroup>
  );
}
