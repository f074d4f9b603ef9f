import { ActivityIndicator } from 'react-native';
import { appendBadgeCount } from '../i18n/appendBadgeCount';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  control: 'text',
  inverse: 'onInverse',
  accent: 'onFill',
  plain: 'textSecondary',
};

/** `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  badgeCount,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={appendBadgeCount(label, badgeCount)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ICON_COLORS[variant]]} />
      ) : (
        <Icon icon={icon} color={ICON_COLORS[variant]} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, isHero }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: isHero ? 0 : 1,
  },
  control: { backgroundColor: colors.control },
  inverse: { backgroundColor: colors.inverseSurface },
  accent: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
