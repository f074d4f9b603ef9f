import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a count of zero. */
export function CountBadge({ count, style }) {
  const styles = useStyles();

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tiny" weight="bold" color="onFill" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
