import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { AttendanceCard } from '../../components/rideDay/AttendanceCard';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { RowGroup } from '../../components/RowGroup';

export function FinishedRideSection({ ride, attendance }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();

  const openResult = () => navigation.navigate('RideDetail', { rideId: ride.id });

  if (attendance === 'unanswered') {
    // The result opens beneath Import or the entry form, so that it shows when they close.
    return <AttendanceCard ride={ride} onBeforeOpen={openResult} />;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<RouteThumbnail cover={ride.cover} polyline={ride.thumbnailPolyline} size={40} />}
        title={ride.title}
        subtitle={t('result.open')}
        onPress={openResult}
      />
    </RowGroup>
  );
}
