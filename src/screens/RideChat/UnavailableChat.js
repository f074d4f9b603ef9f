import { useTranslation } from 'react-i18next';
import { UnsentTextCard } from '../../components/rides/UnsentTextCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useListClosedChatsQuery } from '../../data/api';
import { ChatSkeleton } from './ChatSkeleton';
import { ClosedChat } from './ClosedChat';

/** `error` is the refusal of getChat. */
export function UnavailableChat({ rideId, error }) {
  const { t } = useTranslation('chat');
  const { findRide } = useNavigationActions();
  const { currentData: closedChats, isLoading } = useListClosedChatsQuery();

  if (closedChats?.items.some(chat => chat.rideId === rideId)) {
    return <ClosedChat rideId={rideId} />;
  }
  return (
    <StackScreen title={t('title')}>
      <UnsentTextCard rideId={rideId} />
      {isLoading ? (
        <ChatSkeleton />
      ) : (
        <EmptyState
          illustration="chat"
          title={t('unavailable.title')}
          message={error.status === 403 ? error.message : t('unavailable.message')}
          action={findRide}
        />
      )}
    </StackScreen>
  );
}
