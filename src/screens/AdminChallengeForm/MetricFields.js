import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { LIMITS } from './challengeForm';
import { RewardFields } from './RewardFields';

export function MetricFields({ control }) {
  const { t } = useTranslation('challenges');
  const [kind, metric] = useWatch({ control, name: ['kind', 'metric'] });
  const { field: difficultyField } = useController({ control, name: 'difficulty' });

  const metricOptions = LIMITS.metric.enum
    .filter(value => kind === 'rally' || value !== 'rides')
    .map(value => ({ value, label: t(`form.metrics.${value}`) }));

  return (
    <>
      <Row gap="md" align="flex-start">
        <FormSelectField
          control={control}
          name="metric"
          label={t('form.metric')}
          options={metricOptions}
          style={styles.field}
        />
        <FormNumberField
          control={control}
          name="target"
          label={t('form.target')}
          quantity={metric}
          isInteger={metric === 'rides'}
          style={styles.field}
        />
      </Row>
      <RewardFields control={control} difficulty={difficultyField.value}>
        <Row justify="space-between">
          <Text weight="semiBold">{t('routes:difficulty')}</Text>
          <Stepper
            label={t('routes:difficulty')}
            value={difficultyField.value}
            min={LIMITS.difficulty.minimum}
            max={LIMITS.difficulty.maximum}
            onChange={difficultyField.onChange}
          />
        </Row>
      </RewardFields>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
