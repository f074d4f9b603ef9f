import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Row';
import { Text } from '../Text';

function Swatch({ color, isDashed }) {
  const { colors } = useTheme();
  const stroke = <View style={[styles.stroke, { backgroundColor: colors[color] }]} />;

  return (
    <Row style={styles.swatch}>
      {stroke}
      {isDashed && stroke}
    </Row>
  );
}

/** @param {{entries: {name: string, color: string, isDashed?: boolean}[]}} props */
export function ChartLegend({ entries }) {
  return (
    <Row gap="lg" justify="center">
      {entries.map(({ name, color, isDashed }) => (
        <Row key={color} style={styles.shrinking}>
          <Swatch color={color} isDashed={isDashed} />
          <Text variant="caption" numberOfLines={1} style={styles.shrinking}>
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  swatch: { width: 16, gap: 3 },
  stroke: { flex: 1, height: 4, borderRadius: radii.pill },
});
