import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { AnnouncementCard } from '../../components/rideDay/AnnouncementCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { EmptyState } from '../../components/states/EmptyState';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useChatMessages } from '../../data/chat/useChatMessages';
import { useMarkChatRead } from '../../data/chat/useMarkChatRead';
import { useProfile } from '../../data/useSession';
import { Composer } from './Composer';
import { MeetingBanner } from './MeetingBanner';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';

export function Conversation({ chat, historyQuery }) {
  const { rideId, readOnlyCode } = chat;
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const profile = useProfile();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { messages, isReconnecting, sendText, retryMessage, discardMessage } = useChatMessages(
    rideId,
    historyQuery,
  );
  const listRef = useRef(null);
  const [hasDraft, setHasDraft] = useState(false);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const { discardSheet } = useDiscardConfirmation(
    !readOnlyCode && (hasDraft || messages.some(message => message.status !== 'sent')),
    'chat:discard',
  );
  useMarkChatRead(rideId, messages.find(message => message.senderId !== profile.id)?.sentAt);

  function handleSend(text) {
    sendText(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const pinnedContent = (
    <>
      <MeetingBanner chat={chat} />
      <AnnouncementCard ride={chat} numberOfLines={2} />
    </>
  );
  return (
    <StackScreen
      title={chat.title}
      subtitle={isReconnecting ? t('reconnecting') : t('riderCount', { count: chat.joinedCount })}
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
          <Notice
            tone="neutral"
            icon={Lock}
            title={t('readOnly.title')}
            message={t(`readOnly.${readOnlyCode}`)}
          />
        ) : (
          <Composer
            maxLength={chat.maxMessageLength}
            onDraftChange={setHasDraft}
            onSend={handleSend}
          />
        )
      }
    >
      {messages.length > 0 ? (
        <MessageList
          ref={listRef}
          messages={messages}
          historyQuery={historyQuery}
          onSelect={setSelectedMessage}
          onRetry={readOnlyCode ? undefined : retryMessage}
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
      {discardSheet}
    </StackScreen>
  );
}
