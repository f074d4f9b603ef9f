import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Row';
import { Text } from '../Text';

/** @param {{entries: {name: string, color: string}[]}} props */
export function ChartLegend({ entries }) {
  const { colors } = useTheme();

  return (
    <Row gap="lg" justify="center">
      {entries.map(({ name, color }) => (
        <Row key={color} style={styles.shrinking}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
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
  swatch: { width: 14, height: 4, borderRadius: radii.pill },
});
