import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/screen/TabScreen';

export function YouScreen() {
  const { t } = useTranslation();

  return <TabScreen title={t('tabs.you')} />;
}
