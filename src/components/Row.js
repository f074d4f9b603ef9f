import { View } from 'react-native';
import { spacing } from '../theme/dimensions';

/** `gap` is a key of the theme's `spacing`. */
export function Row({ gap = 'sm', align = 'center', justify, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
