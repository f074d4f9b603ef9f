import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { CATEGORY_ICONS } from '../../components/notifications/categoryIcons';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';

const CATEGORY_TONES = {
  rideMatches: 'success',
  rideUpdates: 'warning',
  challenges: 'points',
  battles: 'points',
  moderation: 'danger',
};

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormatters();
  const styles = useStyles();

  const { category, title, body, createdAt, readAt } = notification;
  const tone = readAt ? 'neutral' : (CATEGORY_TONES[category] ?? 'accent');

  return (
    <Card onPress={onPress} style={styles.card}>
      <HexagonBadge icon={CATEGORY_ICONS[category] ?? Bell} tone={tone} size={44} />
      <Column gap="none" isFlexible>
        <Text weight={readAt ? 'semiBold' : 'bold'}>{title}</Text>
        <Text variant="secondary" numberOfLines={category === 'chat' ? 2 : undefined}>
          {body}
        </Text>
        <Text variant="caption" style={styles.time}>
          {formatTime(createdAt)}
        </Text>
      </Column>
      {!readAt && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  time: { marginTop: spacing.xs },
  unreadDot: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
