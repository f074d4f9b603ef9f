import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { RIDE_LIMITS } from '../form/rideSteps';

export function GroupCard({ wizard: { form, values, errors, editedRide } }) {
  const { t } = useTranslation('wizard');

  const joinedCount = editedRide?.joinedCount ?? 1;

  return (
    <Card>
      <Field error={errors.capacity?.message}>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="cardTitle">{t('group.size')}</Text>
            <Text variant="caption">
              {t(joinedCount > 1 ? 'group.joined' : 'group.includingYou', { joinedCount })}
            </Text>
          </Column>
          <Stepper
            label={t('group.size')}
            value={values.capacity}
            min={Math.max(RIDE_LIMITS.capacity.minimum, joinedCount)}
            max={RIDE_LIMITS.capacity.maximum}
            onChange={capacity => form.setValue('capacity', capacity, { shouldValidate: true })}
          />
        </Row>
      </Field>
      <SegmentedControl
        options={RIDE_LIMITS.visibility.enum.map(value => ({
          value,
          label: t(`group.visibility.${value}`),
        }))}
        value={values.visibility}
        onChange={visibility => form.setValue('visibility', visibility)}
      />
      <Text variant="caption">{t(`group.visibilityHint.${values.visibility}`)}</Text>
    </Card>
  );
}
