import { View } from 'react-native';
import { appendBadgeCount } from '../i18n/appendBadgeCount';
import { createThemedStyles } from '../theme/createThemedStyles';
import { HeroScope } from '../theme/ThemeProvider';
import { useIsCompactWidth } from '../theme/useIsCompactWidth';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

function Tab({ label, icon, badgeCount, isActive, onPress }) {
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  const color = isActive ? 'text' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={appendBadgeCount(label, badgeCount)}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <Icon icon={icon} size={22} color={color} strokeWidth={1.8} />
      <Text
        variant="tiny"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isCompactWidth && styles.compactLabel}
      >
        {label}
      </Text>
      {badgeCount > 0 && <View style={styles.badge} />}
    </Touchable>
  );
}

/** Overlays the bottom of its parent. TabScreen pads its content by the bar's height. */
export function TabBar({ tabs, activeKey, onSelect }) {
  const styles = useStyles();
  const bottom = useBottomInset();

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      <HeroScope>
        {tabs.map(({ key, ...tab }) => (
          <Tab key={key} {...tab} isActive={key === activeKey} onPress={() => onSelect(key)} />
        ))}
      </HeroScope>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.heroBorder,
    backgroundColor: colors.heroSurface,
    ...shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  activeTab: { backgroundColor: colors.control },
  compactLabel: { fontSize: 10 },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: 9,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
