import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../i18n/useFormatters';

/** The only entry to a closed chat, because a block hides its ride from every list. */
export function ClosedChats({ chats }) {
  const { t } = useTranslation('friends', { keyPrefix: 'closedChat' });
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();

  return (
    <RowGroup>
      {chats.map(({ rideId, lastSentAt }) => (
        <ListRow
          key={rideId}
          icon={MessageCircle}
          title={t('title')}
          facts={[t('unavailableRide'), formatShortDate(lastSentAt)]}
          onPress={() => navigation.navigate('RideChat', { rideId })}
        />
      ))}
    </RowGroup>
  );
}
