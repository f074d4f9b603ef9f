import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

export function DetailRow({ label, value }) {
  return (
    <Row accessible gap="lg" align="flex-start">
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" weight="bold" align="right" isFlexible>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
});
