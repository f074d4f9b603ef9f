import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { HeroScope } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** The dark card. `media` spans its top edge; a compact one has the shape of an ordinary Card. */
export function HeroCard({
  media,
  isCompact,
  onPress,
  'aria-label': label,
  children,
  ...containerProps
}) {
  const styles = useStyles();

  const Container = onPress ? Touchable : View;
  // An accessible container would hide the buttons in `children` from screen readers, so `media`
  // is announced as the card's button instead.
  const hasMediaButton = Boolean(onPress && media);
  const accessibilityProps = hasMediaButton
    ? { role: 'none', accessible: false }
    : { 'aria-label': label };

  return (
    <HeroScope>
      <Container
        {...accessibilityProps}
        onPress={onPress}
        style={[styles.card, isCompact && styles.compactCard]}
        {...containerProps}
      >
        {hasMediaButton ? (
          <Touchable aria-label={label} onPress={onPress}>
            {media}
          </Touchable>
        ) : (
          media
        )}
        <View style={[styles.body, isCompact && styles.compactBody]}>{children}</View>
      </Container>
    </HeroScope>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    marginHorizontal: -spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.heroSurface,
  },
  compactCard: { marginHorizontal: 0, borderRadius: radii.card },
  body: { gap: spacing.lg, padding: spacing.xl },
  compactBody: { gap: spacing.md, padding: spacing.lg },
}));
