import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Column } from '../Column';
import { RouteCover } from '../covers/RouteCover';
import { FactLine } from '../FactLine';
import { RouteName } from './RouteName';
import { useRouteFacts } from './useRouteFacts';
import { spacing } from '../../theme/dimensions';

export function RouteTile({ route, onPress }) {
  const { shape, distance, duration, climbing, distanceAway } = useRouteFacts(route);

  return (
    <Card onPress={onPress} style={styles.tile}>
      <RouteCover cover={route.cover} style={styles.cover} />
      <Column gap="none" style={styles.body}>
        <RouteName name={route.name} variant="cardTitle" />
        <FactLine
          variant="secondary"
          facts={[distance, duration || climbing, shape, distanceAway]}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 1.5 },
  body: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
