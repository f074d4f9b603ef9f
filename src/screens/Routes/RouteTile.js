import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { RouteCover } from '../../components/covers/RouteCover';
import { FactLine } from '../../components/FactLine';
import { RouteName } from '../../components/routes/RouteName';
import { useRouteFacts } from '../../components/routes/useRouteFacts';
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
