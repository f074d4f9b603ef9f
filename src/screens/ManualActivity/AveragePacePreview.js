import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { computeAverageSpeedKmh } from './manualActivityForm';

/** Shows the average speed of the entered values, which exposes an input error before saving. */
export function AveragePacePreview({ control, schema }) {
  const { t } = useTranslation('activities');
  const { data: body } = schema.safeParse(useWatch({ control }));

  return (
    <HeroCard isCompact>
      <Row gap="xl">
        <Statistic
          quantity="speed"
          value={body ? computeAverageSpeedKmh(body) : 0}
          color={body ? 'text' : 'textSecondary'}
          size="medium"
        />
        <Column isFlexible>
          <Text variant="secondary">{t('manual.paceHint')}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
