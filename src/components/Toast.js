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

/**
 * Appears at the top, where no keyboard, footer or tab bar covers it. An error has a longer
 * duration, so it is offset below the header's buttons.
 */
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
    alignSelf: 'center',
    maxWidth: '92%',
    marginTop: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // In the light theme, a hero surface behind the toast has the toast's own colour.
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.sheet,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  errorToast: { marginTop: sizes.touchTarget + spacing.xl, backgroundColor: colors.dangerFill },
  message: { flexShrink: 1 },
}));
