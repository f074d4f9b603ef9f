import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

/** The unit of `quantity` is a separate Text, because the title is uppercased. */
export function ChartCard({ title, quantity, children }) {
  const { getUnitLabel } = useFormatters();

  return (
    <Card>
      <Row>
        <Text variant="overline" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption">{getUnitLabel(quantity)}</Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
