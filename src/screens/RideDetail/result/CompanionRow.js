import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFriendshipWrite } from '../../../components/riders/useFriendshipWrite';
import { StatusPill } from '../../../components/StatusPill';

const OPERATION_IDS = { none: 'requestFriendship', request_received: 'acceptFriendRequest' };
const PILL_APPEARANCES = { friends: { tone: 'success', icon: Check }, request_sent: {} };

function AddFriendButton({ companion, operationId }) {
  const { t } = useTranslation('friends');
  const writeProps = useFriendshipWrite(operationId, companion);

  const label = t('actionLabels.requestFriendship', { name: companion.displayName });
  return <IconButton {...writeProps} icon={UserPlus} variant="accent" label={label} />;
}

export function CompanionRow({ companion }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();

  const { userId, displayName, relationship, commonRideCount: count } = companion;
  const operationId = OPERATION_IDS[relationship];
  const pillAppearance = PILL_APPEARANCES[relationship];

  return (
    <ListRow
      leading={<Avatar name={displayName} userId={userId} photoId={companion.photoId} />}
      title={displayName}
      facts={[
        companion.isOrganiser && t('companions.leader'),
        count === 1 ? t('companions.firstRide') : t('companions.commonRides', { count }),
      ]}
      badge={
        pillAppearance && <StatusPill label={t(`companions.${relationship}`)} {...pillAppearance} />
      }
      trailing={operationId && <AddFriendButton companion={companion} operationId={operationId} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Rider', { userId })}
    />
  );
}
