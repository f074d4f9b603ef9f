import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...containerProps }) {
  const styles = useStyles();

  if (onPress) {
    return <Touchable onPress={onPress} style={[styles.card, style]} {...containerProps} />;
  }
  return <View style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
