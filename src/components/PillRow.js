import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { StatusPill } from './StatusPill';

/** A wrapping row. Each of `pills` holds the props of a StatusPill. */
export function PillRow({ pills }) {
  if (pills.length === 0) {
    return null;
  }
  return (
    <Row style={styles.row}>
      {pills.map((pill, index) => (
        <StatusPill key={index} {...pill} style={styles.pill} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', gap: 6 },
  pill: { maxWidth: '100%' },
});
