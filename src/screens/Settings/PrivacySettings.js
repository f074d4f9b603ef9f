import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { NavigationRow } from '../../components/account/NavigationRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOffline } from '../../data/useIsOffline';
import { useProfileWrite } from '../../data/useProfileWrite';
import { useProfile } from '../../data/useSession';

export function PrivacySettings() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const isOffline = useIsOffline();
  const [updateProfile, { isLoading, originalArgs }] = useProfileWrite();

  return (
    <RowGroup title={t('settings.privacy')}>
      <SwitchRow
        icon={Eye}
        title={t('settings.discoverable.title')}
        subtitle={t('settings.discoverable.description')}
        value={(isLoading ? originalArgs.body : profile).isDiscoverable}
        isDisabled={isOffline}
        onChange={isDiscoverable => updateProfile({ body: { isDiscoverable } })}
      />
      <NavigationRow screenName="BlockedRiders" icon={Ban} title={t('friends:blocked.title')} />
      <ExportDataRow />
    </RowGroup>
  );
}
