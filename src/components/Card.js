import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ title, onPress, style, children, ...containerProps }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.card, style]} {...containerProps}>
      {Boolean(title) && (
        <Text variant="overline" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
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
