import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { HeroScope } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** The dark card. `media` spans its top edge; a compact one has the shape of an ordinary Card. */
export function HeroCard({ media, isCompact, onPress, 'aria-label': label, style, children }) {
  const styles = useStyles();

  const cardStyle = [styles.card, isCompact && styles.compactCard, style];
  const body = <View style={[styles.body, isCompact && styles.compactBody]}>{children}</View>;

  if (!onPress) {
    return (
      <HeroScope>
        <View style={cardStyle}>
          {media}
          {body}
        </View>
      </HeroScope>
    );
  }
  // An accessible container would hide the buttons in `children` from screen readers, so only
  // `media` is announced as the card's button.
  return (
    <HeroScope>
      <Touchable role="none" accessible={false} onPress={onPress} style={cardStyle}>
        <Touchable aria-label={label} onPress={onPress}>
          {media}
        </Touchable>
        {body}
      </Touchable>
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
