import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextAction } from './TextAction';
import { useSlideInStyle } from './useAnimation';

/** Appears beneath the screen's header, where no keyboard, footer or tab bar can cover it. */
export function Toast({ message, icon = CircleCheck, isError, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle(-16);

  const placement = { top: insets.top, pointerEvents: onRetry ? 'auto' : 'none' };
  const color = isError ? 'onFill' : 'onInverse';

  return (
    <Animated.View
      role="alert"
      style={[styles.toast, isError && styles.errorToast, placement, slideInStyle]}
    >
      <Icon icon={isError ? CircleAlert : icon} color={color} />
      <Text variant="label" weight="medium" color={color} style={styles.message}>
        {message}
      </Text>
      {onRetry && <TextAction label={t('actions.retry')} color={color} onPress={onRetry} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    marginTop: sizes.touchTarget + spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    // In the light theme, a hero surface behind the toast has the toast's own colour.
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  errorToast: { backgroundColor: colors.dangerFill },
  message: { flex: 1 },
}));
