import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useIsCompactWidth } from '../theme/useIsCompactWidth';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Segments share the full width, equally unless `isProportional`. A compact control fits its labels. */
export function SegmentedControl({ options, value, onChange, isCompact = false, isProportional }) {
  const styles = useStyles();
  const widthStyle =
    useIsCompactWidth() || isProportional ? styles.proportionalWidth : styles.equalWidth;

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isCompact && widthStyle]}
          >
            <View
              style={[styles.segment, isCompact && styles.compact, isSelected && styles.selected]}
            >
              <Text variant="label" align="center" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.track },
  touchTarget: { minHeight: sizes.touchTarget, padding: 3 },
  equalWidth: { flex: 1 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { paddingHorizontal: spacing.lg },
  selected: { backgroundColor: colors.raisedSurface, ...shadows.raised },
}));
