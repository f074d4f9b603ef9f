import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ReportRow } from '../../components/moderation/ReportRow';
import { RowGroup } from '../../components/RowGroup';
import { CancelRideRow } from './CancelRideRow';

/** The ride's less frequent actions. */
export function RideActionMenu({ ride }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon={Route}
        title={t('detail.planOnRoute')}
        onPress={() => navigation.navigate('RideWizard', { routeId: ride.routeId })}
      />
      {ride.canManage && <CancelRideRow ride={ride} />}
      {!ride.isOrganiser && <ReportRow subjectType="ride" subjectId={ride.id} />}
    </RowGroup>
  );
}
