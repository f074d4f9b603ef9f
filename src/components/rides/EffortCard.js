import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Column } from '../Column';
import { RoundIcon } from '../RoundIcon';
import { roundExpectedTimeS } from '../routes/roundExpectedTimeS';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextAction } from '../TextAction';
import { useFormatters } from '../../i18n/useFormatters';

/** A ride's `effort` in everyday words, for a rider who has no forecast. */
export function EffortCard({ effort, onImport }) {
  const { t } = useTranslation('ridePlan');
  const { formatDuration } = useFormatters();

  const duration = formatDuration(roundExpectedTimeS(effort));
  const rows = [
    { icon: Gauge, textKey: `effort.pace.${effort.pace}` },
    effort.terrain && { icon: Mountain, textKey: `effort.terrain.${effort.terrain}` },
    { icon: Clock, textKey: 'effort.time' },
  ];

  return (
    <Card title={t('effort.title')}>
      {rows.filter(Boolean).map(({ icon, textKey }) => (
        <Row key={textKey} accessible gap="md" align="flex-start">
          <RoundIcon icon={icon} />
          <Column gap="none" isFlexible>
            <Text weight="semiBold">{t(`${textKey}.title`, { duration })}</Text>
            <Text variant="secondary">{t(`${textKey}.description`)}</Text>
          </Column>
        </Row>
      ))}
      {onImport && <TextAction label={t('effort.import')} onPress={onImport} />}
    </Card>
  );
}
