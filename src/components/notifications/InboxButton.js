import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../data/notifications/useUnreadCounts';
import { IconButton } from '../IconButton';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { total } = useUnreadCounts();

  return (
    <IconButton
      icon={Bell}
      label={t('inbox.title')}
      badgeCount={total}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
