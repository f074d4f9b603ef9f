import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/useIsOffline';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useContentUpdatedAt } from './ContentAgeProvider';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ updatedAt: screenUpdatedAt, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const isOffline = useIsOffline();
  const updatedAt = useContentUpdatedAt() ?? screenUpdatedAt;

  if (!isOffline) {
    return null;
  }
  return (
    <Row testID="offline-banner" aria-live="polite" justify="center" style={[styles.banner, style]}>
      <Icon icon={WifiOff} size={15} color="warning" />
      <Text variant="caption" weight="semiBold" color="warning" style={styles.message}>
        {updatedAt
          ? t('offlineBanner.withAge', { age: formatRelativeTime(updatedAt) })
          : t('offlineBanner.plain')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.warningSubtle,
  },
  message: { flexShrink: 1 },
}));
