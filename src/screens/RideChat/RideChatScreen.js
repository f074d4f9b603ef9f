import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { ErrorState } from '../../components/states/ErrorState';
import { useGetChatQuery } from '../../data/api';
import { isUnavailable } from '../../data/apiErrors';
import { useChatHistory } from '../../data/chat/useChatHistory';
import { useRideDetail } from '../../data/rides/useRideDetail';
import { ChatSkeleton } from './ChatSkeleton';
import { Conversation } from './Conversation';
import { UnavailableChat } from './UnavailableChat';

export function RideChatScreen({ route }) {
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
    return <UnavailableChat rideId={rideId} error={chatQuery.error} />;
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
