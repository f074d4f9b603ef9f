import { StyleSheet } from 'react-native';
import { useIsCompactWidth } from '../theme/useIsCompactWidth';
import { Row } from './Row';
import { Statistic } from './Statistic';

export function StatisticRow({ statistics, size }) {
  const fittedSize = useIsCompactWidth() ? 'compact' : size;

  return (
    <Row align="flex-end" justify="space-between" style={styles.row}>
      {statistics.map(statistic => (
        <Statistic key={statistic.label} size={fittedSize} {...statistic} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
});
