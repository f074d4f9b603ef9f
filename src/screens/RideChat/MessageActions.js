import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';

export function MessageActions({ message, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();

  function openSenderPage() {
    onClose();
    navigation.navigate('Rider', { userId: message.senderId });
  }

  return (
    <Sheet isVisible title={message.senderName} onClose={onClose}>
      <Text selectable color="textSecondary">
        {message.text}
      </Text>
      <RowGroup>
        <ListRow icon={User} title={t('actions.viewRider')} onPress={openSenderPage} />
      </RowGroup>
    </Sheet>
  );
}
