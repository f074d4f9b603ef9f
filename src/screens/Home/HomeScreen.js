import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/notifications/InboxButton';
import { TabScreen } from '../../components/screen/TabScreen';

export function HomeScreen() {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.home')} actions={<InboxButton />} />;
}
