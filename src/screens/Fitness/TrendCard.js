import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';

export function TrendCard({ title, value, caption, children }) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" role="heading">
          {title}
        </Text>
        <Text variant="statisticSmall">{value}</Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
      {children}
    </Card>
  );
}
