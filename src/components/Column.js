import { View } from 'react-native';
import { spacing } from '../theme/dimensions';

/** `gap` is a key of the theme's `spacing`. A flexible column takes its parent's free space. */
export function Column({ gap = 'md', align, isFlexible = false, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, flex: isFlexible ? 1 : undefined };
  return <View style={[layout, style]} {...viewProps} />;
}
