import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { isUnavailable } from '../../components/states/isUnavailable';
import { useGetChatQuery } from '../../data/api';
import { useChatHistory } from '../../data/chat/useChatHistory';
import { useRideDetail } from '../../data/rides/useRideDetail';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';

export function RideChatScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation('chat');
  const chatQuery = useGetChatQuery({ id: rideId });
  const historyQuery = useChatHistory(rideId);
  // The header uses Ride detail's copy of the ride, so that the two agree offline too.
  const { currentData: ride } = useRideDetail(rideId);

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
  if (chat && historyQuery.items) {
    return (
      <Conversation key={rideId} chat={chat} ride={ride ?? chat} historyQuery={historyQuery} />
    );
  }
  return (
    <StackScreen title={chat?.title ?? t('title')}>
      {error ? <ErrorState error={error} onRetry={refetchQueries} /> : <ChatSkeleton />}
    </StackScreen>
  );
}
