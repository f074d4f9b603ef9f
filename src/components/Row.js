import { View } from 'react-native';
import { spacing } from '../theme/dimensions';

/** `gap` is a key of the theme's `spacing`. */
export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : undefined,
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
