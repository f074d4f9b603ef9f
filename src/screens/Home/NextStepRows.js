import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { FindFirstRideRow } from '../../components/firstRide/FindFirstRideRow';
import { ListRow } from '../../components/ListRow';
import { NotificationSwitch } from '../../components/notifications/NotificationSwitch';
import { InviteFriendRow } from '../../components/riders/InviteFriendRow';
import { RowGroup } from '../../components/RowGroup';

/** The rows beneath Home's empty state. `rideMatchMail` is null where that mail is not offered. */
export function NextStepRows({ hasActivities, showsCreateRide, rideMatchMail }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <RowGroup>
      {!hasActivities && (
        <FindFirstRideRow
          onSubmit={firstRideAnswers => navigation.navigate('Discover', { firstRideAnswers })}
        />
      )}
      {showsCreateRide && (
        <ListRow
          icon={Flag}
          title={t('rides:createRide')}
          subtitle={t('empty.createRideHint')}
          onPress={() => navigation.navigate('RideWizard')}
        />
      )}
      <InviteFriendRow subtitle={t('empty.inviteHint')} />
      {rideMatchMail !== null && (
        <NotificationSwitch
          queryName="getHome"
          category="rideMatchMail"
          isEnabled={rideMatchMail}
          subtitle={hasActivities ? undefined : t('empty.mailNeedsActivities')}
        />
      )}
    </RowGroup>
  );
}
