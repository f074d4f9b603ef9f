import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import {
  createMeasurementSchema,
  createNumberSchema,
  createTextSchema,
} from '../../../components/form/fieldSchemas';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { FormTextField } from '../../../components/form/FormTextField';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { RIDE_LIMITS } from '../form/rideSteps';
import { DEFAULT_MINUTES_BY_KIND } from './draftStops';
import { StopPositionPicker } from './StopPositionPicker';

// The field rounds to 0.1 mi, so its value can exceed the route's `distanceKm` by this much.
const ROUNDING_TOLERANCE_KM = 0.081;

function createStopSchema(route, formatters) {
  return z.object({
    kind: z.string(),
    name: createTextSchema({ maxLength: RIDE_LIMITS['stops.name'].maxLength }),
    distanceKm: createMeasurementSchema({
      quantity: 'distance',
      formatters,
      minimum: 0,
      maximum: route.distanceKm + ROUNDING_TOLERANCE_KM,
    }),
    durationMinutes: createNumberSchema({
      ...RIDE_LIMITS['stops.durationMinutes'],
      isInteger: true,
    }),
  });
}

/**
 * Edits `stop`, which is new when there is no `onRemove`. A blank name becomes that of its kind.
 * The form state persists while the sheet is closed.
 */
export function StopSheet({ isVisible, route, stop, otherStops, onSave, onRemove, onClose }) {
  const { t } = useTranslation('ridePlan');
  const formatters = useFormatters();
  const schema = createStopSchema(route, formatters);
  const formatDistanceText = distanceKm => formatters.formatFieldText('distance', distanceKm);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...stop,
      distanceKm: formatDistanceText(stop.distanceKm),
      durationMinutes: String(stop.durationMinutes),
    },
  });
  const values = useWatch({ control });

  const defaultName = t(`stops.defaultNames.${values.kind}`);
  const submitStop = handleSubmit(fields =>
    onSave({ ...fields, name: fields.name || defaultName }),
  );

  function changeKind(kind) {
    if (values.durationMinutes === String(DEFAULT_MINUTES_BY_KIND[values.kind])) {
      setValue('durationMinutes', String(DEFAULT_MINUTES_BY_KIND[kind]));
    }
    setValue('kind', kind);
  }

  function changeDistance(distanceKm) {
    setValue('distanceKm', formatDistanceText(distanceKm), { shouldValidate: true });
  }

  const footer = (
    <Row>
      {onRemove && (
        <Button label={t('stops.remove')} variant="dangerSubtle" onPress={onRemove} isFlexible />
      )}
      <Button label={t('stops.save')} onPress={submitStop} isFlexible />
    </Row>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t(onRemove ? 'stops.editTitle' : 'stops.addTitle')}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        options={RIDE_LIMITS['stops.kind'].enum.map(value => ({
          value,
          label: t(`stops.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={changeKind}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('stops.name')}
        placeholder={defaultName}
        maxCharacters={RIDE_LIMITS['stops.name'].maxLength}
        returnKeyType="done"
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormNumberField
            control={control}
            name="distanceKm"
            quantity="distance"
            label={t('stops.position')}
          />
        </Column>
        <Column isFlexible>
          <FormNumberField
            isInteger
            control={control}
            name="durationMinutes"
            label={t('stops.duration')}
            suffix={t('stops.minutes')}
          />
        </Column>
      </Row>
      <StopPositionPicker
        route={route}
        otherStops={otherStops}
        distanceKm={schema.shape.distanceKm.safeParse(values.distanceKm).data ?? 0}
        onChange={changeDistance}
      />
    </Sheet>
  );
}
