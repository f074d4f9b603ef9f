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
        <Text variant="overline" role="heading" isFlexible>
          {title}
        </Text>
        <Text variant="caption">{getUnitLabel(quantity)}</Text>
      </Row>
      {children}
    </Card>
  );
}
