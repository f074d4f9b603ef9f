import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'overline'];

/** `variant`, `color` and `weight` are keys of the theme's `typography`, `colors` and `fonts`. */
export function Text({ variant = 'body', color, weight, align, isFlexible, style, ...textProps }) {
  const { colors, fonts, typography } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="standard"
      style={[
        typography[variant],
        fonts[weight],
        { color: colors[color ?? defaultColor], textAlign: align },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
