import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** A decorative Lucide icon. `color` is a key of the theme's `colors`. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', strokeWidth = 2 }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
