import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListFooter } from '../../components/states/PagedList';
import { Text } from '../../components/Text';
import { useProfile } from '../../data/useSession';
import { useFormatDayHeading } from '../../i18n/useFormatDayHeading';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { buildMessageRows } from './buildMessageRows';
import { IncomingMessage } from './IncomingMessage';
import { OwnMessage } from './OwnMessage';

/** A new message scrolls into view only when the rider is not reading older ones. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ ref, messages, historyQuery, onSelect, onRetry, onDiscard }) {
  const profile = useProfile();
  const { getDateKey } = useFormatters();
  const formatDayHeading = useFormatDayHeading();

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
          <OwnMessage message={message} onRetry={onRetry} onDiscard={onDiscard} />
        ) : (
          <IncomingMessage message={message} onSelect={onSelect} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={rows}
      renderItem={renderRow}
      initialNumToRender={20}
      onEndReached={() => historyQuery.fetchNextPage()}
      onEndReachedThreshold={1}
      ListFooterComponent={<ListFooter query={historyQuery} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  dayHeading: { marginTop: spacing.xs, marginBottom: spacing.md },
});
