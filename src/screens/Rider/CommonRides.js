import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { RowGroup } from '../../components/RowGroup';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

export function CommonRides({ rides, totalCount }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  return (
    <RowGroup title={joinFacts([t('commonRides.title'), totalCount])}>
      {rides.length === 0 && (
        <ListRow
          icon={Bike}
          title={t('commonRides.emptyTitle')}
          subtitle={t('commonRides.emptyMessage')}
        />
      )}
      {rides.map(ride => (
        <ListRow
          key={ride.id}
          leading={
            <RouteThumbnail cover={ride.cover} polyline={ride.thumbnailPolyline} size={52} />
          }
          title={ride.title}
          subtitle={formatDate(ride.startAt, ride.timeZone)}
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        />
      ))}
    </RowGroup>
  );
}
