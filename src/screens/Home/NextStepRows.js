import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FindFirstRideRow } from '../../components/firstRide/FindFirstRideRow';
import { ListRow } from '../../components/ListRow';
import { NotificationSwitch } from '../../components/notifications/NotificationSwitch';
import { InviteFriendSheet } from '../../components/riders/InviteFriendSheet';
import { RowGroup } from '../../components/RowGroup';

/** The rows beneath Home's empty state. `rideMatchMail` is null where that mail is not offered. */
export function NextStepRows({ hasActivities, showsCreateRide, rideMatchMail }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <>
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
        <ListRow
          icon={UserPlus}
          title={t('sharing:invitation.title')}
          subtitle={t('empty.inviteHint')}
          onPress={() => setIsInviting(true)}
        />
        {rideMatchMail !== null && (
          <NotificationSwitch
            queryName="getHome"
            category="rideMatchMail"
            isEnabled={rideMatchMail}
            subtitle={hasActivities ? undefined : t('empty.mailNeedsActivities')}
          />
        )}
      </RowGroup>
      <InviteFriendSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
    </>
  );
}
