import { useIsCompactWidth } from '../theme/useIsCompactWidth';
import { Row } from './Row';
import { Statistic } from './Statistic';

export function StatisticRow({ statistics, size }) {
  const fittedSize = useIsCompactWidth() ? 'compact' : size;

  return (
    <Row align="flex-end" justify="space-between" isWrapping>
      {statistics.map((statistic, index) => (
        <Statistic key={index} size={fittedSize} {...statistic} />
      ))}
    </Row>
  );
}
