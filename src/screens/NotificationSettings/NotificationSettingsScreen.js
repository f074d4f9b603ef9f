import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NotificationSwitch } from '../../components/notifications/NotificationSwitch';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Text } from '../../components/Text';
import { useGetNotificationSettingsQuery } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useProfile } from '../../data/useSession';
import { PermissionNotice } from './PermissionNotice';

const CATEGORY_GROUPS = {
  rides: [
    'rideMatches',
    'rideMatchMail',
    'rideInvitations',
    'rideUpdates',
    'rideParticipants',
    'rideReminders',
  ],
  riders: ['chat', 'friends'],
  compete: ['challenges', 'battles'],
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const query = useGetNotificationSettingsQuery();
  const { email } = useProfile();

  const isAvailable = category => category !== 'rideMatchMail' || email !== null;

  return (
    <StackScreen title={t('settings.title')}>
      <QueryContent query={query} skeleton={<RowSkeleton count={10} />}>
        {settings => (
          <>
            {isOffline ? <Notice message={t('account:settings.offline')} /> : <PermissionNotice />}
            {Object.entries(CATEGORY_GROUPS).map(([groupName, categories]) => (
              <RowGroup key={groupName} title={t(`settings.groups.${groupName}`)}>
                {categories.filter(isAvailable).map(category => (
                  <NotificationSwitch
                    key={category}
                    queryName="getNotificationSettings"
                    category={category}
                    isEnabled={settings[category]}
                  />
                ))}
              </RowGroup>
            ))}
            <Text variant="secondary">{t('settings.closedAppNote')}</Text>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
