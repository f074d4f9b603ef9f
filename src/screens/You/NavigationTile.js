import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Text } from '../../components/Text';
import { appendBadgeCount } from '../../i18n/appendBadgeCount';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

/** Opens the screen `screenName`. A wrapping row holds three tiles, or two on a narrow phone. */
export function NavigationTile({ screenName, icon, title, badgeCount }) {
  const navigation = useNavigation();
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card
      aria-label={appendBadgeCount(title, badgeCount)}
      onPress={() => navigation.navigate(screenName)}
      style={[styles.tile, isCompactWidth && styles.wideTile]}
    >
      <View>
        <HexagonBadge icon={icon} size={38} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="secondary" weight="semiBold" color="text" align="center">
        {title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: '45%' },
  badge: { position: 'absolute', top: -3, left: 26 },
});
