import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { AnnouncementCard } from '../../components/rideDay/AnnouncementCard';
import { UnsentTextCard } from '../../components/rides/UnsentTextCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useChatMessages } from '../../data/chat/useChatMessages';
import { Composer } from './Composer';
import { MeetingBanner } from './MeetingBanner';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';

export function Conversation({ chat, ride, historyQuery }) {
  const { rideId, readOnlyCode } = chat;
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { messages, isReconnecting, isOutboxFull, sendText, discardMessage, moveMessageToDraft } =
    useChatMessages(rideId, historyQuery.items);
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);

  function handleSend(text) {
    sendText(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function handleEdit(message) {
    moveMessageToDraft(message);
    inputRef.current.focus();
  }

  const pinnedContent = (
    <>
      <MeetingBanner ride={ride} />
      <AnnouncementCard ride={ride} numberOfLines={2} />
    </>
  );
  return (
    <StackScreen
      title={ride.title}
      subtitle={isReconnecting ? t('reconnecting') : t('riderCount', { count: ride.joinedCount })}
      actions={
        <IconButton
          icon={Info}
          label={t('openRide')}
          onPress={() => navigation.navigate('RideDetail', { rideId }, { pop: true })}
        />
      }
      toolbar={!readOnlyCode && !isKeyboardVisible && pinnedContent}
      updatedAt={historyQuery.updatedAt}
      isScrollable={messages.length === 0}
      footer={
        readOnlyCode ? (
          <>
            <UnsentTextCard rideId={rideId} numberOfLines={3} />
            <Notice
              tone="neutral"
              icon={Lock}
              title={t('readOnly.title')}
              message={t(`readOnly.${readOnlyCode}`)}
            />
          </>
        ) : (
          <Composer
            ref={inputRef}
            rideId={rideId}
            maxLength={chat.maxMessageLength}
            isOutboxFull={isOutboxFull}
            onSend={handleSend}
          />
        )
      }
    >
      {messages.length > 0 ? (
        <MessageList
          ref={listRef}
          rideId={rideId}
          messages={messages}
          historyQuery={historyQuery}
          onSelect={setSelectedMessage}
          onEdit={readOnlyCode ? undefined : handleEdit}
          onDiscard={discardMessage}
        />
      ) : (
        <EmptyState
          illustration="chat"
          title={t(readOnlyCode ? 'empty.closedTitle' : 'empty.title')}
          message={!readOnlyCode && t('empty.message')}
        />
      )}
      {selectedMessage && (
        <MessageActions message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </StackScreen>
  );
}
