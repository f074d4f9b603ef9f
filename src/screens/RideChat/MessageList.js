import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListFooter } from '../../components/states/PagedList';
import { Text } from '../../components/Text';
import { useMarkChatRead } from '../../data/chat/useMarkChatRead';
import { useProfile } from '../../data/useSession';
import { useFormatDayHeading } from '../../i18n/useFormatDayHeading';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { buildMessageRows } from './buildMessageRows';
import { IncomingMessage } from './IncomingMessage';
import { OwnMessage } from './OwnMessage';
import { LATEST_MESSAGE_OFFSET, useUnseenMessages } from './useUnseenMessages';

/** A new message scrolls into view only when the rider is not reading older ones. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_MESSAGE_OFFSET };

export function MessageList({ ref, rideId, messages, historyQuery, onSelect, onEdit, onDiscard }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const profile = useProfile();
  const { getDateKey } = useFormatters();
  const formatDayHeading = useFormatDayHeading();
  const { seenSentAt, unseenCount, handleScroll } = useUnseenMessages(messages);
  useMarkChatRead(rideId, { sentAt: seenSentAt, unseenCount });

  const rows = useMemo(() => buildMessageRows(messages, getDateKey), [messages, getDateKey]);

  function renderRow({ item: message }) {
    return (
      <View style={message.startsGroup ? styles.groupStart : styles.groupContinuation}>
        {message.startsDay && (
          <Text variant="overline" role="heading" align="center" style={styles.dayHeading}>
            {formatDayHeading(message.sentAt)}
          </Text>
        )}
        {message.senderId === profile.id ? (
          <OwnMessage message={message} onEdit={onEdit} onDiscard={onDiscard} />
        ) : (
          <IncomingMessage message={message} onSelect={onSelect} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={ref}
        testID="message-list"
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        onScroll={handleScroll}
        onEndReached={() => historyQuery.fetchNextPage()}
        onEndReachedThreshold={1}
        ListFooterComponent={<ListFooter query={historyQuery} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {unseenCount > 0 && (
        <Button
          label={t('newMessageCount', { count: unseenCount })}
          icon={ArrowDown}
          variant="inverse"
          size="small"
          aria-live="polite"
          onPress={() => ref.current.scrollToOffset({ offset: 0 })}
          style={styles.newMessagesButton}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  dayHeading: { marginTop: spacing.xs, marginBottom: spacing.md },
  newMessagesButton: {
    ...shadows.floating,
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
}));
