import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', content: 'onFill' },
  secondary: { fill: 'control', content: 'text' },
  inverse: { fill: 'inverseSurface', content: 'onInverse' },
  ghost: { fill: 'transparent', content: 'accent' },
  danger: { fill: 'dangerFill', content: 'onFill' },
  dangerSubtle: { fill: 'dangerSubtle', content: 'danger' },
};

function getColorNames(variant, isUnavailable) {
  if (!isUnavailable) {
    return VARIANT_COLORS[variant];
  }
  return { fill: variant === 'ghost' ? 'transparent' : 'control', content: 'textSecondary' };
}

/** A `disabledReason` disables the button and is shown beneath it. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  disabledReason,
  isFlexible,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors, shadows } = useTheme();

  const isUnavailable = isDisabled || Boolean(disabledReason);
  const isLarge = size === 'large';
  const { fill, content } = getColorNames(variant, isUnavailable);
  const shadow = isLarge && fill === 'accentFill' && shadows.accent;

  return (
    <Column gap="sm" isFlexible={isFlexible} style={style}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isUnavailable || isBusy}
        style={[styles.button, styles[size], { backgroundColor: colors[fill] }, shadow]}
        {...touchableProps}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isBusy && <Icon icon={icon} size={18} color={content} />}
        <Text
          variant={isLarge ? 'cardTitle' : 'label'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {Boolean(disabledReason) && (
        <Text variant="secondary" align="center">
          {disabledReason}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.md },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
