import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/screen/TabScreen';

export function HomeScreen() {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.home')} />;
}
