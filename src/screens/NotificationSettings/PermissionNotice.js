import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../data/notifications/useNotificationPermission';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';

export function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const { notifications } = usePlatformAdapters();
  const { status, requestPermissionOnce } = useNotificationPermission();

  if (status === null || status === 'granted') {
    return null;
  }
  const isDenied = status === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? BellOff : Bell}
      title={t(`permission.${status}.title`)}
      message={t(`permission.${status}.message`)}
      action={{
        label: t(`permission.${status}.action`),
        onPress: isDenied ? notifications.openSettings : requestPermissionOnce,
      }}
    />
  );
}
