import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Text } from '../../components/Text';
import { useNavigationActions } from '../../components/useNavigationActions';
import { api, useMarkNotificationsReadMutation } from '../../data/api';
import { getSubjectRoute } from '../../data/notifications/notificationSubjects';
import { useUnreadCounts } from '../../data/notifications/useUnreadCounts';
import { useIsOffline } from '../../data/useIsOffline';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { useFormatDayHeading } from '../../i18n/useFormatDayHeading';
import { NotificationCard } from './NotificationCard';

function UnreadSummary({ unreadCount }) {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const [markAllRead, { isLoading }] = useWriteWithToast(api.endpoints.markNotificationsRead);

  return (
    <Row justify="space-between">
      <Text variant="cardTitle">{t('inbox.unreadCount', { count: unreadCount })}</Text>
      <Button
        label={t('inbox.markAllRead')}
        variant="secondary"
        size="small"
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={() => markAllRead({ body: {} })}
      />
    </Row>
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { findRide } = useNavigationActions();
  const formatDayHeading = useFormatDayHeading();
  const query = usePagedQuery(api.endpoints.listNotifications);
  const { total: unreadCount } = useUnreadCounts();
  const [markRead] = useMarkNotificationsReadMutation();

  function openNotification(notification) {
    if (!notification.readAt) {
      markRead({ body: { ids: [notification.id] } });
    }
    const { name, params } = getSubjectRoute(notification);
    navigation.navigate(name, params);
  }

  return (
    <StackScreen
      title={t('inbox.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon={Settings}
          label={t('inbox.openSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          unreadCount > 0 && query.items.length > 0 && <UnreadSummary unreadCount={unreadCount} />
        }
        getSectionTitle={notification => formatDayHeading(notification.createdAt)}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        skeleton={<RowSkeleton isSeparated />}
        empty={
          <EmptyState
            illustration="inbox"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
            action={findRide}
          />
        }
      />
    </StackScreen>
  );
}
