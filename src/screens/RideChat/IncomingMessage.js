import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useBubbleStyles } from './useBubbleStyles';

export const AVATAR_SIZE = 32;

export function IncomingMessage({ message, onSelect }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const { haptics } = usePlatformAdapters();
  const bubbleStyles = useBubbleStyles();

  const { senderId, senderName, text, sentAt, startsGroup } = message;

  function handleLongPress() {
    haptics.triggerSelection();
    onSelect(message);
  }

  return (
    <Row align="flex-start">
      <View style={styles.avatar}>
        {startsGroup && <Avatar name={senderName} userId={senderId} size={AVATAR_SIZE} />}
      </View>
      <Column gap="xs" align="flex-start" isFlexible>
        {startsGroup && (
          <Row style={styles.heading}>
            <Text
              variant="caption"
              weight="bold"
              color="text"
              numberOfLines={1}
              style={styles.name}
            >
              {senderName}
            </Text>
            <Text variant="caption">{formatTime(sentAt)}</Text>
          </Row>
        )}
        <Touchable
          accessibilityActions={[{ name: 'longpress', label: t('actions.open') }]}
          onAccessibilityAction={handleLongPress}
          onLongPress={handleLongPress}
          style={[
            bubbleStyles.bubble,
            bubbleStyles.incoming,
            startsGroup && bubbleStyles.incomingTail,
          ]}
        >
          <Text>{text}</Text>
        </Touchable>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { width: AVATAR_SIZE },
  heading: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
