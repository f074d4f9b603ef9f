import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { isUnavailable } from '../../components/states/isUnavailable';
import { api, useGetChatQuery } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';

const PAGE_SIZE = 40;

export function RideChatScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation('chat');
  const chatQuery = useGetChatQuery({ id: rideId });
  const historyQuery = usePagedQuery(api.endpoints.listChatMessages, {
    id: rideId,
    limit: PAGE_SIZE,
  });

  const chat = chatQuery.currentData;
  const error = chatQuery.isFetching ? undefined : (chatQuery.error ?? historyQuery.error);

  function refetchQueries() {
    chatQuery.refetch();
    historyQuery.refetch();
  }

  if (isUnavailable(chatQuery.error)) {
    return (
      <StackScreen title={t('title')}>
        <EmptyState
          illustration="chat"
          title={t('unavailable.title')}
          message={
            chatQuery.error.status === 403 ? chatQuery.error.message : t('unavailable.message')
          }
          action={{
            label: t('notifications:inbox.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      </StackScreen>
    );
  }
  if (chat && historyQuery.firstPage) {
    return <Conversation key={rideId} chat={chat} historyQuery={historyQuery} />;
  }
  return (
    <StackScreen title={chat?.title ?? t('title')}>
      {error ? <ErrorState error={error} onRetry={refetchQueries} /> : <ChatSkeleton />}
    </StackScreen>
  );
}
