import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/OnlineButton';
import { FriendRequestButtons } from '../../components/riders/FriendRequestButtons';
import { useFriendshipWrite } from '../../components/riders/useFriendshipWrite';

export function RiderFooter({ rider }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const requestProps = useFriendshipWrite('requestFriendship', rider);
  const cancelProps = useFriendshipWrite('cancelFriendRequest', rider);

  const addFriendProps = { ...requestProps, label: t('actions.add'), icon: UserPlus };
  const buttonPropsByRelationship = {
    none: addFriendProps,
    request_declined: { ...addFriendProps, disabledReason: t('relationships.request_declined') },
    request_sent: { ...cancelProps, label: t('actions.cancel'), variant: 'secondary' },
    friends: {
      label: t('actions.battle'),
      icon: Swords,
      onPress: () => navigation.navigate('NewBattle', { opponentId: rider.userId }),
    },
  };

  if (rider.relationship === 'request_received') {
    return <FriendRequestButtons rider={rider} />;
  }
  return <OnlineButton {...buttonPropsByRelationship[rider.relationship]} />;
}
