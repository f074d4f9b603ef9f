import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { appendBadgeCount } from '../i18n/appendBadgeCount';
import { createThemedStyles } from '../theme/createThemedStyles';
import { CountBadge } from './CountBadge';
import { Divider } from './Divider';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlineTabs({ options, value: selectedValue, onChange }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  const isLastSelected = options.at(-1).value === selectedValue;

  // Large text on a narrow phone pushes the last tab past the edge.
  useEffect(() => {
    if (isLastSelected) {
      scrollViewRef.current.scrollToEnd();
    } else {
      scrollViewRef.current.scrollTo({ x: 0 });
    }
  }, [isLastSelected]);

  return (
    <View role="tablist">
      <Divider style={styles.baseline} />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(({ value, label, badgeCount }) => (
          <Touchable
            key={value}
            role="tab"
            aria-label={appendBadgeCount(label, badgeCount)}
            aria-selected={value === selectedValue}
            onPress={() => onChange(value)}
            style={[styles.tab, value === selectedValue && styles.selectedTab]}
          >
            <Text weight="bold" color={value === selectedValue ? 'text' : 'textSecondary'}>
              {label}
            </Text>
            <CountBadge count={badgeCount} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  baseline: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  tabs: { gap: spacing.xl },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
