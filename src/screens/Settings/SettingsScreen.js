import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/account/NavigationRow';
import { RegionSettings } from '../../components/account/RegionSettings';
import { Avatar } from '../../components/Avatar';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { useIsOffline } from '../../data/useIsOffline';
import { useProfile } from '../../data/useSession';
import { PreferenceSettings } from './PreferenceSettings';
import { PrivacySettings } from './PrivacySettings';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const { id, displayName, photoId, authSubject, email } = useProfile();
  const isOffline = useIsOffline();

  const [provider] = authSubject.split(':');
  const signInMethod = [t('settings.signedIn', { context: provider }), email]
    .filter(Boolean)
    .join('\n');

  return (
    <StackScreen title={t('settings.title')}>
      {isOffline && <Notice message={t('settings.offline')} />}
      <RowGroup>
        <NavigationRow
          screenName="EditProfile"
          leading={<Avatar name={displayName} userId={id} photoId={photoId} size={52} />}
          title={displayName}
          subtitle={t('profile.summary')}
        />
      </RowGroup>
      <RegionSettings />
      <PreferenceSettings />
      <PrivacySettings />
      <RowGroup title={t('settings.account')} footnote={signInMethod}>
        <NavigationRow screenName="About" icon={Info} title={t('about.title')} />
        <SignOutRow />
        <NavigationRow
          screenName="DeleteAccount"
          icon={Trash}
          title={t('deletion.title')}
          isDestructive
        />
      </RowGroup>
    </StackScreen>
  );
}
