import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes } from '../../theme/dimensions';
import { useBubbleStyles } from './useBubbleStyles';

export const AVATAR_SIZE = 32;
const AVATAR_HIT_SLOP = (sizes.touchTarget - AVATAR_SIZE) / 2;

export function IncomingMessage({ message, onSelect }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { haptics } = usePlatformAdapters();
  const bubbleStyles = useBubbleStyles();

  const { senderId, senderName, senderPhotoId, text, sentAt, startsGroup } = message;

  function handleLongPress() {
    haptics.triggerSelection();
    onSelect(message);
  }

  return (
    <Row align="flex-start">
      {startsGroup ? (
        <Touchable
          aria-label={senderName}
          accessibilityHint={t('actions.viewRider')}
          hitSlop={AVATAR_HIT_SLOP}
          onPress={() => navigation.navigate('Rider', { userId: senderId })}
        >
          <Avatar name={senderName} userId={senderId} photoId={senderPhotoId} size={AVATAR_SIZE} />
        </Touchable>
      ) : (
        <View style={styles.avatarSpacer} />
      )}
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
          aria-label={`${senderName}, ${text}`}
          accessibilityActions={[{ name: 'activate', label: t('actions.open') }]}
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
  avatarSpacer: { width: AVATAR_SIZE },
  heading: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
