import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/account/NavigationRow';
import { useOpenReportCount } from '../../data/moderation/useOpenReportCount';

export function AdminRow() {
  const { t } = useTranslation('account');
  const openReportCount = useOpenReportCount();

  return (
    <NavigationRow
      screenName="Admin"
      icon={ShieldCheck}
      title={t('admin.title')}
      subtitle={t('admin.summary')}
      badgeCount={openReportCount}
    />
  );
}
