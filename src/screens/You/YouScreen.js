import Activity from 'lucide-react-native/icons/activity';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { FitnessSummaryCard } from '../../components/activities/FitnessSummaryCard';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/screen/TabScreen';
import { useActivityQueue } from '../../data/activityQueue';
import { useFriendRequestCount } from '../../data/friends/useFriendRequests';
import { useRefetchAll } from '../../data/useRefetchAll';
import { useProfile } from '../../data/useSession';
import { AdminRow } from './AdminRow';
import { NavigationTile } from './NavigationTile';
import { ProfileCard } from './ProfileCard';

export function YouScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { role } = useProfile();
  const refetchAll = useRefetchAll();
  const { entries: queuedEntries } = useActivityQueue();
  const friendRequestCount = useFriendRequestCount();

  const unsyncedCount = queuedEntries.length;
  const refusedCount = queuedEntries.filter(entry => entry.refusal).length;
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <TabScreen title={t('common:tabs.you')} actions={settingsButton} onRefresh={refetchAll}>
      <ProfileCard />
      {role === 'curator' && (
        <RowGroup>
          <AdminRow />
        </RowGroup>
      )}
      <FitnessSummaryCard />
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          message={t('you.unsynced', { count: unsyncedCount })}
        />
      )}
      <Row align="stretch" isWrapping>
        <NavigationTile
          screenName="Activities"
          icon={Activity}
          title={t('activities:list.title')}
          badgeCount={refusedCount}
        />
        <NavigationTile
          screenName="Friends"
          icon={Users}
          title={t('friends:title')}
          badgeCount={friendRequestCount}
        />
        <NavigationTile screenName="Import" icon={Upload} title={t('you.import')} />
        <NavigationTile screenName="MyRides" icon={CalendarDays} title={t('rides:myRides.title')} />
        <NavigationTile screenName="MyRoutes" icon={Route} title={t('routes:myRoutes')} />
        <NavigationTile screenName="Badges" icon={Award} title={t('you.badges')} />
      </Row>
    </TabScreen>
  );
}
